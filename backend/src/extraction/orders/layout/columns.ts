import { maxBy, partition, range } from "es-toolkit"
import { getCenterX, getUnionBox, getTextHeight } from "../../geometry.ts"
import { sliceLineByX } from "../../textLine.ts"
import type { TextLine } from "../../types.ts"

const MIN_COLUMN_LINE_COUNT = 2
/** A line across the gutter, such as a title, cancels this many lines on either side. */
const CROSSING_PENALTY = 2
/** In text heights: a space this wide, this near the gutter, joins two lines by mistake. */
const MIN_SPLIT_GAP = 1.3
const MAX_SPLIT_DISTANCE = 2.5

function scoreGutter(lines: readonly TextLine[], x: number): number {
  const leftCount = lines.filter(({ box }) => box.right <= x).length
  const rightCount = lines.filter(({ box }) => box.left >= x).length
  return (
    Math.min(leftCount, rightCount) - CROSSING_PENALTY * (lines.length - leftCount - rightCount)
  )
}

function splitAtGutter(line: TextLine, x: number, textHeight: number): TextLine[] {
  const { box, characters } = line
  if (box.right <= x || box.left >= x) return [line]
  const gap = characters.find(
    (character, index) =>
      character.text === " " &&
      Math.abs(characters[index + 1].left - x) < MAX_SPLIT_DISTANCE * textHeight &&
      getCenterX(characters[index + 1]) - getCenterX(characters[index - 1]) >
        MIN_SPLIT_GAP * textHeight,
  )
  return gap
    ? [sliceLineByX(line, -Infinity, gap.left), sliceLineByX(line, gap.left, Infinity)]
    : [line]
}

/** Splits `lines` at the clearest vertical gutter. The caller decides whether the sides are columns. */
export function splitColumns(lines: readonly TextLine[]): TextLine[][] | undefined {
  if (lines.length < 2 * MIN_COLUMN_LINE_COUNT) return undefined
  const textHeight = getTextHeight(lines)
  const { left, right } = getUnionBox(lines.map(({ box }) => box))
  // Right to left, so that a tie goes to the x next to the right column's aligned edge.
  const gutter = maxBy(range(right, left, -Math.ceil(textHeight / 2)), (x) => scoreGutter(lines, x))
  if (gutter === undefined || scoreGutter(lines, gutter) <= 0) return undefined
  const pieces = lines.flatMap((line) => splitAtGutter(line, gutter, textHeight))
  return partition(
    pieces,
    ({ box }) => box.left < gutter - MAX_SPLIT_DISTANCE * textHeight || box.right <= gutter,
  )
}
