import { bigint, index, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core"
import {
  FORM_STATUSES,
  type Answers,
  type FormField,
  type RemovedField,
} from "../../domain/forms.ts"
import { timestamptz } from "../columns.ts"
import { userReference } from "./users.ts"

export const forms = pgTable(
  "forms",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    slug: text().notNull().unique(),
    title: text().notNull(),
    intro: text().notNull(),
    shopName: text().notNull(),
    fields: jsonb().$type<FormField[]>().notNull(),
    removedFields: jsonb().$type<RemovedField[]>().notNull().default([]),
    /** May exceed an expired plan: read it through `getEffectiveStatus`. */
    status: text({ enum: FORM_STATUSES }).notNull(),
    /** The `sequence` of the newest submission that the seller has seen. */
    lastReadSequence: bigint({ mode: "number" }).notNull().default(0),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId, table.status, table.createdAt)],
)

export const submissions = pgTable(
  "submissions",
  {
    id: uuid().primaryKey().defaultRandom(),
    formId: uuid()
      .notNull()
      .references(() => forms.id, { onDelete: "cascade" }),
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    values: jsonb().$type<Answers>().notNull(),
    /** Identifies the sending browser within this form only. */
    browserHash: text().notNull(),
    /** Numbers a browser's submissions. Parallel requests compete for the next number. */
    browserSequence: integer().notNull().default(1),
    /** Random per rendered page, so that a repeated request is recognised. */
    pageToken: uuid(),
    submittedAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.formId, table.sequence),
    unique("submissions_browser_sequence_unique").on(table.browserHash, table.browserSequence),
  ],
)

export type FormRecord = typeof forms.$inferSelect
