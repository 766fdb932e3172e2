import { Pressable, View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { Text } from "@/components/Text"
import { MOTION_DURATION_MS } from "@/theme/tokens"

const THUMB_TRAVEL = 20

interface SwitchRowProps {
  label: string
  hint?: string
  isOn: boolean
  onChange: (isOn: boolean) => void
  className?: string
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({ label, hint, isOn, onChange, className = "" }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }))
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      className={`min-h-11 flex-row items-center gap-3 active:opacity-70 ${className}`}
    >
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View className={`w-[50px] rounded-full p-[3px] ${isOn ? "bg-success" : "bg-outline"}`}>
        <Animated.View style={[{ alignSelf: "flex-start" }, thumbStyle]}>
          <View className="h-6 w-6 rounded-full bg-surface" />
        </Animated.View>
      </View>
    </Pressable>
  )
}
