import { sliceFrames } from "../decoding/lattice.ts"
import { poolReadings } from "../decoding/poolReadings.ts"
import { readText, type TextReading } from "../decoding/readings.ts"
import type { TextRegion } from "../detection/textRegion.ts"
import { getHeight, padBox } from "../geometry.ts"
import type { Bitmap } from "../image/bitmap.ts"
import type { Models } from "../inference/models.ts"
import { clamp } from "../statistics.ts"
import { createLineFromText } from "../textLine.ts"
import type { FrameProbabilities, TextLine } from "../types.ts"
import { cropLine, type CropSource } from "./cropLine.ts"
import { locateCharacters } from "./locateCharacters.ts"

// Margins around the ink are in line heights.
const MARGIN_X = 0.25
const MARGIN_Y = 0.04
/** In pixels of the crop. The recognizers drop characters that are much narrower. */
const TARGET_CHARACTER_WIDTH = 22
const MIN_STRETCH = 0.9
const MAX_STRETCH = 1.6
/** In pixels. The stock recognizer improves the reading of smaller text, and worsens handwriting. */
const TINY_TEXT_HEIGHT = 14

type Recognizers = Pick<Models, "recognize" | "recognizeWithStock">

/** The readings of a whole line of unknown kind, best first. */
export function readOutput(output: FrameProbabilities): TextReading[] {
  return readText(sliceFrames(output), "text")
}

function getStretch({ width }: Bitmap, { key }: TextReading): number {
  return clamp((TARGET_CHARACTER_WIDTH * (key.length + 1)) / width, MIN_STRETCH, MAX_STRETCH)
}

async function recognizeCrop(
  getCrop: (stretch: number) => Bitmap,
  height: number,
  { recognize, recognizeWithStock }: Recognizers,
) {
  const crop = getCrop(1)
  const output = await recognize(crop)
  const readings = readOutput(output)
  const otherViews =
    height < TINY_TEXT_HEIGHT
      ? [await recognizeWithStock(getCrop(getStretch(crop, readings[0])))]
      : []
  const otherReadings = otherViews.map(readOutput)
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
  const getCrop = (stretch: number) => cropLine(source, { ...region, box: cropBox }, stretch)
  const { frames, emissions } = await recognizeCrop(getCrop, height, recognizers)
  const layout = { frameCount: frames.frameCount, cropBox, inkBox: region.box }
  const characters = locateCharacters(emissions, layout)
  return { ...region, text: characters.map(({ text }) => text).join(""), characters, frames }
}
