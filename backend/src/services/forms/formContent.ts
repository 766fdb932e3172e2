import { randomUUID } from "node:crypto"
import { eq, sql } from "drizzle-orm"
import { differenceBy } from "es-toolkit"
import type { Transaction } from "../../db/database.ts"
import { submissions, type FormRecord } from "../../db/schema/forms.ts"
import { findFormIssues } from "../../domain/formIssues.ts"
import {
  normalizeFormContent,
  type FormContent,
  type FormField,
  type RemovedField,
} from "../../domain/forms.ts"
import { ApiError } from "../../lib/apiError.ts"
import type { FormInput } from "../../schemas/forms.schemas.ts"

/** Fills in the defaults and applies the builder's rules. */
export function parseFormContent({
  title,
  intro = "",
  shopName = "",
  fields,
}: FormInput): FormContent {
  const content = normalizeFormContent({
    title,
    intro,
    shopName,
    fields: fields.map((field) => ({ id: randomUUID(), required: false, options: [], ...field })),
  })
  const issues = findFormIssues(content).map(({ path, code, limit }) => ({
    path,
    message: limit ? `${code} (limit ${limit})` : code,
  }))
  if (issues.length === 0) return content
  throw new ApiError("invalid_request", `${issues[0].path}: ${issues[0].message}`, { issues })
}

/** Returns the fields, past and present, of `form` that `nextFields` lacks and that have answers. */
export async function findRemovedFields(
  transaction: Transaction,
  form: FormRecord,
  nextFields: FormField[],
): Promise<RemovedField[]> {
  const candidates = differenceBy(
    [...form.removedFields, ...form.fields],
    nextFields,
    ({ id }) => id,
  )
  if (candidates.length === 0) return []
  const answeredFields = await transaction
    .selectDistinct({ id: sql<string>`jsonb_object_keys(${submissions.values})` })
    .from(submissions)
    .where(eq(submissions.formId, form.id))
  return candidates
    .filter((field) => answeredFields.some(({ id }) => id === field.id))
    .map(({ id, label, type }) => ({ id, label, type }))
}
