import { MAX_IMAGE_BYTES } from "../../domain/limits.ts"
import { ExtractionError } from "../extractionError.ts"
import { withOpenedImage } from "./openImage.ts"

const LOSSLESS_FORMATS = new Set(["png", "gif"])
const JPEG_QUALITY = 93

export interface SanitizedImage {
  data: Buffer
  contentType: "image/jpeg" | "image/png"
  width: number
  height: number
}

/** Applies to a submitted file only: its sanitized copy can be several times as large. */
export function assertWithinByteLimit(image: Buffer): void {
  if (image.length > MAX_IMAGE_BYTES) {
    const message = `Image has ${image.length} bytes; the limit is ${MAX_IMAGE_BYTES}`
    throw new ExtractionError("image_too_large", message)
  }
}

/** Re-encodes an upload as an opaque, EXIF-oriented sRGB JPEG or PNG without metadata. */
export async function sanitizeImage(image: Buffer): Promise<SanitizedImage> {
  assertWithinByteLimit(image)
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
