import type { Bitmap } from "../image/bitmap.ts"
import { clamp } from "../statistics.ts"
import type { Box, Point } from "../types.ts"

const MIN_EDGE_STRENGTH = 10
const SCANLINE_COUNT = 64

/**
 * Samples the edges of one direction inside `box`: the local maxima of the gradient along evenly
 * spaced scanlines that cross them.
 */
export function findEdgePoints(
  { data, width, height }: Bitmap,
  box: Box,
  direction: "horizontal" | "vertical",
): Point[] {
  const getRange = (start: number, end: number, length: number, stride: number) => ({
    start: clamp(Math.round(start), 2, length),
    end: clamp(Math.round(end), 0, length - 2),
    stride,
  })
  const columns = getRange(box.left, box.right, width, 1)
  const rows = getRange(box.top, box.bottom, height, width)
  const [along, across] = direction === "horizontal" ? [columns, rows] : [rows, columns]
  const { stride } = across
  const getStrength = (offset: number) => Math.abs(data[offset + stride] - data[offset - stride])
  const spacing = Math.max(1, Math.round((along.end - along.start) / SCANLINE_COUNT))
  const points: Point[] = []
  for (let scanline = along.start; scanline < along.end; scanline += spacing) {
    for (let position = across.start; position < across.end; position++) {
      const offset = scanline * along.stride + position * stride
      const strength = getStrength(offset)
      const isEdge =
        strength >= MIN_EDGE_STRENGTH &&
        strength > getStrength(offset - stride) &&
        strength >= getStrength(offset + stride)
      if (isEdge) points.push({ x: (offset % width) + 0.5, y: Math.floor(offset / width) + 0.5 })
    }
  }
  return points
}
