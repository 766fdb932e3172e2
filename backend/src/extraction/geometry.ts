import { getMedian } from "./statistics.ts"
import type { Box } from "./types.ts"

export function getWidth(box: Box): number {
  return box.right - box.left
}

export function getHeight(box: Box): number {
  return box.bottom - box.top
}

export function getCenterX(box: Pick<Box, "left" | "right">): number {
  return (box.left + box.right) / 2
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2
}

/** The smallest box that contains all of `boxes`, which must not be empty. */
export function getUnionBox(boxes: readonly Box[]): Box {
  return boxes.reduce((union, box) => ({
    left: Math.min(union.left, box.left),
    top: Math.min(union.top, box.top),
    right: Math.max(union.right, box.right),
    bottom: Math.max(union.bottom, box.bottom),
  }))
}

/** The shared length of the two x ranges. A negative value is the gap between them. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left)
}

/** The shared length of the two y ranges. A negative value is the gap between them. */
export function getVerticalOverlap(first: Box, second: Box): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top)
}

export function padBox(box: Box, paddingX: number, paddingY = paddingX): Box {
  return {
    left: box.left - paddingX,
    top: box.top - paddingY,
    right: box.right + paddingX,
    bottom: box.bottom + paddingY,
  }
}

/** The median line height, to which the layout thresholds are scaled. */
export function getTextHeight(lines: readonly { box: Box }[]): number {
  return getMedian(lines.map(({ box }) => getHeight(box)))
}
