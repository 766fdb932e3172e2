import { getMedian, getQuantile } from "../../statistics.ts"
import { findNumericColumns, isNumericText } from "../content/valueTypes.ts"
import type { FragmentRow, Layout } from "../types.ts"
import { countFilledCells, getFragmentText, joinRows } from "./fragments.ts"
import { measureBoundaries, type RowBoundary } from "./rowBoundaries.ts"
import { getRowCenter } from "./textRows.ts"

// Distances are in text heights.
const MAX_LINE_DISTANCE = 2.2
const MAX_STAGGER = 0.75
const MAX_STRADDLING_DISTANCE = 2

// Shares of the usual distance between rows.
const TIGHT_DISTANCE_SHARE = 0.88
const VERY_TIGHT_DISTANCE_SHARE = 0.72
const MAX_DISTANCE_SHARE = 1.15

const MAX_SPARSE_FILLED_SHARE = 0.5
/** Rulings that leave more than this share of the lines, well filled, in one band do not mark each row. */
const MAX_BAND_SHARE = 0.6

type LineKind = "newRow" | "wrapped" | "probablyWrapped"

function areDisjoint(first: FragmentRow, second: FragmentRow): boolean {
  return first.every((cell, index) => cell.length === 0 || second[index].length === 0)
}

/** Joins text rows that are offset by part of a line, as vertically centred cells are. */
function joinStaggeredRows(rows: FragmentRow[], textHeight: number): FragmentRow[] {
  const centers = rows.map((row) => getRowCenter(row.flat()) / textHeight)
  const isStraddled = (index: number) =>
    centers[index + 1] - centers[index - 1] < MAX_STRADDLING_DISTANCE &&
    areDisjoint(rows[index - 1], rows[index]) &&
    areDisjoint(rows[index], rows[index + 1])
  return joinRowsWhere(
    rows,
    (index) =>
      isStraddled(index) ||
      isStraddled(index + 1) ||
      (centers[index + 1] - centers[index] < MAX_STAGGER &&
        areDisjoint(rows[index], rows[index + 1])),
  )
}

/** Joins `rows[index + 1]` to the row above it wherever `shouldJoin(index)`. */
function joinRowsWhere(rows: FragmentRow[], shouldJoin: (index: number) => boolean): FragmentRow[] {
  const joined = rows.slice(0, 1)
  rows.slice(1).forEach((row, index) => {
    if (shouldJoin(index)) joined[joined.length - 1] = joinRows(joined[joined.length - 1], row)
    else joined.push(row)
  })
  return joined
}

/** Whether rulings or stripes mark each row, so that their absence marks a wrapped line. */
function areRowsDrawn(boundaries: RowBoundary[]): boolean {
  const bandSizes = [1]
  for (const { isDrawn, filledShare } of boundaries) {
    if (isDrawn) bandSizes.push(1)
    else if (filledShare > MAX_SPARSE_FILLED_SHARE) bandSizes[bandSizes.length - 1]++
  }
  const undrawnRowCount = boundaries.filter(
    ({ isDrawn, isCertain, resemblesNewRow }) => !isDrawn && (isCertain || resemblesNewRow),
  ).length
  return (
    bandSizes.length > Math.max(2, 2 * undrawnRowCount) &&
    Math.max(...bandSizes) <= MAX_BAND_SHARE * (boundaries.length + 1)
  )
}

function getRowDistance(boundaries: RowBoundary[]): number {
  const getDistances = (selection: RowBoundary[]) => selection.map(({ distance }) => distance)
  const rowStarts = boundaries.filter(
    (boundary) => boundary.isDrawn || boundary.isCertain || boundary.resemblesNewRow,
  )
  return rowStarts.length > 2
    ? getMedian(getDistances(rowStarts))
    : getQuantile(getDistances(boundaries), 0.6)
}

function classifyBoundary(
  boundary: RowBoundary,
  { rowDistance, rowsAreDrawn }: { rowDistance: number; rowsAreDrawn: boolean },
  followsWrappedLine: boolean,
): LineKind {
  const { distance, resemblesNewRow, canWrap, filledShare } = boundary
  if (boundary.isDrawn || boundary.isCertain || distance > MAX_LINE_DISTANCE) return "newRow"
  const isTight = distance < TIGHT_DISTANCE_SHARE * rowDistance
  if (rowsAreDrawn && (isTight || !resemblesNewRow)) return "wrapped"
  if (!canWrap) return "newRow"
  if (isTight && filledShare < 1) return "wrapped"
  if (distance < VERY_TIGHT_DISTANCE_SHARE * rowDistance) return "probablyWrapped"
  const isTail =
    boundary.continuesPhrases &&
    (boundary.isSparserBelow || followsWrappedLine) &&
    filledShare <= MAX_SPARSE_FILLED_SHARE &&
    distance < MAX_DISTANCE_SHARE * rowDistance
  return isTail ? "probablyWrapped" : "newRow"
}

/** Counts the leading rows that have words, and no number, above several numeric columns. */
function countHeaderLines(rows: FragmentRow[], boundaries: RowBoundary[]): number {
  const texts = rows.map((row) => row.map(getFragmentText))
  const isNumeric = findNumericColumns(texts.slice(2))
  const isLabel = (text: string) => /\p{L}{2}|^\(/u.test(text)
  const end = boundaries.findIndex(({ isDrawn, distance }, index) => {
    const labels = texts[index + 1].filter((text, column) => text !== "" && isNumeric[column])
    return (
      isDrawn ||
      countFilledCells(rows[0]) < 2 ||
      distance > MAX_LINE_DISTANCE ||
      labels.length < 2 ||
      !labels.every(isLabel) ||
      labels.every(isNumericText)
    )
  })
  return Math.max(0, end) + 1
}

function markUncertain(row: FragmentRow): FragmentRow {
  return row.map((cell) => cell.map((fragment) => ({ ...fragment, isUncertain: true })))
}

/** Turns text rows into table rows by joining the lines of multi-line cells. */
export function joinWrappedRows(textRows: FragmentRow[], layout: Layout): FragmentRow[] {
  const rows = joinStaggeredRows(textRows, layout.textHeight)
  const boundaries = measureBoundaries(rows, layout)
  const style = { rowDistance: getRowDistance(boundaries), rowsAreDrawn: areRowsDrawn(boundaries) }
  const headerLineCount = countHeaderLines(rows, boundaries)
  const kinds: LineKind[] = ["newRow"]
  for (const boundary of boundaries) {
    const isHeaderLine = kinds.length < headerLineCount
    kinds.push(
      isHeaderLine ? "wrapped" : classifyBoundary(boundary, style, kinds.at(-1) !== "newRow"),
    )
  }
  const markedRows = rows.map((row, index) =>
    kinds[index] === "probablyWrapped" ? markUncertain(row) : row,
  )
  return joinRowsWhere(markedRows, (index) => kinds[index + 1] !== "newRow")
}
