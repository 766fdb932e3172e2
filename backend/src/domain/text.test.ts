import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { foldText, getEditDistance } from "./text.ts"

describe("foldText", () => {
  it("drops case, accents and repeated whitespace", () => {
    expect(foldText("  ÑUÑOA \n Peñalolén ")).toBe("nunoa penalolen")
  })
})

describe("getEditDistance", () => {
  it.each([
    ["", "abc", 3],
    ["maipu", "maipu", 0],
    ["kitten", "sitting", 3],
  ])("counts the edits from %j to %j", (left, right, expected) => {
    expect(getEditDistance(left, right)).toBe(expected)
  })

  it("is symmetric", () => {
    const property = fc.property(fc.string(), fc.string(), (left, right) => {
      expect(getEditDistance(left, right)).toBe(getEditDistance(right, left))
    })
    fc.assert(property, { seed: 1 })
  })
})
