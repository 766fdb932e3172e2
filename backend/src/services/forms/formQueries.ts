import { and, desc, eq, sql } from "drizzle-orm"
import { forms } from "../../db/schema/forms.ts"
import type { UserRecord } from "../../db/schema/users.ts"
import type { AppDependencies } from "../../dependencies.ts"
import { ApiError } from "../../lib/apiError.ts"
import type { Form, FormSummary } from "../../schemas/forms.schemas.ts"
import { getEffectivePlan } from "../plans/effectivePlan.ts"
import { getEffectiveStatus, olderActiveCount } from "./activeForms.ts"
import { getFormUrl } from "./formLinks.ts"

export const submissionCounts = {
  submissionCount: sql<number>`(select count(*)::int from submissions where form_id = forms.id)`,
  unreadCount: sql<number>`(
    select count(*)::int from submissions
    where form_id = forms.id and sequence > forms.last_read_sequence
  )`,
}

const summaryColumns = {
  id: forms.id,
  title: forms.title,
  shopName: forms.shopName,
  status: forms.status,
  createdAt: forms.createdAt,
  olderActiveCount,
  ...submissionCounts,
}

type SummaryRow = Omit<FormSummary, "createdAt"> & { createdAt: Date; olderActiveCount: number }

export const matchOwnedForm = (userId: string, formId: string) =>
  and(eq(forms.id, formId), eq(forms.userId, userId))

/** Returns the only row of a query on `matchOwnedForm`. */
export function requireFormRow<Row>([row]: Row[], formId: string): Row {
  if (!row) throw new ApiError("not_found", `Form ${formId} does not exist.`)
  return row
}

function serializeSummary(row: SummaryRow, user: UserRecord): FormSummary {
  const { olderActiveCount, createdAt, ...summary } = row
  const status = getEffectiveStatus(row, getEffectivePlan(user))
  return { ...summary, status, createdAt: createdAt.toISOString() }
}

export async function loadFormSummaries(
  { database }: AppDependencies,
  user: UserRecord,
): Promise<FormSummary[]> {
  const rows = await database
    .select(summaryColumns)
    .from(forms)
    .where(eq(forms.userId, user.id))
    .orderBy(desc(forms.createdAt))
  return rows.map((row) => serializeSummary(row, user))
}

export async function loadForm(
  { database, config }: AppDependencies,
  user: UserRecord,
  formId: string,
): Promise<Form> {
  const { slug, intro, fields, removedFields } = forms
  const rows = await database
    .select({ summary: summaryColumns, slug, intro, fields, removedFields })
    .from(forms)
    .where(matchOwnedForm(user.id, formId))
  const { summary, ...form } = requireFormRow(rows, formId)
  return {
    ...serializeSummary(summary, user),
    ...form,
    url: getFormUrl(config, form.slug),
    fields: form.fields.map((field, order) => ({ ...field, order })),
  }
}
