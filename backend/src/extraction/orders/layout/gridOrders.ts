import {
  completeGrid,
  detectGrid,
  getCellText,
  type Grid,
  type GridCell,
} from "../../grid/index.ts"
import type { Page } from "../../types.ts"
import { scoreOrder } from "../assembly/splitOrders.ts"
import { splitBefore } from "../boundaries.ts"
import { findSegments } from "../tagging/segments.ts"
import type { Segment } from "../types.ts"
import { readBlocks } from "./blocks.ts"
import { groupRows } from "./rows.ts"
import {
  classifyColumns,
  DIVISIBLE_FIELDS,
  getCellRuns,
  getHeaderField,
  type GridColumn,
} from "./gridColumns.ts"

const MIN_FIELD_COUNT = 2
/** A header is looked for in this many rows, to skip a title inside the grid. */
const MAX_HEADER_DEPTH = 3
const MIN_COLUMN_SCORE = 0.6
/** Without a header, this share of the rows of the page, less a title, must be whole orders. */
const MIN_ORDER_ROW_SHARE = 0.6
/** A column with more fields than this is running text. */
const MAX_COLUMN_FIELD_COUNT = 3
/** A value such as "Sí" or "12.000" means nothing in Notes without its header. */
const BARE_VALUE = /^(?:.{1,3}|[^\p{L}]+)$/u

function countLabels(cells: readonly GridCell[]): number {
  return new Set(cells.flatMap((cell) => getHeaderField(cell) ?? [])).size
}

/** Returns undefined for a grid whose rows are not orders, such as a slip or a two-column page. */
function analyzeGrid({ rows: allRows }: Grid) {
  const headerIndex = allRows
    .slice(0, MAX_HEADER_DEPTH)
    .findIndex((row) => countLabels(row) >= MIN_FIELD_COUNT)
  const header = headerIndex >= 0 ? allRows[headerIndex] : undefined
  const rows = allRows.slice(headerIndex + 1)
  if (rows.length === 0 || countLabels(allRows.map(([cell]) => cell)) > MIN_FIELD_COUNT)
    return undefined
  const columns = classifyColumns(rows, header)
  const mainFields = columns
    .filter(
      ({ score, fields }) => score >= MIN_COLUMN_SCORE && fields.length <= MAX_COLUMN_FIELD_COUNT,
    )
    .flatMap(({ fields }) => fields.slice(0, 1))
  const titleLines = allRows
    .slice(0, Math.max(0, headerIndex))
    .flat()
    .flatMap(({ spans }) => spans)
  return new Set(mainFields).size >= MIN_FIELD_COUNT
    ? { header, rows, columns, titleLines }
    : undefined
}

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

/** Reads a table with one order in each row, or returns undefined when `page` has none. */
export async function readGrid(page: Page): Promise<Segment[][] | undefined> {
  const detectedGrid = detectGrid(page)
  const detectedTable = detectedGrid && analyzeGrid(detectedGrid)
  if (!detectedTable) return undefined
  const grid = await completeGrid(page, detectedGrid)
  const table = grid === detectedGrid ? detectedTable : analyzeGrid(grid)
  if (!table) return undefined
  const { header, rows, columns, titleLines } = table
  const orders = rows
    .filter((row) => countLabels(row) <= MIN_FIELD_COUNT)
    .map((row) =>
      joinDividedValues(
        row.flatMap((cell, index) => readCell(cell, columns[index], header?.[index])),
      ),
    )
    .filter((segments) => segments.length > 0)
  const isOrder = (segments: Segment[]) => scoreOrder(segments) > 0
  if (
    !header &&
    orders.filter(isOrder).length <
      MIN_ORDER_ROW_SHARE * (orders.length + Math.max(0, groupRows(grid.outside).length - 1))
  )
    return undefined
  return [...orders, ...readBlocks([...titleLines, ...grid.outside]).filter(isOrder)]
}
