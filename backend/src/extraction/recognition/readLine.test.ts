import { describe, expect, it, vi } from "vitest"
import { createFrames } from "../../../test/extraction/recognizedLine.ts"
import { createBitmap } from "../image/bitmap.ts"
import { createScaling } from "../image/homography.ts"
import type { FrameProbabilities } from "../types.ts"
import { readLine } from "./readLine.ts"

const REGION = { box: { left: 10, top: 10, right: 110, bottom: 30 }, slope: 0 }
const TINY_REGION = { box: { left: 10, top: 10, right: 60, bottom: 20 }, slope: 0 }
const SOURCE = {
  gray: createBitmap({ width: 120, height: 40 }),
  background: [0],
  toImage: createScaling(1),
}

function createRecognizers(output: FrameProbabilities, stockOutput = output) {
  return { recognize: async () => output, recognizeWithStock: vi.fn(async () => stockOutput) }
}

describe("readLine", () => {
  it("restores a faint space between two words", async () => {
    const recognizers = createRecognizers(createFrames("Ana", { "": 0.7, " ": 0.3 }, "Soto"))
    expect((await readLine(REGION, SOURCE, recognizers)).text).toBe("Ana Soto")
  })

  it("recognizes a line of ordinary height only once", async () => {
    const recognizers = createRecognizers(createFrames("Ana Soto"))
    await readLine(REGION, SOURCE, recognizers)
    expect(recognizers.recognizeWithStock).not.toHaveBeenCalled()
  })

  it("lets the stock recognizer decide an unclear digit in tiny text", async () => {
    const recognizers = createRecognizers(
      createFrames({ 1: 0.6, 7: 0.4 }, "20"),
      createFrames("720"),
    )
    expect((await readLine(TINY_REGION, SOURCE, recognizers)).text).toBe("720")
  })

  it("gives empty text for a region without characters", async () => {
    const recognizers = createRecognizers(createFrames({ "": 1 }))
    expect((await readLine(REGION, SOURCE, recognizers)).text).toBe("")
  })
})
