import { sumBy } from "es-toolkit"
import { getCenterY, getHorizontalOverlap, getWidth } from "../../geometry.ts"
import { getMean } from "../../statistics.ts"
import { isNumericText } from "../content/valueTypes.ts"
import { getLength } from "../intervals.ts"
import type { Fragment, FragmentRow, Layout } from "../types.ts"
import { countFilledCells, getFragmentBox, getFragmentText, hasSpanningText } from "./fragments.ts"
import { getRowCenter, groupTextRows } from "./textRows.ts"

/** The evidence on whether a row of text continues the cells above it. */
export interface RowBoundary {
  /** Between the centres of the nearest lines, in text heights. */
  distance: number
  /** A ruling or a change of fill lies between the rows. */
  isDrawn: boolean
  /** A number stands below a number, or a row runs across the columns. */
  isCertain: boolean
  /** The lower row fills as many cells as the upper one, and none starts in lower case. */
  resemblesNewRow: boolean
  /** In each shared column, the first word below would not have fitted on the line above. */
  canWrap: boolean
  /** Each cell below is under a phrase, and one of them starts in lower case. */
  continuesPhrases: boolean
  isSparserBelow: boolean
  /** The share of the columns that the sparser of the two rows fills. */
  filledShare: number
}

const MIN_RULED_WIDTH_SHARE = 0.5
/** In text heights. */
const SPACE_WIDTH = 0.5
/** The tail of a wrapped number, such as a phone, is at most this share of its first line. */
const MAX_NUMBER_TAIL_SHARE = 0.6

interface LinePair {
  upper: Fragment[]
  lower: Fragment[]
  columnWidth: number
}

function areSeparateNumbers({ upper, lower }: LinePair): boolean {
  const [upperText, lowerText] = [getFragmentText(upper), getFragmentText(lower)]
  const isTail =
    /^\+|\d \d.* /.test(upperText) && lowerText.length <= MAX_NUMBER_TAIL_SHARE * upperText.length
  return isNumericText(upperText) && isNumericText(lowerText) && !isTail
}

function hasRulingBetween(upper: Fragment[], lower: Fragment[], layout: Layout): boolean {
  const top = Math.max(...upper.map(({ box }) => getCenterY(box)))
  const bottom = Math.min(...lower.map(({ box }) => getCenterY(box)))
  const bounds = getFragmentBox([...upper, ...lower])
  const ruledWidth = sumBy(layout.rulings.horizontal, (ruling) =>
    ruling.top > top && ruling.top < bottom ? Math.max(0, getHorizontalOverlap(ruling, bounds)) : 0,
  )
  return ruledWidth >= MIN_RULED_WIDTH_SHARE * getWidth(bounds)
}

function hasFillEdgeBetween(pairs: Omit<LinePair, "columnWidth">[], layout: Layout): boolean {
  const edgePairs = pairs.filter(({ upper, lower }) =>
    layout.hasFillEdge(upper[0].line.box, lower[0].line.box),
  )
  return 2 * edgePairs.length > pairs.length
}

function measureBoundary(
  upperRow: FragmentRow,
  lowerRow: FragmentRow,
  columnWidths: number[],
  layout: Layout,
) {
  const { textHeight } = layout
  const pairs = columnWidths.flatMap((columnWidth, index) => {
    const upper = groupTextRows(upperRow[index], textHeight).at(-1)
    const lower = groupTextRows(lowerRow[index], textHeight).at(0)
    return upper && lower ? { upper, lower, columnWidth } : []
  })
  const nearestLines =
    pairs.length > 0 ? pairs : [{ upper: upperRow.flat(), lower: lowerRow.flat() }]
  const distances = nearestLines.map(
    ({ upper, lower }) => getRowCenter(lower) - getRowCenter(upper),
  )
  const nearDistances = distances.filter(
    (distance) => distance < Math.min(...distances) + textHeight / 2,
  )
  const overflowsColumn = ({ upper, lower, columnWidth }: LinePair) =>
    getWidth(getFragmentBox(upper)) + SPACE_WIDTH * textHeight + getLength(lower[0].words[0]) >
    columnWidth
  const startsInLowerCase = pairs.some(({ lower }) => /^[\p{Ll}(]/u.test(getFragmentText(lower)))
  const filledCount = countFilledCells(lowerRow)
  return {
    distance: getMean(nearDistances) / textHeight,
    hasRuling: hasRulingBetween(upperRow.flat(), lowerRow.flat(), layout),
    hasFillEdge: hasFillEdgeBetween(nearestLines, layout),
    isCertain:
      pairs.some(areSeparateNumbers) || hasSpanningText(upperRow) || hasSpanningText(lowerRow),
    resemblesNewRow: filledCount >= Math.max(2, countFilledCells(upperRow)) && !startsInLowerCase,
    canWrap: pairs.length > 0 && pairs.every(overflowsColumn),
    continuesPhrases:
      startsInLowerCase &&
      pairs.length === filledCount &&
      pairs.every(({ upper }) => getFragmentText(upper).includes(" ")),
    isSparserBelow: filledCount < countFilledCells(upperRow),
    filledShare: Math.min(filledCount, countFilledCells(upperRow)) / lowerRow.length,
  }
}

/** Element `index` describes the boundary between `rows[index]` and `rows[index + 1]`. */
export function measureBoundaries(rows: FragmentRow[], layout: Layout): RowBoundary[] {
  const regularRows = rows.filter((row) => !hasSpanningText(row))
  const columnWidths = rows[0].map((_, index) =>
    Math.max(
      0,
      ...regularRows.map((row) =>
        row[index].length > 0 ? getWidth(getFragmentBox(row[index])) : 0,
      ),
    ),
  )
  const boundaries = rows
    .slice(1)
    .map((row, index) => measureBoundary(rows[index], row, columnWidths, layout))
  // Where rulings mark the rows, an occasional change of fill is a shadow.
  const isStriped =
    2 * boundaries.filter(({ hasFillEdge }) => hasFillEdge).length >
    boundaries.filter(({ hasRuling }) => hasRuling).length
  return boundaries.map(({ hasRuling, hasFillEdge, ...boundary }) => ({
    ...boundary,
    isDrawn: hasRuling || (isStriped && hasFillEdge),
  }))
}
