import { and, eq, max, notInArray, sql } from "drizzle-orm"
import type { Database, Transaction } from "../../db/database.ts"
import { tableContents, tables } from "../../db/schema/tables.ts"
import type { Table } from "../../domain/tables.ts"
import {
  addVersion,
  describeVersion,
  getVersionIds,
  removeVersions,
  type VersionHistory,
} from "../../domain/tableVersions.ts"
import { ApiError } from "../../lib/apiError.ts"
import type { SaveTableBody, TableVersions } from "../../schemas/tables.schemas.ts"
import { withLockedUser } from "../plans/lockedUser.ts"
import { assertWithinLimit } from "../plans/planLimits.ts"
import { linkTableScans, releaseTableScans } from "../scans/tableScans.ts"
import {
  countSavedTables,
  createTableNotFoundError,
  findVersionHistory,
  matchTableContents,
  type TableKey,
} from "./tableQueries.ts"

const REFUSAL_MESSAGES = {
  table_deleted: "has been deleted. Save the content under a new id.",
  too_many_versions: "has too many conflicting versions. Remove one first.",
}

function listScanIds({ sourceJobId, rows }: Table): string[] {
  const scanIds = new Set(sourceJobId ? [sourceJobId] : [])
  for (const { details = {} } of rows) {
    for (const { source } of Object.values(details)) if (source) scanIds.add(source.scanId)
  }
  return [...scanIds]
}

/**
 * The user must be locked, which makes revisions commit in order. A revision is at least the
 * current time, so that phones' cursors stay valid after the database is restored from a backup.
 */
function selectNextRevision(transaction: Transaction, userId: string) {
  const lastRevision = transaction
    .select({ revision: max(tables.revision) })
    .from(tables)
    .where(eq(tables.userId, userId))
  return sql<number>`greatest((${lastRevision}) + 1, ${Date.now()})`
}

/** Publishes `history` in the change feed and drops the content of the versions that it lacks. */
async function writeHistory(transaction: Transaction, key: TableKey, history: VersionHistory) {
  const values = {
    ...history,
    revision: selectNextRevision(transaction, key.userId),
    deletedAt: history.versions.length === 0 ? new Date() : null,
  }
  await transaction
    .insert(tables)
    .values({ userId: key.userId, id: key.tableId, ...values })
    .onConflictDoUpdate({ target: [tables.userId, tables.id], set: values })
  const isRemoved = notInArray(tableContents.versionId, getVersionIds(history.versions))
  await transaction.delete(tableContents).where(and(matchTableContents(key), isRemoved))
  if (values.deletedAt) await releaseTableScans(transaction, key.userId, key.tableId)
}

export function saveTableVersion(
  database: Database,
  key: TableKey,
  { versionId, replacedVersionIds, ...content }: SaveTableBody,
): Promise<TableVersions> {
  const { userId, tableId } = key
  const table = { id: tableId, ...content }
  return withLockedUser(database, userId, async (transaction, { plan }) => {
    const previous = await findVersionHistory(transaction, key)
    if (!previous)
      assertWithinLimit(plan, "savedTables", await countSavedTables(transaction, userId))
    const version = describeVersion(table, versionId)
    const history = addVersion(previous, version, replacedVersionIds, new Date())
    if (typeof history === "string") {
      throw new ApiError(history, `Table ${tableId} ${REFUSAL_MESSAGES[history]}`)
    }
    await writeHistory(transaction, key, history)
    // Absent when this is the replay of a version that has since been replaced.
    const storedVersion = history.versions.find((other) => other.versionId === versionId)
    if (storedVersion) {
      await transaction
        .insert(tableContents)
        .values({ ...key, versionId, content: { ...table, updatedAt: storedVersion.updatedAt } })
        .onConflictDoNothing()
      await linkTableScans(transaction, userId, tableId, listScanIds(table))
    }
    return { id: tableId, versions: history.versions }
  })
}

/**
 * Removes `versionIds`, or every version, and leaves a tombstone when none remains. Naming the
 * versions of an unknown table also leaves one, since their upload may still be in transit.
 */
export function deleteTableVersions(
  database: Database,
  key: TableKey,
  versionIds?: string[],
): Promise<TableVersions> {
  return withLockedUser(database, key.userId, async (transaction) => {
    const previous = await findVersionHistory(transaction, key)
    const removedIds = versionIds ?? (previous && getVersionIds(previous.versions))
    if (!removedIds) throw createTableNotFoundError(key)
    const history = removeVersions(previous, removedIds)
    await writeHistory(transaction, key, history)
    return { id: key.tableId, versions: history.versions }
  })
}
