import { getHeight, getWidth } from "../geometry.ts"
import { type Bitmap, convertToGray, getLevelQuantiles, scaleSize } from "../image/bitmap.ts"
import { createTranslation } from "../image/homography.ts"
import { warpBitmap } from "../image/warpBitmap.ts"
import { getMean, getQuantile } from "../statistics.ts"
import type { Box, Page, PageRaster, TextLine } from "../types.ts"

const INK_QUANTILE = 0.75
const MAX_RELATIVE_CONTRAST = 0.4
/** Gray print and light pencil are as faint as show-through, but they read clearly. */
const MIN_LEGIBLE_PROBABILITY = 0.75
const MIN_LEGIBLE_MARK_PROBABILITY = 0.97
const MAX_MARK_LENGTH = 2

/** How much darker the dark pixels of `box` are than its light ones, from 0 to 1. */
export function measureContrast(raster: PageRaster, box: Box): number {
  const { scale } = raster
  const bitmap: Bitmap = { ...raster, channelCount: 3 }
  const size = scaleSize({ width: getWidth(box), height: getHeight(box) }, scale)
  const toRaster = createTranslation(Math.round(box.left * scale), Math.round(box.top * scale))
  const [dark, light] = getLevelQuantiles(
    convertToGray(warpBitmap(bitmap, toRaster, size)).data,
    [0.02, 0.95],
  )
  return 1 - dark / Math.max(1, light)
}

function isLegible({ characters }: TextLine): boolean {
  const minProbability =
    characters.length > MAX_MARK_LENGTH ? MIN_LEGIBLE_PROBABILITY : MIN_LEGIBLE_MARK_PROBABILITY
  return getMean(characters.map(({ probability }) => probability)) >= minProbability
}

/** The lines of a page without the faint, illegible writing that shows through from its back. */
export function removeShowThrough({ lines, raster }: Pick<Page, "lines" | "raster">): TextLine[] {
  if (lines.every(isLegible)) return lines
  const contrasts = lines.map(({ box }) => measureContrast(raster, box))
  const maxContrast = MAX_RELATIVE_CONTRAST * getQuantile(contrasts, INK_QUANTILE)
  return lines.filter((line, index) => contrasts[index] >= maxContrast || isLegible(line))
}
