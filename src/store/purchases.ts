import { PRODUCT_IDS, type PaidPlan, type Plan } from "@domain/plans"
import { getAdapters } from "@/services/adapters/registry"
import { hasErrorCode } from "@/services/apiError"
import { submitReceipt } from "./receiptStore"

export interface PurchaseOutcome {
  status:
    | "purchased"
    | "restored"
    | "nothingToRestore"
    | "pending"
    | "cancelled"
    | "refused"
    | "awaitingServer"
  /** The account's plan, once the server has applied a receipt. */
  plan?: Plan
}

export async function purchasePlan(plan: PaidPlan): Promise<PurchaseOutcome> {
  const result = await getAdapters().billing.purchase(PRODUCT_IDS[plan])
  if (result.status !== "purchased") return result
  const user = await submitReceipt(result.receipt)
  return user ? { status: "purchased", plan: user.plan } : { status: "awaitingServer" }
}

export async function restorePurchases(): Promise<PurchaseOutcome> {
  let outcome: PurchaseOutcome = { status: "nothingToRestore" }
  for (const receipt of await getAdapters().billing.restore()) {
    try {
      const user = await submitReceipt(receipt)
      outcome = user ? { status: "restored", plan: user.plan } : { status: "awaitingServer" }
    } catch (error) {
      // A store lists past subscriptions beside the current one.
      if (!hasErrorCode(error, "expired_receipt")) throw error
    }
  }
  return outcome
}
