import { and, eq, gt, isNull } from "drizzle-orm"
import type { Executor } from "../../db/database.ts"
import { tableContents, tables } from "../../db/schema/tables.ts"
import type { UserRecord } from "../../db/schema/users.ts"
import { getRemainingCount, PLAN_LIMITS } from "../../domain/plans.ts"
import type { Table } from "../../domain/tables.ts"
import type { VersionHistory } from "../../domain/tableVersions.ts"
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
  return new ApiError("not_found", `Table ${tableId} or the requested version does not exist.`)
}

/** Loads the current version, or the one with `requestedVersionId`. */
export async function loadTable(
  executor: Executor,
  key: TableKey,
  requestedVersionId?: string,
): Promise<Table> {
  const versionId =
    requestedVersionId ?? (await findVersionHistory(executor, key))?.versions.at(0)?.versionId
  if (!versionId) throw createTableNotFoundError(key)
  const [record] = await executor
    .select({ content: tableContents.content })
    .from(tableContents)
    .where(and(matchTableContents(key), eq(tableContents.versionId, versionId)))
  if (!record) throw createTableNotFoundError(key)
  return record.content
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
