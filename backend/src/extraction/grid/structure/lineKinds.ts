import { getMedian, getQuantile } from "../../statistics.ts"
import type { RowBoundary } from "./rowBoundaries.ts"

/** In text heights. */
export const MAX_LINE_DISTANCE = 2.2

// Shares of the usual distance between rows.
const TIGHT_DISTANCE_SHARE = 0.88
const VERY_TIGHT_DISTANCE_SHARE = 0.72
const MAX_DISTANCE_SHARE = 1.15

const MAX_SPARSE_FILLED_SHARE = 0.5
/** Rulings that leave more than this share of the lines, well filled, in one band do not mark each row. */
const MAX_BAND_SHARE = 0.6

/** With few certain rows, the row distance is this quantile of all distances. */
const ROW_DISTANCE_QUANTILE = 0.6

type LineKind = "newRow" | "wrapped" | "probablyWrapped"

interface RowStyle {
  rowDistance: number
  rowsAreDrawn: boolean
  /** Some lines are far closer together than rows, so lines at the row distance are rows. */
  wrapsAreTight: boolean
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
    : getQuantile(getDistances(boundaries), ROW_DISTANCE_QUANTILE)
}

function classifyTightLine(
  boundary: RowBoundary,
  { rowDistance, rowsAreDrawn }: RowStyle,
): LineKind {
  const { distance, canWrap, filledShare } = boundary
  if (rowsAreDrawn || (canWrap && filledShare < 1)) return "wrapped"
  return canWrap && distance < VERY_TIGHT_DISTANCE_SHARE * rowDistance
    ? "probablyWrapped"
    : "newRow"
}

function classifyUnruledLine(
  boundary: RowBoundary,
  style: RowStyle,
  followsWrappedLine: boolean,
): LineKind {
  const { distance, canWrap, filledShare } = boundary
  if (distance < TIGHT_DISTANCE_SHARE * style.rowDistance) return classifyTightLine(boundary, style)
  if (boundary.resemblesNewRow || (style.wrapsAreTight && filledShare === 1)) return "newRow"
  if (style.rowsAreDrawn) return canWrap && filledShare < 1 ? "wrapped" : "probablyWrapped"
  const isTail =
    canWrap &&
    boundary.continuesPhrases &&
    (boundary.startsTail || followsWrappedLine) &&
    filledShare <= MAX_SPARSE_FILLED_SHARE &&
    distance < MAX_DISTANCE_SHARE * style.rowDistance
  return isTail ? "probablyWrapped" : "newRow"
}

function classifyLine(
  boundary: RowBoundary,
  style: RowStyle,
  followsWrappedLine: boolean,
): LineKind {
  const { distance, canWrap, filledShare } = boundary
  if (boundary.isCertain || distance > MAX_LINE_DISTANCE) return "newRow"
  const kind = boundary.isDrawn
    ? "newRow"
    : classifyUnruledLine(boundary, style, followsWrappedLine)
  if (kind !== "newRow") return kind
  // This applies across a ruling too, because a long cell continues on the paper's next line.
  return boundary.followsUnfinishedPhrase && canWrap && filledShare < 1
    ? "probablyWrapped"
    : "newRow"
}

/** Decides for the line below each boundary whether it starts a row or continues the cells above. */
export function classifyLines(boundaries: RowBoundary[]): LineKind[] {
  const rowDistance = getRowDistance(boundaries)
  const style = {
    rowDistance,
    rowsAreDrawn: areRowsDrawn(boundaries),
    wrapsAreTight: boundaries.some(
      ({ distance }) => distance < VERY_TIGHT_DISTANCE_SHARE * rowDistance,
    ),
  }
  let kind: LineKind = "newRow"
  return boundaries.map((boundary) => (kind = classifyLine(boundary, style, kind !== "newRow")))
}
