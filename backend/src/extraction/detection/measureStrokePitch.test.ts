import { describe, expect, it } from "vitest"
import { createBitmap, rotateBitmap } from "../image/bitmap.ts"
import { measureStrokePitch } from "./measureStrokePitch.ts"

function createStrokes(pitch: number) {
  const image = createBitmap({ width: 10 * pitch, height: 50 }, 3)
  return {
    ...image,
    data: image.data.map((_, index) => (Math.floor(index / 3) % pitch < 2 ? 0 : 255)),
  }
}

describe("measureStrokePitch", () => {
  it("measures the distance between strokes", () => {
    expect(measureStrokePitch(createStrokes(7))).toBe(7)
  })

  it("measures a sideways image alike", async () => {
    expect(measureStrokePitch(await rotateBitmap(createStrokes(7), 90))).toBe(7)
  })

  it("is infinite for a blank image", () => {
    expect(measureStrokePitch(createBitmap({ width: 50, height: 50 }, 3))).toBe(Infinity)
  })
})
