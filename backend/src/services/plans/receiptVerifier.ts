export interface VerifiedPurchase {
  /** Constant across renewals: Apple's original transaction id, or Google's purchase token. */
  transactionId: string
  productId: string
  /** When the subscription began. */
  purchasedAt: Date
  expiresAt: Date
}

/** The only source of truth about purchases. A store adapter implements it. */
export interface ReceiptVerifier {
  /** Resolves to null if the store does not confirm `receipt`; rejects if it is unreachable. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>
}

/** The verifier of a server without a store adapter. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(null),
}
