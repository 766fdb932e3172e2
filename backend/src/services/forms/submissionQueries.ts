import { and, desc, eq, inArray, lt } from "drizzle-orm"
import type { Database } from "../../db/database.ts"
import { forms, submissions } from "../../db/schema/forms.ts"
import { ApiError } from "../../lib/apiError.ts"
import type {
  SubmissionPage,
  SubmissionParams,
  SubmissionQuery,
} from "../../schemas/submissions.schemas.ts"
import { matchOwnedForm, requireFormRow, submissionCounts } from "./formQueries.ts"

/** Newest first. New and deleted submissions do not shift the pages that follow a cursor. */
export async function loadSubmissionPage(
  database: Database,
  userId: string,
  formId: string,
  { limit, cursor }: SubmissionQuery,
): Promise<SubmissionPage> {
  const counts = requireFormRow(
    await database.select(submissionCounts).from(forms).where(matchOwnedForm(userId, formId)),
    formId,
  )
  const { id, sequence, values, submittedAt } = submissions
  const rows = await database
    .select({ id, sequence, values, submittedAt })
    .from(submissions)
    .where(and(eq(submissions.formId, formId), cursor ? lt(sequence, cursor) : undefined))
    .orderBy(desc(sequence))
    .limit(limit + 1)
  return {
    ...counts,
    submissions: rows
      .slice(0, limit)
      .map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() })),
    nextCursor: rows.length > limit ? rows[limit - 1].sequence : null,
  }
}

export async function removeSubmission(
  database: Database,
  userId: string,
  { id: formId, submissionId }: SubmissionParams,
): Promise<void> {
  const ownedFormIds = database
    .select({ id: forms.id })
    .from(forms)
    .where(matchOwnedForm(userId, formId))
  const { rowCount } = await database
    .delete(submissions)
    .where(and(eq(submissions.id, submissionId), inArray(submissions.formId, ownedFormIds)))
  if (rowCount === 0) throw new ApiError("not_found", `Submission ${submissionId} does not exist.`)
}
