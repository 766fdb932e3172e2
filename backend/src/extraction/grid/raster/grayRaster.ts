import { getLevelQuantiles, MAX_LEVEL } from "../../image/bitmap.ts"
import { clamp, getMedian } from "../../statistics.ts"
import type { Box, Page, PageRaster } from "../../types.ts"

/** One level per pixel, with ink darker than paper. */
export interface GrayRaster extends PageRaster {
  /** In pixels of this raster. */
  textHeight: number
  /** Darkness of the text relative to the paper, 0 to 1. */
  textContrast: number
}

/** Thin rulings stay visible at this text height in pixels, and larger text only costs time. */
const TARGET_TEXT_HEIGHT = 20
const LEVEL_FRACTIONS = [0.03, 0.5, 0.97]

/** The pixel range of `box`, clipped to the raster. `right` and `bottom` are exclusive. */
export function getPixelBox({ width, height, scale }: PageRaster, box: Box): Box {
  return {
    left: clamp(Math.floor(box.left * scale), 0, width),
    top: clamp(Math.floor(box.top * scale), 0, height),
    right: clamp(Math.ceil(box.right * scale), 0, width),
    bottom: clamp(Math.ceil(box.bottom * scale), 0, height),
  }
}

/** Averages the green channel, in which blue, red and black ink are all dark, over `step` squared. */
function downsampleGreen(source: PageRaster, step: number): PageRaster {
  const width = Math.floor(source.width / step)
  const height = Math.floor(source.height / step)
  const data = new Uint8Array(width * height)
  const sums = new Uint32Array(width)
  const pixels = source.data
  for (let y = 0; y < height; y++) {
    sums.fill(0)
    for (let sourceY = y * step; sourceY < (y + 1) * step; sourceY++) {
      let offset = sourceY * source.width * 3 + 1
      for (let x = 0; x < width; x++) {
        for (let count = 0; count < step; count++, offset += 3) sums[x] += pixels[offset]
      }
    }
    for (let x = 0; x < width; x++) data[y * width + x] = sums[x] / (step * step)
  }
  return { data, width, height, scale: source.scale / step }
}

function getBoxLevels(raster: PageRaster, box: Box): Uint8Array {
  const { left, top, right, bottom } = getPixelBox(raster, box)
  const levels = new Uint8Array((right - left) * (bottom - top))
  for (let y = top; y < bottom; y++) {
    const offset = y * raster.width
    levels.set(raster.data.subarray(offset + left, offset + right), (y - top) * (right - left))
  }
  return levels
}

export function createGrayRaster(page: Page, textHeight: number): GrayRaster {
  const step = Math.max(1, Math.round((textHeight * page.raster.scale) / TARGET_TEXT_HEIGHT))
  const raster = downsampleGreen(page.raster, step)
  const levels = page.lines.map(({ box }) =>
    getLevelQuantiles(getBoxLevels(raster, box), LEVEL_FRACTIONS),
  )
  const isLightOnDark =
    getMedian(levels.map(([dark, paper, light]) => light + dark - 2 * paper)) > 0
  if (isLightOnDark) {
    for (let index = 0; index < raster.data.length; index++) raster.data[index] ^= MAX_LEVEL
  }
  const contrasts = levels.map(
    ([dark, , light]) => (light - dark) / Math.max(1, isLightOnDark ? MAX_LEVEL - dark : light),
  )
  return { ...raster, textHeight: textHeight * raster.scale, textContrast: getMedian(contrasts) }
}
