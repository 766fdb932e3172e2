import { and, eq, inArray, sql } from "drizzle-orm"
import { scanImages, scans } from "../../db/schema/scans.ts"
import type { WorkerDependencies } from "../../dependencies.ts"
import { ExtractionError, type ExtractionMode } from "../../extraction/index.ts"
import { extractedTableSchema } from "../../schemas/extraction.schemas.ts"
import { TaskTimeoutError } from "../../subprocess/processPool.ts"
import { completeImage, UNFINISHED_IMAGE_STATUSES, type ImageOutcome } from "./completeImage.ts"
import { withHeartbeat } from "./heartbeats.ts"
import { matchImage, matchScan, type ImageKey } from "./scanKeys.ts"

/** An invalid reply or a crash is retried once. A timeout is not, since it would recur. */
const MAX_REPLY_ATTEMPTS = 2
/** Stops an image that crashes its worker from being handed to workers indefinitely. */
const MAX_WORKER_ATTEMPTS = 3

/** Returns undefined if the scan was cancelled or deleted, or the image is already finished. */
async function claimImage({ database }: WorkerDependencies, key: ImageKey) {
  const claims = await database
    .update(scanImages)
    .set({
      status: "extracting",
      attemptCount: sql`${scanImages.attemptCount} + 1`,
      heartbeatAt: sql`now()`,
    })
    .from(scans)
    .where(
      and(
        matchScan(key),
        matchImage(key),
        eq(scans.status, "extracting"),
        inArray(scanImages.status, UNFINISHED_IMAGE_STATUSES),
      ),
    )
    .returning({ mode: scans.mode, attemptCount: scanImages.attemptCount })
  return claims.at(0)
}

async function runEngine(
  { mediaStore, extractImage, logger }: WorkerDependencies,
  key: ImageKey,
  mode: ExtractionMode,
): Promise<ImageOutcome> {
  const image = await mediaStore.readImage(key).catch((err: unknown) => {
    logger.error({ err, ...key }, "Reading the image failed")
  })
  if (!image) return { errorCode: "storage_unavailable" }

  for (let attempt = 1; attempt <= MAX_REPLY_ATTEMPTS; attempt++) {
    try {
      const extraction = extractedTableSchema.parse(await extractImage(image, mode, key.imageIndex))
      return extraction.rows.length > 0 ? { extraction } : { errorCode: "no_text_found" }
    } catch (err) {
      if (err instanceof ExtractionError) return { errorCode: err.code }
      logger.error({ err, ...key, attempt }, "Extraction failed")
      if (err instanceof TaskTimeoutError) break
    }
  }
  return { errorCode: "extraction_failed" }
}

/** The body of an extraction job. Running it twice for the same image charges once. */
export async function extractScanImage(
  dependencies: WorkerDependencies,
  key: ImageKey,
): Promise<void> {
  const claim = await claimImage(dependencies, key)
  if (!claim) return
  const outcome: ImageOutcome =
    claim.attemptCount > MAX_WORKER_ATTEMPTS
      ? { errorCode: "extraction_failed" }
      : await withHeartbeat(dependencies, key, () => runEngine(dependencies, key, claim.mode))
  await completeImage(dependencies, key, outcome)
}
