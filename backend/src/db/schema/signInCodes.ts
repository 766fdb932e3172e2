import { integer, pgTable, text } from "drizzle-orm/pg-core"
import { LANGUAGES } from "../../domain/languages.ts"
import { timestamptz } from "../columns.ts"

/** The latest code sent to an address, which need not have an account yet. */
export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  /** The language of the account, if verifying this code creates one. */
  language: text({ enum: LANGUAGES }).notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamptz().notNull(),
})
