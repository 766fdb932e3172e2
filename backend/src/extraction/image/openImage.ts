import sharp, { type Metadata, type Sharp } from "sharp"
import { MAX_IMAGE_PIXELS } from "../../domain/limits.ts"
import { ExtractionError } from "../extractionError.ts"
import { MAX_LEVEL, type Size } from "./bitmap.ts"

const SUPPORTED_FORMATS = new Set(["jpeg", "png", "webp", "heif", "gif", "tiff"])
/** Longer than any scrolling screenshot. It bounds the padding that a thin image needs. */
const MAX_IMAGE_SIDE = 32_000
const THUMBNAIL_SIDE = 64

// Every image is read once, so libvips' operation cache would only hold on to memory.
sharp.cache(false)

interface OpenedImage extends Size {
  /** Yields opaque, EXIF-oriented pixels. */
  pipeline: Sharp
  format: string
}

async function readMetadata(image: Buffer): Promise<Metadata> {
  try {
    return await sharp(image, { limitInputPixels: false, failOn: "error" }).metadata()
  } catch (cause) {
    const isCorrupt = cause instanceof Error && cause.message.includes("corrupt header")
    if (isCorrupt) throw new ExtractionError("corrupt_image", "Image header is corrupt", { cause })
    throw new ExtractionError("unsupported_image", "File is not a supported image", { cause })
  }
}

async function validateImage(image: Buffer): Promise<Metadata> {
  const metadata = await readMetadata(image)
  const { format, width, height } = metadata
  if (!SUPPORTED_FORMATS.has(format)) {
    throw new ExtractionError("unsupported_image", `Image format ${format} is not supported`)
  }
  if (width * height > MAX_IMAGE_PIXELS || Math.max(width, height) > MAX_IMAGE_SIDE) {
    const limits = `${MAX_IMAGE_PIXELS} in all and ${MAX_IMAGE_SIDE} a side`
    const message = `Image has ${width}x${height} pixels; the limits are ${limits}`
    throw new ExtractionError("image_too_large", message)
  }
  return metadata
}

/** sharp's prebuilt libvips has no HEVC decoder. The WebAssembly one loads on first use. */
async function openHeic(image: Buffer): Promise<Sharp> {
  const { default: decodeHeic } = await import("heic-decode")
  const { data, width, height } = await decodeHeic({ buffer: image })
  return sharp(data, { raw: { width, height, channels: 4 } })
}

/** Black behind sparse light content, which a white background would erase; otherwise white. */
async function chooseBackground(pipeline: Sharp): Promise<"black" | "white"> {
  const thumbnail = pipeline.clone().resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: "fill" })
  const pixels = await thumbnail.toColourspace("srgb").raw().toBuffer()
  let opacitySum = 0
  let greenSum = 0
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const opacity = pixels[offset + 3] / MAX_LEVEL
    opacitySum += opacity
    greenSum += opacity * pixels[offset + 1]
  }
  const isSparse = opacitySum < THUMBNAIL_SIDE ** 2 / 4
  return isSparse && greenSum > (opacitySum * MAX_LEVEL) / 2 ? "black" : "white"
}

/** Validates and opens `image` for `render`. Any fault of the file throws an ExtractionError. */
export async function withOpenedImage<Result>(
  image: Buffer,
  render: (opened: OpenedImage) => Promise<Result>,
): Promise<Result> {
  const { format, compression, hasAlpha } = await validateImage(image)
  try {
    const source =
      compression === "hevc"
        ? await openHeic(image)
        : sharp(image, { failOn: "error", autoOrient: true })
    const { autoOrient: size } = await source.metadata()
    const background = hasAlpha ? await chooseBackground(source) : "white"
    return await render({ pipeline: source.flatten({ background }), format, ...size })
  } catch (cause) {
    throw new ExtractionError("corrupt_image", `Image data is not valid ${format}`, { cause })
  }
}
