import { getHeight, getHorizontalOverlap, getUnionBox, getWidth } from "../geometry.ts"
import { getBoxAt, getLineOverlap, isBeside, type TextRegion } from "./textRegion.ts"

// Lengths are in line heights.
const MAX_JOINED_GAP = 0.1
/** A smaller region that touches a line is one of its accents or descenders. */
const MAX_FRAGMENT_SIZE = 0.7

function isFragmentOf(line: TextRegion, region: TextRegion): boolean {
  return (
    Math.max(getWidth(region.box), getHeight(region.box)) <
      MAX_FRAGMENT_SIZE * getHeight(line.box) &&
    getHorizontalOverlap(line.box, region.box) > 0 &&
    getLineOverlap(line, region) > 0
  )
}

function joinPair(wide: TextRegion, narrow: TextRegion): TextRegion {
  const { left, right } = getUnionBox([wide.box, narrow.box])
  const share = getWidth(narrow.box) / (getWidth(wide.box) + getWidth(narrow.box))
  const [wideBox, narrowBox] = [wide, narrow].map(({ box }) =>
    getBoxAt({ box, slope: wide.slope }, (left + right) / 2),
  )
  const union = getUnionBox([wideBox, narrowBox])
  const top = wideBox.top + 2 * share * (union.top - wideBox.top)
  const bottom = wideBox.bottom + 2 * share * (union.bottom - wideBox.bottom)
  return { box: { left, top, right, bottom }, slope: wide.slope }
}

/** Joins the touching pieces of a line, which would otherwise read a character twice. */
export function joinRegions(regions: readonly TextRegion[]): TextRegion[] {
  const lines: TextRegion[] = []
  for (const region of regions.toSorted(
    (first, second) => getWidth(second.box) - getWidth(first.box),
  )) {
    const index = lines.findIndex((line) => isBeside(line, region, MAX_JOINED_GAP))
    if (index !== -1) lines[index] = joinPair(lines[index], region)
    else if (!lines.some((line) => isFragmentOf(line, region))) lines.push(region)
  }
  return lines.length < regions.length ? joinRegions(lines) : lines
}
