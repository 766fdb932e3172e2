import { View } from "react-native"

/** A horizontal bar filled to `fraction`, from 0 to 1. */
export function Meter({ fraction, label }: { fraction: number; label: string }) {
  const percentage = Math.round(Math.min(1, fraction) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-divider"
    >
      <View className="h-2 rounded-full bg-accent" style={{ width: `${percentage}%` }} />
    </View>
  )
}
