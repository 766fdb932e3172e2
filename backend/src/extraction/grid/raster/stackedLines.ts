import { minBy, range } from "es-toolkit"
import { getHeight } from "../../geometry.ts"
import type { Box } from "../../types.ts"
import { getPixelBox } from "./grayRaster.ts"
import type { InkMask } from "./inkMask.ts"

// Lengths are in text heights.
const MIN_STACK_HEIGHT = 1.45
const MIN_LINE_HEIGHT = 0.6

/** The ink between two lines is at most this share of the ink in the denser part of each. */
const MAX_VALLEY_SHARE = 0.12

/** Divides a box that the detector drew around several lines of a column, at the blank pixel rows. */
export function splitStackedLines(box: Box, mask: InkMask): Box[] {
  if (getHeight(box) * mask.scale < MIN_STACK_HEIGHT * mask.textHeight) return [box]
  const { left, top, right, bottom } = getPixelBox(mask, box)
  const inkCounts = range(top, bottom).map((y) =>
    mask.data
      .subarray(y * mask.width + left, y * mask.width + right)
      .reduce((sum, ink) => sum + ink, 0),
  )
  const margin = Math.ceil(MIN_LINE_HEIGHT * mask.textHeight)
  const isValley = (index: number) => {
    const peak = Math.min(
      Math.max(...inkCounts.slice(0, index)),
      Math.max(...inkCounts.slice(index)),
    )
    const countInkRows = (counts: number[]) =>
      counts.filter((count) => count > MAX_VALLEY_SHARE * peak).length
    return (
      inkCounts[index] < MAX_VALLEY_SHARE * peak &&
      2 * Math.min(countInkRows(inkCounts.slice(0, index)), countInkRows(inkCounts.slice(index))) >
        margin
    )
  }
  const valley = minBy(
    range(margin, inkCounts.length - margin).filter(isValley),
    (index) => inkCounts[index],
  )
  if (valley === undefined) return [box]
  const y = (top + valley + 1) / mask.scale
  return [
    { ...box, bottom: y },
    { ...box, top: y },
  ].flatMap((part) => splitStackedLines(part, mask))
}
