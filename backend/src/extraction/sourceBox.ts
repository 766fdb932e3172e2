import { getHeight, getWidth } from "./geometry.ts"
import type { Size } from "./image/bitmap.ts"
import {
  composeTransforms,
  createScaling,
  type Homography,
  transformBox,
} from "./image/homography.ts"
import { clamp } from "./statistics.ts"
import type { Box, Rotation, SourceBox } from "./types.ts"

const PRECISION = 10_000

/** Undoes each clockwise rotation of the unit square. */
const INVERSE_ROTATIONS: Record<Rotation, Homography> = {
  0: [1, 0, 0, 0, 1, 0, 0, 0, 1],
  90: [0, 1, 0, -1, 0, 1, 0, 0, 1],
  180: [-1, 0, 1, 0, -1, 1, 0, 0, 1],
  270: [0, -1, 1, 1, 0, 0, 0, 0, 1],
}

function roundFraction(value: number): number {
  return Math.round(clamp(value, 0, 1) * PRECISION) / PRECISION
}

/** Maps `box`, in the pixels of an image of `size` after `rotation`, to the stored image. */
export function createSourceBox(
  box: Box,
  size: Size,
  { imageIndex, rotation }: Pick<SourceBox, "imageIndex" | "rotation">,
): SourceBox {
  const toFractions = createScaling(1 / size.width, 1 / size.height)
  const stored = transformBox(composeTransforms(toFractions, INVERSE_ROTATIONS[rotation]), box)
  const clipped = {
    left: roundFraction(stored.left),
    top: roundFraction(stored.top),
    right: roundFraction(stored.right),
    bottom: roundFraction(stored.bottom),
  }
  const [width, height] = [getWidth(clipped), getHeight(clipped)].map(roundFraction)
  return { imageIndex, x: clipped.left, y: clipped.top, width, height, rotation }
}
