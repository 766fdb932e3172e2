import { sumBy } from "es-toolkit"
import {
  type Bitmap,
  convertToGray,
  getScaleForPixelCount,
  resizeBitmap,
  type Size,
} from "../image/bitmap.ts"
import type { Detector } from "../inference/models.ts"
import { getMedian } from "../statistics.ts"
import { computeTextMap } from "./computeTextMap.ts"
import { type Blob, getPrincipalAxis } from "./findBlobs.ts"
import { findTextCores, getCoreMargin, MIN_ELONGATION } from "./findTextRegions.ts"
import { measureStrokePitch } from "./measureStrokePitch.ts"

const SURVEY_PIXEL_COUNT = 150_000
const MAX_SURVEY_PIXEL_COUNT = 3_000_000
/** In survey pixels. With closer strokes, the detector takes a column of text for one line. */
const MIN_STROKE_PITCH = 2.6
/** Keeps the text of a long screenshot legible. */
const MIN_SHORT_SIDE = 256
/** With fewer lines than this, the text may have been too small, so the survey is repeated. */
const MIN_CORE_COUNT = 3
const RETRY_ZOOM = 3

/** A low-resolution detection pass. Every length is in the pixels of `map`. */
export interface Survey {
  gray: Bitmap
  map: Bitmap
  cores: Blob[]
  textHeight: number
  /** The median dy/dx of the horizontal lines. */
  slope: number
  isSideways: boolean
}

function getMaxScale(size: Size): number {
  return Math.min(1, getScaleForPixelCount(size, MAX_SURVEY_PIXEL_COUNT))
}

/** The lowest resolution at which the text stays detectable. */
function getSurveyScale(image: Bitmap): number {
  const legibleScale = Math.max(
    MIN_SHORT_SIDE / Math.min(image.width, image.height),
    MIN_STROKE_PITCH / measureStrokePitch(image),
  )
  return Math.max(
    getScaleForPixelCount(image, SURVEY_PIXEL_COUNT),
    Math.min(legibleScale, getMaxScale(image)),
  )
}

function summarizeTextMap(map: Bitmap, gray: Bitmap): Survey {
  const cores = findTextCores(map)
  const axes = cores.map(getPrincipalAxis)
  const elongated = axes.filter((axis) => axis.length >= MIN_ELONGATION * axis.thickness)
  const horizontal = elongated.filter((axis) => Math.abs(axis.angle) < Math.PI / 4)
  // Long lines count more often, so that fragments and specks do not lower the median.
  const heights = axes.flatMap(({ length, thickness }) =>
    new Array<number>(Math.ceil(length)).fill(thickness + 2 * getCoreMargin(length, thickness)),
  )
  const getTotalLength = (lines: typeof axes) => sumBy(lines, (axis) => axis.length)
  return {
    gray,
    map,
    cores,
    textHeight: getMedian(heights),
    slope: Math.tan(getMedian(horizontal.map((axis) => axis.angle))),
    isSideways: getTotalLength(horizontal) < getTotalLength(elongated) / 2,
  }
}

/** Finds the position, size and direction of the text in `image`. */
export async function surveyImage(image: Bitmap, detect: Detector): Promise<Survey> {
  const surveyAtScale = async (scale: number) => {
    const resized = await resizeBitmap(image, scale)
    return summarizeTextMap(await computeTextMap(resized, detect), convertToGray(resized))
  }
  const scale = getSurveyScale(image)
  const survey = await surveyAtScale(scale)
  if (survey.cores.length >= MIN_CORE_COUNT || scale >= getMaxScale(image)) return survey
  const retry = await surveyAtScale(Math.min(getMaxScale(image), RETRY_ZOOM * scale))
  return retry.cores.length > survey.cores.length ? retry : survey
}
