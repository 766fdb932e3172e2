import { getGreedyLogLikelihood } from "../decoding/ctc.ts"
import { decodeLine } from "../decoding/decodeLine.ts"
import { mergeSymbols, sliceFrames } from "../decoding/lattice.ts"
import { mapAlphanumericSymbols } from "../decoding/symbolMaps.ts"
import type { TextRegion } from "../detection/textRegion.ts"
import { getHeight, getWidth, padBox } from "../geometry.ts"
import type { Recognizer } from "../inference/models.ts"
import { createLineFromText } from "../textLine.ts"
import type { FrameProbabilities, TextLine } from "../types.ts"
import { cropLine, type CropSource } from "./cropLine.ts"
import { createLineFromOutput } from "./locateCharacters.ts"

// Margins around the ink are in line heights.
const MARGIN_X = 0.25
const FIRST_MARGIN_Y = 0.1
const FIRST_STRETCH = 1
const SECOND_MARGIN_Y = 0.25
const SECOND_STRETCH = 1.4
/** A line whose letters and digits are less probable than this is read from a second crop too. */
const CLEAR_LINE_PROBABILITY = 0

function isClear(output: FrameProbabilities): boolean {
  const lattice = mergeSymbols(sliceFrames(output), mapAlphanumericSymbols)
  return Math.exp(getGreedyLogLikelihood(lattice)) >= CLEAR_LINE_PROBABILITY
}

/** Recognizes the text of `region`. The result's text is empty when it holds none. */
export async function readLine(
  region: TextRegion,
  source: CropSource,
  recognize: Recognizer,
): Promise<TextLine> {
  const height = getHeight(region.box)
  if (height <= 0) return createLineFromText("", region.box)
  const box = padBox(region.box, MARGIN_X * height, 0)
  const readCrop = (marginY: number, stretch: number) =>
    recognize(cropLine(source, { ...region, box: padBox(box, 0, marginY * height) }, stretch))
  const output = await readCrop(FIRST_MARGIN_Y, FIRST_STRETCH)
  const otherViews = isClear(output) ? [] : [await readCrop(SECOND_MARGIN_Y, SECOND_STRETCH)]
  const frameWidth = getWidth(box) / output.frameCount
  const frames = { ...output, originX: box.left, frameWidth, otherViews }
  return { ...decodeLine(createLineFromOutput(region, frames), "text"), box: region.box }
}
