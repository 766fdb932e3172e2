import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { IconButton } from "@/components/IconButton"
import { Text } from "@/components/Text"

interface ReorderControlsProps {
  index: number
  imageCount: number
  onMove: (toIndex: number) => void
}

export function ReorderControls({ index, imageCount, onMove }: ReorderControlsProps) {
  const { t } = useTranslation()
  return (
    <View className="-my-2.5 flex-row items-center">
      <Text variant="caption" color="textMuted" className="flex-1">
        {t("capture.moveImage", { number: index + 1 })}
      </Text>
      <IconButton
        icon="arrow-left-circle"
        color="primary"
        label={t("capture.moveEarlier")}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-right-circle"
        color="primary"
        label={t("capture.moveLater")}
        isDisabled={index === imageCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  )
}
