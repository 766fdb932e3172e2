import { describe, expect, it } from "vitest"
import { createRecognizedLine } from "../../../test/extraction/recognizedLine.ts"
import { getFieldScore, getReadingScore } from "./scoreLine.ts"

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
