import { describe, expect, it } from "vitest"
import {
  composeTransforms,
  createScaling,
  createTranslation,
  invertTransform,
  transformPoint,
} from "./homography.ts"

describe("homography", () => {
  it("composes transforms from first to last", () => {
    const transform = composeTransforms(createTranslation(1, 2), createScaling(10))
    expect(transformPoint(transform, { x: 1, y: 1 })).toEqual({ x: 20, y: 30 })
  })

  it("inverts a perspective transform", () => {
    const transform = [0.9, 0.1, 30, -0.2, 1.1, 5, 0.001, -0.002, 1]
    const restored = transformPoint(
      invertTransform(transform),
      transformPoint(transform, { x: 40, y: 70 }),
    )
    expect(restored).toEqual({ x: expect.closeTo(40), y: expect.closeTo(70) })
  })
})
