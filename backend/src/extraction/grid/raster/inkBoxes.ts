import { maxBy } from "es-toolkit"
import { findBlobs } from "../../detection/findBlobs.ts"
import {
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  getUnionBox,
  getVerticalOverlap,
  getWidth,
  padBox,
} from "../../geometry.ts"
import { createScaling, transformBox } from "../../image/homography.ts"
import type { Box } from "../../types.ts"
import type { InkMask } from "./inkMask.ts"

// Lengths are in text heights.
const MIN_STROKE_SIZE = 0.2
const MAX_STROKE_WIDTH = 7
const MAX_INK_HEIGHT = 1.9
const MIN_UNREAD_HEIGHT = 0.38
const MAX_CHARACTER_GAP = 0.6
const MAX_VERTICAL_GROWTH = 0.3
const SEARCH_MARGIN = 0.8

/** A stroke belongs to the line whose box covers at least this share of the stroke's box. */
const MIN_OWNED_SHARE = 0.3

function getCoveredShare(box: Box, cover: Box): number {
  const height = getVerticalOverlap(box, cover)
  if (height <= 0) return 0
  return (height * Math.max(0, getHorizontalOverlap(box, cover))) / (getWidth(box) * getHeight(box))
}

/** The boxes of the connected pieces of ink that have the size of characters or words. */
function findStrokes(mask: InkMask, textHeight: number): Box[] {
  const pixelHeight = textHeight * mask.scale
  return findBlobs({ ...mask, channelCount: 1 }, 0)
    .filter(
      ({ box }) =>
        Math.max(getWidth(box), getHeight(box)) >= MIN_STROKE_SIZE * pixelHeight &&
        getHeight(box) <= MAX_INK_HEIGHT * pixelHeight &&
        getWidth(box) <= MAX_STROKE_WIDTH * pixelHeight,
    )
    .map(({ box }) => transformBox(createScaling(1 / mask.scale), box))
}

function joinStrokes(strokes: Box[], maxGap: number): Box[] {
  const runs: Box[] = []
  for (const stroke of strokes.toSorted((first, second) => first.left - second.left)) {
    const index = runs.findLastIndex(
      (run) => getVerticalOverlap(run, stroke) >= 0 && getHorizontalOverlap(run, stroke) > -maxGap,
    )
    if (index === -1) runs.push(stroke)
    else runs[index] = getUnionBox([runs[index], stroke])
  }
  return runs
}

/** For each horizontal band, one text height high, the indexes of the boxes in or next to it. */
function indexByBand(boxes: Box[], textHeight: number): Map<number, number[]> {
  const bands = new Map<number, number[]>()
  boxes.forEach(({ top, bottom }, index) => {
    for (let band = Math.floor(top / textHeight) - 1; band <= bottom / textHeight + 1; band++) {
      bands.set(band, [...(bands.get(band) ?? []), index])
    }
  })
  return bands
}

/**
 * Compares the detector's `lineBoxes` with the ink, since it clips handwriting and misses lone
 * characters. Returns each box grown to its strokes, and the boxes of the ink that none covers.
 */
export function findInkBoxes(mask: InkMask, lineBoxes: Box[], region: Box, textHeight: number) {
  const grownBoxes = [...lineBoxes]
  const bands = indexByBand(lineBoxes, textHeight)
  const searchRegion = padBox(region, SEARCH_MARGIN * textHeight)
  const unreadStrokes: Box[] = []
  for (const stroke of findStrokes(mask, textHeight)) {
    if (getCoveredShare(stroke, searchRegion) === 0) continue
    const lineIndexes = bands.get(Math.floor(getCenterY(stroke) / textHeight)) ?? []
    const index = maxBy(lineIndexes, (lineIndex) => getCoveredShare(stroke, lineBoxes[lineIndex]))
    if (index !== undefined && getCoveredShare(stroke, lineBoxes[index]) >= MIN_OWNED_SHARE) {
      const limit = padBox(lineBoxes[index], MAX_VERTICAL_GROWTH * textHeight)
      const clipped = {
        ...stroke,
        top: Math.max(stroke.top, limit.top),
        bottom: Math.min(stroke.bottom, limit.bottom),
      }
      grownBoxes[index] = getUnionBox([grownBoxes[index], clipped])
    } else if (getHeight(stroke) >= MIN_STROKE_SIZE * textHeight) {
      unreadStrokes.push(stroke)
    }
  }
  const unreadBoxes = joinStrokes(unreadStrokes, MAX_CHARACTER_GAP * textHeight).filter(
    (box) =>
      getHeight(box) >= MIN_UNREAD_HEIGHT * textHeight &&
      getHeight(box) <= MAX_INK_HEIGHT * textHeight,
  )
  return { grownBoxes, unreadBoxes }
}
