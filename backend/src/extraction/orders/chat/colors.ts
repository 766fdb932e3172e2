import { maxBy, range } from "es-toolkit"
import { clamp, getMedian } from "../../statistics.ts"
import type { Box, PageRaster } from "../../types.ts"

type Color = number[]

const CHANNEL_COUNT = 3
const EDGE_SAMPLE_COUNT = 9
const INK_SAMPLE_COUNT = 24
const MIN_COLORED_CHROMA = 28

function getPixel({ data, width, height, scale }: PageRaster, x: number, y: number): Color {
  const row = clamp(Math.round(y * scale), 0, height - 1)
  const offset = (row * width + clamp(Math.round(x * scale), 0, width - 1)) * CHANNEL_COUNT
  return [data[offset], data[offset + 1], data[offset + 2]]
}

function spreadEvenly(start: number, end: number, count: number): number[] {
  return range(count).map((index) => start + ((end - start) * (index + 0.5)) / count)
}

/** 0 for a grey, up to 255 for a saturated colour. */
export function getChroma(color: Color): number {
  return Math.max(...color) - Math.min(...color)
}

export function getColorDistance(first: Color, second: Color): number {
  return Math.max(...first.map((value, channel) => Math.abs(value - second[channel])))
}

/** The median colour along the top and bottom edges of `box`, where there is little ink. */
export function getBackgroundColor(raster: PageRaster, box: Box): Color {
  const pixels = spreadEvenly(box.left, box.right, EDGE_SAMPLE_COUNT).flatMap((x) => [
    getPixel(raster, x, box.top),
    getPixel(raster, x, box.bottom),
  ])
  return range(CHANNEL_COUNT).map((channel) => getMedian(pixels.map((pixel) => pixel[channel])))
}

/** Outgoing bubbles are green, blue or purple; incoming ones are white or grey. */
export function hasColoredBackground(raster: PageRaster, box: Box): boolean {
  return getChroma(getBackgroundColor(raster, box)) >= MIN_COLORED_CHROMA
}

/** The colour in `box` that is furthest from its background, and how far. */
export function measureInk(raster: PageRaster, box: Box): { color: Color; contrast: number } {
  const background = getBackgroundColor(raster, box)
  const pixels = spreadEvenly(box.top, box.bottom, INK_SAMPLE_COUNT).flatMap((y) =>
    spreadEvenly(box.left, box.right, INK_SAMPLE_COUNT).map((x) => getPixel(raster, x, y)),
  )
  const color = maxBy(pixels, (pixel) => getColorDistance(pixel, background)) ?? background
  return { color, contrast: getColorDistance(color, background) }
}
