import type { CronItem } from "graphile-worker"
import type { WorkerDependencies } from "../dependencies.ts"
import { deleteExpiredSessions } from "../services/accounts/sessions.ts"
import { deleteExpiredSignInCodes } from "../services/accounts/signInCodes.ts"
import { expirePlans } from "../services/plans/planGrants.ts"
import { deleteExpiredRateLimits } from "../services/rateLimits.ts"
import { extractScanImage } from "../services/scans/extractScanImage.ts"
import { recoverStalledExtractions } from "../services/scans/heartbeats.ts"
import { deleteUnsavedScans, pruneMedia, pruneUserMedia } from "../services/scans/mediaCleanup.ts"
import {
  deleteExhaustedJobs,
  EXTRACT_IMAGE_TASK,
  PRUNE_USER_MEDIA_TASK,
} from "../services/scans/scanJobs.ts"
import { imageKeySchema, userKeySchema } from "../services/scans/scanKeys.ts"

export type Task = (dependencies: WorkerDependencies, payload: unknown) => Promise<void>

export const tasks = {
  [EXTRACT_IMAGE_TASK]: (dependencies, payload) =>
    extractScanImage(dependencies, imageKeySchema.parse(payload)),
  [PRUNE_USER_MEDIA_TASK]: (dependencies, payload) =>
    pruneUserMedia(dependencies, userKeySchema.parse(payload).userId),
  recover_stalled_extractions: ({ database }) => recoverStalledExtractions(database),
  expire_plans: ({ database }) => expirePlans(database),
  async delete_expired_records({ database }) {
    await deleteExpiredSessions(database)
    await deleteExpiredSignInCodes(database)
    await deleteExpiredRateLimits(database)
    await deleteUnsavedScans(database)
    await deleteExhaustedJobs(database)
  },
  prune_media: pruneMedia,
} satisfies Record<string, Task>

/** Runs ahead of any backlog of extractions. A failed run waits for the next scheduled one. */
function scheduleTask(task: keyof typeof tasks, match: string): CronItem {
  return { task, match, options: { priority: -1, maxAttempts: 1, jobKey: task } }
}

/** Times are UTC. */
export const schedule = [
  scheduleTask("recover_stalled_extractions", "* * * * *"),
  scheduleTask("expire_plans", "* * * * *"),
  scheduleTask("delete_expired_records", "10 * * * *"),
  scheduleTask("prune_media", "20 7 * * *"),
]
