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
  const activeFormCount = await countActiveForms(database, user.id)
  const savedTableCount = await countSavedTables(database, user.id)
  return {
    plan,
    planExpiresAt,
    scans: getScanMeter(user),
    activeForms: { used: activeFormCount, limit: PLAN_LIMITS[plan].activeForms },
    savedTables: { used: savedTableCount, limit: PLAN_LIMITS[plan].savedTables },
    scansResetAt: getScanPeriod(user)?.end.toISOString() ?? null,
  }
}
