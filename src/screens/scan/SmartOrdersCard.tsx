import { useTranslation } from "react-i18next"
import { Pressable, useWindowDimensions, View } from "react-native"
import { Icon } from "@/components/Icon"
import { NotebookIllustration } from "@/components/NotebookIllustration"
import { Text } from "@/components/Text"

export function SmartOrdersCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation()
  const isNarrow = useWindowDimensions().width < 360
  return (
    <Pressable
      role="button"
      aria-label={t("scan.orders.title")}
      accessibilityHint={t("scan.orders.description")}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card bg-primary p-4 pl-5 active:opacity-80"
    >
      <View className="flex-1 items-start gap-1.5">
        <Text variant="section" weight="bold" color="onPrimary" style={{ fontSize: 20 }}>
          {t("scan.orders.title")}
        </Text>
        <Text color="onPrimary">{t("scan.orders.description")}</Text>
        <View className="mt-1.5 min-h-10 flex-row items-center gap-1.5 rounded-full bg-primaryContainer px-3.5">
          <Icon name="camera" size={16} color="primary" />
          <Text variant="cell" weight="semibold" color="primary" className="shrink">
            {t("scan.scanOrders")}
          </Text>
        </View>
      </View>
      <NotebookIllustration mode="orders" width={isNarrow ? 64 : 98} />
    </Pressable>
  )
}
