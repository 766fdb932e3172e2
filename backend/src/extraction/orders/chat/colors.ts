import { range } from "es-toolkit"
import { getWidth } from "../../geometry.ts"
import { clamp, getMedian } from "../../statistics.ts"
import type { Box, PageRaster } from "../../types.ts"

export type Color = number[]

const CHANNEL_COUNT = 3
const SAMPLE_COUNT = 9

/** The median colour along the top and bottom edges of `box`, where there is little ink. */
export function getBackgroundColor({ data, width, height, scale }: PageRaster, box: Box): Color {
  const offsets = [box.top, box.bottom].flatMap((y) =>
    range(SAMPLE_COUNT).map((index) => {
      const x = box.left + (getWidth(box) * (index + 0.5)) / SAMPLE_COUNT
      const row = clamp(Math.round(y * scale), 0, height - 1)
      return (row * width + clamp(Math.round(x * scale), 0, width - 1)) * CHANNEL_COUNT
    }),
  )
  return range(CHANNEL_COUNT).map((channel) =>
    getMedian(offsets.map((offset) => data[offset + channel])),
  )
}

/** 0 for a grey, up to 255 for a saturated colour. */
export function getChroma(color: Color): number {
  return Math.max(...color) - Math.min(...color)
}

export function getColorDistance(first: Color, second: Color): number {
  return Math.max(...first.map((value, channel) => Math.abs(value - second[channel])))
}
