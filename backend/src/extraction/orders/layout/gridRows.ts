import { getCellText, type GridCell } from "../../grid/index.ts"
import { splitBefore } from "../boundaries.ts"
import { findSegments } from "../tagging/segments.ts"
import type { OrderField, Segment } from "../types.ts"
import {
  DIVISIBLE_FIELDS,
  getCellRuns,
  getHeaderField,
  MIN_COLUMN_SCORE,
  type GridColumn,
} from "./gridColumns.ts"

export interface OrderGrid {
  header: GridCell[] | undefined
  rows: GridCell[][]
  columns: GridColumn[]
}

export const CUSTOMER_FIELDS: readonly OrderField[] = ["name", "phone", "address"]

const TOTAL_ROW = /^total(?:es)?\b/i
/** A value such as "Sí" or "12.000" means nothing in Notes without its header. */
const BARE_VALUE = /^(?:.{1,3}|[^\p{L}]+)$/u

function readCell(
  cell: GridCell,
  { fields, score }: GridColumn,
  header: GridCell | undefined,
): Segment[] {
  const text = getCellText(cell)
  if (fields.length === 0 || !/[\p{L}\d]/u.test(text)) return []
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
    header && field === "notes" && getHeaderField(header) !== field && BARE_VALUE.test(text)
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

/** A row with products and no customer lists more items of the order above it. */
function isItemRow(segments: readonly Segment[]): boolean {
  return (
    segments.some(({ field }) => field === "products") &&
    !segments.some(({ field }) => CUSTOMER_FIELDS.includes(field))
  )
}

export function readGridRows({ header, rows, columns }: OrderGrid): Segment[][] {
  const rowSegments = rows
    .filter((row) => !TOTAL_ROW.test(row.map(getCellText).join(" ").trim()))
    .map((row) =>
      joinDividedValues(
        row.flatMap((cell, index) => readCell(cell, columns[index], header?.[index])),
      ),
    )
    .filter((segments) => segments.length > 0)
  return splitBefore(rowSegments, (segments) => !isItemRow(segments)).map(
    ([first, ...itemRows]) => [
      ...first,
      ...itemRows.flat().map((segment) => ({ ...segment, confidence: 0 })),
    ],
  )
}
