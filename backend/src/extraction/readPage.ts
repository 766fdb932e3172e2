import { detectText } from "./detection/detectText.ts"
import type { TextRegion } from "./detection/textRegion.ts"
import { type Survey, surveyImage } from "./detection/surveyImage.ts"
import { ExtractionError } from "./extractionError.ts"
import { getCenterY } from "./geometry.ts"
import { type Bitmap, convertToGray, getBackgroundColor, rotateBitmap } from "./image/bitmap.ts"
import { decodeImage } from "./image/decodeImage.ts"
import { transformBox } from "./image/homography.ts"
import type { Models } from "./inference/models.ts"
import { isUpsideDown } from "./recognition/orientation.ts"
import { readLine } from "./recognition/readLine.ts"
import { createSourceBox } from "./sourceBox.ts"
import type { Page, Rotation, TextLine } from "./types.ts"

async function locateText(stored: Bitmap, rotation: Rotation, models: Models, known?: Survey) {
  const image = await rotateBitmap(stored, rotation)
  const survey = known ?? (await surveyImage(image, models.detect))
  if (survey.cores.length === 0) throw new ExtractionError("no_text_found", "Image has no text")
  const page = await detectText(image, survey, models.detect)
  const gray = convertToGray(image)
  const source = { gray, background: getBackgroundColor(gray), toImage: page.toImage }
  return { ...page, source, rotation }
}

/** Starts again from the turned pixels, so that every orientation gives the same result. */
async function locateUprightText(stored: Bitmap, models: Models) {
  const survey = await surveyImage(stored, models.detect)
  const text = survey.isSideways
    ? await locateText(stored, 90, models)
    : await locateText(stored, 0, models, survey)
  if (!(await isUpsideDown(text.regions, text.source, models.recognize))) return text
  return locateText(stored, survey.isSideways ? 270 : 180, models)
}

/** Decodes an image file, then detects and recognizes its text lines. */
export async function readPage(image: Buffer, models: Models, imageIndex = 0): Promise<Page> {
  const text = await locateUprightText(await decodeImage(image), models)
  const { width, height, raster, source, rotation } = text
  const readLines = async (regions: readonly TextRegion[]) => {
    const lines: TextLine[] = []
    for (const region of regions) lines.push(await readLine(region, source, models.recognize))
    return lines
  }
  const lines = (await readLines(text.regions))
    .filter((line) => line.text !== "")
    .sort((first, second) => getCenterY(first.box) - getCenterY(second.box))
  return {
    width,
    height,
    lines,
    raster,
    readRegions: (boxes) => readLines(boxes.map((box) => ({ box, slope: 0 }))),
    getSourceBox: (box) =>
      createSourceBox(transformBox(source.toImage, box), source.gray, { imageIndex, rotation }),
  }
}
