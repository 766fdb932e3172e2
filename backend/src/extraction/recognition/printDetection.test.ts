import { describe, expect, it } from "vitest"
import { createFrames, createLineFromViews } from "../../../test/extraction/recognizedLine.ts"
import { isPrintedPage } from "./printDetection.ts"

const unclearView = createFrames({ 1: 0.6, 7: 0.4 }, "20")

describe("isPrintedPage", () => {
  it("is true when the stock recognizer reads the unclear lines clearly", () => {
    expect(isPrintedPage([createLineFromViews(unclearView, createFrames("720"))])).toBe(true)
  })

  it("is false when both recognizers are unsure", () => {
    expect(isPrintedPage([createLineFromViews(unclearView, unclearView)])).toBe(false)
  })
})
