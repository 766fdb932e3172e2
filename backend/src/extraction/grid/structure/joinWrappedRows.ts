import { findNumericColumns, isNumericText } from "../content/valueTypes.ts"
import type { FragmentRow, Layout } from "../types.ts"
import { countFilledCells, getFragmentText, joinRows } from "./fragments.ts"
import { classifyLines, MAX_LINE_DISTANCE } from "./lineKinds.ts"
import { measureBoundaries, type RowBoundary } from "./rowBoundaries.ts"
import { getRowCenter } from "./textRows.ts"

// Distances are in text heights.
const MAX_STAGGER = 0.75
const MAX_STRADDLING_DISTANCE = 2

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
  const headerLineCount = countHeaderLines(rows, boundaries)
  const kinds = classifyLines(boundaries).fill("wrapped", 0, headerLineCount - 1)
  const markedRows = rows.map((row, index) =>
    kinds[index - 1] === "probablyWrapped" ? markUncertain(row) : row,
  )
  return joinRowsWhere(markedRows, (index) => kinds[index] !== "newRow")
}
