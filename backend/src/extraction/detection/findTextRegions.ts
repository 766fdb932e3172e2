import { getCenterX, getHeight, getWidth } from "../geometry.ts"
import { type Bitmap, MAX_LEVEL } from "../image/bitmap.ts"
import { type Blob, findBlobs } from "./findBlobs.ts"
import type { TextRegion } from "./textRegion.ts"

const CORE_THRESHOLD = 0.2
const MIN_MEAN_PROBABILITY = 0.33
const MIN_CORE_AREA = 8
/** The detector is trained on text polygons inset by this multiple of area / perimeter. */
const INSET_RATIO = 0.64
/** A shorter core, relative to its thickness, has no reliable direction. */
export const MIN_ELONGATION = 4

/** The spread of one line's core about its axis, as a standard deviation, is 0.29 thicknesses. */
const MAX_SINGLE_LINE_SPREAD = 0.55
/** A row this much narrower than rows both above and below it lies between two lines. */
const MAX_BRIDGE_SHARE = 0.5

/** The cores of text lines in the detector's probability map. */
export function findTextCores(map: Bitmap): Blob[] {
  return findBlobs(map, CORE_THRESHOLD * MAX_LEVEL).filter(
    (blob) => blob.area >= MIN_CORE_AREA && blob.meanLevel >= MIN_MEAN_PROBABILITY * MAX_LEVEL,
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

function hasSeveralLines(core: Blob): boolean {
  const spread = Math.sqrt(core.varianceY - core.covariance ** 2 / core.varianceX)
  return spread > (MAX_SINGLE_LINE_SPREAD * core.area) / getWidth(core.box)
}

/** Cuts `core` in `map` along the rows where ascenders and descenders connect its lines. */
function eraseBridges(core: Blob, map: Bitmap): void {
  const getRow = (offset: number) => Math.floor(offset / map.width) - core.box.top
  const widths = new Array<number>(getHeight(core.box)).fill(0)
  for (const offset of core.offsets) widths[getRow(offset)]++
  const isBridge = widths.map((width, row) => {
    const lineWidth = Math.min(Math.max(...widths.slice(0, row)), Math.max(...widths.slice(row)))
    return width < MAX_BRIDGE_SHARE * lineWidth
  })
  for (const offset of core.offsets) if (isBridge[getRow(offset)]) map.data[offset] = 0
}

/** The text lines in the probability map of a deskewed page, in the map's coordinates. */
export function findTextRegions(map: Bitmap): TextRegion[] {
  const separated = { ...map, data: map.data.slice() }
  for (const core of findTextCores(map).filter(hasSeveralLines)) eraseBridges(core, separated)
  return findTextCores(separated).map(expandCore)
}
