import { getMedian, getQuantile } from "../../statistics.ts"
import type { ByDirection, Ruling } from "../types.ts"

const MIN_PATTERN_LINE_COUNT = 8
/** Squares are narrower than this many text heights, and table columns are wider. */
const MAX_SQUARE_SIZE = 2.4
/** A drawn ruling is at least this many times as dark as the paper's own lines. */
const MIN_DRAWN_CONTRAST_RATIO = 1.6
/** Fewer dark lines among faint ones are only a frame and a header rule. */
const MIN_DRAWN_ROW_RULING_COUNT = 4
/** The paper's lines are at least this share of all traced length. */
const PATTERN_QUANTILE = 0.35

function getPatternContrast(rulings: Ruling[]): number {
  const contrasts = rulings.flatMap(({ points, contrast }) => points.map(() => contrast))
  return getQuantile(contrasts, PATTERN_QUANTILE)
}

function isSquaredPaper(verticalRulings: Ruling[], textHeight: number): boolean {
  if (verticalRulings.length < MIN_PATTERN_LINE_COUNT) return false
  const points = verticalRulings
    .flatMap((ruling) => ruling.points)
    .sort((first, second) => first.y - second.y || first.x - second.x)
  const spacings = points.flatMap(({ x, y }, index) =>
    index > 0 && points[index - 1].y === y ? x - points[index - 1].x : [],
  )
  return spacings.length > 0 && getMedian(spacings) < MAX_SQUARE_SIZE * textHeight
}

/** Removes the lines of squared paper, and those of lined paper that has rows drawn over it. */
export function removePaperPattern(
  { horizontal, vertical }: ByDirection<Ruling[]>,
  textHeight: number,
): ByDirection<Ruling[]> {
  const isSquared = isSquaredPaper(vertical, textHeight)
  const minContrast =
    MIN_DRAWN_CONTRAST_RATIO * getPatternContrast(isSquared ? vertical : horizontal)
  const isDrawn = (ruling: Ruling) => ruling.contrast > minContrast
  const drawnHorizontal = horizontal.filter(isDrawn)
  if (isSquared) return { horizontal: drawnHorizontal, vertical: vertical.filter(isDrawn) }
  const hasDrawnRows =
    horizontal.length >= MIN_PATTERN_LINE_COUNT &&
    drawnHorizontal.length >= MIN_DRAWN_ROW_RULING_COUNT
  return { horizontal: hasDrawnRows ? drawnHorizontal : horizontal, vertical }
}
