import { sumBy } from "es-toolkit"
import type { Page, TextLine } from "../types.ts"
import { filterColumns, getCellText, isCellFilled } from "./gridCells.ts"
import type { Grid, GridCell, PendingRegion } from "./types.ts"

/** Stray ink is a stain unless its characters are on average at least this probable. */
const MIN_CLEAR_PROBABILITY = 0.8
/** A second reading replaces the first unless it keeps less than this share of its legibility. */
const MIN_LEGIBILITY_SHARE = 0.7
const MAX_MARK_LEGIBILITY = 1.8

/** The expected number of correctly read letters and digits. */
function getLegibility(spans: TextLine[]): number {
  const characters = spans.flatMap((span) => span.characters)
  return sumBy(characters, ({ text, probability }) => (/[\p{L}\d]/u.test(text) ? probability : 0))
}

/** The spans that stand for `region` of `cell`, given its new `reading`. */
function selectSpans(cell: GridCell, region: PendingRegion, reading: TextLine): TextLine[] {
  if (region.spans.some((span) => span.text !== "")) {
    return getLegibility([reading]) > MIN_LEGIBILITY_SHARE * getLegibility(region.spans)
      ? [reading]
      : region.spans
  }
  const isClear = getLegibility([reading]) > MIN_CLEAR_PROBABILITY * reading.text.length
  return isClear || getCellText(cell) === "" ? [reading] : []
}

/** False for the holes of a spiral binding and similar marks, which read as unclear characters. */
function hasText(column: GridCell[]): boolean {
  const spans = column.flatMap((cell) => cell.spans)
  const characterCount = sumBy(spans, ({ text }) => Math.max(1, text.length))
  return (
    getLegibility(column[0].spans) > MIN_CLEAR_PROBABILITY ||
    spans.some((span) => getLegibility([span]) > MAX_MARK_LEGIBILITY) ||
    getLegibility(spans) > MIN_CLEAR_PROBABILITY * characterCount
  )
}

/** Reads the ink that the detector missed or clipped, and the parts of lines that were split. */
export async function completeGrid(page: Page, grid: Grid): Promise<Grid> {
  const regions = grid.pendingRegions
  const readings = await page.readRegions(regions.map(({ box }) => box))
  const regionIndexBySpan = new Map(
    regions.flatMap(({ spans }, index) => spans.map((span) => [span, index])),
  )

  const completeCell = (cell: GridCell): GridCell => ({
    ...cell,
    spans: cell.spans.flatMap((span) => {
      const index = regionIndexBySpan.get(span)
      if (index === undefined) return span
      return span === regions[index].spans[0]
        ? selectSpans(cell, regions[index], readings[index])
        : []
    }),
  })
  const rows = grid.rows.map((row) => row.map(completeCell))
  return {
    ...grid,
    rows: filterColumns(rows, hasText).filter((row) => row.some(isCellFilled)),
    pendingRegions: [],
  }
}
