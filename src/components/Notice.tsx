import { Pressable, View } from "react-native"
import { useColors } from "@/theme/ThemeProvider"
import type { Tone } from "@/theme/tokens"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface NoticeProps {
  tone: Tone
  icon: IconName
  message: string
  /** Makes the whole notice a button. */
  action?: { label: string; onPress: () => void }
}

const LAYOUT_CLASSES = "min-h-11 flex-row items-center gap-2.5 rounded-control px-3.5 py-2"

/** A tinted inline banner. */
export function Notice({ tone, icon, message, action }: NoticeProps) {
  const style = { backgroundColor: useColors()[`${tone}Container`] }
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Text weight={action ? "semibold" : "medium"} color={tone} className="flex-1">
        {message}
      </Text>
    </>
  )
  if (!action) {
    return (
      <View aria-live="polite" className={LAYOUT_CLASSES} style={style}>
        {content}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      onPress={() => action.onPress()}
      className={`${LAYOUT_CLASSES} active:opacity-70`}
      style={style}
    >
      {content}
      <Text weight="semibold" color={tone}>
        {action.label}
      </Text>
      <Icon name="arrow-right" size={16} color={tone} />
    </Pressable>
  )
}
