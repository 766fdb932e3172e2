import { randomUUID } from "node:crypto"
import { addMonths } from "date-fns"
import sharp from "sharp"
import { runTransaction } from "../src/db/database.ts"
import { users } from "../src/db/schema/users.ts"
import type { AppDependencies } from "../src/dependencies.ts"
import { PRODUCT_IDS } from "../src/domain/plans.ts"
import type { ExtractedCell, ExtractedTable } from "../src/extraction/types.ts"
import type { Session } from "../src/schemas/account.schemas.ts"
import { hashPassword } from "../src/services/accounts/passwords.ts"
import { startSession } from "../src/services/accounts/sessions.ts"
import type { VerifiedPurchase } from "../src/services/plans/receiptVerifier.ts"
import { chargeScans } from "../src/services/plans/scanQuota.ts"

export type AccountOptions = Partial<typeof users.$inferInsert> & {
  password?: string
  scansUsed?: number
}

/** Creates a signed-in account. A paid plan starts now and lasts a month unless overridden. */
export async function createAccount(
  { database, config }: Pick<AppDependencies, "database" | "config">,
  { password, scansUsed = 0, ...overrides }: AccountOptions = {},
): Promise<Session> {
  const isPaid = overrides.plan !== undefined && overrides.plan !== "demo"
  const record: typeof users.$inferInsert = {
    email: `seller-${randomUUID().slice(0, 8)}@anotao.test`,
    language: "en",
    passwordHash: password && (await hashPassword(password)),
    ...(isPaid && { planStartedAt: new Date(), planExpiresAt: addMonths(new Date(), 1) }),
    ...overrides,
  }
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction.insert(users).values(record).returning()
    await chargeScans(transaction, user, scansUsed)
    return startSession(transaction, config, user, password ? "password" : "code")
  })
}

export function createBlankImage(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .jpeg()
    .toBuffer()
}

function createExtractedCell(text: string): ExtractedCell {
  return { text, confidence: 0.99, isFlagged: false, alternatives: [] }
}

export function createExtractedTable(
  rows = [["Ana Rojas", "+56912345678"]],
  columns = ["Name", "Phone"],
): ExtractedTable {
  return {
    columns: columns.map(createExtractedCell),
    rows: rows.map((row) => row.map(createExtractedCell)),
  }
}

export function createPurchase(overrides?: Partial<VerifiedPurchase>): VerifiedPurchase {
  const purchasedAt = new Date()
  return {
    transactionId: randomUUID(),
    productId: PRODUCT_IDS.pro,
    purchasedAt,
    expiresAt: addMonths(purchasedAt, 1),
    ...overrides,
  }
}
