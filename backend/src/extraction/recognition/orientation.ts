import { sumBy } from "es-toolkit"
import { decodeGreedily } from "../decoding/ctc.ts"
import { sliceFrames } from "../decoding/lattice.ts"
import type { TextRegion } from "../detection/textRegion.ts"
import { getCenterX, getHeight, getWidth } from "../geometry.ts"
import type { Bitmap } from "../image/bitmap.ts"
import type { Recognizer } from "../inference/models.ts"
import { getMean } from "../statistics.ts"
import { cropLine, type CropSource } from "./cropLine.ts"

const SAMPLE_COUNT = 4
/** In line heights. */
const MAX_SAMPLE_WIDTH = 5
const LEGIBLE_PROBABILITY = 0.93
const MIN_LEGIBLE_LENGTH = 12

function shortenRegion({ box, slope }: TextRegion): TextRegion {
  const radius = Math.min(getWidth(box), MAX_SAMPLE_WIDTH * getHeight(box)) / 2
  return { box: { ...box, left: getCenterX(box) - radius, right: getCenterX(box) + radius }, slope }
}

async function getCharacterProbabilities(crops: Bitmap[], recognize: Recognizer) {
  const outputs = await Promise.all(crops.map(recognize))
  return outputs
    .flatMap((output) => decodeGreedily(sliceFrames(output)))
    .map((emission) => emission.probability)
}

/** Whether the widest lines are more legible after a half turn. */
export async function isUpsideDown(
  regions: readonly TextRegion[],
  source: CropSource,
  recognize: Recognizer,
): Promise<boolean> {
  const crops = regions
    .toSorted((first, second) => getWidth(second.box) - getWidth(first.box))
    .slice(0, SAMPLE_COUNT)
    .map((region) => cropLine(source, shortenRegion(region), 1))
  const upright = await getCharacterProbabilities(crops, recognize)
  if (upright.length >= MIN_LEGIBLE_LENGTH && getMean(upright) >= LEGIBLE_PROBABILITY) return false
  const turnedCrops = crops.map((crop) => ({ ...crop, data: crop.data.toReversed() }))
  const turned = await getCharacterProbabilities(turnedCrops, recognize)
  const getLegibility = (probabilities: number[]) => sumBy(probabilities, (value) => value ** 4)
  return getLegibility(turned) > 1.2 * getLegibility(upright)
}
