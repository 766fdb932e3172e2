import { useTranslation } from "react-i18next"
import { Notice } from "@/components/Notice"
import type { CaptureBatch } from "@/store/captureStore"
import { openUpgradeSheet } from "@/store/upgradeSheetStore"

interface BatchNoticeProps {
  batch: CaptureBatch
  remainingScanCount: number
}

/** The most urgent thing that stands between the batch and its table. */
export function BatchNotice({ batch, remainingScanCount }: BatchNoticeProps) {
  const { t } = useTranslation()
  if (batch.isSubmitted) {
    return <Notice tone="info" icon="pause-circle" message={t("capture.interrupted")} />
  }
  if (remainingScanCount < Math.max(1, batch.images.length)) {
    const message =
      remainingScanCount === 0
        ? t("capture.noScansLeft")
        : t("capture.fewScansLeft", { count: remainingScanCount })
    const action = { label: t("plans.upgrade"), onPress: () => openUpgradeSheet("scans") }
    return <Notice tone="warning" icon="alert-circle" message={message} action={action} />
  }
  const failedIndex = batch.images.findIndex((image) => image.errorCode)
  const errorCode = batch.images[failedIndex]?.errorCode
  if (!errorCode) return null
  const imageName = t("capture.image", { number: failedIndex + 1 })
  return (
    <Notice
      tone="error"
      icon="alert-circle"
      message={`${imageName}: ${t(`errors.${errorCode}`)}`}
    />
  )
}
