import { describe, expect, it } from "vitest"
import { createRecognizedLine } from "../../../test/extraction/recognizedLine.ts"
import { sliceLine } from "../textLine.ts"
import { decodeLine, getFieldScore, getReadingScore } from "./decodeLine.ts"

describe("decodeLine", () => {
  it("restores a faint space between two words", () => {
    const line = createRecognizedLine("Ana", { "": 0.7, " ": 0.3 }, "Soto")
    expect(decodeLine(line, "name").text).toBe("Ana Soto")
  })

  it("keeps the position of a slice", () => {
    const slice = sliceLine(createRecognizedLine("Ana Soto"), 4)
    expect(decodeLine(slice, "name")).toMatchObject({ text: "Soto", box: slice.box })
  })
})

describe("getReadingScore", () => {
  it("is the log-likelihood relative to the best reading", () => {
    const line = createRecognizedLine("F", { a: 0.8, o: 0.2 }, "no:")
    expect(getReadingScore(line, "FONO")).toBeCloseTo(Math.log(0.2 / 0.8))
  })
})

describe("getFieldScore", () => {
  it("is higher for the kind that the text belongs to", () => {
    const line = createRecognizedLine("Camila Rojas")
    expect(getFieldScore(line, "name")).toBeGreaterThan(getFieldScore(line, "products"))
  })
})
