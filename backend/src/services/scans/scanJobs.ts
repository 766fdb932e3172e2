import { sql } from "drizzle-orm"
import type { Executor } from "../../db/database.ts"
import type { ImageKey } from "./scanKeys.ts"

export const EXTRACT_IMAGE_TASK = "extract_image"
export const PRUNE_USER_MEDIA_TASK = "prune_user_media"

// These use graphile-worker's SQL API so that a job commits together with the rows it refers to.

export function getExtractionJobKey({ userId, scanId, imageIndex }: ImageKey): string {
  return `${userId}/${scanId}/${imageIndex}`
}

/** Jobs run in ascending `priority`. A job that is already queued for the image is replaced. */
export async function enqueueExtraction(
  executor: Executor,
  key: ImageKey,
  priority: number,
): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.add_job(
      ${EXTRACT_IMAGE_TASK}, ${JSON.stringify(key)},
      job_key => ${getExtractionJobKey(key)}, priority => ${priority}
    )`)
}

/** Removes the waiting jobs of a scan, or of all the user's scans. A running job ends by itself. */
export async function removeQueuedJobs(
  executor: Executor,
  { userId, scanId = "" }: { userId: string; scanId?: string },
): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where starts_with(key, ${`${userId}/${scanId}`})
    ))`)
}

export async function enqueueMediaPruning(executor: Executor, userId: string): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.add_job(
      ${PRUNE_USER_MEDIA_TASK}, ${JSON.stringify({ userId })}, job_key => ${`${userId}/media`}
    )`)
}

/** Deletes the jobs that have no attempt left. */
export async function deleteExhaustedJobs(executor: Executor): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts
    ))`)
}
