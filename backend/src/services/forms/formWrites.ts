import { randomUUID } from "node:crypto"
import { eq } from "drizzle-orm"
import type { Database, Transaction } from "../../db/database.ts"
import { forms, type FormRecord } from "../../db/schema/forms.ts"
import type { Plan } from "../../domain/plans.ts"
import { ApiError } from "../../lib/apiError.ts"
import type { CreateFormBody, UpdateFormBody } from "../../schemas/forms.schemas.ts"
import { withLockedUser } from "../plans/lockedUser.ts"
import { assertWithinLimit } from "../plans/planLimits.ts"
import { countActiveForms, pauseExcessForms } from "./activeForms.ts"
import { findRemovedFields, parseFormContent } from "./formContent.ts"
import { createSlug } from "./formLinks.ts"
import { matchOwnedForm, requireFormRow } from "./formQueries.ts"

interface WriteContext {
  transaction: Transaction
  userId: string
  plan: Plan
}

/** Runs `callback` with the user locked and each stored status equal to its effective one. */
function withLockedForms(
  database: Database,
  userId: string,
  callback: (context: WriteContext) => Promise<void>,
): Promise<void> {
  return withLockedUser(database, userId, async (transaction, { user, plan }) => {
    if (user.plan !== plan) await pauseExcessForms(transaction, userId, plan)
    await callback({ transaction, userId, plan })
  })
}

/** Waits for the submissions that are being stored, so that `findRemovedFields` sees them. */
function lockForm({ transaction, userId }: WriteContext, formId: string): Promise<FormRecord[]> {
  return transaction.select().from(forms).where(matchOwnedForm(userId, formId)).for("update")
}

async function assertCanActivate({ transaction, userId, plan }: WriteContext): Promise<void> {
  assertWithinLimit(plan, "activeForms", await countActiveForms(transaction, userId))
}

async function insertForm(context: WriteContext, body: CreateFormBody): Promise<void> {
  const { id, status = "active" } = body
  const content = parseFormContent(body)
  if (status === "active") await assertCanActivate(context)
  const { rowCount } = await context.transaction
    .insert(forms)
    .values({ ...content, id, status, userId: context.userId, slug: createSlug() })
    .onConflictDoNothing({ target: forms.id })
  if (rowCount === 0) throw new ApiError("invalid_request", `id: ${id} is already in use.`)
}

async function applyChanges(
  context: WriteContext,
  form: FormRecord,
  changes: UpdateFormBody,
): Promise<void> {
  const { transaction } = context
  const { status, lastReadSequence = 0 } = changes
  const content = parseFormContent({ ...form, ...changes })
  if (status === "active" && form.status === "paused") await assertCanActivate(context)
  await transaction
    .update(forms)
    .set({
      ...content,
      status,
      removedFields: changes.fields && (await findRemovedFields(transaction, form, content.fields)),
      lastReadSequence: Math.max(form.lastReadSequence, lastReadSequence),
    })
    .where(eq(forms.id, form.id))
}

/** Returns the form's id. A retry with the same `body.id` updates the form that it created. */
export async function publishForm(
  database: Database,
  userId: string,
  { id = randomUUID(), ...input }: CreateFormBody,
): Promise<string> {
  await withLockedForms(database, userId, async (context) => {
    const [form] = await lockForm(context, id)
    await (form ? applyChanges(context, form, input) : insertForm(context, { id, ...input }))
  })
  return id
}

export function changeForm(
  database: Database,
  userId: string,
  formId: string,
  changes: UpdateFormBody,
): Promise<void> {
  return withLockedForms(database, userId, async (context) =>
    applyChanges(context, requireFormRow(await lockForm(context, formId), formId), changes),
  )
}

export function removeForm(database: Database, userId: string, formId: string): Promise<void> {
  return withLockedForms(database, userId, async ({ transaction }) => {
    const deletedRows = await transaction
      .delete(forms)
      .where(matchOwnedForm(userId, formId))
      .returning({ id: forms.id })
    requireFormRow(deletedRows, formId)
  })
}
