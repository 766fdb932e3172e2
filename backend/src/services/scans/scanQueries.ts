import { and, eq } from "drizzle-orm"
import type { Executor } from "../../db/database.ts"
import { scanImages, scans, type ScanImageRecord, type ScanRecord } from "../../db/schema/scans.ts"
import type { StorageDependencies } from "../../dependencies.ts"
import { ApiError } from "../../lib/apiError.ts"
import type { Scan } from "../../schemas/scans.schemas.ts"
import { matchImage, matchScan, type ImageKey, type ScanKey } from "./scanKeys.ts"
import { toScanResult } from "./scanResult.ts"

export async function findScanRecord(
  executor: Executor,
  key: ScanKey,
): Promise<ScanRecord | undefined> {
  const [scan] = await executor.select().from(scans).where(matchScan(key))
  return scan
}

export async function getScanRecord(executor: Executor, key: ScanKey): Promise<ScanRecord> {
  const scan = await findScanRecord(executor, key)
  if (!scan) throw new ApiError("not_found", `Scan ${key.scanId} does not exist.`)
  return scan
}

export function listScanImages(executor: Executor, scanId: string): Promise<ScanImageRecord[]> {
  return executor
    .select()
    .from(scanImages)
    .where(eq(scanImages.scanId, scanId))
    .orderBy(scanImages.index)
}

export async function loadScan(executor: Executor, key: ScanKey): Promise<Scan> {
  const scan = await getScanRecord(executor, key)
  const images = await listScanImages(executor, scan.id)
  const failedImages = images.flatMap(({ index, errorCode }) =>
    errorCode ? [{ index, code: errorCode }] : [],
  )
  return {
    id: scan.id,
    mode: scan.mode,
    status: scan.status,
    errorCode: scan.errorCode ?? undefined,
    images: images.map(({ index, width, height, status, errorCode }) => ({
      index,
      width,
      height,
      status,
      errorCode: errorCode ?? undefined,
    })),
    result: scan.result ? toScanResult(scan.result, failedImages) : undefined,
    createdAt: scan.createdAt.toISOString(),
  }
}

export async function loadScanImage({ database, mediaStore }: StorageDependencies, key: ImageKey) {
  const [image] = await database
    .select({ contentType: scanImages.contentType })
    .from(scanImages)
    .innerJoin(scans, eq(scans.id, scanImages.scanId))
    .where(and(matchScan(key), matchImage(key)))
  if (!image) throw new ApiError("not_found", `Scan ${key.scanId} has no image ${key.imageIndex}.`)
  const data = await mediaStore.readImage(key).catch((cause: unknown) => {
    throw new ApiError("storage_unavailable", "The image could not be read.", undefined, { cause })
  })
  return { contentType: image.contentType, data }
}
