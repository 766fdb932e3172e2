import { and, eq, gt, sql } from "drizzle-orm"
import type { Database } from "../../db/database.ts"
import { scanImages, scans } from "../../db/schema/scans.ts"
import type { StorageDependencies } from "../../dependencies.ts"
import { EXTRACT_IMAGE_TASK, getExtractionJobKey } from "./scanJobs.ts"
import { matchImage, type ImageKey } from "./scanKeys.ts"

const HEARTBEAT_INTERVAL_MS = 5_000
const HEARTBEAT_TIMEOUT_SECONDS = 20

/** Marks the image as being worked on for as long as `callback` runs. */
export async function withHeartbeat<Result>(
  { database, logger }: StorageDependencies,
  key: ImageKey,
  callback: () => Promise<Result>,
): Promise<Result> {
  const timer = setInterval(() => {
    database
      .update(scanImages)
      .set({ heartbeatAt: sql`now()` })
      .where(matchImage(key))
      .catch((err: unknown) => logger.warn({ err, ...key }, "Heartbeat failed"))
  }, HEARTBEAT_INTERVAL_MS)
  try {
    return await callback()
  } finally {
    clearInterval(timer)
  }
}

/** Requeues the jobs of dead workers, which graphile-worker alone keeps locked for four hours. */
export async function recoverStalledExtractions(
  database: Database,
  { timeoutSeconds = HEARTBEAT_TIMEOUT_SECONDS } = {},
): Promise<void> {
  const cutoff = sql`now() - make_interval(secs => ${timeoutSeconds})`
  const liveImages = await database
    .select({ userId: scans.userId, scanId: scans.id, imageIndex: scanImages.index })
    .from(scans)
    .innerJoin(scanImages, eq(scanImages.scanId, scans.id))
    .where(and(eq(scans.status, "extracting"), gt(scanImages.heartbeatAt, cutoff)))
  const liveJobKeys = sql.param(liveImages.map(getExtractionJobKey))
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where task_identifier = ${EXTRACT_IMAGE_TASK}
        and locked_at < ${cutoff}
        and coalesce(key, '') <> all(${liveJobKeys})
    ))`)
}
