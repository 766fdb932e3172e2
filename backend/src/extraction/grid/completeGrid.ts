import type { Page, TextLine } from "../types.ts"
import { trimGridRows } from "./gridCells.ts"
import type { Grid, GridCell } from "./types.ts"

/** Reads the ink that the detector missed, and each part of the lines that held several cells. */
export async function completeGrid(page: Page, grid: Grid): Promise<Grid> {
  const usedSpans = new Set(grid.rows.flat().flatMap((cell) => cell.spans))
  const pendingSpans = grid.pendingSpans.filter((span) => usedSpans.has(span))
  if (pendingSpans.length === 0) return grid
  const readings = await page.readRegions(pendingSpans.map((span) => span.box))
  const readingBySpan = new Map(pendingSpans.map((span, index) => [span, readings[index]]))

  const completeSpan = (span: TextLine) => {
    const reading = readingBySpan.get(span)
    return reading && /[\p{L}\d]/u.test(reading.text) ? reading : span
  }
  const completeCell = (cell: GridCell) => ({
    ...cell,
    spans: cell.spans.map(completeSpan).filter((span) => span.text !== ""),
  })
  return {
    ...grid,
    rows: trimGridRows(grid.rows.map((row) => row.map(completeCell))),
    pendingSpans: [],
  }
}
