import { eq } from "drizzle-orm"
import { runTransaction, type Database, type Transaction } from "../../db/database.ts"
import { users, type UserRecord } from "../../db/schema/users.ts"
import type { Plan } from "../../domain/plans.ts"
import { ApiError } from "../../lib/apiError.ts"
import { getEffectivePlan } from "./effectivePlan.ts"

interface LockedUser {
  user: UserRecord
  /** The effective plan. */
  plan: Plan
}

/** Locks the user's row until `transaction` ends. Returns undefined for a deleted account. */
export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<LockedUser | undefined> {
  // "No key update" does not block the foreign key checks of unrelated inserts.
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update")
  return user && { user, plan: getEffectivePlan(user) }
}

/**
 * Runs `callback` in a transaction that excludes every other one for the same user, so that
 * checking a plan limit and writing against it are atomic.
 */
export function withLockedUser<Result>(
  database: Database,
  userId: string,
  callback: (transaction: Transaction, lockedUser: LockedUser) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const lockedUser = await lockUser(transaction, userId)
    if (!lockedUser) throw new ApiError("unauthorized", `User ${userId} has been deleted.`)
    return callback(transaction, lockedUser)
  })
}
