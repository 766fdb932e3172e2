import { range } from "es-toolkit"
import { getCenterY } from "../../geometry.ts"
import { clamp, getMedian } from "../../statistics.ts"
import type { Box } from "../../types.ts"
import { getPixelBox, type GrayRaster } from "./grayRaster.ts"

/** The faintest common stripes differ from the paper by about 3%. */
const MIN_EDGE_CONTRAST = 0.025
/** A fill changes within this many pixels. A shadow changes more slowly. */
const EDGE_WIDTH = 3
/** The paper is sampled this many pixels to the left and to the right of the text. */
const SAMPLE_OFFSETS = [1, 2, 3, 4, 5]

/** Whether the paper's level steps between the centres of two stacked boxes, as between stripes. */
export function hasFillEdge(raster: GrayRaster, upper: Box, lower: Box): boolean {
  const { left, top, right, bottom } = getPixelBox(raster, {
    left: Math.min(upper.left, lower.left),
    right: Math.max(upper.right, lower.right),
    top: getCenterY(upper),
    bottom: getCenterY(lower),
  })
  const columns = SAMPLE_OFFSETS.flatMap((offset) => [left - offset, right + offset]).map((x) =>
    clamp(x, 0, raster.width - 1),
  )
  const levels = range(top, bottom).map((y) =>
    getMedian(columns.map((x) => raster.data[y * raster.width + x])),
  )
  const [first, last] = [levels[0], levels[levels.length - 1]]
  const minStep = MIN_EDGE_CONTRAST * Math.max(first, last)
  const direction = Math.sign(last - first)
  return (
    Math.abs(last - first) > minStep &&
    levels.slice(EDGE_WIDTH).some((level, index) => direction * (level - levels[index]) > minStep)
  )
}
