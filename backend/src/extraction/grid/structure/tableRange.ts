import { getUnionBox } from "../../geometry.ts"
import { getMedian, getQuantile } from "../../statistics.ts"
import { isNumericColumn, isNumericText } from "../content/valueTypes.ts"
import type { FragmentRow } from "../types.ts"
import { countFilledCells, getFragmentText, hasSpanningText } from "./fragments.ts"
import { isColumnLetterRow } from "./spreadsheet.ts"

/** The first row of a table fills at least this share of the cells that a typical row fills. */
const MIN_FIRST_ROW_FILL = 0.6
/** The header is looked for among this many rows, which covers a letterhead or a toolbar. */
const MAX_PREAMBLE_ROW_COUNT = 4
/** A gap that exceeds the usual gap between rows by this many text heights ends the table. */
const MAX_EXTRA_GAP = 2.5

function isRegularRow(row: FragmentRow): boolean {
  return countFilledCells(row) > 1 && !hasSpanningText(row)
}

/** The index of the first full row that has words above every numeric column, or -1. */
function findHeaderIndex(rows: FragmentRow[], minFilledCount: number): number {
  const texts = rows.map((row) => row.map(getFragmentText))
  const isNumeric = texts[0].map((_, index) => isNumericColumn(texts.map((row) => row[index])))
  const isFull = (index: number) => countFilledCells(rows[index]) >= minFilledCount
  const headerIndex = texts.findIndex((row, index) => {
    const labels = row.filter((text, column) => text !== "" && isNumeric[column])
    return isFull(index) && labels.length > 0 && !row.some(isNumericText)
  })
  const isDataRow = (row: string[], index: number) =>
    isFull(index) &&
    isRegularRow(rows[index]) &&
    row.every((text, column) => text === "" || !isNumeric[column] || isNumericText(text))
  const preamble = texts.slice(0, Math.max(0, headerIndex))
  const fullRowCount = preamble.filter((_, index) => isFull(index)).length
  return preamble.some(isDataRow) || fullRowCount > MAX_PREAMBLE_ROW_COUNT ? -1 : headerIndex
}

function findStart(rows: FragmentRow[]): number {
  const letterRowIndex = rows.findIndex((row) => isColumnLetterRow(row.map(getFragmentText)))
  if (letterRowIndex !== -1) return letterRowIndex
  const typicalCount = getQuantile(rows.filter(isRegularRow).map(countFilledCells), 0.75)
  const minFilledCount = Math.max(2, MIN_FIRST_ROW_FILL * typicalCount)
  const headerIndex = findHeaderIndex(rows, minFilledCount)
  if (headerIndex !== -1) return headerIndex
  return rows.findIndex((row) => isRegularRow(row) || countFilledCells(row) >= minFilledCount)
}

function findEnd(rows: FragmentRow[], start: number, textHeight: number): number {
  const boxes = rows.map((row) => getUnionBox(row.flat().map(({ box }) => box)))
  const gaps = boxes.map((box, index) => (index > 0 ? box.top - boxes[index - 1].bottom : 0))
  const lastRegularIndex = Math.max(start, rows.findLastIndex(isRegularRow))
  const maxGap = getMedian(gaps.slice(start + 1, lastRegularIndex + 1)) + MAX_EXTRA_GAP * textHeight
  const end = gaps.findIndex((gap, index) => index > lastRegularIndex && gap > maxGap)
  return end === -1 ? rows.length : end
}

/** The range [start, end) of `rows` without the titles above the table and distant text below it. */
export function findTableRange(
  rows: FragmentRow[],
  textHeight: number,
): [start: number, end: number] {
  if (!rows.some(isRegularRow)) return [0, rows.length]
  const start = findStart(rows)
  return [start, findEnd(rows, start, textHeight)]
}
