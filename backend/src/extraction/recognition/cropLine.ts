import type { TextRegion } from "../detection/textRegion.ts"
import { getCenterX, getCenterY, getHeight, getWidth } from "../geometry.ts"
import { type Bitmap, createBitmap, MAX_LEVEL, scaleSize } from "../image/bitmap.ts"
import {
  composeTransforms,
  createScaling,
  createTranslation,
  type Homography,
} from "../image/homography.ts"
import { measureInkLevels } from "../image/inkLevels.ts"
import { warpBitmap } from "../image/warpBitmap.ts"
import { RECOGNIZER_HEIGHT } from "../inference/models.ts"
import { clamp } from "../statistics.ts"

const WIDTH_MULTIPLE = 8
const MIN_WIDTH = 32
const MAX_WIDTH = 4096
const MAX_SUPERSAMPLING = 4

export interface CropSource {
  gray: Bitmap
  background: readonly number[]
  /** Maps page coordinates to the pixels of `gray`. */
  toImage: Homography
}

function averageBlocks(bitmap: Bitmap, blockSize: number): Bitmap {
  if (blockSize === 1) return bitmap
  const output = createBitmap(scaleSize(bitmap, 1 / blockSize))
  const sums = new Uint16Array(output.data.length)
  for (let row = 0, offset = 0; row < bitmap.height; row++) {
    const start = Math.floor(row / blockSize) * output.width
    for (let block = start; block < start + output.width; block++) {
      for (let count = 0; count < blockSize; count++) sums[block] += bitmap.data[offset++]
    }
  }
  for (let index = 0; index < sums.length; index++) {
    output.data[index] = sums[index] / (blockSize * blockSize)
  }
  return output
}

/** Maps the background to white and the ink, whether darker or lighter than it, to black. */
function normalizeContrast(crop: Bitmap): Bitmap {
  const { paper, contrast } = measureInkLevels(crop.data)
  const levels = new Uint8ClampedArray(MAX_LEVEL + 1).map(
    (_, level) => MAX_LEVEL * (1 - (level - paper) / contrast),
  )
  const output = createBitmap(crop)
  for (let index = 0; index < crop.data.length; index++)
    output.data[index] = levels[crop.data[index]]
  return output
}

/** The recognizer's input for exactly the area of `region`, widened by the factor `stretch`. */
export function cropLine(source: CropSource, { box, slope }: TextRegion, stretch: number): Bitmap {
  const pixelSize = getHeight(box) / RECOGNIZER_HEIGHT
  const stepCount = Math.round((stretch * getWidth(box)) / pixelSize / WIDTH_MULTIPLE)
  const width = clamp(stepCount * WIDTH_MULTIPLE, MIN_WIDTH, MAX_WIDTH)
  const supersampling = clamp(Math.round(pixelSize), 1, MAX_SUPERSAMPLING)
  const size = scaleSize({ width, height: RECOGNIZER_HEIGHT }, supersampling)
  const toImage = composeTransforms(
    createTranslation(-size.width / 2, -size.height / 2),
    createScaling(getWidth(box) / size.width, getHeight(box) / size.height),
    [1, -slope, getCenterX(box), slope, 1, getCenterY(box), 0, 0, 1],
    source.toImage,
  )
  const crop = warpBitmap(source.gray, toImage, size, source.background)
  return normalizeContrast(averageBlocks(crop, supersampling))
}
