import Feather from "@expo/vector-icons/Feather"
import { useColors } from "@/theme/ThemeProvider"
import type { ColorName } from "@/theme/tokens"

export type IconName = keyof typeof Feather.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

export function Icon({ name, size = 20, color = "text" }: IconProps) {
  const colors = useColors()
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />
}
