import { onlineManager } from "@tanstack/react-query"
import { t } from "i18next"
import { useSyncExternalStore } from "react"
import { showToast } from "./toast"

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}

/** Returns whether the phone is online, and shows "You're offline" when it is not. */
export function checkConnection(): boolean {
  const isOnline = onlineManager.isOnline()
  if (!isOnline) showToast({ type: "info", message: t("common.offline") })
  return isOnline
}
