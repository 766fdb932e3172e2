import { padBox } from "../../geometry.ts"
import { convertToGray, MAX_LEVEL } from "../../image/bitmap.ts"
import { measureInkLevels } from "../../image/inkLevels.ts"
import { clamp, getMedian } from "../../statistics.ts"
import type { Box, Page, PageRaster } from "../../types.ts"

/** One level per pixel, with ink darker than paper. */
export interface GrayRaster extends PageRaster {
  /** In pixels of this raster. */
  textHeight: number
  /** Darkness of the text relative to the paper, 0 to 1. */
  textContrast: number
}

/** In text heights. With this margin, most of a line's box is paper even for bold text. */
const LINE_PADDING = 0.15

/** The pixel range of `box`, clipped to the raster. `right` and `bottom` are exclusive. */
export function getPixelBox({ width, height, scale }: PageRaster, box: Box): Box {
  return {
    left: clamp(Math.floor(box.left * scale), 0, width),
    top: clamp(Math.floor(box.top * scale), 0, height),
    right: clamp(Math.ceil(box.right * scale), 0, width),
    bottom: clamp(Math.ceil(box.bottom * scale), 0, height),
  }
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

function measureLine(raster: PageRaster, box: Box) {
  const { paper, contrast } = measureInkLevels(getBoxLevels(raster, box))
  const isLightOnDark = contrast > 0
  const maxContrast = Math.max(1, isLightOnDark ? MAX_LEVEL - paper : paper)
  return { box, paper, isLightOnDark, contrast: Math.abs(contrast) / maxContrast }
}

function fillBox(raster: PageRaster, box: Box, level: number): void {
  const { left, top, right, bottom } = getPixelBox(raster, box)
  for (let y = top; y < bottom; y++)
    raster.data.fill(level, y * raster.width + left, y * raster.width + right)
}

/** Inverts a dark page, and blanks the lines of the other polarity, such as a dark header's. */
export function createGrayRaster(page: Page, textHeight: number): GrayRaster {
  const raster = { ...page.raster, data: convertToGray({ ...page.raster, channelCount: 3 }).data }
  const lines = page.lines.map(({ box }) =>
    measureLine(raster, padBox(box, LINE_PADDING * textHeight)),
  )
  const isDarkPage = 2 * lines.filter((line) => line.isLightOnDark).length > lines.length
  for (const { box, paper, isLightOnDark } of lines) {
    if (isLightOnDark !== isDarkPage) fillBox(raster, box, paper)
  }
  if (isDarkPage) {
    for (let index = 0; index < raster.data.length; index++) raster.data[index] ^= MAX_LEVEL
  }
  const textContrast = getMedian(lines.map((line) => line.contrast))
  return { ...raster, textHeight: textHeight * raster.scale, textContrast }
}
