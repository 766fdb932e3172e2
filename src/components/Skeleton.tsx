import { useEffect, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"
import { ListCard } from "./Card"

const PULSE_DURATION_MS = 800

/** Pulses its children, which are `bg-divider` blocks in the shape of the awaited content. */
function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true))
  }, [opacity])
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return (
    <Animated.View accessible role="progressbar" aria-label={t("common.loading")} style={style}>
      {children}
    </Animated.View>
  )
}

export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <View className="h-11 w-11 rounded-control bg-divider" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/5 rounded-full bg-divider" />
              <View className="h-3 w-2/5 rounded-full bg-divider" />
            </View>
          </View>
        ))}
      </ListCard>
    </Skeleton>
  )
}
