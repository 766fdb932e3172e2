import { and, count, eq } from "drizzle-orm"
import type { Database, Transaction } from "../../db/database.ts"
import { scanImages, scans } from "../../db/schema/scans.ts"
import type { AppDependencies } from "../../dependencies.ts"
import { ApiError } from "../../lib/apiError.ts"
import type { ScanResult } from "../../schemas/extraction.schemas.ts"
import { withLockedUser } from "../plans/lockedUser.ts"
import { assertWithinLimit } from "../plans/planLimits.ts"
import { getScanMeter } from "../plans/scanQuota.ts"
import { enqueueExtraction, removeQueuedJobs } from "./scanJobs.ts"
import { matchScan, type ScanKey } from "./scanKeys.ts"
import { getScanRecord, loadScan } from "./scanQueries.ts"

/** Counts the images of the user's running scans, none of which has been charged yet. */
async function countBacklogImages(transaction: Transaction, userId: string): Promise<number> {
  const [{ imageCount }] = await transaction
    .select({ imageCount: count() })
    .from(scans)
    .innerJoin(scanImages, eq(scanImages.scanId, scans.id))
    .where(and(eq(scans.userId, userId), eq(scans.status, "extracting")))
  return imageCount
}

/** Returns the number of images. */
async function resetImages(transaction: Transaction, scanId: string): Promise<number> {
  const { rowCount } = await transaction
    .update(scanImages)
    .set({
      status: "pending",
      errorCode: null,
      extraction: null,
      attemptCount: 0,
      heartbeatAt: null,
    })
    .where(eq(scanImages.scanId, scanId))
  return rowCount ?? 0
}

/** Queues a scan that is new or has failed. In any other status it changes nothing. */
export function startExtraction(database: Database, key: ScanKey): Promise<void> {
  return withLockedUser(database, key.userId, async (transaction, { user, plan }) => {
    const { status } = await getScanRecord(transaction, key)
    if (status !== "uploading" && status !== "failed") return

    const imageCount = await resetImages(transaction, key.scanId)
    const backlogCount = await countBacklogImages(transaction, user.id)
    assertWithinLimit(plan, "scans", getScanMeter(user).used + backlogCount, imageCount)

    await transaction
      .update(scans)
      .set({ status: "extracting", errorCode: null })
      .where(matchScan(key))
    // An image's priority is its position in its seller's own backlog, so sellers take turns.
    for (let imageIndex = 0; imageIndex < imageCount; imageIndex++) {
      await enqueueExtraction(transaction, { ...key, imageIndex }, backlogCount + imageIndex)
    }
  })
}

export async function waitForResult(
  { database, scanWatcher }: AppDependencies,
  key: ScanKey,
): Promise<ScanResult> {
  await scanWatcher.waitUntilSettled(key.scanId)
  const { status, result, errorCode } = await loadScan(database, key)
  if (result) return result
  if (errorCode) throw new ApiError(errorCode, `Scan ${key.scanId} failed and was not charged.`)
  if (status === "extracting") {
    throw new ApiError("extraction_timeout", `Scan ${key.scanId} was restarted by another request.`)
  }
  throw new ApiError("scan_cancelled", `Scan ${key.scanId} was cancelled. Upload it again.`)
}

export function cancelExtraction(database: Database, key: ScanKey): Promise<void> {
  return withLockedUser(database, key.userId, async (transaction) => {
    const { status } = await getScanRecord(transaction, key)
    if (status === "done") return
    await transaction
      .update(scans)
      .set({ status: "cancelled", errorCode: null })
      .where(matchScan(key))
    await resetImages(transaction, key.scanId)
    await removeQueuedJobs(transaction, key)
  })
}
