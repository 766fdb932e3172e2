import { memoize } from "es-toolkit"
import { detectText } from "./detection/detectText.ts"
import type { TextRegion } from "./detection/textRegion.ts"
import { type Survey, surveyImage } from "./detection/surveyImage.ts"
import { ExtractionError } from "./extractionError.ts"
import { getCenterY } from "./geometry.ts"
import { type Bitmap, convertToGray, getBackgroundColor, rotateBitmap } from "./image/bitmap.ts"
import { decodeImage } from "./image/decodeImage.ts"
import { transformBox } from "./image/homography.ts"
import type { Models } from "./inference/models.ts"
import { chooseOrientationSample, isUpsideDown } from "./recognition/orientation.ts"
import { readLine } from "./recognition/readLine.ts"
import { removeShowThrough } from "./recognition/showThrough.ts"
import { createSourceBox } from "./sourceBox.ts"
import type { Page, Rotation, TextLine } from "./types.ts"

async function locateText(stored: Bitmap, rotation: Rotation, models: Models, known?: Survey) {
  const image = await rotateBitmap(stored, rotation)
  const survey = known ?? (await surveyImage(image, models.detect))
  if (survey.cores.length === 0) throw new ExtractionError("no_text_found", "Image has no text")
  // The conversion overlaps with detection's resampling, which runs on libvips' threads.
  const detection = detectText(image, survey, models.detect)
  const gray = convertToGray(image)
  const page = await detection
  const source = { gray, background: getBackgroundColor(gray), toImage: page.toImage }
  // Memoized, so that the orientation sample is recognized only once.
  const readRegion = memoize((region: TextRegion) => readLine(region, source, models))
  const readLines = async (regions: readonly TextRegion[]) => {
    const lines: TextLine[] = []
    for (const region of regions) lines.push(await readRegion(region))
    return lines
  }
  return { ...page, source, rotation, readLines }
}

/** Starts again from the turned pixels, so that every orientation gives the same result. */
async function locateUprightText(stored: Bitmap, models: Models) {
  const survey = await surveyImage(stored, models.detect)
  const text = survey.isSideways
    ? await locateText(stored, 90, models)
    : await locateText(stored, 0, models, survey)
  const sample = await text.readLines(chooseOrientationSample(text.regions, text.raster))
  if (!(await isUpsideDown(sample, text.source, models.recognize))) return text
  return locateText(stored, survey.isSideways ? 270 : 180, models)
}

/** Decodes an image file, then detects and recognizes its text lines. */
export async function readPage(image: Buffer, models: Models, imageIndex = 0): Promise<Page> {
  const text = await locateUprightText(await decodeImage(image), models)
  const { width, height, raster, source, rotation, readLines } = text
  const lines = (await readLines(text.regions))
    .filter((line) => line.text !== "")
    .sort((first, second) => getCenterY(first.box) - getCenterY(second.box))
  return {
    width,
    height,
    lines: removeShowThrough({ lines, raster }),
    raster,
    readRegions: (boxes) => readLines(boxes.map((box) => ({ box, slope: 0 }))),
    getSourceBox: (box) =>
      createSourceBox(transformBox(source.toImage, box), source.gray, { imageIndex, rotation }),
  }
}
