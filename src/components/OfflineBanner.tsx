import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useIsOnline } from "@/services/connectivity"
import { Icon } from "./Icon"
import { Text } from "./Text"

export function OfflineBanner() {
  const { t } = useTranslation()
  if (useIsOnline()) return null
  return (
    <View
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-surfaceMuted px-4 py-1.5"
    >
      <Icon name="wifi-off" size={14} color="textMuted" />
      <Text variant="caption" color="textMuted" className="shrink">
        {t("common.offlineBanner")}
      </Text>
    </View>
  )
}
