import sharp, { type Sharp } from "sharp"
import type { Rotation } from "../types.ts"

export interface Size {
  width: number
  height: number
}

/** Row-major 8-bit pixels: gray (1 channel) or RGB (3 channels). */
export interface Bitmap extends Size {
  data: Uint8Array
  channelCount: 1 | 3
}

export const MAX_LEVEL = 255

const BACKGROUND_SAMPLE_COUNT = 997

export function createBitmap({ width, height }: Size, channelCount: 1 | 3 = 1): Bitmap {
  return { data: new Uint8Array(width * height * channelCount), width, height, channelCount }
}

export function scaleSize(size: Size, scaleX: number, scaleY = scaleX): Size {
  return {
    width: Math.max(1, Math.round(size.width * scaleX)),
    height: Math.max(1, Math.round(size.height * scaleY)),
  }
}

/** The factor that resizes `size` to `pixelCount` pixels. */
export function getScaleForPixelCount(size: Size, pixelCount: number): number {
  return Math.sqrt(pixelCount / (size.width * size.height))
}

/** Runs a sharp pipeline that has no alpha channel. */
export async function renderBitmap(pipeline: Sharp, channelCount: 1 | 3): Promise<Bitmap> {
  const { data, info } = await pipeline
    .toColourspace(channelCount === 1 ? "b-w" : "srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
  // A plain Uint8Array, not a Buffer, keeps the pixel loops monomorphic.
  const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length)
  return { data: pixels, width: info.width, height: info.height, channelCount }
}

function openBitmap({ data, width, height, channelCount }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels: channelCount } })
}

export async function resizeBitmap(
  bitmap: Bitmap,
  scaleX: number,
  scaleY = scaleX,
): Promise<Bitmap> {
  const { width, height } = scaleSize(bitmap, scaleX, scaleY)
  if (width === bitmap.width && height === bitmap.height) return bitmap
  const pipeline = openBitmap(bitmap).resize(width, height, { fit: "fill" })
  return renderBitmap(pipeline, bitmap.channelCount)
}

export async function rotateBitmap(bitmap: Bitmap, rotation: Rotation): Promise<Bitmap> {
  if (rotation === 0) return bitmap
  return renderBitmap(openBitmap(bitmap).rotate(rotation), bitmap.channelCount)
}

export function blurBitmap(bitmap: Bitmap, sigma: number): Promise<Bitmap> {
  return renderBitmap(openBitmap(bitmap).blur(sigma), bitmap.channelCount)
}

/** ITU-R BT.601 luma of an RGB bitmap, in 8-bit fixed point. */
export function convertToGray(bitmap: Bitmap): Bitmap {
  const gray = createBitmap(bitmap)
  const source = bitmap.data
  const target = gray.data
  for (let index = 0, offset = 0; index < target.length; index++, offset += 3) {
    target[index] = (77 * source[offset] + 150 * source[offset + 1] + 29 * source[offset + 2]) >> 8
  }
  return gray
}

/** The level at each of `fractions` (0 to 1) among every `stride`-th element of `levels`. */
export function getLevelQuantiles(
  levels: Uint8Array,
  fractions: readonly number[],
  stride = 1,
): number[] {
  const counts = new Uint32Array(MAX_LEVEL + 1)
  for (let index = 0; index < levels.length; index += stride) counts[levels[index]]++
  for (let level = 1; level <= MAX_LEVEL; level++) counts[level] += counts[level - 1]
  return fractions.map((fraction) =>
    counts.findIndex((count) => count > 0 && count >= fraction * counts[MAX_LEVEL]),
  )
}

/** The median level of each channel, from a sample of the pixels. */
export function getBackgroundColor({ data, channelCount }: Bitmap): number[] {
  const pixelStride = Math.ceil(data.length / channelCount / BACKGROUND_SAMPLE_COUNT) | 1
  return Array.from(
    { length: channelCount },
    (_, channel) => getLevelQuantiles(data.subarray(channel), [0.5], pixelStride * channelCount)[0],
  )
}
