import { getHeight, padBox } from "../../geometry.ts"
import { sliceLine } from "../../textLine.ts"
import type { TextLine } from "../../types.ts"
import { mergeIntervals } from "../intervals.ts"
import type { Interval } from "../types.ts"
import { getPixelBox } from "./grayRaster.ts"
import type { InkMask } from "./inkMask.ts"

/** In text heights. */
const MIN_WORD_GAP = 0.25
/** The share of a line's height, at its top and bottom, that neighbouring lines reach into. */
const VERTICAL_INSET = 0.12

/** The extent of each word's ink, or of its characters where the mask shows no ink. */
export function findWords(line: TextLine, mask: InkMask): Interval[] {
  const core = padBox(line.box, 0, -VERTICAL_INSET * getHeight(line.box))
  const { left, top, right, bottom } = getPixelBox(mask, core)
  const inkColumns: Interval[] = []
  for (let x = left; x < right; x++) {
    let y = top
    while (y < bottom && mask.data[y * mask.width + x] === 0) y++
    if (y < bottom) inkColumns.push({ left: x / mask.scale, right: (x + 1) / mask.scale })
  }
  if (inkColumns.length > 0)
    return mergeIntervals(inkColumns, (MIN_WORD_GAP * mask.textHeight) / mask.scale)
  if (line.text === "") return [line.box]
  return [...line.text.matchAll(/\S+/g)].map(
    (match) => sliceLine(line, match.index, match.index + match[0].length).box,
  )
}
