import { FORM_PAGE_TEXTS } from "@domain/formPageTexts"
import { MAX_RADIO_OPTIONS, type FormContent, type FormField } from "@domain/forms"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Card } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { getLanguage } from "@/locales/i18n"

const CONTROL_CLASSES =
  "flex-row items-center gap-3 rounded-control border border-outline px-3.5 py-2"

function ControlPreview({ field: { type, options } }: { field: FormField }) {
  const texts = FORM_PAGE_TEXTS[getLanguage()]
  if (type === "choice" && options.length <= MAX_RADIO_OPTIONS) {
    return options.map((option) => (
      <View key={option} className={`min-h-12 ${CONTROL_CLASSES}`}>
        <Icon name="circle" color="textMuted" />
        <Text className="flex-1">{option}</Text>
      </View>
    ))
  }
  return (
    <View className={`${type === "longtext" ? "min-h-24" : "min-h-12"} ${CONTROL_CLASSES}`}>
      {type === "phone" && <Text color="textMuted">{texts.phonePlaceholder}</Text>}
      {type === "choice" && (
        <>
          <Text className="flex-1">{texts.choose}</Text>
          <Icon name="chevron-down" color="textMuted" />
        </>
      )}
    </View>
  )
}

interface PreviewSheetProps {
  content: FormContent
  onClose: () => void
}

/** A picture of the public page, drawn on the phone so that it also works offline and unpublished. */
export function PreviewSheet({ content, onClose }: PreviewSheetProps) {
  const { t } = useTranslation()
  const { title, intro, shopName, fields } = content
  const texts = FORM_PAGE_TEXTS[getLanguage()]
  return (
    <Sheet
      title={t("forms.builder.preview")}
      subtitle={t("forms.builder.previewHint")}
      accessory={<IconButton icon="x" label={t("common.close")} onPress={onClose} />}
      onClose={onClose}
    >
      <View className="overflow-hidden rounded-card border border-divider bg-background pb-3">
        <View className="gap-1 bg-header px-4 pb-12 pt-5">
          {shopName ? (
            <Text weight="semibold" color="info">
              {shopName}
            </Text>
          ) : null}
          <Text variant="title">{title || t("forms.untitled")}</Text>
          {intro ? <Text>{intro}</Text> : null}
        </View>
        <Card className="mx-2.5 -mt-8 gap-4 p-3.5">
          {fields.map((field) => (
            <View key={field.id} className="gap-1.5">
              <View className="flex-row items-baseline gap-3">
                <Text weight="semibold" className="flex-1">
                  {field.label || t("forms.builder.unlabelled")}
                </Text>
                {!field.required && (
                  <Text variant="caption" color="textMuted">
                    {texts.optional}
                  </Text>
                )}
              </View>
              <ControlPreview field={field} />
            </View>
          ))}
          <View className="min-h-[52px] items-center justify-center rounded-control bg-primary">
            <Text variant="label" color="onPrimary">
              {texts.submit}
            </Text>
          </View>
          <Text variant="caption" color="textMuted" className="text-center">
            {texts.describeRecipient(shopName)}
          </Text>
        </Card>
      </View>
    </Sheet>
  )
}
