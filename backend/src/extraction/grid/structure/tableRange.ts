import type { FragmentRow, Layout } from "../types.ts"
import { summarizeRows, type RowSummary } from "./rowSummaries.ts"

/** A header is looked for below at most this many full rows, such as those of a letterhead. */
const MAX_PREAMBLE_ROW_COUNT = 4
/** Added to the score of an irregular row that stands apart, as a heading does. */
const WIDE_GAP_SCORE = -0.55

// Gaps are in text heights, beyond the usual gap between rows.
const MAX_ADJACENT_GAP = 0.25
const MIN_WIDE_GAP = 0.6
const MAX_TRAILING_GAP = 2.5

/** The index after the leading rows that, taken together, are more prose than table. */
function skipProse(rows: RowSummary[]): number {
  let [start, total] = [0, 0]
  const lastRegularIndex = rows.findLastIndex((row) => row.isRegular)
  rows.slice(0, lastRegularIndex).forEach(({ score, isRegular }, index) => {
    const isSetApart =
      !isRegular && Math.max(rows[index].gapAbove, rows[index + 1].gapAbove) > MIN_WIDE_GAP
    total += score + (isSetApart && index > 0 ? WIDE_GAP_SCORE : 0)
    if (total < 0) [start, total] = [index + 1, 0]
  })
  return start
}

function findStart(rows: RowSummary[]): number {
  const headerIndex = rows.findIndex((row) => row.isFull && row.hasLabels)
  const preamble = rows.slice(0, headerIndex).filter((row) => row.isFull)
  const hasHeader =
    headerIndex !== -1 &&
    preamble.length <= MAX_PREAMBLE_ROW_COUNT &&
    !preamble.some((row) => row.isRegular && row.hasValues)
  let start = hasHeader ? headerIndex : rows.findIndex((row) => row.isRegular || row.isFull)
  // Adjacent rows are the header's upper lines or, without a header, rows with empty cells.
  const startsWithValues = rows[start].hasValues
  const belongsToTable = (row: RowSummary) => (startsWithValues ? !row.isSpanning : row.isRegular)
  while (start > 0 && rows[start].gapAbove < MAX_ADJACENT_GAP && belongsToTable(rows[start - 1]))
    start--
  return start
}

/** The table ends after its last data row, at a very wide gap or at one before mere marks. */
function findEnd(rows: RowSummary[]): number {
  const lastDataIndex = Math.max(
    0,
    rows.findLastIndex((row) => row.isRegular && !row.hasLabels && (row.hasWords || row.isFull)),
  )
  const end = rows.findIndex(
    (row, index) =>
      index > lastDataIndex &&
      row.gapAbove >
        (rows.slice(index).some(({ hasWords }) => hasWords) ? MAX_TRAILING_GAP : MIN_WIDE_GAP),
  )
  return end === -1 ? rows.length : end
}

/** The index of the header at the top of the vertical rulings, or 0 if they do not start at one. */
function skipUnruledRows(rows: RowSummary[]): number {
  const index = rows.findIndex((row) => row.isRuled)
  if (index <= 0 || !rows[index].isFull || rows[index].hasValues) return 0
  const continuesAbove = rows[index - 1].score >= 1 && rows[index].gapAbove < MAX_ADJACENT_GAP
  const hasDataAbove =
    rows.slice(0, index).filter((row) => row.isFull).length > MAX_PREAMBLE_ROW_COUNT
  return continuesAbove || hasDataAbove ? 0 : index
}

/** The range [start, end) of `rows` without the titles above the table and distant text below it. */
export function findTableRange(rows: FragmentRow[], layout: Layout): [start: number, end: number] {
  const summaries = summarizeRows(rows, layout)
  if (!summaries.some((row) => row.isRegular)) return [0, rows.length]
  const offset = Math.max(skipProse(summaries), skipUnruledRows(summaries))
  const start = offset + findStart(summaries.slice(offset))
  return [start, start + findEnd(summaries.slice(start))]
}
