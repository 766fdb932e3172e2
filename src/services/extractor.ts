import { getAdapters } from "./adapters/registry"
import { apiClient, type ApiSchemas } from "./apiClient"
import { hasErrorCode } from "./apiError"

const UPLOAD_TIMEOUT_MS = 180_000
const EXTRACTION_TIMEOUT_MS = 70_000
const PROGRESS_INTERVAL_MS = 700

type Scan = ApiSchemas["Scan"]
export type ScanMode = ApiSchemas["ScanMode"]
export type ScanResult = ApiSchemas["ScanResult"]
export type ImageStatus = ApiSchemas["ScanImage"]["status"]

interface RequestOptions<Progress> {
  signal: AbortSignal
  onProgress: (progress: Progress) => void
}

/** Every call that takes a `scanId` can be repeated without a second charge. */
export interface Extractor {
  uploadImages(
    batch: { scanId: string; mode: ScanMode; imageUris: string[] },
    options: RequestOptions<number>,
  ): Promise<void>
  extractImages(scanId: string, options: RequestOptions<ImageStatus[]>): Promise<ScanResult>
  /** Returns the result if the scan finished, and was charged, before the cancellation. */
  cancelScan(scanId: string): Promise<ScanResult | undefined>
  extractText(text: string): Promise<ScanResult>
}

/** The server ends a long wait with `extraction_timeout` while the job goes on. */
async function waitForResult(scanId: string, signal: AbortSignal): Promise<ScanResult> {
  try {
    const options = { timeout: EXTRACTION_TIMEOUT_MS, signal }
    return (await apiClient.post(`/scans/${scanId}/extract`, undefined, options)).data
  } catch (error) {
    if (hasErrorCode(error, "extraction_timeout")) return waitForResult(scanId, signal)
    throw error
  }
}

export const serverExtractor: Extractor = {
  async uploadImages({ scanId, mode, imageUris }, { signal, onProgress }) {
    const form = new FormData()
    form.append("id", scanId)
    form.append("mode", mode)
    for (const uri of imageUris) await getAdapters().imageFiles.appendToForm(form, "images", uri)
    await apiClient.post("/scans", form, {
      // Without it axios sends a URL-encoded content type, which Android's HTTP client rejects.
      headers: { "Content-Type": "multipart/form-data" },
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress: (event) => onProgress(event.progress ?? 0),
    })
  },

  async extractImages(scanId, { signal, onProgress }) {
    const polling = new AbortController()
    const intervalId = setInterval(() => {
      apiClient.get<Scan>(`/scans/${scanId}`, { signal: polling.signal }).then(
        ({ data }) => onProgress(data.images.map((image) => image.status)),
        // The extraction request reports failures; a missed poll only delays the progress.
        () => undefined,
      )
    }, PROGRESS_INTERVAL_MS)
    try {
      return await waitForResult(scanId, signal)
    } finally {
      clearInterval(intervalId)
      polling.abort()
    }
  },

  cancelScan: async (scanId) => (await apiClient.post<Scan>(`/scans/${scanId}/cancel`)).data.result,

  extractText: async (text) => (await apiClient.post("/orders/parse", { text })).data,
}
