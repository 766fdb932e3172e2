import { getCenterX, getWidth } from "../geometry.ts"
import { type Bitmap, MAX_LEVEL } from "../image/bitmap.ts"
import type { Box } from "../types.ts"
import { type Blob, findBlobs } from "./findBlobs.ts"

const CORE_THRESHOLD = 0.3 * MAX_LEVEL
const MIN_MEAN_LEVEL = 0.5 * MAX_LEVEL
const MIN_CORE_AREA = 8
/** The detector is trained on text polygons inset by this multiple of area / perimeter. */
const INSET_RATIO = 0.64
/** A shorter core, relative to its thickness, has no reliable direction. */
export const MIN_ELONGATION = 4

/** A line of text: `box` rotated about its centre to the direction dy/dx = `slope`. */
export interface TextRegion {
  box: Box
  slope: number
}

/** The cores of text lines in the detector's probability map. */
export function findTextCores(map: Bitmap): Blob[] {
  return findBlobs(map, CORE_THRESHOLD).filter(
    (blob) => blob.area >= MIN_CORE_AREA && blob.meanLevel >= MIN_MEAN_LEVEL,
  )
}

/** Solves margin = INSET_RATIO * area / perimeter for the rectangle that has the given core. */
export function getCoreMargin(length: number, thickness: number): number {
  const quadratic = 8 - 4 * INSET_RATIO
  const linear = 2 * (1 - INSET_RATIO) * (length + thickness)
  const constant = INSET_RATIO * length * thickness
  return (Math.sqrt(linear ** 2 + 4 * quadratic * constant) - linear) / (2 * quadratic)
}

function expandCore(core: Blob): TextRegion {
  const length = getWidth(core.box)
  const thickness = core.area / length
  const slope = length >= MIN_ELONGATION * thickness ? core.covariance / core.varianceX : 0
  const centerY = core.center.y + slope * (getCenterX(core.box) - core.center.x)
  const margin = getCoreMargin(length, thickness)
  const box = {
    left: core.box.left - margin,
    top: centerY - thickness / 2 - margin,
    right: core.box.right + margin,
    bottom: centerY + thickness / 2 + margin,
  }
  return { box, slope }
}

/** The text lines in the probability map of a deskewed page, in the map's coordinates. */
export function findTextRegions(map: Bitmap): TextRegion[] {
  return findTextCores(map).map(expandCore)
}
