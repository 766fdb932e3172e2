import {
  deleteTable,
  getTable,
  getTableVersions,
  listTables,
  saveTable,
} from "../controllers/tables.controller.ts"
import { MAX_TABLE_BYTES } from "../domain/limits.ts"
import { idParamsSchema } from "../schemas/common.schemas.ts"
import {
  deleteTableQuerySchema,
  listTablesQuerySchema,
  saveTableBodySchema,
  tableChangesSchema,
  tableSchema,
  tableVersionsSchema,
  versionContentsQuerySchema,
  versionContentsSchema,
} from "../schemas/tables.schemas.ts"
import { defineRoute } from "./defineRoute.ts"

export const tableRoutes = [
  defineRoute({
    method: "get",
    path: "/tables",
    operationId: "listTables",
    summary: "List the tables changed or deleted after a cursor, oldest change first, without rows",
    query: listTablesQuerySchema,
    response: tableChangesSchema,
    handler: listTables,
  }),
  defineRoute({
    method: "get",
    path: "/tables/:id",
    operationId: "getTable",
    summary: "Get a table's current version",
    params: idParamsSchema,
    response: tableSchema,
    errors: ["not_found"],
    handler: getTable,
  }),
  defineRoute({
    method: "put",
    path: "/tables/:id",
    operationId: "saveTable",
    summary: "Save a version; in a conflict the later updatedAt wins and the other version is kept",
    params: idParamsSchema,
    body: saveTableBodySchema,
    maxBodyBytes: MAX_TABLE_BYTES,
    response: tableVersionsSchema,
    errors: ["table_limit_reached", "table_deleted", "too_many_versions"],
    handler: saveTable,
  }),
  defineRoute({
    method: "delete",
    path: "/tables/:id",
    operationId: "deleteTable",
    summary: "Delete versions; with the last one go the table and the images that only it used",
    params: idParamsSchema,
    query: deleteTableQuerySchema,
    response: tableVersionsSchema,
    errors: ["not_found"],
    handler: deleteTable,
  }),
  defineRoute({
    method: "get",
    path: "/table-versions",
    operationId: "getTableVersions",
    summary: "Get the content of versions, omitting unknown ones and those beyond the first 10 MB",
    query: versionContentsQuerySchema,
    response: versionContentsSchema,
    handler: getTableVersions,
  }),
]
