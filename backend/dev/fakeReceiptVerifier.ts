import { addMonths } from "date-fns"
import type { ReceiptVerifier } from "../src/services/plans/receiptVerifier.ts"

/** Approves `dev:<productId>:<transactionId>` for a month from now. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const [prefix, productId, transactionId] = receipt.split(":")
    if (prefix !== "dev" || !transactionId) return null
    const purchasedAt = new Date()
    return { productId, transactionId, purchasedAt, expiresAt: addMonths(purchasedAt, 1) }
  },
}
