import type { ReactNode } from "react"
import { View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { shadows } from "@/theme/tokens"

/** A row of actions pinned above the safe area and the keyboard. Give each button `grow`. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="bg-surface" style={[shadows.bar, { paddingBottom: insets.bottom }]}>
        <View className="flex-row flex-wrap gap-2.5 px-4 py-3">{children}</View>
      </View>
    </KeyboardStickyView>
  )
}
