import { clamp } from "../statistics.ts"
import { type Bitmap, blurBitmap, createBitmap, getLevelQuantiles } from "./bitmap.ts"

const PAPER_BLUR_SIGMA = 4
/** The darkest pixels, from this quantile on, should lie TARGET_CONTRAST below the paper. */
const INK_QUANTILE = 0.993
const TARGET_CONTRAST = 100
const MAX_GAIN = 5
const SAMPLE_STRIDE = 7

/** Restores the contrast that pencil lacks and that thin strokes lose in downscaling. */
export async function darkenInk(image: Bitmap): Promise<Bitmap> {
  const { data } = image
  const { data: paper } = await blurBitmap(image, PAPER_BLUR_SIGMA)
  const darkness = new Uint8Array(Math.ceil(data.length / SAMPLE_STRIDE))
  for (let index = 0; index < darkness.length; index++) {
    darkness[index] = Math.max(0, paper[index * SAMPLE_STRIDE] - data[index * SAMPLE_STRIDE])
  }
  const [contrast] = getLevelQuantiles(darkness, [INK_QUANTILE])
  const extraGain = clamp(TARGET_CONTRAST / contrast, 1, MAX_GAIN) - 1
  if (extraGain === 0) return image
  const output = createBitmap(image, image.channelCount)
  for (let index = 0; index < data.length; index++) {
    output.data[index] = Math.max(
      0,
      data[index] - extraGain * Math.max(0, paper[index] - data[index]),
    )
  }
  return output
}
