import { useNavigation } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { Chip } from "@/components/Chip"
import { ConfirmDialog } from "@/components/ConfirmDialog"
import { rotateEdit } from "@/lib/imageEdit"
import type { CaptureImage } from "@/services/captureImages"
import type { ScanMode } from "@/services/extractor"
import { mutationKeys } from "@/services/queryKeys"
import { showErrorToast } from "@/services/toast"
import { applyImageEdit, removeImage } from "@/store/captureStore"

/** The window width, at the default text size, that fits all three labels on one line. */
const MIN_LABELLED_WIDTH = 375

interface ImageActionsProps {
  mode: ScanMode
  image: CaptureImage
  imageIndex: number
}

export function ImageActions({ mode, image, imageIndex }: ImageActionsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { width, fontScale } = useWindowDimensions()
  const isNarrow = width / fontScale < MIN_LABELLED_WIDTH
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
  const rotation = useMutation({
    mutationKey: mutationKeys.captureImages,
    mutationFn: () => applyImageEdit(mode, image, rotateEdit(image.edit)),
    onError: (error) => showErrorToast(error),
  })

  function confirmRemoval() {
    setIsConfirmingRemoval(false)
    removeImage(mode, image.id).catch(showErrorToast)
  }

  return (
    <View className="flex-row justify-center gap-2">
      <Chip
        icon="crop"
        label={t("capture.crop")}
        onPress={() => navigation.navigate("Crop", { mode, imageIndex })}
      />
      <Chip
        icon="rotate-cw"
        label={t("capture.rotate")}
        isIconOnly={isNarrow}
        isSelected={rotation.isPending}
        onPress={() => rotation.isPending || rotation.mutate()}
      />
      <Chip
        icon="trash-2"
        label={t("capture.remove")}
        isIconOnly={isNarrow}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={t("capture.removeTitle")}
          message={t("capture.removeMessage")}
          actions={[
            { variant: "destructive", label: t("capture.remove"), onPress: confirmRemoval },
          ]}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </View>
  )
}
