import type { CellSource } from "@domain/tables"
import { Pressable, useWindowDimensions, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { clamp } from "@/lib/numbers"
import { getCropFrame, getUprightBox } from "@/lib/sourceGeometry"
import { GUTTER } from "@/theme/tokens"
import { PhotoSpinner, PhotoUnavailable } from "./PhotoStatus"
import { SourcePhoto } from "./SourcePhoto"
import { useSourceImage } from "./useSourceImage"

const CROP_HEIGHT = { minimum: 48, maximum: 124 }
/** The status bar and the rest of the cell sheet. The crop takes the height that they leave. */
const RESERVED_HEIGHT = 380

/** The part of a scanned image around a cell. Key it by the image, whose size it remembers. */
export function SourceCrop({ source, onPress }: { source: CellSource; onPress: () => void }) {
  const window = useWindowDimensions()
  const keyboardHeight = useKeyboardState((state) => state.height)
  const image = useSourceImage(source)
  if (image.hasFailed) return <PhotoUnavailable onRetry={image.retry} />

  const freeHeight = window.height - keyboardHeight - RESERVED_HEIGHT
  if (freeHeight < 0) return null
  const viewport = {
    width: window.width - 2 * GUTTER,
    height: clamp(freeHeight, CROP_HEIGHT.minimum, CROP_HEIGHT.maximum),
  }
  const { left, top, ...size } = getCropFrame(getUprightBox(source), image.uprightSize, viewport)
  return (
    <Pressable
      accessible={false}
      onPress={onPress}
      className="overflow-hidden rounded-control bg-surfaceMuted active:opacity-80"
      style={viewport}
    >
      <View className="absolute" style={{ left, top }}>
        <SourcePhoto source={source} image={image} {...size} />
      </View>
      {!image.isLoaded && <PhotoSpinner />}
    </Pressable>
  )
}
