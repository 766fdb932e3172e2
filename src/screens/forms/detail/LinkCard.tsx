import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { Text } from "@/components/Text"
import { copyText, shareText } from "@/services/contactActions"
import type { Form } from "@/services/forms"
import { LinkQrCode } from "./LinkQrCode"
import { QrCodeSheet } from "./QrCodeSheet"

const QR_CODE_SIZE = 112

/** Drops the scheme, and separates the slug so that a line break does not fall inside it. */
function splitLink({ url, slug }: Form): string[] {
  return [url.replace(/^https?:\/\//, "").slice(0, -slug.length), slug]
}

export function LinkCard({ form }: { form: Form }) {
  const { t } = useTranslation()
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false)
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Pressable
          role="button"
          aria-label={t("forms.detail.qrCode")}
          onPress={() => setIsQrCodeOpen(true)}
          className="active:opacity-60"
        >
          <LinkQrCode url={form.url} size={QR_CODE_SIZE} />
        </Pressable>
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{t("forms.detail.link")}</Text>
          <View testID="form-link" accessible className="flex-row flex-wrap">
            {splitLink(form).map((part) => (
              <Text key={part} variant="caption" color="textMuted" className="shrink">
                {part}
              </Text>
            ))}
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="tonal"
          icon="copy"
          isCompact
          label={t("forms.detail.copy")}
          onPress={() => copyText(form.url)}
          className="grow"
        />
        <Button
          icon="share-2"
          isCompact
          label={t("forms.detail.share")}
          onPress={() => shareText(`${form.title}: ${form.url}`)}
          className="grow"
        />
      </View>
      {isQrCodeOpen && <QrCodeSheet form={form} onClose={() => setIsQrCodeOpen(false)} />}
    </Card>
  )
}
