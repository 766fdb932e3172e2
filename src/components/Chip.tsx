import type { ReactNode } from "react"
import { Pressable, ScrollView, View } from "react-native"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface ChipProps {
  label: string
  onPress: () => void
  icon?: IconName
  isSelected?: boolean
  /** Shows `icon` alone; `label` remains the accessible name. */
  isIconOnly?: boolean
  /** Styled text to show in place of `label`. */
  children?: ReactNode
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  isIconOnly,
  children,
}: ChipProps) {
  const colorClasses = isSelected ? "border-accent bg-header" : "border-outline bg-surface"
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 ${colorClasses}`}
      >
        {icon && <Icon name={icon} size={16} />}
        {!isIconOnly && (
          <Text weight={isSelected ? "semibold" : "regular"} numberOfLines={1} className="shrink">
            {children ?? label}
          </Text>
        )}
      </View>
    </Pressable>
  )
}

/** One horizontally scrolling line of chips. It spans the screen and applies the gutter itself. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  )
}
