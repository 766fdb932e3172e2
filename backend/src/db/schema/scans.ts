import { sql } from "drizzle-orm"
import { index, integer, json, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"
import type { ErrorCode } from "../../domain/errorCodes.ts"
import type { ExtractedTable } from "../../extraction/types.ts"
import { IMAGE_STATUSES, SCAN_MODES, SCAN_STATUSES } from "../../domain/scans.ts"
import { timestamptz } from "../columns.ts"
import { userReference } from "./users.ts"

export const scans = pgTable(
  "scans",
  {
    id: uuid().primaryKey(),
    userId: userReference(),
    mode: text({ enum: SCAN_MODES }).notNull(),
    /** Distinguishes a repeated upload from the reuse of `id` for other images. */
    uploadHash: text().notNull(),
    status: text({ enum: SCAN_STATUSES }).notNull().default("uploading"),
    errorCode: text().$type<ErrorCode>(),
    /** Written in the transaction that charges the scan. */
    result: json().$type<ExtractedTable>(),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.userId),
    index("scans_extracting_index")
      .on(table.userId)
      .where(sql`status = 'extracting'`),
  ],
)

const scanReference = () =>
  uuid()
    .notNull()
    .references(() => scans.id, { onDelete: "cascade" })

export const scanImages = pgTable(
  "scan_images",
  {
    scanId: scanReference(),
    index: integer().notNull(),
    contentType: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    status: text({ enum: IMAGE_STATUSES }).notNull().default("pending"),
    errorCode: text().$type<ErrorCode>(),
    /** Held until the scan's last image finishes and all are merged into `scans.result`. */
    extraction: json().$type<ExtractedTable>(),
    /** How many times a worker has started on the image. */
    attemptCount: integer().notNull().default(0),
    /** Refreshed by the worker that is extracting the image. */
    heartbeatAt: timestamptz(),
  },
  (table) => [primaryKey({ columns: [table.scanId, table.index] })],
)

/** The scans whose rows a saved table holds. A scan is kept while any table references it. */
export const tableScans = pgTable(
  "table_scans",
  { tableId: text().notNull(), scanId: scanReference() },
  (table) => [primaryKey({ columns: [table.tableId, table.scanId] }), index().on(table.scanId)],
)

export type ScanRecord = typeof scans.$inferSelect
export type ScanImageRecord = typeof scanImages.$inferSelect
