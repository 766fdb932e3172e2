import { View } from "react-native"
import { useColors } from "@/theme/ThemeProvider"
import type { Tone } from "@/theme/tokens"
import { Icon, type IconName } from "./Icon"

interface IconTileProps {
  icon: IconName
  tone?: Tone
  /** A large circle for empty and result states, in place of a list row's square. */
  isLarge?: boolean
  /** Set when the icon carries information that no neighbouring text states. */
  label?: string
}

export function IconTile({ icon, tone = "primary", isLarge = false, label }: IconTileProps) {
  const colors = useColors()
  const sizeClasses = isLarge ? "h-20 w-20 rounded-full" : "h-11 w-11 rounded-control"
  return (
    <View
      role={label ? "img" : undefined}
      aria-label={label}
      className={`items-center justify-center ${sizeClasses}`}
      style={{ backgroundColor: colors[`${tone}Container`] }}
    >
      <Icon name={icon} size={isLarge ? 34 : 21} color={tone} />
    </View>
  )
}
