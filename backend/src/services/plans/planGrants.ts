import { and, eq, gt, lte } from "drizzle-orm"
import { runTransaction, type Database, type Transaction } from "../../db/database.ts"
import { purchases } from "../../db/schema/purchases.ts"
import { users, type UserRecord } from "../../db/schema/users.ts"
import { findPlanByProductId, PLANS, type Plan } from "../../domain/plans.ts"
import { pauseExcessForms } from "../forms/activeForms.ts"
import { getEffectivePlan } from "./effectivePlan.ts"
import { lockUser } from "./lockedUser.ts"

interface PlanGrant {
  plan: Plan
  startedAt: Date | null
  /** Null never expires. */
  expiresAt: Date | null
}

const DEMO_GRANT: PlanGrant = { plan: "demo", startedAt: null, expiresAt: null }

/** Sets the plan of a locked `user`. A change between paid plans keeps the monthly reset day. */
export async function applyPlanGrant(
  transaction: Transaction,
  user: UserRecord,
  grant: PlanGrant,
): Promise<UserRecord> {
  const { plan, startedAt, expiresAt } = grant.plan === "demo" ? DEMO_GRANT : grant
  const staysPaid = plan !== "demo" && getEffectivePlan(user) !== "demo"
  const [updatedUser] = await transaction
    .update(users)
    .set({
      plan,
      planStartedAt: staysPaid ? user.planStartedAt : startedAt,
      planExpiresAt: expiresAt,
    })
    .where(eq(users.id, user.id))
    .returning()
  await pauseExcessForms(transaction, user.id, plan)
  return updatedUser
}

/** Prefers the higher plan, then the later expiry. */
function chooseBetterGrant(first: PlanGrant, second: PlanGrant): PlanGrant {
  if (first.plan !== second.plan) {
    return PLANS.indexOf(first.plan) > PLANS.indexOf(second.plan) ? first : second
  }
  const getExpiryTime = ({ expiresAt }: PlanGrant) => expiresAt?.getTime() ?? Infinity
  return getExpiryTime(first) >= getExpiryTime(second) ? first : second
}

async function listPurchasedGrants(transaction: Transaction, userId: string): Promise<PlanGrant[]> {
  const activePurchases = await transaction
    .select()
    .from(purchases)
    .where(and(eq(purchases.userId, userId), gt(purchases.expiresAt, new Date())))
  return activePurchases.map(({ productId, purchasedAt, expiresAt }) => ({
    plan: findPlanByProductId(productId) ?? "demo",
    startedAt: purchasedAt,
    expiresAt,
  }))
}

/** Gives a locked `user` the best of the current plan and the unexpired purchases. */
export async function reconcilePlan(
  transaction: Transaction,
  user: UserRecord,
): Promise<UserRecord> {
  const currentGrant = {
    plan: getEffectivePlan(user),
    startedAt: user.planStartedAt,
    expiresAt: user.planExpiresAt,
  }
  const purchasedGrants = await listPurchasedGrants(transaction, user.id)
  return applyPlanGrant(transaction, user, purchasedGrants.reduce(chooseBetterGrant, currentGrant))
}

export async function expirePlans(database: Database): Promise<void> {
  const expiredUsers = await database
    .select({ id: users.id })
    .from(users)
    .where(lte(users.planExpiresAt, new Date()))
  for (const { id } of expiredUsers) {
    await runTransaction(database, async (transaction) => {
      const lockedUser = await lockUser(transaction, id)
      if (lockedUser) await reconcilePlan(transaction, lockedUser.user)
    })
  }
}
