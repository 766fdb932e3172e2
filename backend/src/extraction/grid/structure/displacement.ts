import { range } from "es-toolkit"
import { Matrix, solve } from "ml-matrix"
import { getCenterX, getCenterY, getHeight, getWidth } from "../../geometry.ts"
import { clamp } from "../../statistics.ts"
import type { Box, Point } from "../../types.ts"

/** Two points that are level on the flat page. */
export type LevelPair = [Point, Point]

/** How far a point lies below its position on the flat page. */
export type Displacement = (point: Point) => number

interface FitOptions {
  bounds: Box
  /** Polynomial degrees. */
  xDegree: number
  yDegree: number
  /** Pairs whose residual exceeds this are mostly ignored. */
  tolerance: number
}

const REWEIGHTING_COUNT = 3
/** Pulls the coefficients, above all those of high degree, to zero where pairs are scarce. */
const RIDGE_PENALTY = 0.002

function getDotProduct(first: number[], second: number[]): number {
  return first.reduce((sum, value, index) => sum + value * second[index], 0)
}

/** Fits a smooth vertical displacement to `pairs` by iteratively reweighted least squares. */
export function fitDisplacement(pairs: LevelPair[], options: FitOptions): Displacement {
  if (pairs.length === 0) return () => 0
  const { bounds, xDegree, yDegree, tolerance } = options
  const terms = range(1, xDegree + 1).flatMap((xPower) =>
    range(yDegree + 1).map((yPower) => ({ xPower, yPower })),
  )
  const getPowers = (offset: number, length: number, degree: number) => {
    const powers = [1]
    while (powers.length <= degree)
      powers.push(powers[powers.length - 1] * clamp((2 * offset) / length, -1, 1))
    return powers
  }
  const getBasis = ({ x, y }: Point) => {
    const xPowers = getPowers(x - getCenterX(bounds), getWidth(bounds), xDegree)
    const yPowers = getPowers(y - getCenterY(bounds), getHeight(bounds), yDegree)
    return terms.map(({ xPower, yPower }) => xPowers[xPower] * yPowers[yPower])
  }

  const design = new Matrix(pairs.map(([, end]) => getBasis(end))).sub(
    pairs.map(([start]) => getBasis(start)),
  )
  const drops = Matrix.columnVector(pairs.map(([start, end]) => end.y - start.y))
  const penalty = Matrix.diag(
    terms.map(({ xPower, yPower }) => RIDGE_PENALTY * (xPower + yPower) ** 3),
  )
  let coefficients = Matrix.zeros(terms.length, 1)
  for (let iteration = 0; iteration < REWEIGHTING_COUNT; iteration++) {
    const residuals = design.mmul(coefficients).sub(drops).to1DArray()
    const weights = residuals.map((residual) => 1 / (1 + (residual / tolerance) ** 2))
    const weighted = design.transpose().mulRowVector(weights)
    coefficients = solve(weighted.mmul(design).add(penalty), weighted.mmul(drops))
  }
  const solution = coefficients.to1DArray()
  return (point) => getDotProduct(getBasis(point), solution)
}
