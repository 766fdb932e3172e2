import { ActivityIndicator, Pressable } from "react-native"
import { useColors } from "@/theme/ThemeProvider"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

const VARIANTS = {
  primary: { background: "bg-primary", color: "onPrimary" },
  tonal: { background: "bg-primaryContainer", color: "primary" },
  text: { background: "bg-transparent", color: "primary" },
  destructive: { background: "bg-errorContainer", color: "error" },
  muted: { background: "bg-divider", color: "textMuted" },
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  /** `muted` looks disabled and still responds, for a control that explains why it is locked. */
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isDisabled?: boolean
  isLoading?: boolean
  isCompact?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isLoading = false,
  isCompact = false,
  className = "",
}: ButtonProps) {
  const colors = useColors()
  const { background, color } = VARIANTS[isDisabled ? "muted" : variant]
  const height = isCompact ? "min-h-11" : "min-h-[52px]"
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control px-3 py-1 active:opacity-70 ${height} ${background} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text variant="label" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  )
}
