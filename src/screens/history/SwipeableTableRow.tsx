import { memo, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { TableRow } from "@/components/TableRow"
import { getTableTitle } from "@/lib/tableTitle"
import type { TableSummary } from "@/store/tableStore"

interface SwipeableTableRowProps {
  summary: TableSummary
  onOpenMenu: (summary: TableSummary) => void
  onSwipe: (summary: TableSummary) => void
}

function renderDeletionHint() {
  return (
    <View className="w-24 items-center justify-center bg-errorContainer">
      <Icon name="trash-2" size={22} color="error" />
    </View>
  )
}

/** The row never stays open, so a recycled one carries no state. Its menu is the accessible alternative. */
export const SwipeableTableRow = memo(function SwipeableTableRow({
  summary,
  onOpenMenu,
  onSwipe,
}: SwipeableTableRowProps) {
  const { t } = useTranslation()
  const swipeable = useRef<SwipeableMethods>(null)
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeletionHint}
      onSwipeableWillOpen={() => {
        swipeable.current?.close()
        onSwipe(summary)
      }}
    >
      <View className="flex-row items-center bg-surface pr-1">
        <TableRow summary={summary} hasAdjacentControl />
        <IconButton
          icon="more-vertical"
          color="textMuted"
          label={t("history.tableActions", { title: getTableTitle(summary) })}
          onPress={() => onOpenMenu(summary)}
        />
      </View>
    </Swipeable>
  )
})
