import type { Bitmap } from "../image/bitmap.ts"
import type { Box, Point } from "../types.ts"

/** A 4-connected set of pixels, summarized by its moments. */
export interface Blob {
  /** The row-major index of each pixel. */
  offsets: Int32Array
  box: Box
  area: number
  center: Point
  varianceX: number
  varianceY: number
  covariance: number
  meanLevel: number
}

/** The variance of a coordinate that is uniform over one pixel. */
const PIXEL_VARIANCE = 1 / 12

function describeBlob(offsets: Int32Array, { data, width }: Bitmap): Blob {
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 }
  const sums = { x: 0, y: 0, xx: 0, yy: 0, xy: 0, level: 0 }
  for (const offset of offsets) {
    const x = offset % width
    const y = (offset - x) / width
    box.left = Math.min(box.left, x)
    box.top = Math.min(box.top, y)
    box.right = Math.max(box.right, x + 1)
    box.bottom = Math.max(box.bottom, y + 1)
    sums.x += x
    sums.y += y
    sums.xx += x * x
    sums.yy += y * y
    sums.xy += x * y
    sums.level += data[offset]
  }
  const area = offsets.length
  const [meanX, meanY] = [sums.x / area, sums.y / area]
  return {
    offsets,
    box,
    area,
    center: { x: meanX + 0.5, y: meanY + 0.5 },
    varianceX: sums.xx / area - meanX ** 2 + PIXEL_VARIANCE,
    varianceY: sums.yy / area - meanY ** 2 + PIXEL_VARIANCE,
    covariance: sums.xy / area - meanX * meanY,
    meanLevel: sums.level / area,
  }
}

/** The connected components of the pixels of the gray bitmap `map` that exceed `threshold`. */
export function findBlobs(map: Bitmap, threshold: number): Blob[] {
  const { data, width } = map
  const isVisited = new Uint8Array(data.length)
  const queue = new Int32Array(data.length)
  let queueLength = 0
  const enqueue = (offset: number) => {
    if (data[offset] <= threshold || isVisited[offset]) return
    isVisited[offset] = 1
    queue[queueLength++] = offset
  }
  const blobs: Blob[] = []
  for (let seed = 0; seed < data.length; seed++) {
    if (data[seed] <= threshold || isVisited[seed]) continue
    const start = queueLength
    enqueue(seed)
    for (let head = start; head < queueLength; head++) {
      const offset = queue[head]
      const x = offset % width
      if (x > 0) enqueue(offset - 1)
      if (x < width - 1) enqueue(offset + 1)
      if (offset >= width) enqueue(offset - width)
      if (offset + width < data.length) enqueue(offset + width)
    }
    blobs.push(describeBlob(queue.subarray(start, queueLength), map))
  }
  return blobs
}

/** The rectangle with the area and major axis of `blob`. `angle` is in radians, -π/2 to π/2. */
export function getPrincipalAxis({ area, varianceX, varianceY, covariance }: Blob) {
  const spread = Math.hypot((varianceX - varianceY) / 2, covariance)
  const length = Math.sqrt(((varianceX + varianceY) / 2 + spread) / PIXEL_VARIANCE)
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2
  return { angle, length, thickness: area / length }
}
