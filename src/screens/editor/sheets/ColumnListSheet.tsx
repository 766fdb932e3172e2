import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { Button } from "@/components/Button"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { moveColumn } from "@/lib/columnOperations"
import type { EditorProps } from "../editorProps"
import { KIND_ICONS } from "./ColumnMenu"

export function ColumnListSheet({ table, commands }: EditorProps) {
  const { t } = useTranslation()
  const reorderColumn = (fromIndex: number, toIndex: number) =>
    commands.applyEdit(({ columns }) => ({ columns: moveColumn(columns, fromIndex, toIndex) }))
  const footer = (
    <>
      <Button
        variant="tonal"
        icon="plus"
        label={t("editor.column.add")}
        onPress={() => commands.openSheet({ type: "columnForm" })}
        className="grow"
      />
      <Button label={t("common.done")} onPress={commands.closeSheet} className="grow" />
    </>
  )
  return (
    <Sheet title={t("editor.column.manage")} footer={footer} onClose={commands.closeSheet}>
      <View className="-mr-2">
        {table.columns.map((column, index) => (
          <View key={column.id} className="flex-row items-center">
            <Pressable
              role="button"
              onPress={() => commands.openColumn(column)}
              className="min-h-12 flex-1 flex-row items-center gap-3.5 active:opacity-50"
            >
              <Icon name={KIND_ICONS[column.kind]} color="primary" />
              <Text variant="label" weight="medium" numberOfLines={1} className="flex-1">
                {column.name}
              </Text>
            </Pressable>
            <IconButton
              icon="chevron-up"
              label={t("editor.column.moveUp", { name: column.name })}
              isDisabled={index === 0}
              onPress={() => reorderColumn(index, index - 1)}
            />
            <IconButton
              icon="chevron-down"
              label={t("editor.column.moveDown", { name: column.name })}
              isDisabled={index === table.columns.length - 1}
              onPress={() => reorderColumn(index, index + 1)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  )
}
