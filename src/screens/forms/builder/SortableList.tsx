import { useLayoutEffect, type ReactNode } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { Icon } from "@/components/Icon"
import { MOTION_DURATION_MS } from "@/theme/tokens"
import { getDisplacement, resolveDrag, type Drag } from "./dragLayout"

const ITEM_GAP = 8
/** Below the scroll view's touch slop, so that the drag wins over scrolling. */
const ACTIVATION_DISTANCE = 3
const DRAGGED_SCALE = 1.03

interface SortableItemProps {
  index: number
  heights: DerivedValue<number[]>
  drag: SharedValue<Drag | null>
  onHeightChange: (height: number) => void
  onMove: (fromIndex: number, toIndex: number) => void
  renderItem: (index: number, dragHandle: ReactNode) => ReactNode
}

function SortableItem({
  index,
  heights,
  drag,
  onHeightChange,
  onMove,
  renderItem,
}: SortableItemProps) {
  const gesture = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => drag.set(resolveDrag(heights.get(), index, event.translationY)))
    .onEnd((_event, isCompleted) => {
      const toIndex = drag.get()?.toIndex ?? index
      if (isCompleted && toIndex !== index) scheduleOnRN(onMove, index, toIndex)
      else drag.set(null)
    })

  const style = useAnimatedStyle(() => {
    const currentDrag = drag.get()
    if (currentDrag?.fromIndex === index) {
      return {
        zIndex: 1,
        transform: [{ translateY: currentDrag.offset }, { scale: DRAGGED_SCALE }],
      }
    }
    const translateY = currentDrag
      ? withTiming(getDisplacement(currentDrag, index), { duration: MOTION_DURATION_MS })
      : 0
    return { zIndex: 0, transform: [{ translateY }, { scale: 1 }] }
  })

  const dragHandle = (
    <GestureDetector gesture={gesture}>
      <View
        testID="drag-handle"
        aria-hidden
        collapsable={false}
        className="w-12 items-center justify-center"
      >
        <Icon name="menu" color="textMuted" />
      </View>
    </GestureDetector>
  )
  return (
    <Animated.View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[{ paddingBottom: ITEM_GAP }, style]}
    >
      {renderItem(index, dragHandle)}
    </Animated.View>
  )
}

interface SortableListProps extends Pick<SortableItemProps, "onMove" | "renderItem"> {
  itemKeys: string[]
}

/** Items of any height that are reordered by dragging their handle. */
export function SortableList({ itemKeys, ...itemProps }: SortableListProps) {
  const drag = useSharedValue<Drag | null>(null)
  const heightsByKey = useSharedValue<Record<string, number>>({})
  const heights = useDerivedValue(() => itemKeys.map((key) => heightsByKey.get()[key] ?? 0))
  const order = itemKeys.join()

  // The dropped item holds its position until the new order has rendered.
  useLayoutEffect(() => drag.set(null), [drag, order])

  function setHeight(key: string, height: number) {
    heightsByKey.modify((current) => {
      "worklet"
      return { ...current, [key]: height }
    })
  }

  return (
    <View>
      {itemKeys.map((key, index) => (
        <SortableItem
          key={key}
          index={index}
          heights={heights}
          drag={drag}
          onHeightChange={(height) => setHeight(key, height)}
          {...itemProps}
        />
      ))}
    </View>
  )
}
