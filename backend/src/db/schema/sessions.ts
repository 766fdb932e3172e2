import { index, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { timestamptz } from "../columns.ts"
import { userReference } from "./users.ts"

/** A token is valid only while its row exists. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    signInMethod: text({ enum: ["password", "code"] }).notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId)],
)

export type SessionRecord = typeof sessions.$inferSelect
