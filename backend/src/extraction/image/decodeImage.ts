import { type Bitmap, getScaleForPixelCount, renderBitmap, scaleSize } from "./bitmap.ts"
import { withOpenedImage } from "./openImage.ts"

/** Holds a 12-megapixel photo or a 1080x10000 screenshot without resampling. */
const MAX_DECODED_PIXELS = 13_000_000

/** Decodes an image file to EXIF-oriented RGB pixels. */
export function decodeImage(image: Buffer): Promise<Bitmap> {
  return withOpenedImage(image, (opened) => {
    const scale = Math.min(1, getScaleForPixelCount(opened, MAX_DECODED_PIXELS))
    return renderBitmap(opened.pipeline.resize({ ...scaleSize(opened, scale), fit: "fill" }), 3)
  })
}
