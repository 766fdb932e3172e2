import { type Bitmap, createBitmap, getBackgroundColor } from "../image/bitmap.ts"
import { darkenInk } from "../image/darkenInk.ts"
import { createTranslation } from "../image/homography.ts"
import { warpBitmap } from "../image/warpBitmap.ts"
import { type Detector, DETECTOR_SIZE_MULTIPLE } from "../inference/models.ts"

/** Bounds the detector's working memory, which is about 200 MB a megapixel. */
const MAX_TILE_PIXELS = 1_000_000
/** Rows of context that a tile shares with each neighbour. */
const TILE_CONTEXT = 48
/** The detector misses text that touches the border of its input. */
const BORDER = 8

function roundUpToMultiple(length: number): number {
  return Math.ceil(length / DETECTOR_SIZE_MULTIPLE) * DETECTOR_SIZE_MULTIPLE
}

/** Runs `detect` on overlapping horizontal tiles of `image` and joins their probability maps. */
export async function computeTextMap(image: Bitmap, detect: Detector): Promise<Bitmap> {
  const { width, height } = image
  const map = createBitmap(image)
  const darkened = await darkenInk(image)
  const background = getBackgroundColor(image)
  const rowsPerTile = Math.ceil(height / Math.ceil((width * height) / MAX_TILE_PIXELS))
  for (let top = 0; top < height; top += rowsPerTile) {
    const bottom = Math.min(height, top + rowsPerTile)
    const tileTop = top - (top === 0 ? BORDER : TILE_CONTEXT)
    const tileBottom = bottom + (bottom === height ? BORDER : TILE_CONTEXT)
    const size = {
      width: roundUpToMultiple(width + 2 * BORDER),
      height: roundUpToMultiple(tileBottom - tileTop),
    }
    const tile = warpBitmap(darkened, createTranslation(-BORDER, tileTop), size, background)
    const tileMap = await detect(tile)
    for (let row = top; row < bottom; row++) {
      const start = (row - tileTop) * size.width + BORDER
      map.data.set(tileMap.data.subarray(start, start + width), row * width)
    }
  }
  return map
}
