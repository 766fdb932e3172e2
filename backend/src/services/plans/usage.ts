import type { Database } from "../../db/database.ts"
import type { UserRecord } from "../../db/schema/users.ts"
import { PLAN_LIMITS } from "../../domain/plans.ts"
import type { Usage } from "../../schemas/usage.schemas.ts"
import { serializePlan } from "./effectivePlan.ts"
import { getScanMeter, getScanPeriod } from "./scanQuota.ts"

export async function measureUsage(database: Database, user: UserRecord): Promise<Usage> {
  const { plan, planExpiresAt } = serializePlan(user)
  const activeFormCount = 0
  const savedTableCount = 0
  return {
    plan,
    planExpiresAt,
    scans: getScanMeter(user),
    activeForms: { used: activeFormCount, limit: PLAN_LIMITS[plan].activeForms },
    savedTables: { used: savedTableCount, limit: PLAN_LIMITS[plan].savedTables },
    scansResetAt: getScanPeriod(user)?.end.toISOString() ?? null,
  }
}
