import type { UserRecord } from "../../db/schema/users.ts"
import type { Plan } from "../../domain/plans.ts"

/** An expired plan counts as demo at once, before the scheduled job rewrites the row. */
export function getEffectivePlan({
  plan,
  planExpiresAt,
}: Pick<UserRecord, "plan" | "planExpiresAt">): Plan {
  return planExpiresAt && planExpiresAt <= new Date() ? "demo" : plan
}

export function serializePlan(user: UserRecord): { plan: Plan; planExpiresAt: string | null } {
  const plan = getEffectivePlan(user)
  const expiresAt = plan === "demo" ? null : user.planExpiresAt
  return { plan, planExpiresAt: expiresAt?.toISOString() ?? null }
}
