import { completeGrid, detectGrid, type Grid, type GridCell } from "../../grid/index.ts"
import type { Page } from "../../types.ts"
import { scoreOrder } from "../assembly/splitOrders.ts"
import type { OrderField, Segment } from "../types.ts"
import { readBlocks } from "./blocks.ts"
import {
  classifyColumns,
  getHeaderField,
  MIN_COLUMN_SCORE,
  type GridColumn,
} from "./gridColumns.ts"
import { readGridRows } from "./gridRows.ts"
import { groupRows } from "./rows.ts"

const CUSTOMER_FIELDS: readonly OrderField[] = ["name", "phone", "address"]
const MIN_FIELD_COUNT = 2
/** A header is looked for in this many rows, to skip a title inside the grid. */
const MAX_HEADER_DEPTH = 3
/** Without a header, this share of the rows of the page, less a title, must be whole orders. */
const MIN_ORDER_ROW_SHARE = 0.6
/** A column with more fields than this is running text. */
const MAX_COLUMN_FIELD_COUNT = 3

function countLabels(cells: readonly GridCell[]): number {
  return new Set(cells.flatMap((cell) => getHeaderField(cell) ?? [])).size
}

function isWholeOrder(segments: readonly Segment[]): boolean {
  return scoreOrder(segments) > 0
}

/** False for running text, and for the item table of a slip, which has no customer column. */
function areOrderColumns(columns: readonly GridColumn[]): boolean {
  const mainFields = columns
    .filter(
      ({ score, fields }) => score >= MIN_COLUMN_SCORE && fields.length <= MAX_COLUMN_FIELD_COUNT,
    )
    .flatMap(({ fields }) => fields.slice(0, 1))
  return (
    new Set(mainFields).size >= MIN_FIELD_COUNT &&
    mainFields.some((field) => CUSTOMER_FIELDS.includes(field))
  )
}

function findGridOrders({ rows: allRows, outside }: Grid): Segment[][] | undefined {
  const headerIndex = allRows
    .slice(0, MAX_HEADER_DEPTH)
    .findIndex((row) => countLabels(row) >= MIN_FIELD_COUNT)
  const header = headerIndex >= 0 ? allRows[headerIndex] : undefined
  const rows = allRows.slice(headerIndex + 1).filter((row) => countLabels(row) <= MIN_FIELD_COUNT)
  const isSlip = countLabels(allRows.map(([cell]) => cell)) > MIN_FIELD_COUNT
  if (rows.length === 0 || isSlip) return undefined
  const columns = classifyColumns(rows, header)
  if (!areOrderColumns(columns)) return undefined
  const orders = readGridRows({ header, rows, columns })
  const pageRowCount = rows.length + Math.max(0, groupRows(outside).length - 1)
  if (!header && orders.filter(isWholeOrder).length < MIN_ORDER_ROW_SHARE * pageRowCount)
    return undefined
  const titleLines = allRows
    .slice(0, Math.max(0, headerIndex))
    .flat()
    .flatMap(({ spans }) => spans)
  return [...orders, ...readBlocks([...titleLines, ...outside]).filter(isWholeOrder)]
}

/** Reads a table with one order in each row, or returns undefined when `page` has none. */
export async function readGrid(page: Page): Promise<Segment[][] | undefined> {
  const grid = detectGrid(page)
  const orders = grid && findGridOrders(grid)
  if (!orders) return undefined
  const completedGrid = await completeGrid(page, grid)
  return completedGrid === grid ? orders : findGridOrders(completedGrid)
}
