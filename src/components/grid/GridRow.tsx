import type { Column, Row } from "@domain/tables"
import { t } from "i18next"
import { memo } from "react"
import { Pressable, View, type Animated } from "react-native"
import { getCellText } from "@/lib/columnRoles"
import { Text } from "../Text"
import { getCellLabel } from "./cellLabel"
import { GridCell } from "./GridCell"
import { PinnedView } from "./PinnedView"
import type { GridLayout } from "./useGridLayout"

/** Keep the handlers stable: a new one re-renders every mounted row. */
export interface RowHandlers {
  onCellPress?: (row: Row, column: Column) => void
  /** Called for the whole row, or for its number alone when `onCellPress` is also given. */
  onRowPress?: (row: Row) => void
}

interface GridRowProps extends RowHandlers {
  row: Row
  rowNumber: number
  layout: GridLayout
  scrollX: Animated.Value
  isHighlighted: boolean
}

const ROW_NUMBER_CLASSES = "flex-1 items-center justify-center border-r border-divider"

export const GridRow = memo(function GridRow({
  row,
  rowNumber,
  layout,
  scrollX,
  isHighlighted,
  onCellPress,
  onRowPress,
}: GridRowProps) {
  const background = isHighlighted ? "bg-primaryContainer" : "bg-surface"
  const numberText = (
    <Text variant="caption" color="textMuted">
      {rowNumber}
    </Text>
  )
  const content = (
    <View
      testID="grid-row"
      className={`flex-row border-b border-divider ${background}`}
      style={{ height: layout.rowHeight }}
    >
      {layout.rowNumberWidth > 0 && (
        <PinnedView scrollX={scrollX} width={layout.rowNumberWidth}>
          {onCellPress && onRowPress ? (
            <Pressable
              role="button"
              aria-label={t("grid.rowActions", { number: rowNumber })}
              onPress={() => onRowPress(row)}
              className={`${ROW_NUMBER_CLASSES} ${background} active:bg-header`}
            >
              {numberText}
            </Pressable>
          ) : (
            <View className={`${ROW_NUMBER_CLASSES} ${background}`}>{numberText}</View>
          )}
        </PinnedView>
      )}
      {layout.columns.map((column, index) => (
        <GridCell
          key={column.id}
          text={getCellText(row, column)}
          label={getCellLabel(row, column)}
          width={layout.columnWidths[index]}
          isFlagged={row.lowConfidence.includes(column.id)}
          isEmphasized={column.role === "name"}
          onPress={onCellPress && (() => onCellPress(row, column))}
        />
      ))}
    </View>
  )
  if (onCellPress || !onRowPress) return content
  return (
    <Pressable role="button" onPress={() => onRowPress(row)} className="active:opacity-60">
      {content}
    </Pressable>
  )
})
