import { getHeight, getUnionBox, getWidth } from "../geometry.ts"
import {
  type Bitmap,
  convertToGray,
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
import { blendTextMaps } from "./blendTextMaps.ts"
import { computeTextMap } from "./computeTextMap.ts"
import { estimatePerspective } from "./estimatePerspective.ts"
import { extendRegions } from "./extendRegions.ts"
import { findTextRegions } from "./findTextRegions.ts"
import { joinRegions } from "./joinRegions.ts"
import type { Survey } from "./surveyImage.ts"
import type { TextRegion } from "./textRegion.ts"

const RASTER_TEXT_HEIGHT = 24
const MAX_RASTER_PIXELS = 4_000_000
/** The detector fragments larger handwriting, and merges neighbouring lines of smaller text. */
const DETECTION_TEXT_HEIGHT = 17
/** Narrower handwriting looks more like print, and its words stay in one line. */
const DETECTION_SQUEEZE = 0.8
/** The survey's map is ignored when its text is smaller than this. */
const MIN_SURVEY_TEXT_HEIGHT = 11
/** The page extends beyond the text by at most this share of the distance to the horizon. */
const MAX_HORIZON_SHARE = 0.125

interface PageFrame extends Size {
  /** Maps page coordinates to the pixels of the image. */
  toImage: Homography
}

interface DetectedPage extends PageFrame {
  raster: PageRaster & Bitmap
  regions: TextRegion[]
}

function createResizing(from: Size, to: Size): Homography {
  return createScaling(to.width / from.width, to.height / from.height)
}

function resizeRegions(regions: readonly TextRegion[], from: Size, to: Size): TextRegion[] {
  const slopeFactor = (to.height * from.width) / (from.height * to.width)
  return regions.map(({ box, slope }) => ({
    box: transformBox(createResizing(from, to), box),
    slope: slope * slopeFactor,
  }))
}

/** The frontal view at the image's resolution. */
function getPageFrame(image: Size, survey: Survey): PageFrame {
  const { map, cores } = survey
  const perspective = estimatePerspective(survey)
  const text = getUnionBox(cores.map((core) => core.box))
  const margin = MAX_HORIZON_SHARE / Math.hypot(perspective[6], perspective[7])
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
  const getScale = (textHeight: number) =>
    Math.min(
      getScaleForPixelCount(frame, MAX_RASTER_PIXELS),
      (textHeight / survey.textHeight) * (survey.map.width / image.width),
    )
  const scale = getScale(Math.max(RASTER_TEXT_HEIGHT, survey.textHeight))
  const rectify = (resized: Bitmap, size: Size, background?: number[]) => {
    const toResized = [createResizing(size, frame), frame.toImage, createResizing(image, resized)]
    return warpBitmap(resized, composeTransforms(...toResized), size, background)
  }
  const raster = rectify(await resizeBitmap(image, scale), scaleSize(frame, scale))
  const inputScale = getScale(DETECTION_TEXT_HEIGHT) / scale
  const input = await resizeBitmap(raster, DETECTION_SQUEEZE * inputScale, inputScale)
  const fineMap = await computeTextMap(input, detect)
  const map =
    survey.textHeight >= MIN_SURVEY_TEXT_HEIGHT
      ? blendTextMaps(fineMap, rectify(survey.map, fineMap, [0]))
      : fineMap
  const detected = resizeRegions(findTextRegions(map), map, raster)
  const refined = extendRegions(joinRegions(detected), convertToGray(raster))
  const regions = resizeRegions(refined, raster, frame)
  return { ...frame, raster: { ...raster, scale }, regions }
}
