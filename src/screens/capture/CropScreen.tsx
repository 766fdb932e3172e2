import { useMutation } from "@tanstack/react-query"
import { Image } from "expo-image"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/Button"
import { IconButton } from "@/components/IconButton"
import { StackScreen } from "@/components/Screen"
import { ScreenFooter } from "@/components/ScreenFooter"
import { isEdited, NO_EDIT, rotateEdit, type ImageEdit } from "@/lib/imageEdit"
import { fitSize, getRotatedSize, type Size } from "@/lib/size"
import type { ScreenProps } from "@/navigation/routes"
import type { SizedImage } from "@/services/imageProcessing"
import { mutationKeys } from "@/services/queryKeys"
import { showErrorToast } from "@/services/toast"
import { applyImageEdit, getBatch } from "@/store/captureStore"
import { CROP_FRAME_MARGIN, CropFrame } from "./CropFrame"

/** Keeps the handles away from the screen edges, where a drag is the system's back gesture. */
const CANVAS_PADDING = 36

export function CropScreen({ navigation, route }: ScreenProps<"Crop">) {
  const { t } = useTranslation()
  const { mode, imageIndex } = route.params
  const [image] = useState(getBatch(mode).images[imageIndex])
  const [edit, setEdit] = useState(image.edit)
  const [canvasSize, setCanvasSize] = useState<Size>()
  const saving = useMutation({
    mutationKey: mutationKeys.captureImages,
    mutationFn: () => applyImageEdit(mode, image, edit),
    onError: (error) => showErrorToast(error),
  })

  return (
    <StackScreen
      title={t("capture.crop")}
      subtitle={t("capture.cropHint")}
      actions={
        <IconButton
          icon="maximize"
          label={t("capture.resetCrop")}
          isDisabled={!isEdited(edit)}
          onPress={() => setEdit(NO_EDIT)}
        />
      }
    >
      <View
        className="flex-1 items-center justify-center overflow-hidden bg-photoBackdrop"
        onLayout={(event) => setCanvasSize(event.nativeEvent.layout)}
      >
        {canvasSize && (
          <CropCanvas image={image.original} edit={edit} size={canvasSize} onChange={setEdit} />
        )}
      </View>
      <ScreenFooter>
        <Button
          className="grow"
          variant="tonal"
          icon="rotate-cw"
          label={t("capture.rotate")}
          onPress={() => setEdit(rotateEdit)}
        />
        <Button
          className="grow-[2]"
          icon="check"
          label={t("common.done")}
          isLoading={saving.isPending}
          onPress={() => saving.mutate(undefined, { onSuccess: () => navigation.goBack() })}
        />
      </ScreenFooter>
    </StackScreen>
  )
}

interface CropCanvasProps {
  image: SizedImage
  edit: ImageEdit
  size: Size
  onChange: (edit: ImageEdit) => void
}

function CropCanvas({ image, edit, size, onChange }: CropCanvasProps) {
  const displayedSize = fitSize(getRotatedSize(image, edit.rotation), {
    width: size.width - 2 * CANVAS_PADDING,
    height: size.height - 2 * CANVAS_PADDING,
  })
  return (
    <View style={{ padding: CROP_FRAME_MARGIN }}>
      <View className="items-center justify-center bg-paper" style={displayedSize}>
        <Image
          source={{ uri: image.uri }}
          style={{
            position: "absolute",
            ...getRotatedSize(displayedSize, edit.rotation),
            transform: [{ rotate: `${edit.rotation}deg` }],
          }}
        />
      </View>
      <CropFrame
        crop={edit.crop}
        size={displayedSize}
        onChange={(crop) => onChange({ ...edit, crop })}
      />
    </View>
  )
}
