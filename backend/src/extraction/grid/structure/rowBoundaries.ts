import { sumBy, unzip, windowed } from "es-toolkit"
import { getCenterY, getHorizontalOverlap, getWidth } from "../../geometry.ts"
import { getMean } from "../../statistics.ts"
import { isNumericColumn, isNumericText } from "../content/valueTypes.ts"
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
  /** The lower row starts a number, or is about as full as the upper and not mostly lower case. */
  resemblesNewRow: boolean
  /** In each shared column, the first word below would not have fitted on the line above. */
  canWrap: boolean
  /** Each cell below is under a phrase, and one of them starts in lower case. */
  continuesPhrases: boolean
  /** Each cell below is under a filled one, and one of those ends in a comma or a connective. */
  followsUnfinishedPhrase: boolean
  /** The lower row lacks a cell, or two where the cells above start in lower case anyway. */
  startsTail: boolean
  /** The share of the columns that the sparser of the two rows fills. */
  filledShare: number
}

const MIN_RULED_WIDTH_SHARE = 0.5
const MIN_WRAPPED_WIDTH_SHARE = 0.9
const MIN_NEW_ROW_FILL = 0.75
// Lengths are in text heights.
const SPACE_WIDTH = 0.5
const DISTANCE_TOLERANCE = 0.5

/** The tail of a wrapped number, such as a phone, is at most this share of its first line. */
const MAX_NUMBER_TAIL_SHARE = 0.6
const UNFINISHED_PHRASE = / (?:\S+,|de|del|con|para|y)$/i

interface ColumnSummary {
  width: number
  isNumeric: boolean
}

interface LinePair {
  upper: Fragment[]
  lower: Fragment[]
  column: ColumnSummary
}

function startsInLowerCase(fragments: Fragment[]): boolean {
  return /^[\p{Ll}(]/u.test(getFragmentText(fragments))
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

/** The last line above and the first line below the boundary, in each column that has both. */
function pairLines(
  upperRow: FragmentRow,
  lowerRow: FragmentRow,
  columns: ColumnSummary[],
  textHeight: number,
): LinePair[] {
  return columns.flatMap((column, index) => {
    const upper = groupTextRows(upperRow[index], textHeight).at(-1)
    const lower = groupTextRows(lowerRow[index], textHeight).at(0)
    return upper && lower ? { upper, lower, column } : []
  })
}

function measureGeometry(
  upperRow: FragmentRow,
  lowerRow: FragmentRow,
  pairs: LinePair[],
  layout: Layout,
) {
  const { textHeight } = layout
  const wholeRows = { upper: upperRow.flat(), lower: lowerRow.flat() }
  const nearestLines = pairs.length > 0 ? pairs : [wholeRows]
  const distances = nearestLines.map(
    ({ upper, lower }) => (getRowCenter(lower) - getRowCenter(upper)) / textHeight,
  )
  const fillEdges = nearestLines.filter(({ upper, lower }) =>
    layout.hasFillEdge(upper[0].line.box, lower[0].line.box),
  )
  const overflowsColumn = ({ upper, lower, column }: LinePair) =>
    getWidth(getFragmentBox(upper)) + SPACE_WIDTH * textHeight + getLength(lower[0].words[0]) >
    MIN_WRAPPED_WIDTH_SHARE * column.width
  return {
    distance: getMean(
      distances.filter((distance) => distance < Math.min(...distances) + DISTANCE_TOLERANCE),
    ),
    hasRuling: hasRulingBetween(wholeRows.upper, wholeRows.lower, layout),
    hasFillEdge: 2 * fillEdges.length > nearestLines.length,
    canWrap: pairs.length > 0 && pairs.every(overflowsColumn),
  }
}

function measureWording(upperRow: FragmentRow, lowerRow: FragmentRow, pairs: LinePair[]) {
  const [upperCount, lowerCount] = [upperRow, lowerRow].map(countFilledCells)
  const lowerCaseCount = pairs.filter(({ lower }) => startsInLowerCase(lower)).length
  const startsValue = ({ upper, lower, column }: LinePair) =>
    column.isNumeric &&
    isNumericText(getFragmentText(lower)) &&
    !isNumericText(getFragmentText(upper))
  return {
    isCertain: pairs.some(areSeparateNumbers) || [upperRow, lowerRow].some(hasSpanningText),
    resemblesNewRow:
      pairs.some(startsValue) ||
      (lowerCount >= Math.max(2, MIN_NEW_ROW_FILL * upperCount) &&
        2 * lowerCaseCount <= pairs.length),
    continuesPhrases:
      lowerCaseCount > 0 &&
      pairs.length === lowerCount &&
      pairs.every(({ upper }) => getFragmentText(upper).includes(" ")),
    followsUnfinishedPhrase:
      pairs.length === lowerCount &&
      pairs.some(({ upper }) => UNFINISHED_PHRASE.test(getFragmentText(upper))),
    startsTail:
      upperCount - lowerCount > (pairs.some(({ upper }) => startsInLowerCase(upper)) ? 1 : 0),
    filledShare: Math.min(upperCount, lowerCount) / lowerRow.length,
  }
}

function summarizeColumns(rows: FragmentRow[]): ColumnSummary[] {
  return unzip(rows).map((cells) => {
    const ownCells = cells.filter((cell) => cell.length > 0 && !hasSpanningText([cell]))
    return {
      width: Math.max(0, ...ownCells.map((cell) => getWidth(getFragmentBox(cell)))),
      isNumeric: isNumericColumn(ownCells.map(getFragmentText)),
    }
  })
}

/** Element `index` describes the boundary between `rows[index]` and `rows[index + 1]`. */
export function measureBoundaries(rows: FragmentRow[], layout: Layout): RowBoundary[] {
  const columns = summarizeColumns(rows)
  const boundaries = windowed(rows, 2).map(([upperRow, lowerRow]) => {
    const pairs = pairLines(upperRow, lowerRow, columns, layout.textHeight)
    return {
      ...measureGeometry(upperRow, lowerRow, pairs, layout),
      ...measureWording(upperRow, lowerRow, pairs),
    }
  })
  // Where rulings mark the rows, an occasional change of fill is a shadow.
  const isStriped =
    boundaries.filter(({ hasFillEdge }) => hasFillEdge).length >
    boundaries.filter(({ hasRuling }) => hasRuling).length
  return boundaries.map(({ hasRuling, hasFillEdge, ...boundary }) => ({
    ...boundary,
    isDrawn: hasRuling || (isStriped && hasFillEdge),
  }))
}
