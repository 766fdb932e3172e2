import type { ReactNode } from "react"
import { Pressable, View, type PressableProps } from "react-native"
import type { ColorName } from "@/theme/tokens"
import { Icon } from "./Icon"
import { Text } from "./Text"

interface ListRowProps extends Omit<PressableProps, "children"> {
  title: string
  titleColor?: ColorName
  subtitle?: string
  /** Sits under the subtitle. */
  footer?: ReactNode
  leading?: ReactNode
  /** Defaults to a chevron. Must not be a control: a nested one is hidden from screen readers. */
  trailing?: ReactNode
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  footer,
  leading,
  trailing = <Icon name="chevron-right" color="textMuted" />,
  className = "",
  ...props
}: ListRowProps) {
  return (
    <Pressable
      role="button"
      className={`min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-60 ${className}`}
      {...props}
    >
      {leading}
      <View className="flex-1">
        <Text variant="label" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {footer}
      </View>
      {trailing}
    </Pressable>
  )
}
