import { sliceFrames } from "../decoding/lattice.ts"
import { poolReadings } from "../decoding/poolReadings.ts"
import { readText, type TextReading } from "../decoding/readings.ts"
import type { TextRegion } from "../detection/textRegion.ts"
import { getHeight, padBox } from "../geometry.ts"
import type { Bitmap } from "../image/bitmap.ts"
import type { Models } from "../inference/models.ts"
import { createLineFromText } from "../textLine.ts"
import type { TextLine } from "../types.ts"
import { cropLine, type CropSource } from "./cropLine.ts"
import { locateCharacters } from "./locateCharacters.ts"

// Margins around the ink are in line heights.
const MARGIN_X = 0.25
const MARGIN_Y = 0.1
const STRETCH = 1
const MIN_CLEAR_PROBABILITY = 0.95
const MAX_CLEAR_CORRECTION = 3

type Recognizers = Pick<Models, "recognize" | "recognizeWithStock">

function isClear(readings: TextReading[]): boolean {
  const [{ reading, probability }] = poolReadings([readings])
  return probability >= MIN_CLEAR_PROBABILITY && reading.correction <= MAX_CLEAR_CORRECTION
}

/** Runs the second recognizer only where the first leaves a doubt. */
async function recognizeCrop(crop: Bitmap, { recognize, recognizeWithStock }: Recognizers) {
  const output = await recognize(crop)
  const readings = readText(sliceFrames(output), "text")
  const otherViews = isClear(readings) ? [] : [await recognizeWithStock(crop)]
  const otherReadings = otherViews.map((view) => readText(sliceFrames(view), "text"))
  const [{ reading }] = poolReadings([readings, ...otherReadings])
  const frameScale = output.frameCount / reading.frameCount
  const emissions = reading.getEmissions().map((emission) => ({
    ...emission,
    frameStart: emission.frameStart * frameScale,
    frameEnd: emission.frameEnd * frameScale,
  }))
  return { frames: { ...output, otherViews }, emissions }
}

/** Recognizes the text of `region`. The result's text is empty when it holds none. */
export async function readLine(
  region: TextRegion,
  source: CropSource,
  recognizers: Recognizers,
): Promise<TextLine> {
  const height = getHeight(region.box)
  if (height <= 0) return createLineFromText("", region.box)
  const cropBox = padBox(region.box, MARGIN_X * height, MARGIN_Y * height)
  const crop = cropLine(source, { ...region, box: cropBox }, STRETCH)
  const { frames, emissions } = await recognizeCrop(crop, recognizers)
  const layout = { frameCount: frames.frameCount, cropBox, inkBox: region.box }
  const characters = locateCharacters(emissions, layout)
  return { ...region, text: characters.map(({ text }) => text).join(""), characters, frames }
}
