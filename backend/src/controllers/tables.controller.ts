import type { IdParams } from "../schemas/common.schemas.ts"
import type {
  DeleteTableQuery,
  ListTablesQuery,
  SaveTableBody,
  VersionContentsQuery,
} from "../schemas/tables.schemas.ts"
import {
  listTableChanges,
  loadCurrentTable,
  loadVersionContents,
} from "../services/tables/tableQueries.ts"
import { deleteTableVersions, saveTableVersion } from "../services/tables/tableWrites.ts"
import type { AuthenticatedContext } from "./context.ts"

type TableContext<Input = unknown> = AuthenticatedContext<{ params: IdParams } & Input>

export function listTables({
  dependencies,
  user,
  query,
}: AuthenticatedContext<{ query: ListTablesQuery }>) {
  return listTableChanges(dependencies.database, user, query.cursor)
}

export function getTable({ dependencies, user, params }: TableContext) {
  return loadCurrentTable(dependencies.database, { userId: user.id, tableId: params.id })
}

export async function getTableVersions({
  dependencies,
  user,
  query,
}: AuthenticatedContext<{ query: VersionContentsQuery }>) {
  return { contents: await loadVersionContents(dependencies.database, user.id, query.versionIds) }
}

export function saveTable({
  dependencies,
  user,
  params,
  body,
}: TableContext<{ body: SaveTableBody }>) {
  return saveTableVersion(dependencies.database, { userId: user.id, tableId: params.id }, body)
}

export function deleteTable({
  dependencies,
  user,
  params,
  query,
}: TableContext<{ query: DeleteTableQuery }>) {
  const key = { userId: user.id, tableId: params.id }
  return deleteTableVersions(dependencies.database, key, query.versionIds)
}
