import type { Column, Row } from "@domain/tables"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { Card } from "@/components/Card"
import { getCellLabel } from "@/components/grid/cellLabel"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { Text } from "@/components/Text"
import { findColumnByRole, getCellText } from "@/lib/columnRoles"
import { listContactActions } from "../orderFields"
import type { EditorCommands } from "../useEditorState"

interface CardFieldProps {
  row: Row
  column: Column
  isHeading?: boolean
  onPress: EditorCommands["openCell"]
}

function CardField({ row, column, isHeading = false, onPress }: CardFieldProps) {
  const text = getCellText(row, column)
  const isFlagged = row.lowConfidence.includes(column.id)
  const background = isFlagged ? "bg-warningContainer" : "bg-transparent"
  const plainColor = text ? "text" : "textMuted"
  return (
    <Pressable
      role="button"
      aria-label={getCellLabel(row, column)}
      onPress={() => onPress(row, column)}
      className={`min-h-11 flex-row items-center gap-3 rounded-control px-2.5 py-1 active:bg-primaryContainer ${background}`}
    >
      {!isHeading && (
        <Text variant="caption" color="textMuted" numberOfLines={2} className="w-[26%]">
          {column.name}
        </Text>
      )}
      <Text
        variant={isHeading ? "label" : "body"}
        color={isFlagged ? "warning" : plainColor}
        numberOfLines={6}
        className="flex-1"
      >
        {text || (isHeading ? column.name : "—")}
      </Text>
      {isFlagged && <Icon name="alert-circle" size={16} color="warning" />}
    </Pressable>
  )
}

interface RowCardProps {
  row: Row
  rowNumber: number
  columns: Column[]
  commands: EditorCommands
}

export const RowCard = memo(function RowCard({ row, rowNumber, columns, commands }: RowCardProps) {
  const { t } = useTranslation()
  const headingColumn = findColumnByRole(columns, "name") ?? columns[0]
  return (
    <View className="px-4 pb-2.5 pt-0.5">
      <Card>
        <View className="border-b border-divider p-1.5">
          <CardField isHeading row={row} column={headingColumn} onPress={commands.openCell} />
        </View>
        <View className="p-1.5">
          {columns
            .filter((column) => column !== headingColumn)
            .map((column) => (
              <CardField key={column.id} row={row} column={column} onPress={commands.openCell} />
            ))}
        </View>
        <View className="flex-row items-center gap-2 border-t border-divider py-2 pl-4 pr-1.5">
          <Text variant="caption" color="textMuted" className="flex-1">
            {t("editor.row.name", { number: rowNumber })}
          </Text>
          {listContactActions(row, columns).map((action) => (
            <IconButton key={action.icon} tone="primary" {...action} />
          ))}
          <IconButton
            icon="more-horizontal"
            label={t("grid.rowActions", { number: rowNumber })}
            onPress={() => commands.openRow(row)}
          />
        </View>
      </Card>
    </View>
  )
})
