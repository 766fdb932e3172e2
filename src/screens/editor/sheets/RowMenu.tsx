import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { ActionSheet, type SheetAction } from "@/components/ActionSheet"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { mergeRows } from "@/lib/mergeRows"
import { deleteRow } from "@/lib/rowOperations"
import type { EditorProps } from "../editorProps"
import { getRowCaption, listContactActions } from "../orderFields"

function ContactTiles({ actions, onClose }: { actions: SheetAction[]; onClose: () => void }) {
  if (actions.length === 0) return null
  return (
    <View className="flex-row gap-2">
      {actions.map(({ icon, label, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => {
            onClose()
            onPress()
          }}
          className="flex-1 items-center gap-1 rounded-control bg-primaryContainer px-1 py-2.5 active:opacity-70"
        >
          <Icon name={icon} color="primary" />
          <Text variant="caption" weight="semibold" color="primary" className="text-center">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}

export function RowMenu({ table, commands, rowId }: EditorProps & { rowId: string }) {
  const { t } = useTranslation()
  const { addRow, applyEdit, closeSheet } = commands
  const index = table.rows.findIndex((row) => row.id === rowId)
  if (index < 0) return null
  const [row, nextRow] = table.rows.slice(index, index + 2)

  const actions: (SheetAction | undefined)[] = [
    { icon: "arrow-up", label: t("editor.row.insertAbove"), onPress: () => addRow(index) },
    { icon: "arrow-down", label: t("editor.row.insertBelow"), onPress: () => addRow(index + 1) },
    { icon: "copy", label: t("editor.row.duplicate"), onPress: () => addRow(index + 1, row) },
    nextRow && {
      icon: "git-merge",
      label: t("editor.row.merge", { number: index + 2 }),
      onPress: () =>
        applyEdit(
          (content) => ({ rows: mergeRows(content, [rowId, nextRow.id]) }),
          t("editor.row.merged"),
        ),
    },
    {
      icon: "trash-2",
      label: t("editor.row.delete"),
      isDestructive: true,
      onPress: () =>
        applyEdit(({ rows }) => ({ rows: deleteRow(rows, rowId) }), t("editor.row.deleted")),
    },
  ]
  return (
    <ActionSheet
      title={getRowCaption(row, table.columns, index + 1)}
      actions={actions.filter((action) => action !== undefined)}
      onClose={closeSheet}
    >
      <ContactTiles actions={listContactActions(row, table.columns)} onClose={closeSheet} />
    </ActionSheet>
  )
}
