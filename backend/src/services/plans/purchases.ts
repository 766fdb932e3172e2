import { and, eq, lte } from "drizzle-orm"
import type { Transaction } from "../../db/database.ts"
import { purchases } from "../../db/schema/purchases.ts"
import type { UserRecord } from "../../db/schema/users.ts"
import type { AppDependencies } from "../../dependencies.ts"
import { findPlanByProductId } from "../../domain/plans.ts"
import { ApiError } from "../../lib/apiError.ts"
import { withLockedUser } from "./lockedUser.ts"
import { reconcilePlan } from "./planGrants.ts"
import type { ReceiptVerifier, VerifiedPurchase } from "./receiptVerifier.ts"

async function verifyActivePurchase(
  verifier: ReceiptVerifier,
  receipt: string,
): Promise<VerifiedPurchase> {
  const purchase = await verifier.verifyReceipt(receipt).catch((cause: unknown) => {
    throw new ApiError("service_unavailable", "The store is unreachable.", undefined, { cause })
  })
  if (!purchase || !findPlanByProductId(purchase.productId)) {
    throw new ApiError("invalid_receipt", "receipt is not a verified purchase of a known product.")
  }
  if (purchase.expiresAt <= new Date()) {
    throw new ApiError("expired_receipt", `receipt expired at ${purchase.expiresAt.toISOString()}.`)
  }
  return purchase
}

async function recordPurchase(
  transaction: Transaction,
  userId: string,
  purchase: VerifiedPurchase,
): Promise<void> {
  const { transactionId, productId, purchasedAt, expiresAt } = purchase
  const hasTransactionId = eq(purchases.transactionId, transactionId)
  await transaction
    .insert(purchases)
    .values({ ...purchase, userId })
    .onConflictDoNothing()
  const [stored] = await transaction.select().from(purchases).where(hasTransactionId)
  if (stored.userId !== userId) {
    throw new ApiError(
      "purchase_belongs_to_another_account",
      "The transaction of receipt is bound to another account.",
    )
  }
  // A renewal, upgrade or resubscription updates the row; the replay of an older receipt does not.
  await transaction
    .update(purchases)
    .set({ productId, purchasedAt, expiresAt })
    .where(and(hasTransactionId, lte(purchases.expiresAt, expiresAt)))
}

export async function redeemReceipt(
  { database, receiptVerifier }: AppDependencies,
  userId: string,
  receipt: string,
): Promise<UserRecord> {
  const purchase = await verifyActivePurchase(receiptVerifier, receipt)
  return withLockedUser(database, userId, async (transaction, { user }) => {
    await recordPurchase(transaction, userId, purchase)
    return reconcilePlan(transaction, user)
  })
}
