import { getAdapters } from "@/services/adapters/registry"
import { hasErrorCode, type ApiErrorCode } from "@/services/apiError"
import type { ImageStatus, ScanMode, ScanResult } from "@/services/extractor"
import { ensureScanId, getBatch, setBatchSubmitted } from "./captureStore"

/** Replies that prove that the scan ended without a charge. */
const UNCHARGED_ERROR_CODES: ApiErrorCode[] = [
  "not_found",
  "scan_limit_reached",
  "scan_cancelled",
  "no_text_found",
  "corrupt_image",
  "extraction_failed",
]

export type ExtractionProgress =
  { stage: "uploading"; fraction: number } | { stage: "extracting"; imageStatuses: ImageStatus[] }

export interface CompletedScan {
  scanId: string
  result: ScanResult
}

/** Starts the batch's scan, or resumes it after an interruption. */
export async function extractBatch(
  mode: ScanMode,
  signal: AbortSignal,
  onProgress: (progress: ExtractionProgress) => void,
): Promise<CompletedScan> {
  const { extractor } = getAdapters()
  const { images, isSubmitted } = getBatch(mode)
  const scanId = await ensureScanId(mode)
  if (!isSubmitted) {
    await extractor.uploadImages(
      { scanId, mode, imageUris: images.map((image) => image.upload.uri) },
      { signal, onProgress: (fraction) => onProgress({ stage: "uploading", fraction }) },
    )
    await setBatchSubmitted(mode, true)
  }
  const reportStatuses = (imageStatuses: ImageStatus[]) =>
    onProgress({ stage: "extracting", imageStatuses })
  reportStatuses(images.map(() => "pending"))
  try {
    const result = await extractor.extractImages(scanId, { signal, onProgress: reportStatuses })
    return { scanId, result }
  } catch (error) {
    if (hasErrorCode(error, ...UNCHARGED_ERROR_CODES)) await setBatchSubmitted(mode, false)
    throw error
  }
}

/** Returns the scan if it had already finished and been charged. */
export async function cancelBatchExtraction(mode: ScanMode): Promise<CompletedScan | undefined> {
  const { scanId, isSubmitted } = getBatch(mode)
  if (!scanId || !isSubmitted) return undefined
  const result = await getAdapters().extractor.cancelScan(scanId)
  if (result) return { scanId, result }
  await setBatchSubmitted(mode, false)
  return undefined
}
