import { groupBy } from "es-toolkit"
import { getHeight, padBox } from "../../geometry.ts"
import { getMedian, getQuantile } from "../../statistics.ts"
import type { Box } from "../../types.ts"
import type { ByDirection, Ruling } from "../types.ts"

const MIN_PATTERN_LINE_COUNT = 7
const SPACING_TOLERANCE = 0.2
const MIN_REGULAR_SPACING_SHARE = 0.5
/** Squares are narrower than this many text heights, and table columns are wider. */
const MAX_SQUARE_SIZE = 2.4
/** A drawn ruling is at least this many times as dark as the paper's own lines. */
const MIN_DRAWN_CONTRAST_RATIO = 1.6
/** The paper's lines are at least this share of all traced length. */
const PATTERN_QUANTILE = 0.3
/** Lined paper goes on beyond this many text heights from the text, and a table's frame does not. */
const MAX_FRAME_DISTANCE = 0.9
const MIN_DRAWN_ROW_RULING_COUNT = 3
/** In points of a ruling, each about 0.4 text heights long. */
const SMOOTHING_RADIUS = 3
const MIN_DRAWN_LENGTH = 7
const MAX_MARGIN_LINE_COUNT = 2

function getContrast(ruling: Ruling): number {
  return getMedian(ruling.map(({ contrast }) => contrast))
}

function getMaxPatternContrast(rulings: Ruling[]): number {
  const contrasts = rulings.flatMap((ruling) =>
    Array<number>(ruling.length).fill(getContrast(ruling)),
  )
  return MIN_DRAWN_CONTRAST_RATIO * getQuantile(contrasts, PATTERN_QUANTILE)
}

/** The distance along `axis` between evenly spaced `rulings`, or Infinity if they are not. */
function getRegularSpacing(rulings: Ruling[], axis: "x" | "y"): number {
  if (rulings.length < MIN_PATTERN_LINE_COUNT) return Infinity
  const lengthAxis = axis === "x" ? "y" : "x"
  const points = rulings.flat()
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

/** The stretches of `ruling` that a pen has darkened. People draw along the paper's own lines. */
function findDrawnParts(ruling: Ruling, maxPatternContrast: number): Ruling[] {
  const parts: Ruling[] = [[]]
  ruling.forEach((point, index) => {
    const nearPoints = ruling.slice(
      Math.max(0, index - SMOOTHING_RADIUS),
      index + SMOOTHING_RADIUS + 1,
    )
    const darkPoints = nearPoints.filter(({ contrast }) => contrast > maxPatternContrast)
    if (2 * darkPoints.length > nearPoints.length) parts[parts.length - 1].push(point)
    else parts.push([])
  })
  return parts.filter((part) => part.length >= MIN_DRAWN_LENGTH)
}

/** Removes the printed lines of squared and lined paper, which say nothing about the table. */
export function removePaperPattern(
  { horizontal, vertical }: ByDirection<Ruling[]>,
  textRegion: Box,
  textHeight: number,
): ByDirection<Ruling[]> {
  const isSquared = getRegularSpacing(vertical, "x") < MAX_SQUARE_SIZE * textHeight
  const maxContrast = getMaxPatternContrast(isSquared ? vertical : horizontal)
  const selectDrawn = (rulings: Ruling[]) =>
    rulings.flatMap((ruling) => findDrawnParts(ruling, maxContrast))
  const drawn = selectDrawn(horizontal)
  if (isSquared) return { horizontal: drawn, vertical: selectDrawn(vertical) }

  const frame = padBox(textRegion, MAX_FRAME_DISTANCE * textHeight)
  const hasUnusedLines = horizontal.some((ruling) =>
    ruling.every(({ y }) => y < frame.top || y > frame.bottom),
  )
  // The empty rows of a form or a spreadsheet look alike, but have column rulings as faint.
  const faintVertical = vertical.filter(
    (ruling) =>
      getContrast(ruling) <= maxContrast &&
      2 * (ruling[ruling.length - 1].y - ruling[0].y) > getHeight(textRegion),
  )
  const isLined =
    (hasUnusedLines || drawn.length >= MIN_DRAWN_ROW_RULING_COUNT) &&
    faintVertical.length <= MAX_MARGIN_LINE_COUNT &&
    Number.isFinite(getRegularSpacing(horizontal, "y"))
  return { horizontal: isLined ? drawn : horizontal, vertical }
}
