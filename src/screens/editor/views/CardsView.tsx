import { RecyclingList } from "@/components/RecyclingList"
import { getRowKey, type DataGridProps } from "@/components/grid/DataGrid"
import { useScrollToRow } from "@/components/grid/useScrollToRow"
import { RowCard } from "./RowCard"
import { LIST_PROPS, type ViewProps } from "./viewProps"

type CardsViewProps = ViewProps & Pick<DataGridProps, "rowNumbers" | "focus" | "footer">

export function CardsView({ table, rows, commands, rowNumbers, focus, footer }: CardsViewProps) {
  const scrollProps = useScrollToRow(rows, focus)
  return (
    <RecyclingList
      {...LIST_PROPS}
      {...scrollProps}
      data={rows}
      extraData={rows}
      keyExtractor={getRowKey}
      ListFooterComponent={footer}
      renderItem={({ item: row, index }) => (
        <RowCard
          row={row}
          rowNumber={rowNumbers?.get(row.id) ?? index + 1}
          columns={table.columns}
          commands={commands}
        />
      )}
    />
  )
}
