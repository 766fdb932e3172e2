import { minBy, range } from "es-toolkit"
import { getMedian } from "../../statistics.ts"
import type { Fragment, FragmentRow, Separator } from "../types.ts"
import { assignColumns } from "./assignColumns.ts"

// Gaps are in text heights. Narrower ones may be spaces that line up by chance.
const MIN_CERTAIN_GAP = 1.6
const MIN_HEADER_GAP = 0.5

const MIN_NARROW_GAP_ROW_SHARE = 0.7

/** How the cells on either side of the separator at `index` relate. */
function measureSeparator(rows: FragmentRow[], index: number) {
  const getRightEdge = (row: FragmentRow) => row[index].at(-1)?.box.right ?? NaN
  const getLeftEdge = (row: FragmentRow) => row[index + 1].at(0)?.box.left ?? NaN
  const gaps = rows.map((row) => getLeftEdge(row) - getRightEdge(row))
  return {
    index,
    /** NaN unless the first row has text on both sides. */
    headerGap: gaps[0],
    gaps: gaps.filter(Number.isFinite),
    clearance:
      getMedian(rows.map(getLeftEdge).filter(Number.isFinite)) -
      getMedian(rows.map(getRightEdge).filter(Number.isFinite)),
  }
}

/**
 * Removes the unruled separators that divide no real columns: those between a left-aligned header
 * and its right-aligned values, and those along spaces that line up in a few rows.
 */
export function pruneSeparators(
  textRows: Fragment[][],
  separators: Separator[],
  textHeight: number,
): Separator[] {
  const rows = textRows.map((row) => assignColumns(row, separators, textHeight))
  const isSpurious = ({ gaps, headerGap }: ReturnType<typeof measureSeparator>) => {
    if (getMedian(gaps) >= MIN_CERTAIN_GAP * textHeight) return false
    if (Number.isNaN(headerGap)) return gaps.length < MIN_NARROW_GAP_ROW_SHARE * rows.length
    return headerGap < MIN_HEADER_GAP * textHeight
  }
  const spurious = range(separators.length)
    .filter((index) => separators[index].rulings.length === 0)
    .map((index) => measureSeparator(rows, index))
    .filter(isSpurious)
  const weakest = minBy(spurious, ({ clearance }) => clearance)
  return weakest
    ? pruneSeparators(textRows, separators.toSpliced(weakest.index, 1), textHeight)
    : separators
}
