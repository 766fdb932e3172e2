import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { Card } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { NotebookIllustration } from "@/components/NotebookIllustration"
import { Text } from "@/components/Text"
import type { ScanMode } from "@/services/extractor"

const TIPS = [
  { name: "frame", icon: "maximize" },
  { name: "light", icon: "sun" },
  { name: "batch", icon: "layers" },
] as const

export function CaptureIntro({ mode }: { mode: ScanMode }) {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  return (
    <Card className="grow gap-3 p-4">
      <View className="grow items-center justify-center rounded-control bg-primaryContainer py-4">
        <NotebookIllustration mode={mode} width={Math.max(72, (height - 360) * 0.33)} />
      </View>
      <Text variant="section">{t(`capture.intro.${mode}`)}</Text>
      {TIPS.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <Icon name={icon} size={18} color="primary" />
          <Text color="textMuted" className="flex-1">
            {t(`capture.tips.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  )
}
