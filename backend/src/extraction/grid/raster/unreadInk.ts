import {
  getHeight,
  getHorizontalOverlap,
  getUnionBox,
  getVerticalOverlap,
  getWidth,
  padBox,
} from "../../geometry.ts"
import type { Box } from "../../types.ts"
import { getPixelBox } from "./grayRaster.ts"
import type { InkMask } from "./inkMask.ts"

// Lengths are in text heights.
const READ_BOX_PADDING = 0.15
const SEARCH_MARGIN = 1
const MIN_COMPONENT_SIZE = 0.25
const MAX_COMPONENT_WIDTH = 6
const MAX_CHARACTER_GAP = 0.6
const MIN_HEIGHT = 0.38
const MAX_HEIGHT = 1.7

/** Clears the 8-connected component at `startIndex` and returns its box in page coordinates. */
function removeComponent({ data, width, scale }: InkMask, startIndex: number): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0]
  const stack = [startIndex]
  data[startIndex] = 0
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const x = index % width
    const y = (index - x) / width
    left = Math.min(left, x)
    top = Math.min(top, y)
    right = Math.max(right, x + 1)
    bottom = Math.max(bottom, y + 1)
    for (let offset = (y - 1) * width; offset <= (y + 1) * width; offset += width) {
      for (let column = Math.max(0, x - 1); column < Math.min(width, x + 2); column++) {
        if (data[offset + column] !== 1) continue
        data[offset + column] = 0
        stack.push(offset + column)
      }
    }
  }
  return { left: left / scale, top: top / scale, right: right / scale, bottom: bottom / scale }
}

function removeComponents(mask: InkMask, region: Box): Box[] {
  const { left, top, right, bottom } = getPixelBox(mask, region)
  const components: Box[] = []
  for (let y = top; y < bottom; y++) {
    for (let index = y * mask.width + left; index < y * mask.width + right; index++) {
      if (mask.data[index] === 1) components.push(removeComponent(mask, index))
    }
  }
  return components
}

function joinCharacters(components: Box[], maxGap: number): Box[] {
  const runs: Box[] = []
  for (const component of components.toSorted((first, second) => first.left - second.left)) {
    const index = runs.findLastIndex(
      (run) =>
        getHorizontalOverlap(run, component) > -maxGap && getVerticalOverlap(run, component) > 0,
    )
    if (index === -1) runs.push(component)
    else runs[index] = getUnionBox([runs[index], component])
  }
  return runs
}

/** Finds character-sized ink in `region` outside `readBoxes`. The detector misses lone characters. */
export function findUnreadInk(
  mask: InkMask,
  region: Box,
  readBoxes: Box[],
  textHeight: number,
): Box[] {
  const unread = { ...mask, data: mask.data.slice() }
  for (const box of readBoxes) {
    const { left, top, right, bottom } = getPixelBox(
      mask,
      padBox(box, READ_BOX_PADDING * textHeight),
    )
    for (let y = top; y < bottom; y++)
      unread.data.fill(0, y * mask.width + left, y * mask.width + right)
  }
  const components = removeComponents(unread, padBox(region, SEARCH_MARGIN * textHeight)).filter(
    (box) =>
      getHeight(box) >= MIN_COMPONENT_SIZE * textHeight &&
      getHeight(box) <= MAX_HEIGHT * textHeight &&
      getWidth(box) <= MAX_COMPONENT_WIDTH * textHeight,
  )
  return joinCharacters(components, MAX_CHARACTER_GAP * textHeight).filter(
    (box) => getHeight(box) >= MIN_HEIGHT * textHeight && getHeight(box) <= MAX_HEIGHT * textHeight,
  )
}
