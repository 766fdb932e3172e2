import { getCellText, type GridCell } from "../../grid/index.ts"
import { splitBefore } from "../boundaries.ts"
import { findSegments } from "../tagging/segments.ts"
import type { Segment } from "../types.ts"
import {
  DIVISIBLE_FIELDS,
  getCellRuns,
  getHeaderField,
  MIN_COLUMN_SCORE,
  type GridColumn,
} from "./gridColumns.ts"

interface OrderGrid {
  header: GridCell[] | undefined
  rows: GridCell[][]
  columns: GridColumn[]
}

const TOTAL_ROW = /^total(?:es)?\b/i
/** A value such as "Sí" or "12.000" means nothing in Notes without its header. */
const BARE_VALUE = /^(?:.{1,3}|[^\p{L}]+)$/u

function readCell(
  cell: GridCell,
  { fields, score }: GridColumn,
  header: GridCell | undefined,
): Segment[] {
  if (fields.length === 0 || !isFilled(cell)) return []
  const confidence = cell.isUncertain || score < MIN_COLUMN_SCORE ? 0 : 1
  if (fields.length > 1) {
    const segments = findSegments(
      getCellRuns(cell).map((run) => ({ ...run, allowedFields: fields })),
      "page",
    )
    return segments.map((segment) => ({
      ...segment,
      confidence: Math.min(confidence, segment.confidence),
    }))
  }
  const [field] = fields
  const needsHeader =
    header &&
    field === "notes" &&
    getHeaderField(header) !== field &&
    BARE_VALUE.test(getCellText(cell))
  const spans = needsHeader ? [...header.spans, ...cell.spans] : cell.spans
  return [
    {
      field,
      spans,
      confidence,
      boundary: "line",
      isUnassigned: field === "notes" && score < MIN_COLUMN_SCORE,
    },
  ]
}

/** Joins a name or an address that continues in the next column. */
function joinDividedValues(segments: readonly Segment[]): Segment[] {
  const groups = splitBefore(
    segments,
    ({ field }, previous) => field !== previous.field || !DIVISIBLE_FIELDS.includes(field),
  )
  return groups.map((group) => ({
    ...group[0],
    spans: group.flatMap(({ spans }) => spans),
    confidence: Math.min(...group.map(({ confidence }) => confidence)),
  }))
}

function isFilled(cell: GridCell): boolean {
  return /[\p{L}\d]/u.test(getCellText(cell))
}

/** A mostly empty row without a name continues the row above: wrapped text or more items. */
function isContinuationRow(row: readonly GridCell[], columns: readonly GridColumn[]): boolean {
  const nameIndex = columns.findIndex(({ fields }) => fields[0] === "name")
  return (
    nameIndex >= 0 && !isFilled(row[nameIndex]) && row.filter(isFilled).length <= row.length / 2
  )
}

function joinRows(rows: readonly GridCell[][]): GridCell[] {
  return rows[0].map((cell, index) => {
    const spans = rows.flatMap((row) => row[index].spans)
    return { spans, isUncertain: cell.isUncertain || spans.length > cell.spans.length }
  })
}

export function readGridRows({ header, rows, columns }: OrderGrid): Segment[][] {
  const orderRows = rows.filter((row) => !TOTAL_ROW.test(row.map(getCellText).join(" ").trim()))
  return splitBefore(orderRows, (row) => !isContinuationRow(row, columns))
    .map(joinRows)
    .map((row) =>
      joinDividedValues(
        row.flatMap((cell, index) => readCell(cell, columns[index], header?.[index])),
      ),
    )
    .filter((segments) => segments.length > 0)
}
