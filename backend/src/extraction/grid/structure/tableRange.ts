import { getVerticalOverlap } from "../../geometry.ts"
import { getMedian, getQuantile } from "../../statistics.ts"
import { findNumericColumns, isNumericText } from "../content/valueTypes.ts"
import type { FragmentRow, Layout } from "../types.ts"
import {
  countFilledCells,
  getFragmentBox,
  getFragmentText,
  hasSpanningText,
  isWord,
} from "./fragments.ts"

/** A full row fills at least this share of the cells that a typical row fills. */
const MIN_FULL_ROW_SHARE = 0.6
/** A header is looked for below at most this many full rows, such as those of a letterhead. */
const MAX_PREAMBLE_ROW_COUNT = 4
// Evidence that leading rows are prose. A completely filled row scores 1.
const SPANNING_ROW_SCORE = -0.6
const WIDE_GAP_SCORE = -0.55

// Gaps are in text heights, beyond the usual gap between rows.
const MAX_ADJACENT_GAP = 0.25
const MIN_WIDE_GAP = 0.6
const MAX_TRAILING_GAP = 2.5

interface RowSummary {
  /** Has several cells, each within its column. */
  isRegular: boolean
  isSpanning: boolean
  isFull: boolean
  hasWords: boolean
  /** Lies beside a vertical ruling. */
  isRuled: boolean
  /** Has words above numeric columns, and no number. */
  hasLabels: boolean
  /** Has numbers, and no words, in the numeric columns. */
  hasValues: boolean
  score: number
  gapAbove: number
}

function summarizeRows(rows: FragmentRow[], { rulings, textHeight }: Layout): RowSummary[] {
  const texts = rows.map((row) => row.map(getFragmentText))
  const isNumeric = findNumericColumns(texts)
  const filledCounts = rows.map(countFilledCells)
  const typicalCount = getQuantile(
    filledCounts.filter((count) => count > 1),
    0.75,
  )
  const boxes = rows.map((row) => getFragmentBox(row.flat()))
  const gaps = boxes.slice(1).map((box, index) => (box.top - boxes[index].bottom) / textHeight)
  const usualGap = getMedian(gaps)
  return rows.map((row, index) => {
    const [filledCount, isSpanning] = [filledCounts[index], hasSpanningText(row)]
    const isFull = filledCount >= Math.max(2, MIN_FULL_ROW_SHARE * typicalCount)
    const values = texts[index].filter((text, column) => text !== "" && isNumeric[column])
    return {
      isRegular: filledCount > 1 && !isSpanning,
      isSpanning,
      isFull,
      hasWords: row.flat().some(isWord),
      isRuled: rulings.vertical.some(
        (ruling) => 2 * getVerticalOverlap(ruling, boxes[index]) > textHeight,
      ),
      hasLabels: values.length > 0 && !texts[index].some(isNumericText),
      hasValues: values.length > 0 && values.every(isNumericText),
      score:
        isSpanning && !isFull
          ? SPANNING_ROW_SCORE
          : (filledCount - 1) / Math.max(1, typicalCount - 1),
      gapAbove: index === 0 ? Infinity : gaps[index - 1] - usualGap,
    }
  })
}

/** The index after the leading rows that, taken together, are more prose than table. */
function skipProse(rows: RowSummary[]): number {
  let [start, total] = [0, 0]
  rows
    .slice(
      0,
      rows.findLastIndex((row) => row.isRegular),
    )
    .forEach(({ score, isRegular }, index) => {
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
