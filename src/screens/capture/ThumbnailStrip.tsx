import { MAX_IMAGES_PER_SCAN } from "@domain/limits"
import { Image } from "expo-image"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import type { CaptureImage } from "@/services/captureImages"
import type { ImageStatus } from "@/services/extractor"
import { useColors } from "@/theme/ThemeProvider"

interface ThumbnailStripProps {
  images: CaptureImage[]
  /** Present while the server reads the images. */
  statuses?: ImageStatus[]
  selectedIndex: number
  onSelect: (index: number) => void
}

export function ThumbnailStrip({ images, statuses, selectedIndex, onSelect }: ThumbnailStripProps) {
  const { t } = useTranslation()
  return (
    <View className="flex-row">
      {images.map((image, index) => (
        <Pressable
          key={image.id}
          role="button"
          aria-label={t("capture.image", { number: index + 1 })}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          className={`h-20 rounded-[14px] border-2 p-0.5 active:opacity-70 ${index === selectedIndex ? "border-primary" : "border-background"}`}
          style={{ width: `${100 / MAX_IMAGES_PER_SCAN}%` }}
        >
          <View className="flex-1 items-end justify-end overflow-hidden rounded-[10px] bg-divider p-1">
            <Image source={{ uri: image.upload.uri }} style={StyleSheet.absoluteFill} />
            <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
              <StatusIndicator
                number={index + 1}
                status={statuses?.[index] ?? (image.errorCode ? "failed" : "pending")}
              />
            </View>
          </View>
        </Pressable>
      ))}
    </View>
  )
}

function StatusIndicator({ status, number }: { status: ImageStatus; number: number }) {
  const colors = useColors()
  switch (status) {
    case "pending":
      return <Text variant="badge">{number}</Text>
    case "extracting":
      return <ActivityIndicator color={colors.primary} />
    case "done":
      return <Icon name="check" size={16} color="success" />
    case "failed":
      return <Icon name="alert-circle" size={16} color="error" />
  }
}
