import type { CellSource } from "@domain/tables"
import { Image } from "expo-image"
import { useTranslation } from "react-i18next"
import { Platform, View } from "react-native"
import { getRotatedSize, type Size } from "@/lib/size"
import { getUprightBox } from "@/lib/sourceGeometry"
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
  const storedSize = getRotatedSize({ width, height }, source.rotation)
  const box = getUprightBox(source)
  return (
    <View style={{ width, height, opacity: image.isLoaded ? 1 : 0 }}>
      <Image
        {...image.imageProps}
        accessibilityLabel={t("editor.photo.label")}
        // A bitmap of the view's size blurs under zoom. With "fill", Android downscales only to its
        // drawing limit, above which it would crash; iOS would downscale to the view's size.
        contentFit="fill"
        allowDownscaling={Platform.OS === "android"}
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
