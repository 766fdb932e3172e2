import { useTranslation } from "react-i18next"
import { ActionSheet, type SheetAction } from "@/components/ActionSheet"
import { getTableTitle } from "@/lib/tableTitle"
import type { EditorProps } from "../editorProps"
import { openPasteOrder, openScanMore } from "../scanMore"

export function TableMenu({ table, commands }: EditorProps) {
  const { t } = useTranslation()
  const { openSheet } = commands
  const actions: (SheetAction | false)[] = [
    { icon: "camera", label: t("editor.scanMore"), onPress: () => openScanMore(table) },
    table.source !== "free" && {
      icon: "clipboard",
      label: t("editor.pasteOrder"),
      onPress: () => openPasteOrder(table),
    },
    { icon: "edit-2", label: t("editor.rename"), onPress: () => openSheet({ type: "title" }) },
    {
      icon: "bar-chart",
      label: t("editor.column.sortBy"),
      onPress: () => openSheet({ type: "sort" }),
    },
    {
      icon: "columns",
      label: t("editor.column.manage"),
      onPress: () => openSheet({ type: "columnList" }),
    },
    {
      icon: "plus",
      label: t("editor.column.add"),
      onPress: () => openSheet({ type: "columnForm" }),
    },
  ]
  const rowCount = t("common.rowCount", { count: table.rows.length })
  const columnCount = t("common.columnCount", { count: table.columns.length })
  return (
    <ActionSheet
      title={getTableTitle(table)}
      subtitle={`${rowCount} · ${columnCount}`}
      actions={actions.filter((action) => action !== false)}
      onClose={commands.closeSheet}
    />
  )
}
