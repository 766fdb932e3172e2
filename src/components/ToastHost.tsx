import { Pressable, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message"
import type { ToastContent } from "@/services/toast"
import { shadows } from "@/theme/tokens"
import { Icon } from "./Icon"
import { Text } from "./Text"

/** Clears both the tab bar and a `ScreenFooter`. */
const BOTTOM_OFFSET = 88
const ICONS = { success: "check-circle", error: "alert-circle", info: "info" } as const

function ToastCard({ type, message, action }: ToastContent) {
  return (
    <View className="w-full px-4">
      <View
        role="alert"
        className={`min-h-12 flex-row items-center gap-3 rounded-control px-4 ${type === "error" ? "bg-error" : "bg-text"}`}
        style={shadows.floating}
      >
        <Icon name={ICONS[type]} color="background" />
        <Text weight="medium" color="background" className="flex-1 py-3">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              Toast.hide()
              action.onPress()
            }}
            className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
          >
            <Text weight="bold" color="background" className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  )
}

function renderToast({ props, isVisible }: ToastConfigParams<ToastContent>) {
  return isVisible ? <ToastCard {...props} /> : null
}

const config: ToastConfig = { success: renderToast, error: renderToast, info: renderToast }

export function ToastHost() {
  const insets = useSafeAreaInsets()
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardState((state) => state.height)
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET
  return <Toast config={config} position="bottom" bottomOffset={bottomOffset} />
}
