import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit"
import { IconButton } from "@/components/IconButton"
import { StackScreen } from "@/components/Screen"
import { fitSize, type Size } from "@/lib/size"
import { getUprightBox } from "@/lib/sourceGeometry"
import type { ScreenProps } from "@/navigation/routes"
import { PhotoSpinner, PhotoUnavailable } from "./PhotoStatus"
import { SourcePhoto } from "./SourcePhoto"
import { useSourceImage } from "./useSourceImage"

const ZOOM_STEP = 2
/** The widest that the photo gets, in screen widths, so that a long screenshot becomes legible too. */
const MAX_RELATIVE_WIDTH = 4

export function PhotoViewerScreen({ route }: ScreenProps<"PhotoViewer">) {
  const { t } = useTranslation()
  const { source } = route.params
  const image = useSourceImage(source)
  const zoomRef = useRef<ResumableZoomRefType>(null)
  const [viewport, setViewport] = useState<Size>({ width: 1, height: 1 })
  const size = fitSize(image.uprightSize, viewport)

  function zoomOnCell(factor: number): void {
    const box = getUprightBox(source)
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor, {
      x: (box.left + box.width / 2) * size.width,
      y: (box.top + box.height / 2) * size.height,
    })
  }

  const zoomButtons = (
    <>
      <IconButton
        icon="zoom-out"
        label={t("editor.photo.zoomOut")}
        onPress={() => zoomOnCell(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="zoom-in"
        label={t("editor.photo.zoomIn")}
        onPress={() => zoomOnCell(ZOOM_STEP)}
      />
    </>
  )
  if (image.hasFailed) {
    return (
      <StackScreen title={t("editor.photo.title")}>
        <View className="p-4">
          <PhotoUnavailable onRetry={image.retry} />
        </View>
      </StackScreen>
    )
  }
  return (
    <StackScreen
      title={t("editor.photo.title")}
      subtitle={t("editor.photo.hint")}
      actions={zoomButtons}
    >
      <View
        className="flex-1 overflow-hidden bg-photoBackdrop"
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
      >
        <ResumableZoom
          ref={zoomRef}
          extendGestures
          maxScale={(MAX_RELATIVE_WIDTH * viewport.width) / size.width}
        >
          <SourcePhoto source={source} image={image} {...size} />
        </ResumableZoom>
        {!image.isLoaded && <PhotoSpinner />}
      </View>
    </StackScreen>
  )
}
