import { eq } from "drizzle-orm"
import type { Transaction } from "../../db/database.ts"
import { users, type UserRecord } from "../../db/schema/users.ts"
import { PLAN_LIMITS } from "../../domain/plans.ts"
import type { UsageMeter } from "../../schemas/usage.schemas.ts"
import { getBillingPeriod } from "./billingPeriod.ts"
import { getEffectivePlan } from "./effectivePlan.ts"

/** Undefined on demo, whose scans are counted over the account's lifetime. */
export function getScanPeriod(user: UserRecord) {
  if (getEffectivePlan(user) === "demo") return undefined
  return getBillingPeriod(user.planStartedAt ?? user.createdAt, new Date())
}

function getMonthlyScansUsed(user: UserRecord, periodStart: Date): number {
  return user.monthlyPeriodStart?.getTime() === periodStart.getTime() ? user.monthlyScansUsed : 0
}

export function getScanMeter(user: UserRecord): UsageMeter {
  const period = getScanPeriod(user)
  return {
    used: period ? getMonthlyScansUsed(user, period.start) : user.demoScansUsed,
    limit: PLAN_LIMITS[getEffectivePlan(user)].scans,
  }
}

/** `user` must have been locked by `transaction`. */
export async function chargeScans(
  transaction: Transaction,
  user: UserRecord,
  scanCount: number,
): Promise<void> {
  const period = getScanPeriod(user)
  const counters = period
    ? {
        monthlyScansUsed: getMonthlyScansUsed(user, period.start) + scanCount,
        monthlyPeriodStart: period.start,
      }
    : { demoScansUsed: user.demoScansUsed + scanCount }
  await transaction.update(users).set(counters).where(eq(users.id, user.id))
}
