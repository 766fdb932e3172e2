import { sumBy } from "es-toolkit"
import type { TextRegion } from "../detection/textRegion.ts"
import { getCenterX, getHeight, getWidth } from "../geometry.ts"
import type { Recognizer } from "../inference/models.ts"
import { getMean } from "../statistics.ts"
import { sliceLineByX } from "../textLine.ts"
import type { Box, PageRaster, TextLine } from "../types.ts"
import { cropLine, type CropSource } from "./cropLine.ts"
import { readOutput } from "./readLine.ts"
import { measureContrast } from "./showThrough.ts"

const SAMPLE_COUNT = 5
/** In line heights. */
const MAX_SAMPLE_WIDTH = 6
/** Upside-down print reaches a mean probability of 0.85. */
const LEGIBLE_PROBABILITY = 0.93
const MIN_LEGIBLE_LENGTH = 20
/** Most pages are upright, so the turned reading must be clearly better. */
const MIN_TURNED_ADVANTAGE = 1.15

/** The regions that show the orientation best: long, and too dark to be show-through. */
export function chooseOrientationSample(
  regions: readonly TextRegion[],
  raster: PageRaster,
): TextRegion[] {
  return regions
    .map((region) => ({
      region,
      weight: getWidth(region.box) * measureContrast(raster, region.box) ** 2,
    }))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, SAMPLE_COUNT)
    .map(({ region }) => region)
}

function getMiddleBox(box: Box): Box {
  const radius = Math.min(getWidth(box), MAX_SAMPLE_WIDTH * getHeight(box)) / 2
  return { ...box, left: getCenterX(box) - radius, right: getCenterX(box) + radius }
}

/** Roughly the number of clearly read characters. */
function getLegibility(characters: readonly { probability: number }[]): number {
  return sumBy(characters, ({ probability }) => probability ** 4)
}

/** Whether the sample `lines` are more legible after a half turn. */
export async function isUpsideDown(
  lines: readonly TextLine[],
  source: CropSource,
  recognize: Recognizer,
): Promise<boolean> {
  // Digits are no evidence, since 0, 1, 6, 8 and 9 read as well upside down.
  const letters = lines.flatMap((line) => line.characters).filter(({ text }) => /\p{L}/u.test(text))
  const meanProbability = getMean(letters.map((letter) => letter.probability))
  if (letters.length >= MIN_LEGIBLE_LENGTH && meanProbability >= LEGIBLE_PROBABILITY) return false
  let upright = 0
  let turned = 0
  for (const line of lines) {
    const box = getMiddleBox(line.box)
    const crop = cropLine(source, { box, slope: line.slope ?? 0 }, 1)
    const output = await recognize({ ...crop, data: crop.data.toReversed() })
    upright += getLegibility(sliceLineByX(line, box.left, box.right).characters)
    turned += getLegibility(readOutput(output)[0].getEmissions())
  }
  return turned > MIN_TURNED_ADVANTAGE * upright
}
