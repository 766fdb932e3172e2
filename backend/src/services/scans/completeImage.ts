import { and, eq, inArray } from "drizzle-orm"
import { runTransaction, type Transaction } from "../../db/database.ts"
import { scanImages, scans, type ScanImageRecord, type ScanRecord } from "../../db/schema/scans.ts"
import type { UserRecord } from "../../db/schema/users.ts"
import type { WorkerDependencies } from "../../dependencies.ts"
import type { ErrorCode } from "../../domain/errorCodes.ts"
import { getRemainingCount } from "../../domain/plans.ts"
import type { ExtractedTable } from "../../extraction/index.ts"
import { lockUser } from "../plans/lockedUser.ts"
import { chargeScans, getScanMeter } from "../plans/scanQuota.ts"
import { matchImage, matchScan, type ImageKey } from "./scanKeys.ts"
import { findScanRecord, listScanImages } from "./scanQueries.ts"

export const UNFINISHED_IMAGE_STATUSES: ScanImageRecord["status"][] = ["pending", "extracting"]

export type ImageOutcome = { extraction: ExtractedTable } | { errorCode: ErrorCode }
type ScanOutcome =
  { status: "done"; result: ExtractedTable } | { status: "failed"; errorCode: ErrorCode }

interface FinishedScan {
  user: UserRecord
  scan: ScanRecord
  images: ScanImageRecord[]
}

/** Merges the images that yielded rows and charges one scan for each of them. */
async function settleScan(
  { mergeExtractions, logger }: WorkerDependencies,
  transaction: Transaction,
  { user, scan, images }: FinishedScan,
): Promise<ScanOutcome> {
  const extractions = images.flatMap(({ extraction }) => extraction ?? [])
  if (extractions.length === 0) {
    return { status: "failed", errorCode: images[0].errorCode ?? "extraction_failed" }
  }
  // The plan may have expired or changed since the scan was queued.
  if (extractions.length > getRemainingCount(getScanMeter(user))) {
    return { status: "failed", errorCode: "scan_limit_reached" }
  }
  let result: ExtractedTable
  try {
    result = mergeExtractions(scan.mode, extractions)
  } catch (err) {
    logger.error({ err, scanId: scan.id }, "Merging extractions failed")
    return { status: "failed", errorCode: "extraction_failed" }
  }
  await chargeScans(transaction, user, extractions.length)
  return { status: "done", result }
}

/** Stores an image's outcome. After the last image, the result and the charge commit together. */
export function completeImage(
  dependencies: WorkerDependencies,
  key: ImageKey,
  outcome: ImageOutcome,
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    const lockedUser = await lockUser(transaction, key.userId)
    const scan = await findScanRecord(transaction, key)
    if (!lockedUser || scan?.status !== "extracting") return

    await transaction
      .update(scanImages)
      .set({ status: "extraction" in outcome ? "done" : "failed", ...outcome })
      .where(and(matchImage(key), inArray(scanImages.status, UNFINISHED_IMAGE_STATUSES)))
    const images = await listScanImages(transaction, scan.id)
    if (images.some(({ status }) => UNFINISHED_IMAGE_STATUSES.includes(status))) return

    const scanOutcome = await settleScan(dependencies, transaction, {
      user: lockedUser.user,
      scan,
      images,
    })
    await transaction.update(scans).set(scanOutcome).where(matchScan(key))
    await transaction
      .update(scanImages)
      .set({ extraction: null })
      .where(eq(scanImages.scanId, scan.id))
  })
}
