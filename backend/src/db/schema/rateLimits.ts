import { bigint, integer, pgTable, varchar } from "drizzle-orm/pg-core"

/** The store of rate-limiter-flexible, which requires these columns in this order. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  /** Unix time in milliseconds. */
  expire: bigint({ mode: "number" }),
})
