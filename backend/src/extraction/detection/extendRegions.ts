import { range } from "es-toolkit"
import { getCenterY, getHeight, getWidth } from "../geometry.ts"
import type { Bitmap } from "../image/bitmap.ts"
import { measureInkLevels } from "../image/inkLevels.ts"
import { warpBitmap } from "../image/warpBitmap.ts"
import type { Box } from "../types.ts"
import { getBoxAt, isBeside, type TextRegion } from "./textRegion.ts"

// Lengths are in line heights.
const MAX_INK_GAP = 0.55
const MAX_EXTENSION = 2.5
const INK_BAND_RADIUS = 0.35
/** More than the thickness of a horizontal ruling. */
const MIN_STROKE_HEIGHT = 0.14
/** A vertical ruling has ink at all these distances from the centre line, and a letter has not. */
const RULING_PROBES = [-0.7, -0.45, -0.2, 0.2, 0.45, 0.7]
const RULING_TOLERANCE = 0.1

/** Classifies the pixel columns along the centre line of `region`. */
function createColumnReader(region: TextRegion, gray: Bitmap) {
  const { box, slope } = region
  const height = getHeight(box)
  const size = { width: Math.ceil(getWidth(box)), height: Math.ceil(height) }
  const toGray = [1, 0, box.left, slope, 1, getBoxAt(region, box.left).top, 0, 0, 1]
  const { paper, contrast } = measureInkLevels(warpBitmap(gray, toGray, size, [gray.data[0]]).data)
  const getOffsets = (radius: number) =>
    range(-Math.round(radius * height), Math.round(radius * height) + 1)
  const [bandOffsets, rulingOffsets] = [INK_BAND_RADIUS, RULING_TOLERANCE].map(getOffsets)
  const isInk = (x: number, y: number) =>
    (gray.data[Math.floor(y) * gray.width + x] - paper) / contrast > 0.5
  return (x: number) => {
    const y = getCenterY(getBoxAt(region, x))
    const inkCount = bandOffsets.filter((offset) => isInk(x, y + offset)).length
    if (inkCount < MIN_STROKE_HEIGHT * height) return "paper"
    const hasInkNear = (probe: number) =>
      rulingOffsets.some((offset) => isInk(x + offset, y + probe * height))
    return RULING_PROBES.every(hasInkNear) ? "ruling" : "stroke"
  }
}

function extendRegion(region: TextRegion, neighbours: readonly Box[], gray: Bitmap): TextRegion {
  const height = getHeight(region.box)
  const readColumn = createColumnReader(region, gray)
  const findInkEnd = (start: number, step: number) => {
    let end = start
    for (let x = Math.floor(start); Math.abs(x - end) < MAX_INK_GAP * height; x += step) {
      const isTaken = neighbours.some(({ left, right }) => x + 1 >= left && x <= right)
      if (isTaken || x < 0 || x >= gray.width || Math.abs(x - start) > MAX_EXTENSION * height) break
      const column = readColumn(x)
      if (column === "ruling") break
      if (column === "stroke") end = x + 0.5
    }
    return end
  }
  const { box } = region
  return {
    ...region,
    box: { ...box, left: findInkEnd(box.left, -1), right: findInkEnd(box.right, 1) },
  }
}

/** Lengthens each region over the adjacent ink in `gray`, since the detector clips handwriting. */
export function extendRegions(regions: readonly TextRegion[], gray: Bitmap): TextRegion[] {
  return regions.map((region) => {
    const neighbours = regions.filter(
      (other) => other !== region && isBeside(region, other, MAX_EXTENSION),
    )
    return extendRegion(
      region,
      neighbours.map((neighbour) => neighbour.box),
      gray,
    )
  })
}
