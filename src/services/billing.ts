export interface Product {
  id: string
  /** The monthly price as the store formats it, e.g. "$4.990". */
  displayPrice: string
}

export type PurchaseResult =
  | { status: "purchased"; receipt: string }
  /** `pending` awaits approval or a cash payment; `restore` returns its receipt afterwards. */
  | { status: "pending" | "cancelled" | "refused" }

/** The app store's subscriptions. */
export interface Billing {
  /** Returns no product where purchases are unavailable. */
  listProducts(): Promise<Product[]>
  purchase(productId: string): Promise<PurchaseResult>
  /** Returns the receipts of the store account's subscriptions. */
  restore(): Promise<string[]>
}

/** For a build with no store adapter. */
export const unavailableBilling: Billing = {
  listProducts: async () => [],
  purchase: async () => ({ status: "refused" }),
  restore: async () => [],
}
