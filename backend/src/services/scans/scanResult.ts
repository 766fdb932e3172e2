import type { ExtractedCell, ExtractedTable } from "../../extraction/index.ts"
import type { CellDetail, ScanResult } from "../../schemas/extraction.schemas.ts"

const EMPTY_CELL: ExtractedCell = { text: "", confidence: 1, isFlagged: false, alternatives: [] }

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
  const rows = table.rows.map(padCells)
  return {
    columns: columns.map(getCellText),
    rows: rows.map((row) => row.map(getCellText)),
    columnDetails: columns.map(getCellDetail),
    cellDetails: rows.map((row) => row.map(getCellDetail)),
    failedImages,
  }
}
