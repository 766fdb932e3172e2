import { Pressable } from "react-native"
import { useColors } from "@/theme/ThemeProvider"
import type { ColorName, Tone } from "@/theme/tokens"
import { Icon, type IconName } from "./Icon"

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => void
  /** Draws a tinted circle behind the icon. */
  tone?: Tone
  color?: ColorName
  isDisabled?: boolean
}

export function IconButton({ icon, label, onPress, tone, color, isDisabled }: IconButtonProps) {
  const colors = useColors()
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full active:opacity-50"
      style={tone && { backgroundColor: colors[`${tone}Container`] }}
    >
      <Icon name={icon} size={tone ? 20 : 22} color={isDisabled ? "outline" : (color ?? tone)} />
    </Pressable>
  )
}
