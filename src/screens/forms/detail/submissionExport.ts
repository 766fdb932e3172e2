import { MAX_TABLE_COLUMNS, MAX_TABLE_ROWS } from "@domain/limits"
import { t } from "i18next"
import { formatDate } from "@/lib/dates"
import { createSubmissionTable, truncateToTableLimits } from "@/lib/submissionTable"
import type { TableContent } from "@/lib/tableContent"
import { createId } from "@/services/createId"
import { exportTable } from "@/services/exportTable"
import { fetchForm } from "@/services/forms"
import { fetchAllSubmissions } from "@/services/submissions"
import { showToast } from "@/services/toast"
import { createDraft } from "@/store/draftStore"

async function fetchSubmissionTable(formId: string): Promise<TableContent> {
  const submissions = await fetchAllSubmissions(formId)
  // Fetched last, so that it has a column for every answer even if it was just edited elsewhere.
  return createSubmissionTable(await fetchForm(formId), submissions)
}

export async function exportSubmissions(formId: string): Promise<void> {
  await exportTable(await fetchSubmissionTable(formId))
}

/** Copies the submissions into a new, unsaved table and returns its id. */
export async function createSubmissionDraft(formId: string): Promise<string> {
  const fullContent = await fetchSubmissionTable(formId)
  const content = truncateToTableLimits(fullContent)
  const id = createId()
  const now = new Date()
  await createDraft({
    ...content,
    id,
    title: `${content.title}, ${formatDate(now, "shortDay")}`,
    source: "form",
    sourceJobId: null,
    formId,
    savedAt: null,
    updatedAt: now.toISOString(),
  })
  if (content !== fullContent) {
    const limits = { rowLimit: MAX_TABLE_ROWS, columnLimit: MAX_TABLE_COLUMNS }
    showToast({ type: "info", message: t("forms.submissions.truncated", limits) })
  }
  return id
}
