import { getCenterX, getCenterY, getUnionBox, padBox } from "../geometry.ts"
import { composeTransforms, createTranslation, type Homography } from "../image/homography.ts"
import type { Box, Point } from "../types.ts"
import { findEdgePoints } from "./findEdgePoints.ts"
import { fitLineFamily, type LineFamily } from "./fitLineFamily.ts"
import type { Survey } from "./surveyImage.ts"

const ROW_SLOPE_RANGE = 0.08
const COLUMN_SLOPE_RANGE = 0.15
const EDGE_TOLERANCE = 1
/** In text heights: how far around the text rulings and paper edges count as evidence. */
const CONTEXT_MARGIN = 2
/** In text heights: how ragged the aligned side of a column may be. */
const ALIGNMENT_TOLERANCE = 0.25
const MIN_RULING_CONTRAST = 2.5
const MIN_RULING_POINT_COUNT = 100
const MIN_ALIGNMENT_CONTRAST = 1.5
const MIN_ALIGNED_CORE_COUNT = 12

function centerPoints(points: readonly Point[], box: Box): Point[] {
  return points.map(({ x, y }) => ({ x: x - getCenterX(box), y: y - getCenterY(box) }))
}

function isNearText({ map, textHeight }: Survey, { x, y }: Point): boolean {
  return [-0.4, -0.2, 0, 0.2, 0.4].some(
    (offset) => map.data[Math.floor(y + offset * textHeight) * map.width + Math.floor(x)] > 0,
  )
}

/**
 * The page's vertical lines, with x and y swapped: from rulings and paper edges, else from aligned
 * text, else perpendicular to the rows. Strokes are excluded because handwriting is slanted.
 */
function fitColumns(survey: Survey, extent: Box, rowSlope: number): LineFamily {
  const fitPoints = (points: Point[], tolerance: number) =>
    fitLineFamily(
      centerPoints(points, extent).map(({ x, y }) => ({ x: y, y: x })),
      { initialSlope: -rowSlope, slopeRange: COLUMN_SLOPE_RANGE, tolerance },
    )
  const edges = findEdgePoints(survey.gray, extent, "vertical").filter(
    (edge) => !isNearText(survey, edge),
  )
  if (edges.length >= MIN_RULING_POINT_COUNT) {
    const rulings = fitPoints(edges, EDGE_TOLERANCE)
    if (rulings.contrast >= MIN_RULING_CONTRAST) return rulings
  }
  // Exactly level rows mean a screenshot, whose ragged text may align by chance.
  if (rowSlope !== 0 && survey.cores.length >= MIN_ALIGNED_CORE_COUNT) {
    const lineEnds = survey.cores.flatMap(({ box, center }) =>
      [box.left, box.right].map((x) => ({ x, y: center.y + rowSlope * (x - center.x) })),
    )
    const margins = fitPoints(lineEnds, ALIGNMENT_TOLERANCE * survey.textHeight)
    if (margins.contrast >= MIN_ALIGNMENT_CONTRAST) return margins
  }
  return { slope: -rowSlope, divergence: 0 }
}

/**
 * The transform from a frontal view of the page, with its origin at the centre of the text, to the
 * pixels of the survey.
 */
export function estimatePerspective(survey: Survey): Homography {
  const textBox = getUnionBox(survey.cores.map((core) => core.box))
  const extent = padBox(textBox, CONTEXT_MARGIN * survey.textHeight)
  const rowEdges = findEdgePoints(survey.gray, padBox(textBox, survey.textHeight), "horizontal")
  const rows = fitLineFamily(centerPoints(rowEdges, extent), {
    initialSlope: survey.slope,
    slopeRange: ROW_SLOPE_RANGE,
    tolerance: EDGE_TOLERANCE,
  })
  const columns = fitColumns(survey, extent, rows.slope)
  // The first two matrix columns are the two vanishing points, scaled to keep lengths at the origin.
  const [xx, yx, wx] = getVanishingPoint(rows)
  const [yy, xy, wy] = getVanishingPoint(columns)
  const toCenter = createTranslation(getCenterX(extent), getCenterY(extent))
  return composeTransforms([xx, xy, 0, yx, yy, 0, wx, wy, 1], toCenter)
}

function getVanishingPoint({ slope, divergence }: LineFamily): number[] {
  return [1, slope, -divergence].map((coordinate) => coordinate / Math.hypot(1, slope))
}
