import { range } from "es-toolkit"
import type { Bitmap } from "../image/bitmap.ts"
import { getMedian } from "../statistics.ts"

const SCANLINE_COUNT = 200
/** The fall in the green level, from the last peak, that starts a stroke; the same rise ends it. */
const MIN_STROKE_CONTRAST = 50

/** The distances between consecutive dark strokes along one row or column of an RGB image. */
function measureScanline(
  data: Uint8Array,
  start: number,
  stride: number,
  length: number,
): number[] {
  const pitches: number[] = []
  let [extreme, direction, strokeStart] = [data[start], 1, -1]
  for (let position = 0; position < length; position++) {
    const level = data[start + position * stride]
    const retreat = direction * (extreme - level)
    if (retreat < 0) extreme = level
    if (retreat < MIN_STROKE_CONTRAST) continue
    if (direction === 1 && strokeStart >= 0) pitches.push(position - strokeStart)
    if (direction === 1) strokeStart = position
    direction = -direction
    extreme = level
  }
  return pitches
}

/**
 * The typical distance in pixels between neighbouring strokes, about a third of the text height,
 * or Infinity without strokes. Unlike the detector, it needs no assumption about the text's size.
 */
export function measureStrokePitch({ data, width, height }: Bitmap): number {
  const measureDirection = (count: number, spacing: number, length: number, stride: number) =>
    range(0, count, Math.ceil(count / SCANLINE_COUNT)).flatMap((index) =>
      measureScanline(data, index * spacing + 1, stride, length),
    )
  const directions = [
    measureDirection(height, 3 * width, width, 3),
    measureDirection(width, 3, height, 3 * width),
  ]
  return Math.min(...directions.map((pitches) => getMedian(pitches) || Infinity))
}
