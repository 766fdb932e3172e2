import { describe, expect, it } from "vitest"
import { joinRegions } from "./joinRegions.ts"

function createRegion(left: number, right: number, top = 0, bottom = 20) {
  return { box: { left, top, right, bottom }, slope: 0 }
}

describe("joinRegions", () => {
  it("joins a chain of touching pieces", () => {
    expect(
      joinRegions([createRegion(0, 100), createRegion(115, 200), createRegion(95, 120)]),
    ).toEqual([createRegion(0, 200)])
  })

  it("keeps neighbouring cells apart", () => {
    expect(joinRegions([createRegion(0, 100), createRegion(115, 200)])).toHaveLength(2)
  })

  it("keeps overlapping lines apart", () => {
    expect(joinRegions([createRegion(0, 100), createRegion(0, 90, 16, 36)])).toHaveLength(2)
  })

  it("drops a descender that was detected on its own", () => {
    expect(joinRegions([createRegion(0, 100), createRegion(40, 48, 18, 28)])).toEqual([
      createRegion(0, 100),
    ])
  })
})
