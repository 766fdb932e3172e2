import { withOpenedImage } from "./openImage.ts"

const LOSSLESS_FORMATS = new Set(["png", "gif"])
const JPEG_QUALITY = 93

export interface SanitizedImage {
  data: Buffer
  contentType: "image/jpeg" | "image/png"
  width: number
  height: number
}

/** Re-encodes an upload as an opaque, EXIF-oriented sRGB JPEG or PNG without metadata. */
export function sanitizeImage(image: Buffer): Promise<SanitizedImage> {
  return withOpenedImage(image, async ({ pipeline, format }) => {
    const isLossless = LOSSLESS_FORMATS.has(format)
    const encoder = isLossless
      ? pipeline.png({ compressionLevel: 3 })
      : pipeline.jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
    const { data, info } = await encoder.toBuffer({ resolveWithObject: true })
    const contentType = isLossless ? "image/png" : "image/jpeg"
    return { data, contentType, width: info.width, height: info.height }
  })
}
