import { getCenterY } from "../../geometry.ts"
import type { Box } from "../../types.ts"
import { getPixelBox, type GrayRaster } from "./grayRaster.ts"

/** The faintest common stripes differ from the paper by about 3%. */
const MIN_EDGE_CONTRAST = 0.025
/** A fill changes within this many pixels. A shadow changes more slowly. */
const EDGE_WIDTH = 3
/** Paper is the brighter part of a pixel row that runs through text. */
const PAPER_QUANTILE = 0.85

/** Whether the paper's level steps between the centres of two stacked boxes, as between stripes. */
export function hasFillEdge(raster: GrayRaster, upper: Box, lower: Box): boolean {
  const { left, top, right, bottom } = getPixelBox(raster, {
    left: Math.min(upper.left, lower.left),
    right: Math.max(upper.right, lower.right),
    top: getCenterY(upper),
    bottom: getCenterY(lower),
  })
  const paperLevels: number[] = []
  for (let y = top; y < bottom; y++) {
    const levels = raster.data.slice(y * raster.width + left, y * raster.width + right).sort()
    paperLevels.push(levels[Math.floor(levels.length * PAPER_QUANTILE)])
  }
  const [first, last] = [paperLevels[0], paperLevels[paperLevels.length - 1]]
  const minStep = MIN_EDGE_CONTRAST * Math.max(first, last)
  const direction = Math.sign(last - first)
  return (
    Math.abs(last - first) > minStep &&
    paperLevels.some(
      (level, index) => direction * (paperLevels[index + EDGE_WIDTH] - level) > minStep,
    )
  )
}
