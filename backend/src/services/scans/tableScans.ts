import { and, eq, inArray, notExists, sql } from "drizzle-orm"
import type { Executor, Transaction } from "../../db/database.ts"
import { scans, tableScans } from "../../db/schema/scans.ts"
import { enqueueMediaPruning } from "./scanJobs.ts"

export function matchUnreferencedScan(executor: Executor) {
  return notExists(executor.select().from(tableScans).where(eq(tableScans.scanId, scans.id)))
}

/**
 * Records that a table holds rows of `scanIds`, ignoring those that the user does not own. Links
 * last as long as the table, so a row brought back by undo or restore still has its image.
 * The user must be locked.
 */
export async function linkTableScans(
  transaction: Transaction,
  userId: string,
  tableId: string,
  scanIds: string[],
): Promise<void> {
  if (scanIds.length === 0) return
  const ownedScans = transaction
    .select({ tableId: sql<string>`${tableId}::text`.as("table_id"), scanId: scans.id })
    .from(scans)
    .where(and(eq(scans.userId, userId), inArray(scans.id, scanIds)))
  await transaction.insert(tableScans).select(ownedScans).onConflictDoNothing()
}

/** Deletes those of `scanIds` that no table references, and queues the removal of their images. */
export async function deleteUnreferencedScans(
  transaction: Transaction,
  userId: string,
  scanIds: string[],
): Promise<void> {
  const { rowCount } = await transaction
    .delete(scans)
    .where(
      and(eq(scans.userId, userId), inArray(scans.id, scanIds), matchUnreferencedScan(transaction)),
    )
  if (rowCount) await enqueueMediaPruning(transaction, userId)
}

/** Unlinks a deleted table and deletes the scans that only it held. The user must be locked. */
export async function releaseTableScans(
  transaction: Transaction,
  userId: string,
  tableId: string,
): Promise<void> {
  const ownedScanIds = transaction
    .select({ id: scans.id })
    .from(scans)
    .where(eq(scans.userId, userId))
  const links = await transaction
    .delete(tableScans)
    .where(and(eq(tableScans.tableId, tableId), inArray(tableScans.scanId, ownedScanIds)))
    .returning()
  const scanIds = links.map(({ scanId }) => scanId)
  await deleteUnreferencedScans(transaction, userId, scanIds)
}
