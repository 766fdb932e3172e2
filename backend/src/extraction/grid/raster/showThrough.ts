import { getLevelQuantiles } from "../../image/bitmap.ts"
import { getMean, getQuantile } from "../../statistics.ts"
import type { Box, Page, PageRaster, TextLine } from "../../types.ts"
import { getPixelBox } from "./grayRaster.ts"

const INK_QUANTILE = 0.75
const MAX_RELATIVE_CONTRAST = 0.5
/** Gray print and light pencil are as faint as show-through, but they read clearly. */
const MIN_LEGIBLE_PROBABILITY = 0.85
const MIN_LEGIBLE_MARK_PROBABILITY = 0.97
const MAX_MARK_LENGTH = 2

function measureContrast(raster: PageRaster, box: Box): number {
  const { left, top, right, bottom } = getPixelBox(raster, box)
  const greenLevels = new Uint8Array((right - left) * (bottom - top))
  for (let y = top, index = 0; y < bottom; y++) {
    for (let x = left; x < right; x++)
      greenLevels[index++] = raster.data[3 * (y * raster.width + x) + 1]
  }
  const [dark, light] = getLevelQuantiles(greenLevels, [0.02, 0.95])
  return 1 - dark / Math.max(1, light)
}

function isLegible({ characters }: TextLine): boolean {
  const minProbability =
    characters.length > MAX_MARK_LENGTH ? MIN_LEGIBLE_PROBABILITY : MIN_LEGIBLE_MARK_PROBABILITY
  return getMean(characters.map(({ probability }) => probability)) >= minProbability
}

/** The lines of `page` without the faint, illegible writing that shows through from its back. */
export function removeShowThrough({ lines, raster }: Page): TextLine[] {
  if (lines.every(isLegible)) return lines
  const contrasts = lines.map(({ box }) => measureContrast(raster, box))
  const maxContrast = MAX_RELATIVE_CONTRAST * getQuantile(contrasts, INK_QUANTILE)
  return lines.filter((line, index) => contrasts[index] >= maxContrast || isLegible(line))
}
