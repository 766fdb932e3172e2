import { takeWhile } from "es-toolkit"
import { findNumericColumns, getMatchShare, isNumericText } from "../content/valueTypes.ts"
import type { FragmentRow, Layout } from "../types.ts"
import { countFilledCells, getFragmentText, joinRows } from "./fragments.ts"
import { classifyLines, MAX_LINE_DISTANCE } from "./lineKinds.ts"
import { measureBoundaries, type RowBoundary } from "./rowBoundaries.ts"
import { getRowCenter } from "./textRows.ts"

// Distances are in text heights.
const MAX_STAGGER = 0.75
const MAX_STRADDLING_DISTANCE = 2

const MIN_LABEL_SHARE = 0.7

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

function isLabel(text: string): boolean {
  return /\p{L}{2}|^\(/u.test(text) && !isNumericText(text)
}

/** Counts the leading rows that have words above several numeric columns. */
function countHeaderLines(rows: FragmentRow[], boundaries: RowBoundary[]): number {
  if (countFilledCells(rows[0]) === 1) return 1
  const [, ...lowerRows] = rows.map((row) => row.map(getFragmentText))
  const isNumeric = findNumericColumns(lowerRows.slice(1))
  const continuesHeader = ({ isDrawn, distance }: RowBoundary, index: number) => {
    const texts = lowerRows[index].filter((_, column) => isNumeric[column])
    const hasLabels =
      texts.filter(isLabel).length > 1 && getMatchShare(texts, isLabel) >= MIN_LABEL_SHARE
    return hasLabels && !isDrawn && distance <= MAX_LINE_DISTANCE
  }
  return 1 + takeWhile(boundaries.map(continuesHeader), Boolean).length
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
