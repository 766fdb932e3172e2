import { useRef } from "react"
import { useTranslation } from "react-i18next"
import type Svg from "react-native-svg"
import { Button } from "@/components/Button"
import { Sheet } from "@/components/Sheet"
import { getAdapters } from "@/services/adapters/registry"
import type { Form } from "@/services/forms"
import { showErrorToast } from "@/services/toast"
import { LinkQrCode } from "./LinkQrCode"

const QR_CODE_SIZE = 280

function sharePng(fileName: string, base64: string): void {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
  getAdapters()
    .sharing.shareFile({ fileName, mimeType: "image/png", uti: "public.png", bytes })
    .catch(showErrorToast)
}

export function QrCodeSheet({ form, onClose }: { form: Form; onClose: () => void }) {
  const { t } = useTranslation()
  const svgRef = useRef<Svg | null>(null)
  const shareImage = () =>
    svgRef.current?.toDataURL((base64) => sharePng(`qr-${form.slug}.png`, base64))
  return (
    <Sheet
      title={form.title}
      subtitle={t("forms.detail.qrHint")}
      footer={
        <Button
          icon="share-2"
          label={t("forms.detail.shareQr")}
          onPress={shareImage}
          className="grow"
        />
      }
      onClose={onClose}
    >
      <LinkQrCode
        url={form.url}
        size={QR_CODE_SIZE}
        getRef={(svg) => {
          svgRef.current = svg
        }}
      />
    </Sheet>
  )
}
