import { describe, expect, it } from "vitest"
import { drawBar, drawMap } from "../../../test/extraction/images.ts"
import { getCenterY, getHeight } from "../geometry.ts"
import { findTextRegions } from "./findTextRegions.ts"

async function findRegions(...elements: string[]) {
  return findTextRegions(await drawMap({ width: 300, height: 100 }, ...elements))
}

describe("findTextRegions", () => {
  it("expands a core to the height of its line", async () => {
    const [{ box }] = await findRegions(drawBar(50, 46, 200, 8))
    expect(getCenterY(box)).toBeCloseTo(50)
    expect(getHeight(box)).toBeCloseTo(19.3, 0)
  })

  it("measures the slope of a line", async () => {
    const [{ slope }] = await findRegions('<path d="M50 30 L250 50 v8 L50 38 z"/>')
    expect(slope).toBeCloseTo(0.1)
  })

  it("separates two lines that a descender connects", async () => {
    const regions = await findRegions(
      drawBar(50, 26, 200, 8),
      drawBar(50, 46, 120, 8),
      drawBar(90, 30, 6, 20),
    )
    expect(regions.map(({ box }) => Math.round(getCenterY(box)))).toEqual([30, 50])
  })

  it("ignores a speck", async () => {
    expect(await findRegions(drawBar(50, 50, 2, 2))).toEqual([])
  })
})
