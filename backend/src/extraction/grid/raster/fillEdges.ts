import { range } from "es-toolkit"
import { getCenterY } from "../../geometry.ts"
import { clamp, getMedian, getQuantile } from "../../statistics.ts"
import type { Box } from "../../types.ts"
import { getPixelBox, type GrayRaster } from "./grayRaster.ts"

/** The faintest common stripes differ from the paper by about 3%. */
const MIN_EDGE_CONTRAST = 0.025
/** Beside a fill edge, nearly all samples are close to one of two levels. A shadow is gradual. */
const MIN_PLATEAU_SHARE = 0.8
const PLATEAU_TOLERANCE = 0.2
/** High enough to ignore a ruling among the samples. */
const PAPER_QUANTILE = 0.65
/** The paper is sampled this many pixels to the left and to the right of the text. */
const SAMPLE_OFFSETS = [1, 2, 3, 4, 5]
/** In pixels. */
const TREND_SPAN = 5

/** Subtracts the steady change of level that a shadow causes. */
function removeTrend(levels: number[]): number[] {
  const slope =
    getMedian(levels.slice(TREND_SPAN).map((level, index) => level - levels[index])) / TREND_SPAN
  return levels.map((level, index) => level - slope * index)
}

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
  const paperLevels = range(top, bottom).map((y) =>
    getQuantile(
      columns.map((x) => raster.data[y * raster.width + x]),
      PAPER_QUANTILE,
    ),
  )
  const levels = removeTrend(paperLevels)
  const [first, last] = [levels[0], levels[levels.length - 1]]
  const step = Math.abs(last - first)
  const plateauLevels = levels.filter(
    (level) =>
      Math.min(Math.abs(level - first), Math.abs(level - last)) <= PLATEAU_TOLERANCE * step,
  )
  return (
    step > MIN_EDGE_CONTRAST * Math.max(first, last) &&
    plateauLevels.length >= MIN_PLATEAU_SHARE * levels.length
  )
}
