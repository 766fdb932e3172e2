import { View } from "react-native"
import { useColors } from "@/theme/ThemeProvider"
import type { Tone } from "@/theme/tokens"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface BadgeProps {
  label: string
  /** Neutral when omitted. */
  tone?: Tone
  icon?: IconName
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const colors = useColors()
  const color = tone ?? "textMuted"
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: tone ? colors[`${tone}Container`] : colors.surfaceMuted }}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  )
}
