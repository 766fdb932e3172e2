import { memo, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/Button"
import { DataGrid } from "@/components/grid/DataGrid"
import type { RowFocus } from "@/components/grid/useScrollToRow"
import type { ViewName } from "../EditorToolbar"
import { openScanMore } from "../scanMore"
import { CardsView } from "./CardsView"
import { DistrictsView } from "./DistrictsView"
import { TotalsView } from "./TotalsView"
import { ViewMessage } from "./ViewMessage"
import type { ViewProps } from "./viewProps"

interface ActiveViewProps extends ViewProps {
  viewName: ViewName
  query: string
  focus: RowFocus | undefined
}

export const ActiveView = memo(function ActiveView({
  viewName,
  query,
  focus,
  ...viewProps
}: ActiveViewProps) {
  const { t } = useTranslation()
  const { table, rows, commands } = viewProps
  const isFiltered = rows !== table.rows
  const rowNumbers = useMemo(
    () => (isFiltered ? new Map(table.rows.map((row, index) => [row.id, index + 1])) : undefined),
    [isFiltered, table.rows],
  )

  function addAndEditRow(): void {
    const rowId = commands.addRow()
    if (rowId)
      commands.openSheet({ type: "cell", address: { rowId, columnId: table.columns[0].id } })
  }
  const addRowButton = { icon: "plus", label: t("editor.row.add"), onPress: addAndEditRow } as const

  if (table.rows.length === 0) {
    return (
      <ViewMessage
        icon="grid"
        title={t("editor.emptyTitle")}
        message={t("editor.emptyMessage")}
        action={{ ...addRowButton, variant: "tonal" }}
      />
    )
  }
  if (rows.length === 0) {
    return (
      <ViewMessage
        icon="search"
        title={t("editor.noResultsTitle", { query: query.trim() })}
        message={t("editor.noResultsMessage")}
      />
    )
  }
  if (viewName === "districts") return <DistrictsView {...viewProps} />
  if (viewName === "totals") return <TotalsView {...viewProps} />

  const footer = (
    <View className="flex-row flex-wrap justify-between px-1 pb-2">
      <Button variant="text" {...addRowButton} />
      <Button
        variant="text"
        icon="camera"
        label={t("editor.scanMore")}
        onPress={() => openScanMore(table)}
      />
    </View>
  )
  if (viewName === "cards") {
    return <CardsView {...viewProps} rowNumbers={rowNumbers} focus={focus} footer={footer} />
  }
  return (
    <DataGrid
      columns={table.columns}
      rows={rows}
      rowNumbers={rowNumbers}
      focus={focus}
      footer={footer}
      onCellPress={commands.openCell}
      onRowPress={commands.openRow}
      onColumnPress={commands.openColumn}
    />
  )
})
