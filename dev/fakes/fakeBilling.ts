import { PRODUCT_IDS } from "@domain/plans"
import type { KeyValueStorage } from "@/services/adapters/types"
import type { Billing, PurchaseResult } from "@/services/billing"
import { createId } from "@/services/createId"

const RECEIPT_KEY = "dev/receipt"
const STORE_LATENCY_MS = 500

/** A store that ends every purchase with `status`. Only the server's dev entry accepts its receipts. */
export function createFakeBilling(
  status: PurchaseResult["status"],
  storage: KeyValueStorage,
): Billing {
  return {
    listProducts: async () => [
      { id: PRODUCT_IDS.pro, displayPrice: "$4.990" },
      { id: PRODUCT_IDS.max, displayPrice: "$9.990" },
    ],
    async purchase(productId) {
      await new Promise((resolve) => setTimeout(resolve, STORE_LATENCY_MS))
      if (status !== "purchased") return { status }
      const receipt = `dev:${productId}:${createId()}`
      await storage.setItem(RECEIPT_KEY, receipt)
      return { status, receipt }
    },
    async restore() {
      const receipt = await storage.getItem(RECEIPT_KEY)
      return receipt ? [receipt] : []
    },
  }
}
