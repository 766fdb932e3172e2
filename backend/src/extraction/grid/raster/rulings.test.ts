import { range } from "es-toolkit"
import { describe, expect, it } from "vitest"
import {
  createBlankRaster,
  createDrawnPage,
  paintBox,
  TEXT_HEIGHT,
} from "../../../../test/drawnPage.ts"
import type { PageRaster } from "../../types.ts"
import { createGrayRaster } from "./grayRaster.ts"
import { removePaperPattern } from "./paperPattern.ts"
import { traceRulings } from "./traceRulings.ts"

const SIZE = 400
const PATTERN_LEVEL = 215
const TEXT_REGION = { left: 100, top: 100, right: 300, bottom: 200 }

function traceRaster(raster: PageRaster) {
  return traceRulings(createGrayRaster({ ...createDrawnPage([]), raster }, TEXT_HEIGHT))
}

function createPaper(pattern: "lined" | "squared"): PageRaster {
  const raster = createBlankRaster(SIZE, SIZE)
  for (const offset of range(25, SIZE, 25)) {
    paintBox(raster, { left: 0, top: offset, right: SIZE, bottom: offset + 1 }, PATTERN_LEVEL)
    if (pattern === "squared")
      paintBox(raster, { left: offset, top: 0, right: offset + 1, bottom: SIZE }, PATTERN_LEVEL)
  }
  return raster
}

describe("traceRulings", () => {
  it("follows a wavy hand-drawn line as one ruling", () => {
    const raster = createBlankRaster(SIZE, SIZE)
    for (const x of range(SIZE)) {
      const top = Math.round(100 + 5 * Math.sin(x / 70))
      paintBox(raster, { left: x, top, right: x + 1, bottom: top + 2 })
    }
    expect(traceRaster(raster).horizontal).toHaveLength(1)
  })

  it("finds no ruling in aligned text", () => {
    const { raster } = createDrawnPage(Array(6).fill("1111111111"))
    expect(traceRaster(raster)).toEqual({ horizontal: [], vertical: [] })
  })

  it("finds light rulings on a dark page", () => {
    const page = createDrawnPage(["Nombre    Total", "---------------", "Ana       500"])
    page.raster.data = page.raster.data.map((level) => 255 - level)
    expect(traceRulings(createGrayRaster(page, TEXT_HEIGHT)).horizontal).toHaveLength(1)
  })
})

describe("removePaperPattern", () => {
  it.each(["lined", "squared"] as const)("removes the lines of %s paper", (pattern) => {
    const rulings = removePaperPattern(traceRaster(createPaper(pattern)), TEXT_REGION, TEXT_HEIGHT)
    expect(rulings).toEqual({ horizontal: [], vertical: [] })
  })

  it("keeps only the stretch of a paper line that was drawn over", () => {
    const raster = createPaper("squared")
    paintBox(raster, { left: 200, top: 96, right: 201, bottom: 200 })
    const { vertical } = removePaperPattern(traceRaster(raster), TEXT_REGION, TEXT_HEIGHT)
    expect(vertical.map((ruling) => [ruling[0].y, ruling.at(-1)?.y])).toEqual([[100, 196]])
  })
})
