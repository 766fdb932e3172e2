import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { Badge } from "@/components/Badge"
import { Icon } from "@/components/Icon"
import { IconTile } from "@/components/IconTile"
import { Text } from "@/components/Text"
import type { FormSummary } from "@/services/forms"

export function FormRow({ form }: { form: FormSummary }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isActive = form.status === "active"
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("FormDetail", { formId: form.id })}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <IconTile icon={isActive ? "clipboard" : "pause"} tone={isActive ? "success" : "primary"} />
      <View className="flex-1 gap-1">
        <Text variant="label" numberOfLines={2}>
          {form.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge label={t(`forms.status.${form.status}`)} tone={isActive ? "success" : undefined} />
          <Text variant="caption" color="textMuted">
            {t("forms.submissionCount", { count: form.submissionCount })}
          </Text>
          {form.unreadCount > 0 && (
            <Text variant="caption" weight="semibold" color="primary">
              {t("forms.unreadCount", { count: form.unreadCount })}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Pressable>
  )
}
