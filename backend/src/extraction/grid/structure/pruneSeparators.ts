import { minBy, range } from "es-toolkit"
import { getMedian } from "../../statistics.ts"
import type { Fragment, FragmentRow } from "../types.ts"
import { assignColumns } from "./assignColumns.ts"
import type { Separator } from "./separators.ts"

/** A narrower gap, in text heights, may be spaces that line up by chance. */
const MIN_CERTAIN_GAP = 1.6
const MIN_NARROW_GAP_ROW_SHARE = 0.7

/** How the cells on either side of the separator at `index` relate. */
function measureSeparator(rows: FragmentRow[], index: number) {
  const getRightEdge = (row: FragmentRow) => row[index].at(-1)?.box.right ?? NaN
  const getLeftEdge = (row: FragmentRow) => row[index + 1].at(0)?.box.left ?? NaN
  const gaps = rows.map((row) => getLeftEdge(row) - getRightEdge(row))
  return {
    index,
    dividesFirstRow: Number.isFinite(gaps[0]),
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
  const spurious = range(separators.length)
    .filter((index) => separators[index].rulings.length === 0)
    .map((index) => measureSeparator(rows, index))
    .filter(
      ({ gaps, dividesFirstRow }) =>
        !dividesFirstRow &&
        getMedian(gaps) < MIN_CERTAIN_GAP * textHeight &&
        gaps.length < MIN_NARROW_GAP_ROW_SHARE * rows.length,
    )
  const weakest = minBy(spurious, ({ clearance }) => clearance)
  return weakest
    ? pruneSeparators(textRows, separators.toSpliced(weakest.index, 1), textHeight)
    : separators
}
