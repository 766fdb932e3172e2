import { maxBy } from "es-toolkit"
import { getCenterX, getCenterY } from "../../geometry.ts"
import { sliceLineByX } from "../../textLine.ts"
import { containsPosition, getGaps, getLength } from "../intervals.ts"
import type { Fragment, FragmentRow, Interval } from "../types.ts"
import { hasColumnGap, isRuledAt, type Separator } from "./separators.ts"
import { getRowCenter } from "./textRows.ts"

// Lengths are in text heights.
/** Text may run this far into the next column and still belong to one cell. */
const MAX_OVERFLOW = 1
const MAX_GAP_DISTANCE = 0.3

/** Where to cut `fragment` for `separator`: in a gap near it, or else along its ruling. */
function findCut(fragment: Fragment, separator: Separator, textHeight: number): number | undefined {
  const { x } = separator
  const getDistance = ({ left, right }: Interval) => Math.max(0, left - x, x - right)
  const nearGaps = getGaps(fragment.words).filter(
    (gap) => getDistance(gap) < Math.max(MAX_GAP_DISTANCE * textHeight, getLength(gap)),
  )
  const gap = maxBy(nearGaps, (nearGap) => getLength(nearGap) - 2 * getDistance(nearGap))
  if (gap) return getCenterX(gap)
  const isRuled = isRuledAt(separator, getCenterY(fragment.box))
  return isRuled && spansSeparator(fragment, separator, textHeight) ? x : undefined
}

function spansSeparator({ box }: Fragment, { x }: Separator, textHeight: number): boolean {
  return Math.min(x - box.left, box.right - x) > MAX_OVERFLOW * textHeight
}

function sliceFragment(fragment: Fragment, start: number, end: number): Fragment[] {
  const words = fragment.words
    .map(({ left, right }) => ({ left: Math.max(left, start), right: Math.min(right, end) }))
    .filter((word) => getLength(word) > 0)
  if (words.length === 0) return []
  const [left, right] = [words[0].left, words[words.length - 1].right]
  const { xShift } = fragment
  const line = {
    ...sliceLineByX(fragment.line, start - xShift, end - xShift),
    box: { ...fragment.line.box, left: left - xShift, right: right - xShift },
  }
  return [{ ...fragment, line, words, box: { ...fragment.box, left, right }, needsReading: true }]
}

function splitFragment(
  fragment: Fragment,
  separators: Separator[],
  textHeight: number,
): Fragment[] {
  const cuts: number[] = []
  for (const separator of separators.filter(({ x }) => containsPosition(fragment.box, x))) {
    const cut = findCut(fragment, separator, textHeight)
    if (cut !== undefined) cuts.push(cut)
    else if (spansSeparator(fragment, separator, textHeight))
      return [{ ...fragment, isSpanning: true }]
  }
  if (cuts.length === 0) return [fragment]
  return [-Infinity, ...cuts].flatMap((start, index) =>
    sliceFragment(fragment, start, cuts.at(index) ?? Infinity),
  )
}

/** Distributes one text row over the columns, splitting the lines that hold several cells. */
export function assignColumns(
  row: Fragment[],
  separators: Separator[],
  textHeight: number,
): FragmentRow {
  const cells: FragmentRow = [[], ...separators.map(() => [])]
  const isProse =
    !hasColumnGap(row, textHeight) &&
    !separators.some((separator) => isRuledAt(separator, getRowCenter(row)))
  const pieces = row.flatMap((fragment) =>
    isProse
      ? {
          ...fragment,
          isSpanning: separators.some((separator) =>
            spansSeparator(fragment, separator, textHeight),
          ),
        }
      : splitFragment(fragment, separators, textHeight),
  )
  for (const piece of pieces) {
    const anchor = piece.isSpanning
      ? piece.box.left + MAX_OVERFLOW * textHeight
      : getCenterX(piece.box)
    cells[separators.filter(({ x }) => x < anchor).length].push(piece)
  }
  return cells
}
