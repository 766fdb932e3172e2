import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { TableRow } from "@/components/TableRow"
import { getTableTitle } from "@/lib/tableTitle"
import type { TableSummary } from "@/store/tableStore"
import { MOTION_DURATION_MS } from "@/theme/tokens"

const ACTIVATION_DISTANCE = 12
const HINT_WIDTH = 96

interface SwipeableTableRowProps {
  summary: TableSummary
  onOpenMenu: (summary: TableSummary) => void
  onSwipe: (summary: TableSummary) => void
}

/** The row never stays open, so a recycled one carries no state. Its menu is the accessible alternative. */
export const SwipeableTableRow = memo(function SwipeableTableRow({
  summary,
  onOpenMenu,
  onSwipe,
}: SwipeableTableRowProps) {
  const { t } = useTranslation()
  const offset = useSharedValue(0)
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  const reportSwipe = () => onSwipe(summary)
  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(clamp(event.translationX, -HINT_WIDTH, 0)))
    .onEnd((event, isCompleted) => {
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }))
      if (isCompleted && event.translationX < -HINT_WIDTH / 2) scheduleOnRN(reportSwipe)
    })

  return (
    <View>
      <View
        className="absolute inset-y-0 right-0 items-center justify-center bg-errorContainer"
        style={{ width: HINT_WIDTH }}
      >
        <Icon name="trash-2" size={22} color="error" />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          <View className="flex-row items-center bg-surface pr-1">
            <TableRow summary={summary} hasAdjacentControl />
            <IconButton
              icon="more-vertical"
              color="textMuted"
              label={t("history.tableActions", { title: getTableTitle(summary) })}
              onPress={() => onOpenMenu(summary)}
            />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  )
})
