import type { Row, Table } from "@domain/tables"
import { useEffect, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Badge } from "@/components/Badge"
import { Button } from "@/components/Button"
import { IconButton } from "@/components/IconButton"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { findColumnByRole, getCellText } from "@/lib/columnRoles"
import { findDuplicateGroups, keepDuplicates } from "@/lib/duplicates"
import { mergeRows } from "@/lib/mergeRows"
import type { TableEdit } from "@/lib/tableContent"
import type { EditorProps } from "../editorProps"
import { getRowCaption } from "../orderFields"

const MAX_SHOWN_ROW_COUNT = 10

/** Shows a row's values, in bold where another row of `groupRows` differs. */
function RowSummary({ row, groupRows, table }: { row: Row; groupRows: Row[]; table: Table }) {
  const nameColumn = findColumnByRole(table.columns, "name")
  const columns = table.columns.filter(
    (column) => column !== nameColumn && getCellText(row, column),
  )
  return (
    <View className="gap-1 rounded-control bg-surfaceMuted px-3.5 py-3">
      <Text weight="semibold">
        {getRowCaption(row, table.columns, table.rows.indexOf(row) + 1)}
      </Text>
      {columns.map((column) => {
        const text = getCellText(row, column)
        const isShared = groupRows.every((other) => getCellText(other, column) === text)
        return (
          <View key={column.id} className="flex-row gap-3">
            <Text variant="caption" color="textMuted" numberOfLines={1} className="w-[26%]">
              {column.name}
            </Text>
            <Text variant="caption" weight={isShared ? "regular" : "bold"} className="flex-1">
              {text}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

/** Steps through the groups of possible duplicates. Each decision is one undoable edit. */
export function DuplicatesSheet({ table, commands }: EditorProps) {
  const { t } = useTranslation()
  const groups = useMemo(() => findDuplicateGroups(table.columns, table.rows), [table])
  const [decisionCount, setDecisionCount] = useState(0)
  useEffect(() => {
    if (groups.length === 0) commands.closeSheet()
  }, [groups, commands])
  if (groups.length === 0) return null

  const { reason, rows } = groups[0]
  const rowIds = rows.map((row) => row.id)
  const hiddenCount = rows.length - MAX_SHOWN_ROW_COUNT

  function applyDecision(edit: TableEdit, message: string): void {
    // A toast would cover the next group, so until the last one Undo is in the sheet's header.
    const isApplied = commands.applyEdit(edit, groups.length === 1 ? message : undefined)
    if (isApplied) setDecisionCount(decisionCount + 1)
  }
  function undoDecision(): void {
    commands.undoEdit()
    setDecisionCount(decisionCount - 1)
  }
  const keepGroup: TableEdit = (content) => ({ rows: keepDuplicates(content.rows, rowIds) })
  const mergeGroup: TableEdit = (content) => ({ rows: mergeRows(content, rowIds) })

  const position = { number: decisionCount + 1, total: decisionCount + groups.length }
  const accessory = (
    <View className="flex-row items-center">
      {decisionCount > 0 && (
        <IconButton icon="corner-up-left" label={t("common.undo")} onPress={undoDecision} />
      )}
      <Badge tone="info" label={t("editor.duplicates.position", position)} />
    </View>
  )
  const footer = (
    <>
      <Button
        variant="tonal"
        label={t("editor.duplicates.keep")}
        onPress={() => applyDecision(keepGroup, t("editor.duplicates.kept"))}
        className="grow"
      />
      <Button
        icon="git-merge"
        label={t("editor.duplicates.merge")}
        onPress={() => applyDecision(mergeGroup, t("editor.row.merged"))}
        className="grow"
      />
    </>
  )
  return (
    <Sheet
      title={t("editor.duplicates.title")}
      subtitle={t(`editor.duplicates.reasons.${reason}`)}
      accessory={accessory}
      footer={footer}
      onClose={commands.closeSheet}
    >
      {rows.slice(0, MAX_SHOWN_ROW_COUNT).map((row) => (
        <RowSummary key={row.id} row={row} groupRows={rows} table={table} />
      ))}
      {hiddenCount > 0 && (
        <Text weight="semibold">{t("editor.duplicates.hiddenCount", { count: hiddenCount })}</Text>
      )}
      <Text variant="caption" color="textMuted">
        {t("editor.duplicates.hint")}
      </Text>
    </Sheet>
  )
}
