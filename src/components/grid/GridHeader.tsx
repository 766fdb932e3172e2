import type { Column } from "@domain/tables"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View, type Animated } from "react-native"
import { Icon } from "../Icon"
import { Text } from "../Text"
import { PinnedView } from "./PinnedView"
import type { GridLayout } from "./useGridLayout"

interface GridHeaderProps {
  layout: GridLayout
  scrollX: Animated.Value
  onColumnPress?: (column: Column) => void
}

const CELL_CLASSES = "min-h-11 flex-row items-center gap-1 border-r border-divider px-2.5"

export const GridHeader = memo(function GridHeader({
  layout,
  scrollX,
  onColumnPress,
}: GridHeaderProps) {
  const { t } = useTranslation()
  return (
    <View className="flex-row border-y border-divider bg-surfaceMuted">
      {layout.rowNumberWidth > 0 && (
        <PinnedView scrollX={scrollX} width={layout.rowNumberWidth}>
          <View className="flex-1 border-r border-divider bg-surfaceMuted" />
        </PinnedView>
      )}
      {layout.columns.map((column, index) => {
        const style = { width: layout.columnWidths[index] }
        const name = (
          <Text
            variant="caption"
            weight="semibold"
            color="textMuted"
            numberOfLines={2}
            className="shrink"
          >
            {column.name}
          </Text>
        )
        return onColumnPress ? (
          <Pressable
            key={column.id}
            role="button"
            aria-label={t("grid.columnActions", { name: column.name })}
            onPress={() => onColumnPress(column)}
            className={`${CELL_CLASSES} active:bg-header`}
            style={style}
          >
            {name}
            <Icon name="chevron-down" size={13} color="textMuted" />
          </Pressable>
        ) : (
          <View key={column.id} className={CELL_CLASSES} style={style}>
            {name}
          </View>
        )
      })}
    </View>
  )
})
