import { zip } from "es-toolkit"
import { MAX_CELL_LENGTH } from "../../domain/limits.ts"
import type { ExtractedCell, ExtractedTable } from "../../extraction/index.ts"
import type { CellDetail, ScanResult } from "../../schemas/extraction.schemas.ts"

const EMPTY_CELL: ExtractedCell = { text: "", confidence: 1, isFlagged: false, alternatives: [] }
/** The longest text that fits a cell and ends before a space or, failing that, a code point. */
const CELL_PART_PATTERN = new RegExp(
  `.{1,${MAX_CELL_LENGTH}}(?!\\S)|.{1,${MAX_CELL_LENGTH}}(?![\\udc00-\\udfff])`,
  "gs",
)

function splitLongCell(cell: ExtractedCell): ExtractedCell[] {
  if (cell.text.length <= MAX_CELL_LENGTH) return [cell]
  return Array.from(cell.text.matchAll(CELL_PART_PATTERN), ([text]) => ({
    ...cell,
    text: text.trim(),
    alternatives: [],
    isFlagged: true,
    flagReason: "uncertainLayout",
  }))
}

/** Continues a text over the cell limit in further rows, so that the table can be saved. */
function splitLongRow(row: ExtractedCell[]): ExtractedCell[][] {
  return zip(...row.map(splitLongCell))
}

function getCellText({ text }: ExtractedCell): string {
  return text
}

function getCellDetail({
  confidence,
  isFlagged,
  flagReason,
  alternatives,
  source,
}: ExtractedCell): CellDetail {
  return { confidence, isFlagged, flagReason, alternatives, source }
}

/** Pads the header and every row with empty cells to the widest of them. */
export function toScanResult(
  table: ExtractedTable,
  failedImages: ScanResult["failedImages"] = [],
): ScanResult {
  const columnCount = Math.max(table.columns.length, ...table.rows.map((row) => row.length))
  const padCells = (cells: ExtractedCell[]) =>
    Array.from({ length: columnCount }, (_, index) => cells[index] ?? EMPTY_CELL)
  const columns = padCells(table.columns)
  const rows = table.rows.flatMap(splitLongRow).map(padCells)
  return {
    columns: columns.map(getCellText),
    rows: rows.map((row) => row.map(getCellText)),
    columnDetails: columns.map(getCellDetail),
    cellDetails: rows.map((row) => row.map(getCellDetail)),
    failedImages,
  }
}
