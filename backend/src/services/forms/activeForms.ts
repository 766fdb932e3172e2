import { and, eq, inArray, sql } from "drizzle-orm"
import type { Executor, Transaction } from "../../db/database.ts"
import { forms } from "../../db/schema/forms.ts"
import type { FormStatus } from "../../domain/forms.ts"
import { getRemainingCount, PLAN_LIMITS, type Plan } from "../../domain/plans.ts"

const matchActiveForms = (userId: string) =>
  and(eq(forms.userId, userId), eq(forms.status, "active"))

/** The number of the owner's active forms that are older than the selected one. */
export const olderActiveCount = sql<number>`(
  select count(*)::int from forms as older
  where older.user_id = forms.user_id and older.status = 'active'
    and (older.created_at, older.id) < (forms.created_at, forms.id)
)`

/** A form beyond the limit of `plan` counts as paused before `pauseExcessForms` rewrites it. */
export function getEffectiveStatus(
  form: { status: FormStatus; olderActiveCount: number },
  plan: Plan,
): FormStatus {
  const limit = PLAN_LIMITS[plan].activeForms
  return getRemainingCount({ used: form.olderActiveCount, limit }) > 0 ? form.status : "paused"
}

export async function countActiveForms(executor: Executor, userId: string): Promise<number> {
  return executor.$count(forms, matchActiveForms(userId))
}

/** Pauses a locked user's newest active forms until the rest are within the limit of `plan`. */
export async function pauseExcessForms(
  transaction: Transaction,
  userId: string,
  plan: Plan,
): Promise<void> {
  const limit = PLAN_LIMITS[plan].activeForms
  if (limit === null) return
  const excessIds = transaction
    .select({ id: forms.id })
    .from(forms)
    .where(matchActiveForms(userId))
    .orderBy(forms.createdAt, forms.id)
    .offset(limit)
  await transaction.update(forms).set({ status: "paused" }).where(inArray(forms.id, excessIds))
}
