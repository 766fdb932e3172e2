import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type SaveOptions,
} from "expo-image-manipulator"
import { getPixelCrop, isEdited, type ImageEdit } from "@/lib/imageEdit"
import { getRotatedSize, type Size } from "@/lib/size"
import { getAdapters } from "./adapters/registry"

const MAX_UPLOAD_BYTES = 4 * 1024 * 1024
/** The phone converts other formats, such as HEIC, which the server decodes slowly or not at all. */
const UPLOAD_MIME_TYPES = ["image/jpeg", "image/png", "image/webp"]
const DOWNSCALED_LONG_EDGE = 2000
/** Taller than any phone screen, so a scrolling screenshot. */
const LONG_SCREENSHOT_ASPECT_RATIO = 2.5
const JPEG_QUALITY = 0.9
const LONG_SCREENSHOT_JPEG_QUALITIES = [0.85, 0.6, 0.4]

export interface SizedImage extends Size {
  uri: string
}

/** Releases the native bitmaps at once: five decoded photos can exhaust a phone's memory. */
async function renderImage<Result>(
  context: ImageManipulatorContext,
  getResult: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync()
  try {
    return await getResult(image)
  } finally {
    image.release()
    context.release()
  }
}

function saveImage(context: ImageManipulatorContext, options?: SaveOptions): Promise<SizedImage> {
  return renderImage(context, (image) =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, ...options }),
  )
}

/** Returns the size after EXIF rotation, which the picker does not report reliably. */
export function measureImage(uri: string): Promise<Size> {
  return renderImage(ImageManipulator.manipulate(uri), ({ width, height }) => ({ width, height }))
}

async function fitsUploadLimit(uri: string): Promise<boolean> {
  return (await getAdapters().imageFiles.getByteCount(uri)) <= MAX_UPLOAD_BYTES
}

async function shrinkImage({ uri, width, height }: SizedImage): Promise<string> {
  if (await fitsUploadLimit(uri)) return uri
  if (height / width > LONG_SCREENSHOT_ASPECT_RATIO) {
    for (const compress of LONG_SCREENSHOT_JPEG_QUALITIES) {
      const encoded = await saveImage(ImageManipulator.manipulate(uri), { compress })
      if (await fitsUploadLimit(encoded.uri)) return encoded.uri
    }
  }
  const longEdge = Math.min(DOWNSCALED_LONG_EDGE, Math.max(width, height))
  const size = width > height ? { width: longEdge } : { height: longEdge }
  return (await saveImage(ImageManipulator.manipulate(uri).resize(size))).uri
}

/** Returns the URI of the file to upload, which is `image.uri` when nothing needs to change. */
export async function prepareUpload(
  image: SizedImage & { mimeType?: string },
  edit: ImageEdit,
): Promise<string> {
  const hasUploadFormat = UPLOAD_MIME_TYPES.some((mimeType) => mimeType === image.mimeType)
  if (hasUploadFormat && !isEdited(edit)) return shrinkImage(image)
  const context = ImageManipulator.manipulate(image.uri)
    .rotate(edit.rotation)
    .crop(getPixelCrop(edit.crop, getRotatedSize(image, edit.rotation)))
  // JPEG would turn a transparent background black.
  const format = image.mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG
  return shrinkImage(await saveImage(context, { format }))
}
