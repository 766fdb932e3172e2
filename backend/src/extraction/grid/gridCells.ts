import { findSpreadsheetHeadings } from "./structure/spreadsheet.ts"
import type { GridCell } from "./types.ts"

export function getCellText({ spans }: GridCell): string {
  return spans
    .map((span) => span.text)
    .join(" ")
    .trim()
}

export function isCellFilled(cell: GridCell): boolean {
  return cell.spans.some((span) => span.text !== "")
}

function removeEmptyRowsAndColumns(rows: GridCell[][]): GridCell[][] {
  const isColumnFilled =
    rows.at(0)?.map((_, index) => rows.some((row) => isCellFilled(row[index]))) ?? []
  return rows
    .filter((row) => row.some(isCellFilled))
    .map((row) => row.filter((_, index) => isColumnFilled[index]))
}

/** Removes a spreadsheet's column letters and row numbers, then the empty rows and columns. */
export function trimGridRows(rows: GridCell[][]): GridCell[][] {
  if (rows.length === 0) return rows
  const { hasColumnLetters, hasRowNumbers } = findSpreadsheetHeadings(
    rows.map((row) => row.map(getCellText)),
  )
  return removeEmptyRowsAndColumns(
    rows.slice(Number(hasColumnLetters)).map((row) => row.slice(Number(hasRowNumbers))),
  )
}
