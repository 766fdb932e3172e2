import type { Answers, FieldType, FormField } from "@domain/forms"
import { MAX_TABLE_COLUMNS, MAX_TABLE_ROWS } from "@domain/limits"
import type { Column, ColumnKind, ColumnRole, Row } from "@domain/tables"
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { differenceInMinutes } from "date-fns/differenceInMinutes"
import { t } from "i18next"
import { getKindForRole, inferColumnRole } from "./columnRoles"
import { formatDate } from "./dates"
import type { TableContent } from "./tableContent"

const SENT_COLUMN_ID = "sent"
const DAYS_PER_WEEK = 7

/** Keeps "Número de calle" from being the address, and "¿Avisamos por WhatsApp?" the phone. */
const ALLOWED_ROLES: Partial<Record<FieldType, ColumnRole[]>> = {
  number: ["quantity", "phone"],
  choice: ["district", "products", "quantity"],
}

type Field = Pick<FormField, "id" | "label" | "type">

interface FormFields {
  fields: Field[]
  removedFields: Field[]
}

interface SubmittedAnswers {
  id: string
  values: Answers
  submittedAt: string
}

function inferFieldRole({ type, label }: Field): ColumnRole | undefined {
  if (type === "phone") return "phone"
  const role = inferColumnRole(label)
  const allowedRoles = ALLOWED_ROLES[type]
  return role && (!allowedRoles || allowedRoles.includes(role)) ? role : undefined
}

/** Gives each role to one field: the first phone field, and otherwise the first that matches. */
function assignRoles(fields: Field[]): Map<Field, ColumnRole> {
  const fieldsByRole = new Map<ColumnRole, Field>()
  for (const field of [...fields.filter(({ type }) => type === "phone"), ...fields]) {
    const role = inferFieldRole(field)
    if (role && !fieldsByRole.has(role)) fieldsByRole.set(role, field)
  }
  return new Map(Array.from(fieldsByRole, ([role, field]) => [field, role]))
}

function getColumnKind(type: FieldType, role: ColumnRole | undefined): ColumnKind {
  return type === "phone" || type === "number" ? type : getKindForRole(role)
}

/** One column per field, followed by the removed fields that still have answers. */
export function createAnswerColumns({ fields, removedFields }: FormFields): Column[] {
  const allFields = [...fields, ...removedFields]
  const roles = assignRoles(allFields)
  return allFields.map((field, order) => {
    const { id, label, type } = field
    const role = roles.get(field)
    const name = order < fields.length ? label : t("forms.submissions.removedColumn", { label })
    return { id, name, order, role, kind: getColumnKind(type, role) }
  })
}

function createSentColumn(): Column {
  return { id: SENT_COLUMN_ID, name: t("forms.submissions.sent"), kind: "text", order: 0 }
}

function formatShortTime(date: string, now: number): string {
  if (differenceInMinutes(now, date) < 1) return t("forms.submissions.now")
  const elapsedDays = differenceInCalendarDays(now, date)
  if (elapsedDays === 0) return formatDate(date, "time")
  return formatDate(date, elapsedDays < DAYS_PER_WEEK ? "weekday" : "shortDay")
}

/** Each row keeps its submission's id, by which Customers counts it once across exports. */
function createGrid(
  sourceColumns: Column[],
  submissions: SubmittedAnswers[],
  formatTime: (date: string) => string,
) {
  // Field ids are UUIDs, which every row of a saved table would repeat.
  const columns = sourceColumns.map((column, order) => ({ ...column, id: `c${order}`, order }))
  const rows = submissions.map(({ id, values, submittedAt }): Row => {
    const cells: Row["cells"] = {}
    sourceColumns.forEach((column, index) => {
      const text = column.id === SENT_COLUMN_ID ? formatTime(submittedAt) : values[column.id]
      if (text) cells[columns[index].id] = text
    })
    return { id, cells, lowConfidence: [] }
  })
  return { columns, rows }
}

/** The on-screen grid, which leads with a short time. */
export function createSubmissionGrid(
  form: FormFields,
  submissions: SubmittedAnswers[],
  now: number,
) {
  const columns = [createSentColumn(), ...createAnswerColumns(form)]
  return createGrid(columns, submissions, (date) => formatShortTime(date, now))
}

/** The content for Excel and the editor, which ends with the full date and time. */
export function createSubmissionTable(
  form: FormFields & { title: string },
  submissions: SubmittedAnswers[],
): TableContent {
  const columns = [...createAnswerColumns(form), createSentColumn()]
  return {
    title: form.title,
    ...createGrid(columns, submissions, (date) => formatDate(date, "dateTime")),
  }
}

/** Keeps the first columns and last rows that a saved table allows. Returns `content` if it fits. */
export function truncateToTableLimits(content: TableContent): TableContent {
  if (content.columns.length <= MAX_TABLE_COLUMNS && content.rows.length <= MAX_TABLE_ROWS)
    return content
  const columns = content.columns.slice(0, MAX_TABLE_COLUMNS)
  const rows = content.rows.slice(-MAX_TABLE_ROWS).map((row) => ({
    ...row,
    cells: Object.fromEntries(columns.map(({ id }) => [id, row.cells[id] ?? ""])),
  }))
  return { ...content, columns, rows }
}
