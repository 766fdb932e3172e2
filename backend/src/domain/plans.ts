/** In ascending order of rank. */
export const PLANS = ["demo", "pro", "max"] as const

export type Plan = (typeof PLANS)[number]
export type PaidPlan = Exclude<Plan, "demo">

/** `null` is unlimited. */
type Limit = number | null

export interface PlanLimits {
  /** Counted over the account's lifetime on demo, and per subscription month on a paid plan. */
  scans: Limit
  activeForms: Limit
  savedTables: Limit
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  demo: { scans: 30, activeForms: 1, savedTables: 20 },
  pro: { scans: 300, activeForms: 10, savedTables: 500 },
  max: { scans: null, activeForms: null, savedTables: null },
}

/** The subscription identifiers registered with the app stores. */
export const PRODUCT_IDS: Record<PaidPlan, string> = {
  pro: "anotao.pro.monthly",
  max: "anotao.max.monthly",
}

export function findPlanByProductId(productId: string): PaidPlan | undefined {
  return PLANS.filter((plan) => plan !== "demo").find((plan) => PRODUCT_IDS[plan] === productId)
}

/** Returns `Infinity` for an unlimited resource and 0 when `used` exceeds `limit`. */
export function getRemainingCount({ used, limit }: { used: number; limit: Limit }): number {
  return limit === null ? Infinity : Math.max(0, limit - used)
}
