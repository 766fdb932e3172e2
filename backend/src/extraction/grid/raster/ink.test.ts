import { describe, expect, it } from "vitest"
import { createDrawnPage, TEXT_HEIGHT } from "../../../../test/drawnPage.ts"
import { getUnionBox } from "../../geometry.ts"
import { createGrayRaster } from "./grayRaster.ts"
import { findInkBoxes } from "./inkBoxes.ts"
import { createInkMask } from "./inkMask.ts"
import { splitStackedLines } from "./stackedLines.ts"
import { traceRulings } from "./traceRulings.ts"
import { findWords } from "./words.ts"

function analyzeDrawing(drawing: string[]) {
  const page = createDrawnPage(drawing)
  const raster = createGrayRaster(page, TEXT_HEIGHT)
  return { lines: page.lines, mask: createInkMask(raster, traceRulings(raster)) }
}

describe("findWords", () => {
  it("sees a gap where only a ruling divides two words", () => {
    const { lines, mask } = analyzeDrawing(["ab|cd", "ef|gh", "ij|kl"])
    expect(findWords(lines[0], mask)).toHaveLength(2)
  })
})

describe("findInkBoxes", () => {
  it("grows a box over the character that it clips", () => {
    const { lines, mask } = analyzeDrawing(["1234"])
    const { box } = lines[0]
    const { grownBoxes } = findInkBoxes(mask, [{ ...box, right: box.right - 5 }], box, TEXT_HEIGHT)
    expect(grownBoxes[0].right).toBe(box.right - 1)
  })
})

describe("splitStackedLines", () => {
  it("divides a box around three rows", () => {
    const { lines, mask } = analyzeDrawing(["12", "34", "56"])
    expect(splitStackedLines(getUnionBox(lines.map(({ box }) => box)), mask)).toHaveLength(3)
  })

  it("leaves a loose box around one row whole", () => {
    const { lines, mask } = analyzeDrawing(["12"])
    const { box } = lines[0]
    expect(splitStackedLines({ ...box, bottom: box.bottom + TEXT_HEIGHT }, mask)).toHaveLength(1)
  })
})
