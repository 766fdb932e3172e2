import { getCenterX, getCenterY, getHeight, getUnionBox, getWidth } from "../geometry.ts"
import { getMedian } from "../statistics.ts"
import { createLineFromText } from "../textLine.ts"
import type { Box, Page, Point, TextLine } from "../types.ts"
import { hasFillEdge } from "./raster/fillEdges.ts"
import { createGrayRaster } from "./raster/grayRaster.ts"
import { findInkBoxes } from "./raster/inkBoxes.ts"
import { createInkMask, type InkMask } from "./raster/inkMask.ts"
import { removePaperPattern } from "./raster/paperPattern.ts"
import { traceRulings } from "./raster/traceRulings.ts"

import { findWords } from "./raster/words.ts"
import { fitFlattening } from "./structure/flattening.ts"
import type { Fragment, Layout, Ruling } from "./types.ts"

/** A narrow box taller than this many text heights holds lone characters of several rows. */
const MAX_NARROW_LINE_HEIGHT = 2

/** A line is read again when its ink passes its box by more than this share of its height. */
const MAX_CLIPPED_INK = 0.22

type Flatten = (point: Point) => Point

export function getTextHeight(lines: readonly TextLine[]): number {
  return getMedian(lines.map(({ box }) => getHeight(box)))
}

function isClipped(box: Box, inkBox: Box): boolean {
  const clippedLength = Math.max(
    box.left - inkBox.left,
    box.top - inkBox.top,
    inkBox.right - box.right,
    inkBox.bottom - box.bottom,
  )
  return clippedLength > MAX_CLIPPED_INK * getHeight(box)
}

function createFragment(
  detectedLine: TextLine,
  inkBox: Box,
  mask: InkMask,
  flatten: Flatten,
): Fragment {
  const needsReading = detectedLine.text === "" || isClipped(detectedLine.box, inkBox)
  const line = needsReading ? { ...detectedLine, box: inkBox } : detectedLine
  const words = findWords(line, mask)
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
  return { line, box, words: flatWords, xShift, needsReading, isSpanning: false }
}

function flattenRuling(points: Ruling, flatten: Flatten): Box {
  const [start, middle, end] = [0, points.length >> 1, points.length - 1].map((index) =>
    flatten(points[index]),
  )
  return end.x - start.x > end.y - start.y
    ? { left: start.x, right: end.x, top: middle.y, bottom: middle.y }
    : { left: middle.x, right: middle.x, top: start.y, bottom: end.y }
}

/** The detector can miss a whole column of lone characters at the side of a ruled table. */
function widenToRulings(region: Box, verticalRulings: Ruling[]): Box {
  const positions = verticalRulings.map(([{ x }]) => x)
  return {
    ...region,
    left: Math.min(region.left, ...positions),
    right: Math.max(region.right, ...positions),
  }
}

/** Measures the rulings and ink of a page that has at least one line, and flattens them. */
export function analyzeLayout(page: Page): Layout {
  const textHeight = getTextHeight(page.lines)
  const raster = createGrayRaster(page, textHeight)
  const allRulings = traceRulings(raster)
  const textRegion = getUnionBox(page.lines.map((line) => line.box))
  const drawnRulings = removePaperPattern(allRulings, textRegion, textHeight)
  const mask = createInkMask(raster, allRulings)

  const lines = page.lines.filter(
    ({ box }) => getHeight(box) <= Math.max(getWidth(box), MAX_NARROW_LINE_HEIGHT * textHeight),
  )
  const { grownBoxes, unreadBoxes } = findInkBoxes(
    mask,
    lines.map(({ box }) => box),
    widenToRulings(textRegion, drawnRulings.vertical),
    textHeight,
  )
  const flatten = fitFlattening([...grownBoxes, ...unreadBoxes], textRegion, allRulings, textHeight)
  return {
    textHeight,
    fragments: [
      ...lines.map((line, index) => createFragment(line, grownBoxes[index], mask, flatten)),
      ...unreadBoxes.map((box) => createFragment(createLineFromText("", box), box, mask, flatten)),
    ],
    rulings: {
      horizontal: drawnRulings.horizontal.map((ruling) => flattenRuling(ruling, flatten)),
      vertical: drawnRulings.vertical.map((ruling) => flattenRuling(ruling, flatten)),
    },
    hasFillEdge: (upper, lower) => hasFillEdge(raster, upper, lower),
  }
}
