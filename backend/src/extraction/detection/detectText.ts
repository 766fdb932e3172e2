import { getHeight, getUnionBox, getWidth } from "../geometry.ts"
import {
  type Bitmap,
  getScaleForPixelCount,
  resizeBitmap,
  scaleSize,
  type Size,
} from "../image/bitmap.ts"
import {
  composeTransforms,
  createScaling,
  createTranslation,
  type Homography,
  invertTransform,
  transformBox,
} from "../image/homography.ts"
import { warpBitmap } from "../image/warpBitmap.ts"
import type { Detector } from "../inference/models.ts"
import type { PageRaster } from "../types.ts"
import { computeTextMap } from "./computeTextMap.ts"
import { estimatePerspective } from "./estimatePerspective.ts"
import { findTextRegions, type TextRegion } from "./findTextRegions.ts"
import type { Survey } from "./surveyImage.ts"

const RASTER_TEXT_HEIGHT = 24
const MAX_RASTER_PIXELS = 4_000_000
/** Smaller text than this, in survey pixels, is detected again on the raster. */
const MIN_SURVEY_TEXT_HEIGHT = 14

interface PageFrame extends Size {
  /** Maps page coordinates to the pixels of the image. */
  toImage: Homography
}

export interface DetectedPage extends PageFrame {
  raster: PageRaster & Bitmap
  regions: TextRegion[]
}

function createResizing(from: Size, to: Size): Homography {
  return createScaling(to.width / from.width, to.height / from.height)
}

/** The frontal view at the image's resolution. In perspective, it ends well before the horizon. */
function getPageFrame(image: Size, survey: Survey): PageFrame {
  const { map, cores } = survey
  const perspective = estimatePerspective(survey)
  const text = getUnionBox(cores.map((core) => core.box))
  const margin = 1 / (8 * Math.hypot(perspective[6], perspective[7]))
  const visibleBox = {
    left: Math.max(0, text.left - margin),
    top: Math.max(0, text.top - margin),
    right: Math.min(map.width, text.right + margin),
    bottom: Math.min(map.height, text.bottom + margin),
  }
  const toSurvey = composeTransforms(createResizing(image, map), perspective)
  const bounds = transformBox(invertTransform(toSurvey), visibleBox)
  const toBounds = createTranslation(bounds.left, bounds.top)
  return {
    width: Math.round(getWidth(bounds)),
    height: Math.round(getHeight(bounds)),
    toImage: composeTransforms(toBounds, toSurvey, createResizing(map, image)),
  }
}

/** Rectifies the upright RGB `image` and locates its text lines. `survey` must have found text. */
export async function detectText(
  image: Bitmap,
  survey: Survey,
  detect: Detector,
): Promise<DetectedPage> {
  const frame = getPageFrame(image, survey)
  const zoom = Math.max(1, RASTER_TEXT_HEIGHT / survey.textHeight)
  const maxScale = getScaleForPixelCount(frame, MAX_RASTER_PIXELS)
  const scale = Math.min(maxScale, (zoom * survey.map.width) / image.width)
  const toPage = createScaling(1 / scale)
  const rectify = (resized: Bitmap, background?: number[]) => {
    const toResized = composeTransforms(toPage, frame.toImage, createResizing(image, resized))
    return warpBitmap(resized, toResized, scaleSize(frame, scale), background)
  }
  const raster = rectify(await resizeBitmap(image, scale))
  const map =
    survey.textHeight >= MIN_SURVEY_TEXT_HEIGHT
      ? rectify(survey.map, [0])
      : await computeTextMap(raster, detect)
  const regions = findTextRegions(map).map((region) => ({
    ...region,
    box: transformBox(toPage, region.box),
  }))
  return { ...frame, raster: { ...raster, scale }, regions }
}
