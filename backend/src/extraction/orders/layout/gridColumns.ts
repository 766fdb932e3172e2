import { maxBy, meanBy } from "es-toolkit"
import { getCellText, type GridCell } from "../../grid/index.ts"
import { matchLabel } from "../tagging/labels.ts"
import { getFieldProbability, tagTokens, type TaggedToken } from "../tagging/tagTokens.ts"
import { ORDER_FIELDS, type OrderField, type TextRun } from "../types.ts"

export interface GridColumn {
  /** The fields that its cells hold, main one first. Empty for a column of row numbers. */
  fields: OrderField[]
  /** The share of its words that fit `fields`, plus the weight of a header that agrees. */
  score: number
}

export const MIN_COLUMN_SCORE = 0.6
const HEADER_WEIGHT = 0.8
/** A field without a column of its own is looked for where it has this share of the words. */
const MIN_SECONDARY_SHARE = 0.25
const MIN_ROW_NUMBER_SHARE = 0.6
/** Fields that may continue in the next column: a surname, a street number. */
export const DIVISIBLE_FIELDS: readonly OrderField[] = ["name", "address"]
const ROW_NUMBER_HEADER = /^(?:n\W{0,2}|n[oº]\W?|nro\W?|#|id)$/i
const MAX_ROW_NUMBER_LENGTH = 5

export function getCellRuns({ spans }: GridCell): TextRun[] {
  return spans.map((line, index) => ({ line, boundary: index === 0 ? "gap" : "space" }))
}

/** Matches the whole header or, for one such as "Teléfono del cliente", its first word. */
export function getHeaderField(cell: GridCell): OrderField | undefined {
  const text = getCellText(cell)
  return /\d\d|:\s*\S/.test(text)
    ? undefined
    : (matchLabel(text) ?? matchLabel(text.split(/[ /]/)[0]))?.field
}

function tagColumns(rows: readonly GridCell[][]): TaggedToken[][] {
  const columnIndexes = new Map(
    rows.flatMap((row) =>
      row.flatMap(({ spans }, index) => spans.map((span) => [span, index] as const)),
    ),
  )
  const runs = rows.flatMap((row) =>
    row
      .flatMap(getCellRuns)
      .map((run, index): TextRun => (index === 0 ? { ...run, boundary: "block" } : run)),
  )
  const tokens = tagTokens(runs, "page")
  return rows[0].map((_, index) =>
    tokens.filter(({ run }) => columnIndexes.get(run.line) === index),
  )
}

function isRowNumberColumn(rows: readonly GridCell[][], header: GridCell | undefined): boolean {
  const headerText = header && getCellText(header)
  if (headerText) {
    return (
      ROW_NUMBER_HEADER.test(headerText) &&
      rows.every(([cell]) => getCellText(cell).length <= MAX_ROW_NUMBER_LENGTH)
    )
  }
  const numbers = rows.map(([cell]) => Number(getCellText(cell).replace(/[.)-]+$/, "")))
  return (
    numbers.filter((number, index) => number === index + 1 || number === numbers[index - 1] + 1)
      .length >=
    MIN_ROW_NUMBER_SHARE * rows.length
  )
}

/** Decides what each column of `rows` holds, from its content and `header` together. */
export function classifyColumns(
  rows: readonly GridCell[][],
  header: readonly GridCell[] | undefined,
): GridColumn[] {
  const columns = tagColumns(rows).map((tokens, index) => {
    const headerField = header && getHeaderField(header[index])
    const getScore = (field: OrderField) =>
      (meanBy(tokens, ({ marginals }) => getFieldProbability(marginals, field)) || 0) +
      (field === headerField ? HEADER_WEIGHT : 0)
    const isRowNumber = index === 0 && isRowNumberColumn(rows, header?.[0])
    return { getScore, field: isRowNumber ? undefined : maxBy(ORDER_FIELDS, getScore) }
  })
  const hasColumn = (field: OrderField) => columns.some((column) => column.field === field)
  return columns.map(({ field, getScore }, index) => {
    if (!field) return { fields: [], score: 1 }
    const rivalIndex = columns.findIndex(
      (other) => other.field === field && other.getScore(field) > getScore(field),
    )
    const isContinuation = DIVISIBLE_FIELDS.includes(field) && Math.abs(rivalIndex - index) === 1
    if (rivalIndex >= 0 && !isContinuation && field !== "notes" && getScore(field) <= 1)
      return { fields: ["notes"], score: 0 }
    const fields = new Set([
      field,
      ...ORDER_FIELDS.filter(
        (other) => !hasColumn(other) && getScore(other) >= MIN_SECONDARY_SHARE,
      ),
    ])
    if (field === "products") fields.add("quantity")
    if (field === "address" && !hasColumn("district")) fields.add("district")
    return {
      fields: [...fields],
      score: [...fields].reduce((sum, other) => sum + getScore(other), 0),
    }
  })
}
