import { subDays } from "date-fns"
import { and, eq, lt, ne } from "drizzle-orm"
import { runTransaction, type Database } from "../../db/database.ts"
import { scans } from "../../db/schema/scans.ts"
import type { StorageDependencies } from "../../dependencies.ts"
import { lockUser } from "../plans/lockedUser.ts"
import { deleteUnreferencedScans, matchUnreferencedScan } from "./tableScans.ts"

const UNSAVED_SCAN_RETENTION_DAYS = 30

/** Removes the user's images that belong to no scan. The lock excludes an upload in progress. */
export function pruneUserMedia(
  { database, mediaStore }: StorageDependencies,
  userId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    if (!(await lockUser(transaction, userId))) return mediaStore.removeUser(userId)
    const storedScans = await transaction
      .select({ id: scans.id })
      .from(scans)
      .where(eq(scans.userId, userId))
    const storedIds = new Set(storedScans.map(({ id }) => id))
    for (const scanId of await mediaStore.listScanIds(userId)) {
      if (!storedIds.has(scanId)) await mediaStore.removeScan({ userId, scanId })
    }
  })
}

/** Removes what a crash between a file operation and its commit left behind. */
export async function pruneMedia(dependencies: StorageDependencies): Promise<void> {
  for (const userId of await dependencies.mediaStore.listUserIds()) {
    await pruneUserMedia(dependencies, userId)
  }
}

export async function deleteUnsavedScans(database: Database): Promise<void> {
  const expiredScans = await database
    .select({ id: scans.id, userId: scans.userId })
    .from(scans)
    .where(
      and(
        lt(scans.createdAt, subDays(new Date(), UNSAVED_SCAN_RETENTION_DAYS)),
        ne(scans.status, "extracting"),
        matchUnreferencedScan(database),
      ),
    )
  for (const { id, userId } of expiredScans) {
    await runTransaction(database, async (transaction) => {
      await lockUser(transaction, userId)
      await deleteUnreferencedScans(transaction, userId, [id])
    })
  }
}
