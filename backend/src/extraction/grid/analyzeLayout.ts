import { getCenterX, getCenterY, getHeight, getUnionBox, getTextHeight } from "../geometry.ts"
import { createLineFromText } from "../textLine.ts"
import type { Box, Page, Point, TextLine } from "../types.ts"
import { hasFillEdge } from "./raster/fillEdges.ts"
import { createGrayRaster } from "./raster/grayRaster.ts"
import { findInkBoxes } from "./raster/inkBoxes.ts"
import { createInkMask, type InkMask } from "./raster/inkMask.ts"
import { removePaperPattern } from "./raster/paperPattern.ts"
import { splitStackedLines } from "./raster/stackedLines.ts"
import { traceRulings } from "./raster/traceRulings.ts"

import { findWords } from "./raster/words.ts"
import { fitFlattening } from "./structure/flattening.ts"
import type { Fragment, Layout, Ruling } from "./types.ts"

/** A line is read again when an edge of its box moves by more than this share of its height. */
const MAX_EDGE_SHIFT = 0.25

const EDGES = ["left", "top", "right", "bottom"] as const

type Flatten = (point: Point) => Point

function hasMoved(box: Box, inkBox: Box): boolean {
  return EDGES.some((edge) => Math.abs(inkBox[edge] - box[edge]) > MAX_EDGE_SHIFT * getHeight(box))
}

function createFragment(
  detectedLine: TextLine,
  inkBox: Box,
  mask: InkMask,
  flatten: Flatten,
): Fragment {
  const needsReading = detectedLine.text === "" || hasMoved(detectedLine.box, inkBox)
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

  const parts = page.lines.flatMap((line) =>
    splitStackedLines(line.box, mask).map((box) => ({ line, box })),
  )
  const { grownBoxes, unreadBoxes } = findInkBoxes(
    mask,
    parts.map(({ box }) => box),
    widenToRulings(textRegion, drawnRulings.vertical),
    textHeight,
  )
  const flatten = fitFlattening([...grownBoxes, ...unreadBoxes], textRegion, allRulings, textHeight)
  return {
    textHeight,
    fragments: [
      ...parts.map(({ line }, index) => createFragment(line, grownBoxes[index], mask, flatten)),
      ...unreadBoxes.map((box) => createFragment(createLineFromText("", box), box, mask, flatten)),
    ],
    rulings: {
      horizontal: drawnRulings.horizontal.map((ruling) => flattenRuling(ruling, flatten)),
      vertical: drawnRulings.vertical.map((ruling) => flattenRuling(ruling, flatten)),
    },
    hasFillEdge: (upper, lower) => hasFillEdge(raster, upper, lower),
  }
}
