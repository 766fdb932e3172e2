import { getCenterY } from "../src/extraction/geometry.ts"
import { createLineFromText } from "../src/extraction/textLine.ts"
import type { Box, Page, PageRaster } from "../src/extraction/types.ts"

const CHARACTER_WIDTH = 10
export const TEXT_HEIGHT = 20
const LINE_PITCH = 26
const RULING_PITCH = 8
const MARGIN = 40
const PAPER_LEVEL = 255
const INK_LEVEL = 30

interface DrawingOptions {
  /** Texts that have ink but no detected line. */
  missedTexts?: string[]
  /** Texts that read as nothing when their region is read. */
  illegibleTexts?: string[]
  /** How far the page sags at `x`, in pixels. */
  getDrop?: (x: number) => number
  /** Indexes of the drawing's lines that get a gray background. */
  shadedLines?: number[]
}

export function createBlankRaster(width: number, height: number): PageRaster {
  return { data: new Uint8Array(width * height * 3).fill(PAPER_LEVEL), width, height, scale: 1 }
}

export function paintBox(raster: PageRaster, { left, top, right, bottom }: Box, level = INK_LEVEL) {
  for (let y = top; y < bottom; y++) {
    raster.data.fill(level, 3 * (y * raster.width + left), 3 * (y * raster.width + right))
  }
}

function getX(characterIndex: number): number {
  return MARGIN + characterIndex * CHARACTER_WIDTH
}

/**
 * Builds a page from a monospaced drawing. "|" is a vertical ruling, a line of "-" a horizontal
 * one, and an empty line a little space. Words one space or one "|" apart share a detected line.
 */
export function createDrawnPage(drawing: string[], options: DrawingOptions = {}): Page {
  const { missedTexts = [], illegibleTexts = [], shadedLines = [], getDrop = () => 0 } = options
  const width = getX(Math.max(0, ...drawing.map((text) => text.length))) + MARGIN
  const height = drawing.length * LINE_PITCH + 2 * MARGIN
  const raster = createBlankRaster(width, height)

  let bottom = MARGIN
  const lines = drawing.flatMap((text, lineIndex) => {
    const top = bottom
    bottom += /^-*$/.test(text) ? RULING_PITCH : LINE_PITCH
    if (shadedLines.includes(lineIndex))
      paintBox(raster, { left: 0, top, right: width, bottom }, 235)
    if (/^-+$/.test(text)) {
      paintBox(raster, { left: MARGIN, top: top + 3, right: getX(text.length), bottom: top + 4 })
      return []
    }
    for (const { index } of text.matchAll(/\|/g)) {
      paintBox(raster, {
        left: getX(index) + 4,
        top,
        right: getX(index) + 5,
        bottom: bottom + RULING_PITCH,
      })
    }
    return [...text.matchAll(/[^ |]+([ |][^ |]+)*/g)].map(({ 0: phrase, index }) =>
      createLineFromText(phrase.replaceAll("|", " "), {
        left: getX(index),
        top: top + 3 + Math.round(getDrop(getX(index))),
      }),
    )
  })
  for (const { box, characters } of lines) {
    for (const { left, right } of characters.filter(({ text }) => text !== " ")) {
      paintBox(raster, {
        left: left + 1,
        top: box.top + 3,
        right: left + 3,
        bottom: box.bottom - 3,
      })
      paintBox(raster, { left: left + 1, top: box.top + 3, right: right - 1, bottom: box.top + 5 })
    }
  }

  function readRegion(box: Box) {
    const text = lines
      .filter((line) => Math.abs(getCenterY(line.box) - getCenterY(box)) < TEXT_HEIGHT / 2)
      .flatMap((line) => line.characters)
      .filter(({ left, right }) => right > box.left && left < box.right)
      .map((character) => character.text)
      .join("")
    return createLineFromText(illegibleTexts.includes(text) ? "" : text, box)
  }
  return {
    width,
    height,
    raster,
    lines: lines.filter(({ text }) => !missedTexts.includes(text)),
    readRegions: async (boxes) => boxes.map(readRegion),
    getSourceBox: ({ left, top, right, bottom }) => ({
      imageIndex: 0,
      rotation: 0,
      x: left / width,
      y: top / height,
      width: (right - left) / width,
      height: (bottom - top) / height,
    }),
  }
}
