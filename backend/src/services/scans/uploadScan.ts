import { randomUUID, subtle } from "node:crypto"
import { and, eq } from "drizzle-orm"
import type { Executor } from "../../db/database.ts"
import { scanImages, scans } from "../../db/schema/scans.ts"
import type { UserRecord } from "../../db/schema/users.ts"
import type { AppDependencies } from "../../dependencies.ts"
import { ExtractionError, type SanitizedImage } from "../../extraction/index.ts"
import { ApiError } from "../../lib/apiError.ts"
import type { CreateScanBody, Scan } from "../../schemas/scans.schemas.ts"
import { getEffectivePlan } from "../plans/effectivePlan.ts"
import { withLockedUser } from "../plans/lockedUser.ts"
import { assertWithinLimit } from "../plans/planLimits.ts"
import { getScanMeter } from "../plans/scanQuota.ts"
import { loadScan } from "./scanQueries.ts"

type NewScan = typeof scans.$inferInsert

async function hashImages(images: Buffer[]): Promise<string> {
  const digests = await Promise.all(images.map((image) => subtle.digest("SHA-256", image)))
  return digests.map((digest) => Buffer.from(digest).toString("base64")).join("")
}

/** One image at a time, which bounds the memory and threads that an upload takes. */
async function sanitizeImages(
  { sanitizeImage }: AppDependencies,
  images: Buffer[],
): Promise<SanitizedImage[]> {
  const sanitizedImages: SanitizedImage[] = []
  for (const [imageIndex, image] of images.entries()) {
    try {
      sanitizedImages.push(await sanitizeImage(image))
    } catch (error) {
      if (!(error instanceof ExtractionError)) throw error
      throw new ApiError(error.code, `images.${imageIndex}: ${error.message}`, { imageIndex })
    }
  }
  return sanitizedImages
}

/** Returns whether `scan` was uploaded before, and reopens it if it was cancelled. */
async function resumeUpload(executor: Executor, scan: NewScan): Promise<boolean> {
  const hasId = eq(scans.id, scan.id)
  const [stored] = await executor.select().from(scans).where(hasId)
  if (!stored) return false
  if (
    stored.userId !== scan.userId ||
    stored.mode !== scan.mode ||
    stored.uploadHash !== scan.uploadHash
  ) {
    throw new ApiError("scan_id_conflict", `id ${scan.id} belongs to a different upload.`)
  }
  await executor
    .update(scans)
    .set({ status: "uploading" })
    .where(and(hasId, eq(scans.status, "cancelled")))
  return true
}

/** Writes the files under the user lock, so that neither account deletion nor cleanup races it. */
function storeScan(
  { database, mediaStore }: AppDependencies,
  scan: NewScan,
  images: SanitizedImage[],
): Promise<void> {
  const { id: scanId, userId } = scan
  return withLockedUser(database, userId, async (transaction) => {
    if (await resumeUpload(transaction, scan)) return
    await transaction.insert(scans).values(scan)
    await transaction.insert(scanImages).values(
      images.map(({ contentType, width, height }, index) => ({
        scanId,
        index,
        contentType,
        width,
        height,
      })),
    )
    const files = images.map(({ data }) => data)
    await mediaStore.writeImages({ userId, scanId }, files).catch((cause: unknown) => {
      throw new ApiError("storage_unavailable", "images could not be stored.", undefined, { cause })
    })
  })
}

export async function uploadScan(
  dependencies: AppDependencies,
  user: UserRecord,
  { id = randomUUID(), mode, images }: CreateScanBody,
): Promise<Scan> {
  const { database } = dependencies
  const scan = { id, userId: user.id, mode, uploadHash: await hashImages(images) }
  // A repeated upload skips the quota check: its scan may be the one that used up the quota.
  if (!(await resumeUpload(database, scan))) {
    assertWithinLimit(getEffectivePlan(user), "scans", getScanMeter(user).used, images.length)
    await storeScan(dependencies, scan, await sanitizeImages(dependencies, images))
  }
  return loadScan(database, { userId: user.id, scanId: id })
}
