import { getUnionBox } from "../geometry.ts"
import type { Box, Point } from "../types.ts"

/** A projective transform: a row-major 3x3 matrix. */
export type Homography = readonly number[]

export function createTranslation(x: number, y: number): Homography {
  return [1, 0, x, 0, 1, y, 0, 0, 1]
}

export function createScaling(x: number, y = x): Homography {
  return [x, 0, 0, 0, y, 0, 0, 0, 1]
}

/** The transform that applies `transforms` from first to last. */
export function composeTransforms(...transforms: Homography[]): Homography {
  return transforms.reduce((first, second) =>
    first.map((_, index) => {
      const column = index % 3
      const row = index - column
      return (
        second[row] * first[column] +
        second[row + 1] * first[column + 3] +
        second[row + 2] * first[column + 6]
      )
    }),
  )
}

export function invertTransform(transform: Homography): Homography {
  const getElement = (row: number, column: number) => transform[(row % 3) * 3 + (column % 3)]
  const getCofactor = (row: number, column: number) =>
    getElement(row + 1, column + 1) * getElement(row + 2, column + 2) -
    getElement(row + 1, column + 2) * getElement(row + 2, column + 1)
  const adjugate = transform.map((_, index) => getCofactor(index % 3, Math.floor(index / 3)))
  const [determinant] = composeTransforms(adjugate, transform)
  return adjugate.map((element) => element / determinant)
}

export function transformPoint(transform: Homography, { x, y }: Point): Point {
  const divisor = transform[6] * x + transform[7] * y + transform[8]
  return {
    x: (transform[0] * x + transform[1] * y + transform[2]) / divisor,
    y: (transform[3] * x + transform[4] * y + transform[5]) / divisor,
  }
}

/** The bounding box of the transformed corners of `box`. */
export function transformBox(transform: Homography, box: Box): Box {
  const corners = [box.left, box.right].flatMap((x) =>
    [box.top, box.bottom].map((y) => transformPoint(transform, { x, y })),
  )
  return getUnionBox(corners.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })))
}
