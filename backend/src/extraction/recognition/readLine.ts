import { decodeGreedily } from "../decoding/ctc.ts"
import { sliceFrames } from "../decoding/lattice.ts"
import { decodeLine } from "../decoding/decodeLine.ts"
import type { TextRegion } from "../detection/findTextRegions.ts"
import { getHeight, getWidth, padBox } from "../geometry.ts"
import type { Recognizer } from "../inference/models.ts"
import { createLineFromText, replaceCharacters } from "../textLine.ts"
import type { TextLine } from "../types.ts"
import { locateCharacters } from "./locateCharacters.ts"
import { cropLine, type CropSource } from "./cropLine.ts"

/** Margins around the ink, in line heights. */
const MARGIN_X = 0.25
const MARGIN_Y = 0.1

/** Recognizes the text of `region`. The result's text is empty when it holds none. */
export async function readLine(
  region: TextRegion,
  source: CropSource,
  recognize: Recognizer,
): Promise<TextLine> {
  const height = getHeight(region.box)
  if (height <= 0) return createLineFromText("", region.box)
  const box = padBox(region.box, MARGIN_X * height, MARGIN_Y * height)
  const output = await recognize(cropLine(source, { ...region, box }, 1))
  const frames = { ...output, originX: box.left, frameWidth: getWidth(box) / output.frameCount }
  const layout = { ...region.box, height, frameStart: 0, frameEnd: frames.frameCount }
  const characters = locateCharacters(decodeGreedily(sliceFrames(frames)), frames, layout)
  const line = replaceCharacters({ ...region, text: "", characters: [], frames }, characters)
  return decodeLine(line, "text")
}
