import { eq } from "drizzle-orm"
import { users } from "../../db/schema/users.ts"
import type { StorageDependencies } from "../../dependencies.ts"
import { withLockedUser } from "../plans/lockedUser.ts"
import { deleteRateLimits } from "../rateLimits.ts"
import { removeQueuedJobs } from "../scans/scanJobs.ts"
import { deleteSignInCode } from "./signInCodes.ts"

/**
 * Uploads and workers write under the same user lock, so none adds a row or file afterwards.
 * Foreign keys cascade to every resource that the user owns.
 */
export async function deleteUser(
  { database, mediaStore, logger }: StorageDependencies,
  userId: string,
): Promise<void> {
  await withLockedUser(database, userId, async (transaction, { user }) => {
    await removeQueuedJobs(transaction, { userId })
    await deleteSignInCode(transaction, user.email)
    await deleteRateLimits(transaction, user.email)
    await deleteRateLimits(transaction, user.id)
    await transaction.delete(users).where(eq(users.id, userId))
  })
  try {
    await mediaStore.removeUser(userId)
  } catch (err) {
    logger.error({ err }, "Removal of a deleted account's images is left to the orphan cleanup")
  }
}
