import type { ErrorCode } from "@domain/errorCodes"
import { NO_EDIT, type ImageEdit } from "@/lib/imageEdit"
import type { Size } from "@/lib/size"
import { getAdapters } from "./adapters/registry"
import type { PickedImage } from "./adapters/types"
import { createId } from "./createId"
import { measureImage, prepareUpload } from "./imageProcessing"

interface StoredFile {
  fileName: string
  uri: string
}

export interface CaptureImage {
  id: string
  /** Kept so that a crop can be widened again, and is cut from the full resolution. */
  original: StoredFile & Size & { mimeType?: string }
  edit: ImageEdit
  upload: StoredFile
  /** Why the last scan could not read this image. */
  errorCode?: ErrorCode
}

async function storeFile(uri: string): Promise<StoredFile> {
  const { imageFiles } = getAdapters()
  // Decoders go by content, so the extension only marks the file as an image.
  const fileName = `${createId()}.jpg`
  await imageFiles.store(uri, fileName)
  return { fileName, uri: await imageFiles.getUri(fileName) }
}

async function createUpload(original: CaptureImage["original"], edit: ImageEdit) {
  const uri = await prepareUpload(original, edit)
  return uri === original.uri ? { fileName: original.fileName, uri } : storeFile(uri)
}

export async function importImage({ uri, mimeType }: PickedImage): Promise<CaptureImage> {
  const size = await measureImage(uri)
  const original = { ...(await storeFile(uri)), ...size, mimeType }
  return { id: createId(), original, edit: NO_EDIT, upload: await createUpload(original, NO_EDIT) }
}

export async function editImage(
  { id, original }: CaptureImage,
  edit: ImageEdit,
): Promise<CaptureImage> {
  return { id, original, edit, upload: await createUpload(original, edit) }
}

/** Replaces the stored URIs, which an app update invalidates on iOS. */
export async function resolveImageUris(image: CaptureImage): Promise<CaptureImage> {
  const { imageFiles } = getAdapters()
  const { original, upload } = image
  return {
    ...image,
    original: { ...original, uri: await imageFiles.getUri(original.fileName) },
    upload: { ...upload, uri: await imageFiles.getUri(upload.fileName) },
  }
}

function getFileNames(images: CaptureImage[]): Set<string> {
  return new Set(images.flatMap(({ original, upload }) => [original.fileName, upload.fileName]))
}

export async function removeUnusedFiles(previous: CaptureImage[], current: CaptureImage[]) {
  const usedFileNames = getFileNames(current)
  const unusedFileNames = [...getFileNames(previous)].filter((name) => !usedFileNames.has(name))
  await Promise.all(unusedFileNames.map((name) => getAdapters().imageFiles.remove(name)))
}
