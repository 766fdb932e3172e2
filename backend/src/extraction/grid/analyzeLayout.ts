import { getCenterX, getCenterY, getHeight, getUnionBox, getWidth } from "../geometry.ts"
import { getMedian } from "../statistics.ts"
import type { Box, Page, Point, TextLine } from "../types.ts"
import { hasFillEdge } from "./raster/fillEdges.ts"
import { createGrayRaster } from "./raster/grayRaster.ts"
import { createInkMask } from "./raster/inkMask.ts"
import { removePaperPattern } from "./raster/paperPattern.ts"
import { traceRulings } from "./raster/traceRulings.ts"
import { findUnreadInk } from "./raster/unreadInk.ts"
import { findWords } from "./raster/words.ts"
import { fitFlattening } from "./structure/flattening.ts"
import type { Fragment, Interval, Layout, Ruling } from "./types.ts"

/** A narrow box taller than this many text heights holds lone characters of several rows. */
const MAX_NARROW_LINE_HEIGHT = 2

type Flatten = (point: Point) => Point

export function getTextHeight(lines: readonly TextLine[]): number {
  return getMedian(lines.map(({ box }) => getHeight(box)))
}

function createFragment(line: TextLine, words: Interval[], flatten: Flatten): Fragment {
  const center = { x: getCenterX(line.box), y: getCenterY(line.box) }
  const flatCenter = flatten(center)
  const [xShift, yShift] = [flatCenter.x - center.x, flatCenter.y - center.y]
  const flatWords = words.map(({ left, right }) => ({ left: left + xShift, right: right + xShift }))
  const box = {
    left: flatWords[0].left,
    top: line.box.top + yShift,
    right: flatWords[flatWords.length - 1].right,
    bottom: line.box.bottom + yShift,
  }
  return { line, box, words: flatWords, xShift, needsReading: line.text === "", isSpanning: false }
}

function flattenRuling({ points }: Ruling, flatten: Flatten): Box {
  const [start, middle, end] = [0, points.length >> 1, points.length - 1].map((index) =>
    flatten(points[index]),
  )
  return end.x - start.x > end.y - start.y
    ? { left: start.x, right: end.x, top: middle.y, bottom: middle.y }
    : { left: middle.x, right: middle.x, top: start.y, bottom: end.y }
}

/** Measures the rulings and ink of a page that has at least one line, and flattens them. */
export function analyzeLayout(page: Page): Layout {
  const textHeight = getTextHeight(page.lines)
  const raster = createGrayRaster(page, textHeight)
  const allRulings = traceRulings(raster)
  const drawnRulings = removePaperPattern(allRulings, textHeight)
  const mask = createInkMask(raster, allRulings)

  const lines = page.lines.filter(
    ({ box }) => getHeight(box) <= Math.max(getWidth(box), MAX_NARROW_LINE_HEIGHT * textHeight),
  )
  const lineBoxes = lines.map((line) => line.box)
  const textRegion = getUnionBox(page.lines.map((line) => line.box))
  const unreadBoxes = findUnreadInk(mask, textRegion, lineBoxes, textHeight)
  const flatten = fitFlattening([...lineBoxes, ...unreadBoxes], allRulings, textHeight)
  return {
    textHeight,
    fragments: [
      ...lines.map((line) => createFragment(line, findWords(line, mask, textHeight), flatten)),
      ...unreadBoxes.map((box) =>
        createFragment({ box, text: "", characters: [], frames: null }, [box], flatten),
      ),
    ],
    rulings: {
      horizontal: drawnRulings.horizontal.map((ruling) => flattenRuling(ruling, flatten)),
      vertical: drawnRulings.vertical.map((ruling) => flattenRuling(ruling, flatten)),
    },
    hasFillEdge: (upper, lower) => hasFillEdge(raster, upper, lower),
  }
}
