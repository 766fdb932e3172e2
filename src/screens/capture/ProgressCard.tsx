import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { Card } from "@/components/Card"
import { Meter } from "@/components/Meter"
import { Text } from "@/components/Text"
import type { ExtractionProgress } from "@/store/batchExtraction"
import { useColors } from "@/theme/ThemeProvider"

/** The share of the progress bar that the upload fills. */
const UPLOAD_SHARE = 0.4

function useProgressSummary(progress: ExtractionProgress) {
  const { t } = useTranslation()
  if (progress.stage === "uploading") {
    return {
      label: t("capture.uploading", { percentage: Math.round(progress.fraction * 100) }),
      fraction: progress.fraction * UPLOAD_SHARE,
    }
  }
  const total = progress.imageStatuses.length
  const finishedCount = progress.imageStatuses.filter(
    (status) => status === "done" || status === "failed",
  ).length
  return {
    label: t("capture.reading", { number: Math.min(finishedCount + 1, total), total }),
    fraction: UPLOAD_SHARE + ((1 - UPLOAD_SHARE) * finishedCount) / total,
  }
}

export function ProgressCard({ progress }: { progress: ExtractionProgress }) {
  const colors = useColors()
  const { label, fraction } = useProgressSummary(progress)
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator color={colors.primary} />
        <Text variant="label" className="flex-1">
          {label}
        </Text>
      </View>
      <Meter fraction={fraction} label={label} />
    </Card>
  )
}
