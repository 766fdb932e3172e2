import { describe, expect, it } from "vitest"
import { createLineFromText, sliceLine, sliceLineByX } from "./textLine.ts"

const line = createLineFromText("Cel: 912")

describe("sliceLine", () => {
  it("trims the slice and fits its box", () => {
    expect(sliceLine(line, 4)).toMatchObject({ text: "912", box: { left: 50, right: 80 } })
  })

  it("follows the slope of the line", () => {
    expect(sliceLine({ ...line, slope: 0.2 }, 4).box).toMatchObject({ top: 5, bottom: 25 })
  })

  it("gives an empty line for a slice of spaces", () => {
    expect(sliceLine(line, 4, 5)).toMatchObject({ text: "", characters: [] })
  })
})

describe("sliceLineByX", () => {
  it("gives each character to the side that holds its centre", () => {
    expect([sliceLineByX(line, 0, 62).text, sliceLineByX(line, 62, 80).text]).toEqual([
      "Cel: 9",
      "12",
    ])
  })
})
