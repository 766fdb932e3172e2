import { bigint, foreignKey, json, pgTable, primaryKey, unique, uuid } from "drizzle-orm/pg-core"
import type { Table } from "../../domain/tables.ts"
import type { TableVersion } from "../../domain/tableVersions.ts"
import { timestamptz } from "../columns.ts"
import { userReference } from "./users.ts"

// Sellers' text is stored only in `json` columns. Unlike `text` and `jsonb`, they keep NUL and lone
// surrogates, so every device holds the same content for a version.

export const tables = pgTable(
  "tables",
  {
    userId: userReference(),
    /** Generated on the phone, and therefore unique only within an account. */
    id: uuid().notNull(),
    /** The position of the table's last change in the account's change feed. */
    revision: bigint({ mode: "number" }).notNull(),
    versions: json().$type<TableVersion[]>().notNull(),
    removedVersionIds: uuid().array().notNull(),
    /** Set on a tombstone, which has no versions. */
    deletedAt: timestamptz(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    unique("tables_revision_unique").on(table.userId, table.revision),
  ],
)

export const tableContents = pgTable(
  "table_contents",
  {
    userId: uuid().notNull(),
    tableId: uuid().notNull(),
    versionId: uuid().notNull(),
    content: json().$type<Table>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.tableId, table.versionId] }),
    foreignKey({
      columns: [table.userId, table.tableId],
      foreignColumns: [tables.userId, tables.id],
    }).onDelete("cascade"),
  ],
)
