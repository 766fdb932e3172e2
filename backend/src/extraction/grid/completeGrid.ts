import { sumBy, unzip } from "es-toolkit"
import { getHeight } from "../geometry.ts"
import type { Box, Page, TextLine } from "../types.ts"
import { filterColumns, isCellFilled } from "./gridCells.ts"
import type { Grid, GridCell, PendingRegion } from "./types.ts"

/** Stray ink is a stain unless its characters are on average at least this probable. */
const MIN_CLEAR_PROBABILITY = 0.8
/** A second reading replaces the first unless it keeps less than this share of its legibility. */
const MIN_LEGIBILITY_SHARE = 0.7
const MAX_MARK_LEGIBILITY = 1.8
/** In heights of the region. */
const MAX_UNREAD_WIDTH = 0.35

interface ReadRegion extends PendingRegion {
  reading: TextLine
}

/** The expected number of correctly read letters and digits. */
function getLegibility(spans: TextLine[]): number {
  const characters = spans.flatMap((span) => span.characters)
  return sumBy(characters, ({ text, probability }) => (/[\p{L}\d]/u.test(text) ? probability : 0))
}

/** Whether `spans` leave about a character of the ink at either end of `box` unread. */
function leavesInkUnread(box: Box, spans: TextLine[]): boolean {
  const characters = spans.flatMap((span) => span.characters)
  if (characters.length === 0) return false
  const unreadWidth = Math.max(
    characters[0].left - box.left,
    box.right - characters[characters.length - 1].right,
  )
  return unreadWidth > MAX_UNREAD_WIDTH * getHeight(box)
}

/** The spans that stand for `region` of `cell`, given its new `reading`. */
function selectSpans(cell: GridCell, { spans, reading }: ReadRegion): TextLine[] {
  if (spans.some((span) => span.text !== "")) {
    return getLegibility([reading]) > MIN_LEGIBILITY_SHARE * getLegibility(spans)
      ? [reading]
      : spans
  }
  const isClear = getLegibility([reading]) > MIN_CLEAR_PROBABILITY * reading.text.length
  return isClear || !isCellFilled(cell) ? [reading] : []
}

function completeCell(cell: GridCell, regionBySpan: Map<TextLine, ReadRegion>): GridCell {
  const completed: GridCell = { ...cell, spans: [] }
  for (const span of cell.spans) {
    const region = regionBySpan.get(span)
    if (!region) completed.spans.push(span)
    else if (span === region.spans[0]) {
      const spans = selectSpans(cell, region)
      completed.spans.push(...spans)
      completed.isUncertain ||= leavesInkUnread(region.box, spans)
    }
  }
  return completed
}

/** False for a column of stray marks: without a header, a word or several clear characters. */
function hasText(column: GridCell[]): boolean {
  const spans = column.flatMap((cell) => cell.spans)
  const characterCount = sumBy(spans, ({ text }) => Math.max(1, text.length))
  return (
    getLegibility(column[0].spans) > MIN_CLEAR_PROBABILITY ||
    spans.some((span) => getLegibility([span]) > MAX_MARK_LEGIBILITY) ||
    getLegibility(spans) > Math.max(MAX_MARK_LEGIBILITY, MIN_CLEAR_PROBABILITY * characterCount)
  )
}

/** Reads the ink that the detector missed or clipped, and the parts of lines that were split. */
export async function completeGrid(page: Page, grid: Grid): Promise<Grid> {
  const regions = grid.pendingRegions
  if (regions.length === 0 && unzip(grid.rows).every(hasText)) return grid
  const readings = await page.readRegions(regions.map(({ box }) => box))
  const readRegions = regions.map((region, index) => ({ ...region, reading: readings[index] }))
  const regionBySpan = new Map(
    readRegions.flatMap((region) => region.spans.map((span) => [span, region])),
  )
  const rows = grid.rows.map((row) => row.map((cell) => completeCell(cell, regionBySpan)))
  return {
    ...grid,
    rows: filterColumns(rows, hasText).filter((row) => row.some(isCellFilled)),
    pendingRegions: [],
  }
}
