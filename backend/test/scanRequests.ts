import { randomUUID } from "node:crypto"
import type { ApiClient } from "./apiClient.ts"
import { createBlankImage } from "./factories.ts"

export const BLANK_IMAGE = await createBlankImage()

interface UploadOptions {
  id?: string
  mode?: string
  imageCount?: number
  images?: Buffer[]
}

interface Client {
  api: ApiClient
}

export function requestUpload({ api }: Client, options: UploadOptions = {}) {
  const { id = randomUUID(), mode = "orders", imageCount = 1 } = options
  const request = api.post("/scans").field({ id, mode })
  for (const image of options.images ?? Array<Buffer>(imageCount).fill(BLANK_IMAGE)) {
    void request.attach("images", image, "photo.jpg")
  }
  return request
}

/** Returns the scan's id. */
export async function uploadScan(client: Client, options?: UploadOptions): Promise<string> {
  return (await requestUpload(client, options).expect(201)).body.id
}

/** Sends the request at once, whereas a Supertest request is sent only when awaited. */
export async function requestExtraction({ api }: Client, scanId: string) {
  return await api.post(`/scans/${scanId}/extract`)
}

export async function uploadAndExtract(client: Client, options?: UploadOptions) {
  return requestExtraction(client, await uploadScan(client, options))
}

export async function getScanStatus({ api }: Client, scanId: string): Promise<string> {
  return (await api.get(`/scans/${scanId}`).expect(200)).body.status
}

export async function getScansUsed({ api }: Client): Promise<number> {
  return (await api.get("/usage").expect(200)).body.scans.used
}
