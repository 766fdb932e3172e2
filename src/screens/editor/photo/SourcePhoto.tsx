import type { CellSource } from "@domain/tables"
import { Image } from "expo-image"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getUprightBox, rotateSize, type Size } from "@/lib/sourceGeometry"
import { lightColors } from "@/theme/tokens"
import type { SourceImage } from "./useSourceImage"

const OUTLINE_MARGIN = 3

interface SourcePhotoProps extends Size {
  source: CellSource
  image: SourceImage
}

/** Draws a scanned image upright at the given size, with an outline around the cell's text. */
export function SourcePhoto({ source, image, width, height }: SourcePhotoProps) {
  const { t } = useTranslation()
  const storedSize = rotateSize({ width, height }, source.rotation)
  const box = getUprightBox(source)
  return (
    <View style={{ width, height, opacity: image.isLoaded ? 1 : 0 }}>
      <Image
        {...image.imageProps}
        accessibilityLabel={t("editor.photo.label")}
        // Any other fit decodes at the view's size, which blurs under zoom.
        contentFit="fill"
        cachePolicy="memory-disk"
        draggable={false}
        style={{
          ...storedSize,
          position: "absolute",
          left: (width - storedSize.width) / 2,
          top: (height - storedSize.height) / 2,
          transform: [{ rotate: `${source.rotation}deg` }],
        }}
      />
      {image.isLoaded && (
        <View
          testID="source-outline"
          className="absolute rounded-lg border-2"
          style={{
            // The outline sits on the photo's paper in both colour schemes.
            borderColor: lightColors.primary,
            left: box.left * width - OUTLINE_MARGIN,
            top: box.top * height - OUTLINE_MARGIN,
            width: box.width * width + 2 * OUTLINE_MARGIN,
            height: box.height * height + 2 * OUTLINE_MARGIN,
          }}
        />
      )}
    </View>
  )
}
