import { groupBy, partition } from "es-toolkit"
import { getMedian, getQuantile } from "../../statistics.ts"
import type { Box } from "../../types.ts"
import type { ByDirection, Ruling } from "../types.ts"
import type { GrayRaster } from "./grayRaster.ts"

const MIN_PATTERN_LINE_COUNT = 7
const SPACING_TOLERANCE = 0.2
const MIN_REGULAR_SPACING_SHARE = 0.5
/** Squares are narrower than this many text heights, and table columns are wider. */
const MAX_SQUARE_SIZE = 2.4
/** A drawn ruling is at least this many times as dark as the paper's own lines. */
const MIN_DRAWN_CONTRAST_RATIO = 1.6
/** The paper's lines are at least this share of all traced length. */
const PATTERN_QUANTILE = 0.3
/** Lined paper goes on above or below the text for more lines than a table's frame has. */
const MIN_UNUSED_LINE_COUNT = 3
const MAX_MARGIN_LINE_COUNT = 2

function getMaxPatternContrast(rulings: Ruling[]): number {
  const contrasts = rulings.flatMap(({ points, contrast }) => points.map(() => contrast))
  return MIN_DRAWN_CONTRAST_RATIO * getQuantile(contrasts, PATTERN_QUANTILE)
}

/** The distance along `axis` between evenly spaced `rulings`, or Infinity if they are not. */
function getRegularSpacing(rulings: Ruling[], axis: "x" | "y"): number {
  if (rulings.length < MIN_PATTERN_LINE_COUNT) return Infinity
  const lengthAxis = axis === "x" ? "y" : "x"
  const points = rulings.flatMap((ruling) => ruling.points)
  const spacings = Object.values(groupBy(points, (point) => Math.round(point[lengthAxis]))).flatMap(
    (strip) => {
      const positions = strip.map((point) => point[axis]).sort((first, second) => first - second)
      return positions.slice(1).map((position, index) => position - positions[index])
    },
  )
  const spacing = getMedian(spacings)
  const regularCount = spacings.filter(
    (value) => Math.abs(value - spacing) < SPACING_TOLERANCE * spacing,
  ).length
  return regularCount > MIN_REGULAR_SPACING_SHARE * spacings.length ? spacing : Infinity
}

/** Removes the printed lines of squared and lined paper, which say nothing about the table. */
export function removePaperPattern(
  { horizontal, vertical }: ByDirection<Ruling[]>,
  { textHeight, scale }: GrayRaster,
  textRegion: Box,
): ByDirection<Ruling[]> {
  const isSquared = getRegularSpacing(vertical, "x") * scale < MAX_SQUARE_SIZE * textHeight
  const maxContrast = getMaxPatternContrast(isSquared ? vertical : horizontal)
  const isDrawn = (ruling: Ruling) => ruling.contrast > maxContrast
  const [drawn, faint] = partition(horizontal, isDrawn)
  if (isSquared) return { horizontal: drawn, vertical: vertical.filter(isDrawn) }

  const unusedLines = faint.filter(({ points }) =>
    points.every(({ y }) => y < textRegion.top || y > textRegion.bottom),
  )
  const isLined =
    unusedLines.length >= MIN_UNUSED_LINE_COUNT && Number.isFinite(getRegularSpacing(faint, "y"))
  // The empty rows of a form or a spreadsheet look alike, but have column rulings as faint.
  const hasFaintColumns =
    vertical.filter((ruling) => !isDrawn(ruling)).length > MAX_MARGIN_LINE_COUNT
  return { horizontal: isLined && !hasFaintColumns ? drawn : horizontal, vertical }
}
