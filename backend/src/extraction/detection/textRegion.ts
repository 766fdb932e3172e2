import { getCenterX, getHeight, getHorizontalOverlap, getVerticalOverlap } from "../geometry.ts"
import type { Box } from "../types.ts"

const MIN_SAME_LINE_OVERLAP = 0.55

/** A line of text: `box` rotated about its centre to the direction dy/dx = `slope`. */
export interface TextRegion {
  box: Box
  slope: number
}

/** The box of `region` with the vertical extent that its line has at `x`. */
export function getBoxAt({ box, slope }: TextRegion, x: number): Box {
  const offsetY = slope * (x - getCenterX(box))
  return { ...box, top: box.top + offsetY, bottom: box.bottom + offsetY }
}

/** The share of the lower height that two regions have in common where they meet. */
export function getLineOverlap(first: TextRegion, second: TextRegion): number {
  const x =
    (Math.max(first.box.left, second.box.left) + Math.min(first.box.right, second.box.right)) / 2
  const overlap = getVerticalOverlap(getBoxAt(first, x), getBoxAt(second, x))
  return overlap / Math.min(getHeight(first.box), getHeight(second.box))
}

/** Whether `other` lies on the line of `region`, at most `maxGap` line heights away. */
export function isBeside(region: TextRegion, other: TextRegion, maxGap: number): boolean {
  return (
    -getHorizontalOverlap(region.box, other.box) < maxGap * getHeight(region.box) &&
    getLineOverlap(region, other) > MIN_SAME_LINE_OVERLAP
  )
}
