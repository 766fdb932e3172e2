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
/** A row that runs across the columns is evidence of prose. */
const SPANNING_ROW_SCORE = -0.6
const TYPICAL_ROW_QUANTILE = 0.75

export interface RowSummary {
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
  /** 1 for a typical row of the table, 0 for a single cell, negative for prose. */
  score: number
  /** In text heights, beyond the usual gap between rows. */
  gapAbove: number
}

export function summarizeRows(rows: FragmentRow[], { rulings, textHeight }: Layout): RowSummary[] {
  const texts = rows.map((row) => row.map(getFragmentText))
  const isNumeric = findNumericColumns(texts)
  const filledCounts = rows.map(countFilledCells)
  const typicalCount = getQuantile(
    filledCounts.filter((count) => count > 1),
    TYPICAL_ROW_QUANTILE,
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
