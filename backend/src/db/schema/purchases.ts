import { index, pgTable, text } from "drizzle-orm/pg-core"
import { timestamptz } from "../columns.ts"
import { userReference } from "./users.ts"

export const purchases = pgTable(
  "purchases",
  {
    transactionId: text().primaryKey(),
    userId: userReference(),
    productId: text().notNull(),
    purchasedAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId)],
)
