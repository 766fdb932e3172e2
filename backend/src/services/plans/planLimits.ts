import type { ErrorCode } from "../../domain/errorCodes.ts"
import { getRemainingCount, PLAN_LIMITS, type Plan, type PlanLimits } from "../../domain/plans.ts"
import { ApiError } from "../../lib/apiError.ts"

const LIMIT_ERROR_CODES: Record<keyof PlanLimits, ErrorCode> = {
  scans: "scan_limit_reached",
  activeForms: "form_limit_reached",
  savedTables: "table_limit_reached",
}

/** Throws unless `plan` allows `requestedCount` more of `resource` on top of `usedCount`. */
export function assertWithinLimit(
  plan: Plan,
  resource: keyof PlanLimits,
  usedCount: number,
  requestedCount = 1,
): void {
  const limit = PLAN_LIMITS[plan][resource]
  const remaining = getRemainingCount({ used: usedCount, limit })
  if (limit === null || requestedCount <= remaining) return
  throw new ApiError(
    LIMIT_ERROR_CODES[resource],
    `Plan ${plan} has ${remaining} of ${limit} ${resource} left; requested ${requestedCount}.`,
    { limit, remaining },
  )
}
