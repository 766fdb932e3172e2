import { maxBy } from "es-toolkit"
import { getCenterX, getCenterY } from "../../geometry.ts"

import { isNumericText } from "../content/valueTypes.ts"
import { containsPosition, getGaps, getLength } from "../intervals.ts"
import type { Fragment, FragmentRow, Interval, Separator } from "../types.ts"
import { countFilledCells, sliceFragment } from "./fragments.ts"
import { isRuledAt } from "./ruledSeparators.ts"
import { hasColumnGap } from "./separators.ts"

// Lengths are in text heights.
/** Text may run this far into the next column and still belong to one cell. */
const MAX_OVERFLOW = 1
const MAX_GAP_DISTANCE = 0.3
const MIN_CERTAIN_GAP = 0.7

const MIN_FULL_ROW_SHARE = 0.6
/** A share of the width, from the left. */
const NUMBER_ANCHOR = 0.7

/** Where to cut `fragment` for `separator`: in a gap near it, or else along its ruling. */
function findCut(
  fragment: Fragment,
  separator: Separator,
  minGap: number,
  textHeight: number,
): number | undefined {
  const { x } = separator
  const getDistance = ({ left, right }: Interval) => Math.max(0, left - x, x - right)
  const nearGaps = getGaps(fragment.words).filter(
    (gap) => getDistance(gap) < Math.max(MAX_GAP_DISTANCE * textHeight, getLength(gap)),
  )
  const gap = maxBy(nearGaps, (nearGap) => getLength(nearGap) - 2 * getDistance(nearGap))
  // Text that touches the end of a ruling hides that end, so the line above counts too.
  const isRuled = [0, textHeight].some((offset) =>
    isRuledAt(separator, getCenterY(fragment.box) - offset),
  )
  if (gap && (isRuled || getLength(gap) >= minGap)) return getCenterX(gap)
  return isRuled && spansSeparator(fragment, separator, textHeight) ? x : undefined
}

function spansSeparator({ box }: Fragment, { x }: Separator, textHeight: number): boolean {
  return Math.min(x - box.left, box.right - x) > MAX_OVERFLOW * textHeight
}

function splitFragment(
  fragment: Fragment,
  separators: Separator[],
  minGap: number,
  textHeight: number,
): Fragment[] {
  const cuts: number[] = []
  for (const separator of separators.filter(({ x }) => containsPosition(fragment.box, x))) {
    const cut = findCut(fragment, separator, minGap, textHeight)
    if (cut !== undefined) cuts.push(cut)
    else if (spansSeparator(fragment, separator, textHeight))
      return [{ ...fragment, isSpanning: true }]
  }
  if (cuts.length === 0) return [fragment]
  return [-Infinity, ...cuts].flatMap((start, index) =>
    sliceFragment(fragment, start, cuts.at(index) ?? Infinity),
  )
}

/** The position that decides the column. Long text overflows to the right, numbers to the left. */
function getAnchor({ box, line, isSpanning }: Fragment, textHeight: number): number {
  if (!isSpanning) return getCenterX(box)
  return (
    box.left +
    (isNumericText(line.text) ? NUMBER_ANCHOR * getLength(box) : MAX_OVERFLOW * textHeight)
  )
}

/** Distributes one text row over the columns, splitting the lines that hold several cells. */
export function assignColumns(
  row: Fragment[],
  separators: Separator[],
  textHeight: number,
): FragmentRow {
  function distribute(minGap: number): FragmentRow {
    const cells: FragmentRow = [[], ...separators.map(() => [])]
    for (const piece of row.flatMap((fragment) =>
      splitFragment(fragment, separators, minGap, textHeight),
    )) {
      const anchor = getAnchor(piece, textHeight)
      cells[separators.filter(({ x }) => x < anchor).length].push(piece)
    }
    return cells
  }
  // In a title or a sparse row, a space between words meets a separator only by chance.
  const cells = distribute(0)
  const isFullRow =
    hasColumnGap(row, textHeight) && countFilledCells(cells) >= MIN_FULL_ROW_SHARE * cells.length
  return isFullRow ? cells : distribute(MIN_CERTAIN_GAP * textHeight)
}
