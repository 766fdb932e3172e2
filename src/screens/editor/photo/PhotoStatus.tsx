import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { Button } from "@/components/Button"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { useIsOnline } from "@/services/connectivity"
import { useColors } from "@/theme/ThemeProvider"

export function PhotoSpinner() {
  const { t } = useTranslation()
  return (
    <View className="absolute inset-0 items-center justify-center">
      <ActivityIndicator aria-label={t("common.loading")} color={useColors().accent} />
    </View>
  )
}

export function PhotoUnavailable({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  return (
    <View className="flex-row items-center gap-3 rounded-control bg-surfaceMuted py-2 pl-3.5">
      <Icon name={isOnline ? "image" : "wifi-off"} color="textMuted" />
      <Text variant="caption" color="textMuted" className="flex-1">
        {t(isOnline ? "editor.photo.unavailable" : "editor.photo.offline")}
      </Text>
      <Button isCompact variant="text" label={t("common.retry")} onPress={onRetry} />
    </View>
  )
}
