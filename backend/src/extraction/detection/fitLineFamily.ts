import { memoize, range } from "es-toolkit"
import { getMedian } from "../statistics.ts"
import type { Point } from "../types.ts"

/** The lines y = slope * x + intercept * (1 + divergence * x), which share a vanishing point. */
export interface LineFamily {
  slope: number
  divergence: number
}

interface SearchOptions {
  initialSlope: number
  /** The largest deviation from `initialSlope`. */
  slopeRange: number
  /** How far a point may lie from its line. */
  tolerance: number
}

/** The spacing of the lines may change by this fraction between the centre and either end. */
const MAX_SPACING_CHANGE = 0.2
const COARSE_STEP_COUNT = 10
const FINE_STEP_COUNT = 2
const REFINEMENT_COUNT = 3
/** A simpler family (axis-aligned, then parallel) wins when it has this share of the best score. */
const SIMPLICITY_SHARE = 0.8

/** Projects the points along the family; the sharper the histogram, the higher the score. */
function createScorer(points: readonly Point[], radius: number) {
  const xs = Float64Array.from(points.map((point) => point.x))
  const ys = Float64Array.from(points.map((point) => point.y))
  const getHistogram = memoize((binCount: number) => new Float64Array(binCount))
  return ({ slope, divergence }: LineFamily, binSize: number) => {
    const centerBin = Math.ceil((2 * radius) / binSize) + 2
    const histogram = getHistogram(2 * centerBin).fill(0)
    for (let index = 0; index < xs.length; index++) {
      const x = xs[index]
      const position = centerBin + (ys[index] - slope * x) / ((1 + divergence * x) * binSize)
      const bin = position | 0
      histogram[bin] += bin + 1 - position
      histogram[bin + 1] += position - bin
    }
    let score = 0
    for (let bin = 3; bin < histogram.length; bin++) {
      const difference =
        histogram[bin] + histogram[bin - 1] - histogram[bin - 2] - histogram[bin - 3]
      score += difference * difference
    }
    return score
  }
}

function createGrid(center: LineFamily, step: LineFamily, stepCount: number): LineFamily[] {
  const offsets = range(-stepCount, stepCount + 1)
  return offsets.flatMap((slopeOffset) =>
    (step.divergence === 0 ? [0] : offsets).map((divergenceOffset) => ({
      slope: center.slope + slopeOffset * step.slope,
      divergence: center.divergence + divergenceOffset * step.divergence,
    })),
  )
}

/**
 * Finds the family on whose lines `points`, centred on the origin, are best aligned. `contrast`
 * is its score relative to an arbitrary family: near 1 when the points form no lines.
 */
export function fitLineFamily(
  points: readonly Point[],
  { initialSlope, slopeRange, tolerance }: SearchOptions,
): LineFamily & { contrast: number } {
  const initial = { slope: initialSlope, divergence: 0 }
  if (points.length === 0) return { ...initial, contrast: 1 }
  const radius = points.reduce((maximum, { x, y }) => Math.max(maximum, Math.hypot(x, y)), 1)
  const getScore = createScorer(points, radius)

  const searchFamily = (divergenceRange: number) => {
    let family = initial
    let contrast = 1
    for (let level = 0; level <= REFINEMENT_COUNT; level++) {
      const divisor = COARSE_STEP_COUNT * 2 ** level
      const step = { slope: slopeRange / divisor, divergence: divergenceRange / divisor }
      const binSize = Math.max(tolerance, (step.slope * radius) / 2)
      const grid = createGrid(family, step, level === 0 ? COARSE_STEP_COUNT : FINE_STEP_COUNT)
      const scores = grid.map((candidate) => getScore(candidate, binSize))
      family = grid[scores.indexOf(Math.max(...scores))]
      if (level === 0) contrast = Math.max(...scores) / getMedian(scores)
    }
    return { ...family, contrast }
  }

  const converging = searchFamily(MAX_SPACING_CHANGE / radius)
  const minScore = SIMPLICITY_SHARE * getScore(converging, tolerance)
  const simplest = [{ slope: 0, divergence: 0 }, searchFamily(0)].find(
    (family) => getScore(family, tolerance) >= minScore,
  )
  return { ...(simplest ?? converging), contrast: converging.contrast }
}
