import type { ByDirection, Ruling } from "../types.ts"
import type { GrayRaster } from "./grayRaster.ts"

/** One byte per pixel: 1 for the ink of text, 0 for paper and rulings. */
export type InkMask = Omit<GrayRaster, "textContrast">

// Lengths are in text heights.
const BLOCK_SIZE = 0.5
const MAX_RULING_THICKNESS = 0.2
const RULING_END_EXTENSION = 0.8

/** Ink is at least this share as dark as typical text. */
const MIN_RELATIVE_CONTRAST = 0.45
const MIN_CONTRAST = 0.08

/** Marks the pixels that are much darker than the brightest pixel of their block. */
function thresholdRaster({
  data,
  width,
  height,
  textHeight,
  textContrast,
}: GrayRaster): Uint8Array {
  const mask = new Uint8Array(data.length)
  const blockSize = Math.max(2, Math.round(BLOCK_SIZE * textHeight))
  const maxLevelRatio = 1 - Math.max(MIN_CONTRAST, MIN_RELATIVE_CONTRAST * textContrast)
  for (let top = 0; top < height; top += blockSize) {
    const endOffset = Math.min(height, top + blockSize) * width
    for (let left = 0; left < width; left += blockSize) {
      const right = Math.min(width, left + blockSize)
      let paper = 0
      for (let offset = top * width; offset < endOffset; offset += width) {
        for (let x = left; x < right; x++) if (data[offset + x] > paper) paper = data[offset + x]
      }
      const threshold = Math.floor(paper * maxLevelRatio)
      for (let offset = top * width; offset < endOffset; offset += width) {
        for (let x = left; x < right; x++) if (data[offset + x] < threshold) mask[offset + x] = 1
      }
    }
  }
  return mask
}

/** Clears the run of ink through `index` in steps of `stride`, unless a crossing stroke lengthens it. */
function eraseThinRun(mask: Uint8Array, index: number, stride: number, maxLength: number): void {
  if (!mask[index]) return
  let [start, end] = [index, index + stride]
  while (mask[start - stride] && end - start <= maxLength * stride) start -= stride
  while (mask[end] && end - start <= maxLength * stride) end += stride
  if (end - start > maxLength * stride) return
  for (let position = start; position < end; position += stride) mask[position] = 0
}

function eraseRuling(
  mask: Uint8Array,
  raster: GrayRaster,
  ruling: Ruling,
  isHorizontal: boolean,
): void {
  const { width, height, scale, textHeight } = raster
  const [alongStride, acrossStride, length] = isHorizontal ? [1, width, width] : [width, 1, height]
  const maxThickness = Math.ceil(MAX_RULING_THICKNESS * textHeight)
  const extension = Math.round(RULING_END_EXTENSION * textHeight)
  const points = ruling.map(({ x, y }) => ({
    along: Math.floor((isHorizontal ? x : y) * scale),
    across: Math.floor((isHorizontal ? y : x) * scale),
  }))
  points.forEach((point, index) => {
    const start = Math.max(points[index - 1]?.along ?? 0, point.along - extension)
    const end = Math.min(points[index + 1]?.along ?? length, length, point.along + extension)
    for (let along = start; along < end; along++) {
      for (let across = point.across - 1; across <= point.across + 1; across++) {
        eraseThinRun(mask, along * alongStride + across * acrossStride, acrossStride, maxThickness)
      }
    }
  })
}

export function createInkMask(raster: GrayRaster, rulings: ByDirection<Ruling[]>): InkMask {
  const data = thresholdRaster(raster)
  // A much fainter line leaves no ink in the mask, so erasing along it would only damage text.
  const selectDarkPoints = (ruling: Ruling) =>
    ruling.filter(({ contrast }) => contrast > MIN_RELATIVE_CONTRAST * raster.textContrast)
  for (const ruling of rulings.horizontal) eraseRuling(data, raster, selectDarkPoints(ruling), true)
  for (const ruling of rulings.vertical) eraseRuling(data, raster, selectDarkPoints(ruling), false)
  return { ...raster, data }
}
