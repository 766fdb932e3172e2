import type { Column, ColumnKind } from "@domain/tables"
import { t } from "i18next"
import { ActionSheet, type SheetAction } from "@/components/ActionSheet"
import type { IconName } from "@/components/Icon"
import { deleteColumn, moveColumn } from "@/lib/columnOperations"
import { sortRows, type SortDirection } from "@/lib/sortRows"
import type { EditorProps } from "../editorProps"
import type { EditorCommands } from "../useEditorState"

export const KIND_ICONS: Record<ColumnKind, IconName> = {
  text: "type",
  phone: "phone",
  number: "hash",
  address: "home",
  district: "map-pin",
}

function sortTable(commands: EditorCommands, column: Column, direction: SortDirection): void {
  commands.applyEdit(
    ({ rows }) => ({ rows: sortRows(rows, column.id, direction) }),
    t("editor.column.sorted", { name: column.name }),
  )
}

export function SortMenu({ table, commands }: EditorProps) {
  return (
    <ActionSheet
      title={t("editor.column.sortBy")}
      actions={table.columns.map((column) => ({
        icon: KIND_ICONS[column.kind],
        label: column.name,
        onPress: () => sortTable(commands, column, "ascending"),
      }))}
      onClose={commands.closeSheet}
    />
  )
}

export function ColumnMenu({ table, commands, columnId }: EditorProps & { columnId: string }) {
  const index = table.columns.findIndex(({ id }) => id === columnId)
  if (index < 0) return null
  const column = table.columns[index]
  const sortLabels = column.kind === "number" ? "sortNumber" : "sortText"
  const moveTo = (toIndex: number) =>
    commands.applyEdit(({ columns }) => ({ columns: moveColumn(columns, index, toIndex) }))

  const actions: (SheetAction | false)[] = [
    {
      icon: "arrow-down",
      label: t(`editor.column.${sortLabels}.ascending`),
      onPress: () => sortTable(commands, column, "ascending"),
    },
    {
      icon: "arrow-up",
      label: t(`editor.column.${sortLabels}.descending`),
      onPress: () => sortTable(commands, column, "descending"),
    },
    {
      icon: "edit-2",
      label: t("editor.column.edit"),
      onPress: () => commands.openSheet({ type: "columnForm", columnId }),
    },
    index > 0 && {
      icon: "chevrons-left",
      label: t("editor.column.moveLeft"),
      onPress: () => moveTo(index - 1),
    },
    index < table.columns.length - 1 && {
      icon: "chevrons-right",
      label: t("editor.column.moveRight"),
      onPress: () => moveTo(index + 1),
    },
    table.columns.length > 1 && {
      icon: "trash-2",
      label: t("editor.column.delete"),
      isDestructive: true,
      onPress: () =>
        commands.applyEdit(
          (content) => deleteColumn(content, columnId),
          t("editor.column.deleted"),
        ),
    },
  ]
  return (
    <ActionSheet
      title={column.name}
      subtitle={`${t("editor.column.kind")}: ${t(`editor.column.kinds.${column.kind}`)}`}
      actions={actions.filter((action) => action !== false)}
      onClose={commands.closeSheet}
    />
  )
}
