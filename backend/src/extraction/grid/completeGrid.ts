import { getMean } from "../statistics.ts"
import type { Page, TextLine } from "../types.ts"
import { getCellText, trimGridRows } from "./gridCells.ts"
import type { Grid, GridCell, PendingRegion } from "./types.ts"

/** Missed ink beside a cell's text is a stain unless it reads at least this clearly. */
const MIN_ADDITION_PROBABILITY = 0.8
/** A second reading is discarded when it is this much less clear than the first. */
const MAX_PROBABILITY_LOSS = 0.15

function getMeanProbability(spans: TextLine[]): number {
  return getMean(spans.flatMap((span) => span.characters).map(({ probability }) => probability))
}

/** The spans that stand for `region` of `cell`, given its new `reading`. */
function selectSpans(cell: GridCell, region: PendingRegion, reading: TextLine): TextLine[] {
  const probability = getMeanProbability([reading])
  const firstReading = region.spans.filter((span) => span.text !== "")
  if (firstReading.length > 0) {
    const isClear =
      reading.text !== "" && probability >= getMeanProbability(firstReading) - MAX_PROBABILITY_LOSS
    return isClear ? [reading] : firstReading
  }
  return getCellText(cell) === "" || probability >= MIN_ADDITION_PROBABILITY ? [reading] : []
}

/** Reads the ink that the detector missed or clipped, and the parts of lines that were split. */
export async function completeGrid(page: Page, grid: Grid): Promise<Grid> {
  const usedSpans = new Set(grid.rows.flat().flatMap((cell) => cell.spans))
  const regions = grid.pendingRegions.filter(({ spans }) => usedSpans.has(spans[0]))
  if (regions.length === 0) return grid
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
  return {
    ...grid,
    rows: trimGridRows(grid.rows.map((row) => row.map(completeCell))),
    pendingRegions: [],
  }
}
