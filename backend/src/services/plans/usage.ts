import type { Database } from "../../db/database.ts"
import type { UserRecord } from "../../db/schema/users.ts"
import { PLAN_LIMITS } from "../../domain/plans.ts"
import type { Usage } from "../../schemas/usage.schemas.ts"
import { countActiveForms } from "../forms/activeForms.ts"
import { countSavedTables } from "../tables/tableQueries.ts"
import { serializePlan } from "./effectivePlan.ts"
import { getScanMeter, getScanPeriod } from "./scanQuota.ts"

export async function measureUsage(database: Database, user: UserRecord): Promise<Usage> {
  const { plan, planExpiresAt } = serializePlan(user)
  const limits = PLAN_LIMITS[plan]
  // The forms beyond an expired plan count as paused before the scheduled job rewrites them.
  const activeFormCount = Math.min(
    await countActiveForms(database, user.id),
    limits.activeForms ?? Infinity,
  )
  const savedTableCount = await countSavedTables(database, user.id)
  return {
    plan,
    planExpiresAt,
    scans: getScanMeter(user),
    activeForms: { used: activeFormCount, limit: limits.activeForms },
    savedTables: { used: savedTableCount, limit: limits.savedTables },
    scansResetAt: getScanPeriod(user)?.end.toISOString() ?? null,
  }
}
