import { t } from "i18next"
import { AccessibilityInfo } from "react-native"
import Toast from "react-native-toast-message"
import { getErrorMessage } from "./apiError"

const SHORT_DURATION_MS = 2500
const LONG_DURATION_MS = 6000

export interface ToastContent {
  type: "success" | "error" | "info"
  message: string
  action?: { label: string; onPress: () => void }
}

export function showToast(content: ToastContent): void {
  const isBrief = content.type === "success" && !content.action
  Toast.show({
    type: content.type,
    props: content,
    visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
  })
  AccessibilityInfo.announceForAccessibility(content.message)
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  showToast({
    type: "error",
    message: getErrorMessage(error),
    action: onRetry && { label: t("common.retry"), onPress: onRetry },
  })
}

export function hideToast(): void {
  Toast.hide()
}
