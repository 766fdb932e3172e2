import type { Point } from "../types.ts"
import { type Bitmap, createBitmap, getBackgroundColor, type Size } from "./bitmap.ts"
import type { Homography } from "./homography.ts"

function isPixelShift([xx, xy, x0, yx, yy, y0, wx, wy, w0]: Homography): boolean {
  const deviations = [
    xx - 1,
    xy,
    x0 - Math.round(x0),
    yx,
    yy - 1,
    y0 - Math.round(y0),
    wx,
    wy,
    w0 - 1,
  ]
  return deviations.every((deviation) => Math.abs(deviation) < 1e-9)
}

function copyShifted(
  source: Bitmap,
  { x, y }: Point,
  output: Bitmap,
  background: readonly number[],
) {
  const { data, width, height, channelCount } = source
  Buffer.from(output.data.buffer).fill(Uint8Array.from(background))
  const [left, right] = [Math.max(0, x), Math.min(width, x + output.width)]
  if (left >= right) return output
  for (let row = Math.max(0, y); row < Math.min(height, y + output.height); row++) {
    const pixels = data.subarray(
      (row * width + left) * channelCount,
      (row * width + right) * channelCount,
    )
    output.data.set(pixels, ((row - y) * output.width + left - x) * channelCount)
  }
  return output
}

/**
 * Resamples `source` bilinearly. `toSource` maps output coordinates to source coordinates; pixel
 * (0, 0) covers the unit square. Pixels outside the source get `background`.
 */
export function warpBitmap(
  source: Bitmap,
  toSource: Homography,
  size: Size,
  background: readonly number[] = getBackgroundColor(source),
): Bitmap {
  const { data, width, height, channelCount } = source
  const output = createBitmap(size, channelCount)
  const target = output.data
  const [xx, xy, x0, yx, yy, y0, wx, wy, w0] = toSource
  if (isPixelShift(toSource)) {
    return copyShifted(source, { x: Math.round(x0), y: Math.round(y0) }, output, background)
  }
  let offset = 0
  for (let row = 0.5; row < size.height; row++) {
    for (let column = 0.5; column < size.width; column++) {
      const reciprocal = 1 / (wx * column + wy * row + w0)
      const x = (xx * column + xy * row + x0) * reciprocal
      const y = (yx * column + yy * row + y0) * reciprocal
      if (!(x >= 0 && y >= 0 && x < width && y < height)) {
        for (let channel = 0; channel < channelCount; channel++) {
          target[offset++] = background[channel]
        }
        continue
      }
      // Positions relative to pixel centres, with 8 fractional bits.
      const fixedX = x > 0.5 ? (x * 256 - 127.5) | 0 : 0
      const fixedY = y > 0.5 ? (y * 256 - 127.5) | 0 : 0
      const weightX = fixedX & 255
      const weightY = fixedY & 255
      const stepX = fixedX >> 8 < width - 1 ? channelCount : 0
      const stepY = fixedY >> 8 < height - 1 ? width * channelCount : 0
      const start = ((fixedY >> 8) * width + (fixedX >> 8)) * channelCount
      for (let index = start; index < start + channelCount; index++) {
        const upper = data[index] * (256 - weightX) + data[index + stepX] * weightX
        const lower = data[index + stepY] * (256 - weightX) + data[index + stepY + stepX] * weightX
        target[offset++] = (upper * (256 - weightY) + lower * weightY + 32768) >> 16
      }
    }
  }
  return output
}
