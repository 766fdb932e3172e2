import type { IdParams } from "../schemas/common.schemas.ts"
import type { CreateScanBody, ScanImageParams } from "../schemas/scans.schemas.ts"
import {
  cancelExtraction,
  startExtraction,
  waitForResult,
} from "../services/scans/extractionRequests.ts"
import { loadScan, loadScanImage } from "../services/scans/scanQueries.ts"
import { uploadScan } from "../services/scans/uploadScan.ts"
import type { AuthenticatedContext } from "./context.ts"

type ScanContext = AuthenticatedContext<{ params: IdParams }>

export function createScan({
  dependencies,
  user,
  body,
}: AuthenticatedContext<{ body: CreateScanBody }>) {
  return uploadScan(dependencies, user, body)
}

export function getScan({ dependencies, user, params }: ScanContext) {
  return loadScan(dependencies.database, { userId: user.id, scanId: params.id })
}

export async function extractScan({ dependencies, user, params }: ScanContext) {
  const scanKey = { userId: user.id, scanId: params.id }
  await startExtraction(dependencies.database, scanKey)
  return waitForResult(dependencies, scanKey)
}

export async function cancelScan({ dependencies, user, params }: ScanContext) {
  const scanKey = { userId: user.id, scanId: params.id }
  await cancelExtraction(dependencies.database, scanKey)
  return loadScan(dependencies.database, scanKey)
}

export async function getScanImage({
  dependencies,
  user,
  params,
  response,
}: AuthenticatedContext<{ params: ScanImageParams }>) {
  const imageKey = { userId: user.id, scanId: params.id, imageIndex: params.index }
  const { contentType, data } = await loadScanImage(dependencies, imageKey)
  response.set("Cache-Control", "private, max-age=86400, immutable").vary("Authorization")
  response.type(contentType).send(data)
}
