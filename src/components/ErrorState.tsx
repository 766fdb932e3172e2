import { useTranslation } from "react-i18next"
import { getErrorMessage } from "@/services/apiError"
import { useIsOnline } from "@/services/connectivity"
import { EmptyState } from "./EmptyState"

/** A failed load, with its cause and a retry. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  return (
    <EmptyState
      icon={isOnline ? "alert-triangle" : "wifi-off"}
      tone={isOnline ? "error" : "info"}
      title={isOnline ? t("common.loadFailed") : t("common.offline")}
      message={isOnline ? getErrorMessage(error) : t("common.offlineHint")}
      action={{ variant: "tonal", icon: "refresh-cw", label: t("common.retry"), onPress: onRetry }}
    />
  )
}
