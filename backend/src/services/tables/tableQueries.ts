import { and, eq, gt, inArray, isNull, lt, sql } from "drizzle-orm"
import { runTransaction, type Database, type Executor } from "../../db/database.ts"
import { tableContents, tables } from "../../db/schema/tables.ts"
import type { UserRecord } from "../../db/schema/users.ts"
import { MAX_TABLE_BYTES } from "../../domain/limits.ts"
import { getRemainingCount, PLAN_LIMITS } from "../../domain/plans.ts"
import type { Table } from "../../domain/tables.ts"
import type { VersionContent, VersionHistory } from "../../domain/tableVersions.ts"
import { ApiError } from "../../lib/apiError.ts"
import type { TableChanges } from "../../schemas/tables.schemas.ts"
import { getEffectivePlan } from "../plans/effectivePlan.ts"

export const CHANGE_PAGE_SIZE = 100

export interface TableKey {
  userId: string
  tableId: string
}

export function matchTableContents({ userId, tableId }: TableKey) {
  return and(eq(tableContents.userId, userId), eq(tableContents.tableId, tableId))
}

export function countSavedTables(executor: Executor, userId: string): Promise<number> {
  return executor.$count(tables, and(eq(tables.userId, userId), isNull(tables.deletedAt)))
}

export async function findVersionHistory(
  executor: Executor,
  { userId, tableId }: TableKey,
): Promise<VersionHistory | undefined> {
  const [history] = await executor
    .select({ versions: tables.versions, removedVersionIds: tables.removedVersionIds })
    .from(tables)
    .where(and(eq(tables.userId, userId), eq(tables.id, tableId)))
  return history
}

export function createTableNotFoundError({ tableId }: TableKey): ApiError {
  return new ApiError("not_found", `Table ${tableId} does not exist.`)
}

/** Omits unknown versions, and those after the one that takes the result past `MAX_TABLE_BYTES`. */
export function loadVersionContents(
  executor: Executor,
  userId: string,
  versionIds: string[],
): Promise<VersionContent[]> {
  const { versionId, content } = tableContents
  const precedingBytes = sql<number>`coalesce(sum(octet_length(${content}::text))
    over (rows between unbounded preceding and 1 preceding), 0)`.as("preceding_bytes")
  const requested = executor
    .select({ versionId, content, precedingBytes })
    .from(tableContents)
    .where(and(eq(tableContents.userId, userId), inArray(versionId, versionIds)))
    .as("requested")
  return executor
    .select({ versionId: requested.versionId, table: requested.content })
    .from(requested)
    .where(lt(requested.precedingBytes, MAX_TABLE_BYTES))
}

async function readCurrentContent(executor: Executor, key: TableKey): Promise<Table> {
  const current = (await findVersionHistory(executor, key))?.versions.at(0)
  if (!current) throw createTableNotFoundError(key)
  const [record] = await executor
    .select({ content: tableContents.content })
    .from(tableContents)
    .where(and(matchTableContents(key), eq(tableContents.versionId, current.versionId)))
  return record.content
}

/** Reads from one snapshot, since a parallel save removes the content of the replaced version. */
export function loadCurrentTable(database: Database, key: TableKey): Promise<Table> {
  return runTransaction(database, (transaction) => readCurrentContent(transaction, key), {
    isolationLevel: "repeatable read",
  })
}

export async function listTableChanges(
  executor: Executor,
  user: UserRecord,
  cursor: number,
): Promise<TableChanges> {
  const [records, used] = await Promise.all([
    executor
      .select({ id: tables.id, versions: tables.versions, revision: tables.revision })
      .from(tables)
      .where(and(eq(tables.userId, user.id), gt(tables.revision, cursor)))
      .orderBy(tables.revision)
      .limit(CHANGE_PAGE_SIZE + 1),
    countSavedTables(executor, user.id),
  ])
  const page = records.slice(0, CHANGE_PAGE_SIZE)
  const limit = PLAN_LIMITS[getEffectivePlan(user)].savedTables
  return {
    tables: page.map(({ id, versions }) => ({ id, versions })),
    cursor: page.at(-1)?.revision ?? cursor,
    hasMore: records.length > page.length,
    canAddTable: getRemainingCount({ used, limit }) > 0,
  }
}
