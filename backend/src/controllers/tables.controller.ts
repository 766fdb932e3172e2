import type { IdParams } from "../schemas/common.schemas.ts"
import type {
  DeleteTableQuery,
  GetTableQuery,
  ListTablesQuery,
  SaveTableBody,
} from "../schemas/tables.schemas.ts"
import { listTableChanges, loadTable } from "../services/tables/tableQueries.ts"
import { deleteTableVersions, saveTableVersion } from "../services/tables/tableWrites.ts"
import type { AuthenticatedContext } from "./context.ts"

type TableContext<Input> = AuthenticatedContext<{ params: IdParams } & Input>

export function listTables({
  dependencies,
  user,
  query,
}: AuthenticatedContext<{ query: ListTablesQuery }>) {
  return listTableChanges(dependencies.database, user, query.cursor)
}

export function getTable({
  dependencies,
  user,
  params,
  query,
}: TableContext<{ query: GetTableQuery }>) {
  return loadTable(dependencies.database, { userId: user.id, tableId: params.id }, query.versionId)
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
