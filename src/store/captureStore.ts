import { MAX_IMAGES_PER_SCAN } from "@domain/limits"
import { create } from "zustand"
import type { ImageEdit } from "@/lib/imageEdit"
import { moveItem } from "@/lib/moveItem"
import { getAdapters } from "@/services/adapters/registry"
import type { PhotoSource, PickedImage } from "@/services/adapters/types"
import {
  editImage,
  importImage,
  removeUnusedFiles,
  resolveImageUris,
  type CaptureImage,
} from "@/services/captureImages"
import { createId } from "@/services/createId"
import type { ScanMode, ScanResult } from "@/services/extractor"
import type { RecordStorage } from "@/services/recordStorage"
import type { AccountStore } from "./accountStore"

/** Holds the mode whose picker is open, in case Android kills the app meanwhile. */
const PICKER_MODE_KEY = "capture/pickerMode"

export interface CaptureBatch {
  images: CaptureImage[]
  /** Identifies exactly these images on the server. Unset until the first upload. */
  scanId?: string
  /** Extraction was requested and its outcome is unknown, so the scan may already be charged. */
  isSubmitted?: boolean
}

const EMPTY_BATCHES: Record<ScanMode, CaptureBatch> = {
  orders: { images: [] },
  free: { images: [] },
}

export const useCaptureStore = create(() => EMPTY_BATCHES)

let storage: RecordStorage | undefined

export function getBatch(mode: ScanMode): CaptureBatch {
  return useCaptureStore.getState()[mode]
}

async function writeBatch(mode: ScanMode, batch: CaptureBatch): Promise<void> {
  if (!storage) throw new Error(`Cannot write the ${mode} batch: no account is open`)
  const previousImages = getBatch(mode).images
  useCaptureStore.setState({ [mode]: batch })
  await storage.write(`capture/${mode}`, batch)
  await removeUnusedFiles(previousImages, batch.images)
}

async function readBatch(source: RecordStorage, mode: ScanMode): Promise<CaptureBatch> {
  const batch = (await source.read<CaptureBatch>(`capture/${mode}`)) ?? EMPTY_BATCHES[mode]
  return { ...batch, images: await Promise.all(batch.images.map(resolveImageUris)) }
}

/** Changed images are a new scan, so this drops `scanId`. */
function updateImages(mode: ScanMode, update: (images: CaptureImage[]) => CaptureImage[]) {
  return writeBatch(mode, { images: update(getBatch(mode).images) })
}

function getFreeSlotCount(mode: ScanMode): number {
  return MAX_IMAGES_PER_SCAN - getBatch(mode).images.length
}

async function addImages(mode: ScanMode, pickedImages: PickedImage[]) {
  // Some Android galleries ignore the selection limit.
  const acceptedImages = pickedImages.slice(0, getFreeSlotCount(mode))
  let unreadableCount = 0
  for (const pickedImage of acceptedImages) {
    const image = await importImage(pickedImage).catch(() => undefined)
    if (image) await updateImages(mode, (images) => [...images, image])
    else unreadableCount += 1
  }
  return { unreadableCount, excessCount: pickedImages.length - acceptedImages.length }
}

export async function pickImages(mode: ScanMode, source: PhotoSource) {
  await storage?.write(PICKER_MODE_KEY, mode)
  const pickedImages = await getAdapters().photoPicker.pickImages(source, getFreeSlotCount(mode))
  await storage?.remove(PICKER_MODE_KEY)
  return addImages(mode, pickedImages)
}

export async function applyImageEdit(mode: ScanMode, image: CaptureImage, edit: ImageEdit) {
  const edited = await editImage(image, edit)
  await updateImages(mode, (images) => images.map((item) => (item.id === image.id ? edited : item)))
}

export function removeImage(mode: ScanMode, imageId: string): Promise<void> {
  return updateImages(mode, (images) => images.filter((image) => image.id !== imageId))
}

export function moveImage(mode: ScanMode, fromIndex: number, toIndex: number): Promise<void> {
  return updateImages(mode, (images) => moveItem(images, fromIndex, toIndex))
}

export async function ensureScanId(mode: ScanMode): Promise<string> {
  const { scanId = createId(), ...batch } = getBatch(mode)
  await writeBatch(mode, { ...batch, scanId })
  return scanId
}

export function setBatchSubmitted(mode: ScanMode, isSubmitted: boolean): Promise<void> {
  return writeBatch(mode, { ...getBatch(mode), isSubmitted })
}

/** Drops the images that were read, and keeps the others marked with their error. */
export function keepFailedImages(mode: ScanMode, failures: ScanResult["failedImages"]) {
  return updateImages(mode, (images) =>
    failures.map(({ index, code }) => ({ ...images[index], errorCode: code })),
  )
}

export const captureAccountStore: AccountStore = {
  async open(accountStorage) {
    storage = accountStorage
    useCaptureStore.setState({
      orders: await readBatch(accountStorage, "orders"),
      free: await readBatch(accountStorage, "free"),
    })
    const pickerMode = await accountStorage.read<ScanMode>(PICKER_MODE_KEY)
    if (!pickerMode) return
    await accountStorage.remove(PICKER_MODE_KEY)
    await addImages(pickerMode, await getAdapters().photoPicker.getPendingImages())
  },
  async close() {
    storage = undefined
    useCaptureStore.setState(EMPTY_BATCHES)
  },
  erase: () => removeUnusedFiles([...getBatch("orders").images, ...getBatch("free").images], []),
}
