import type { ComponentProps } from "react"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { GUTTER } from "@/theme/tokens"

/** Keeps the focused field and its error text above a `ScreenFooter` that rides on the keyboard. */
const FOCUSED_FIELD_OFFSET = 130

export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={[{ padding: GUTTER, gap: 12 }, contentContainerStyle]}
      {...props}
    />
  )
}
