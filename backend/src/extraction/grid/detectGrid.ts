import { sumBy } from "es-toolkit"
import { getTextHeight } from "../geometry.ts"
import type { Page, TextLine } from "../types.ts"
import { analyzeLayout } from "./analyzeLayout.ts"
import { filterColumns, isCellFilled } from "./gridCells.ts"
import { mergeIntervals } from "./intervals.ts"
import { arrangeTable } from "./structure/arrangeTable.ts"
import { findPendingRegions } from "./structure/pendingRegions.ts"
import { groupTextRows } from "./structure/textRows.ts"
import type { Fragment, Grid, GridCell } from "./types.ts"

const MIN_TABLE_SIZE = 2
/** A page where fewer text rows than this share have a wide gap is rejected without its raster. */
const MIN_DIVIDED_ROW_SHARE = 0.25
/** In text heights. */
const MIN_DIVIDING_GAP = 0.7

function createGridCell(fragments: Fragment[]): GridCell {
  return {
    spans: fragments.map(({ line }) => line),
    isUncertain: fragments.some(({ isSpanning, isUncertain }) => isSpanning || isUncertain),
  }
}

/** The share of cells that are filled and certain, times the share of the text inside the grid. */
function getGridScore(cells: GridCell[], outsideCount: number): number {
  if (cells.length === 0) return 0
  const insideCount = sumBy(cells, ({ spans }) => spans.length)
  const certainCount = cells.filter((cell) => isCellFilled(cell) && !cell.isUncertain).length
  return (certainCount / cells.length) * (insideCount / (insideCount + outsideCount))
}

function isDivided(row: TextLine[], textHeight: number): boolean {
  const characters = row[0].characters.filter(({ text }) => text !== " ")
  return row.length > 1 || mergeIntervals(characters, MIN_DIVIDING_GAP * textHeight).length > 1
}

/** Arranges any page as a grid. Plain lines of text give a single column. */
export function buildGrid(page: Page): Grid {
  if (page.lines.length === 0) return { rows: [], score: 0, outside: [], pendingRegions: [] }
  const layout = analyzeLayout(page)
  const table = arrangeTable(layout)
  const rows = filterColumns(
    table.rows.map((row) => row.map(createGridCell)),
    (column) => column.some(({ spans }) => spans.length > 0),
  )
  const outside = table.outside.map(({ line }) => line).filter(({ text }) => text !== "")
  return {
    rows,
    score: getGridScore(rows.flat(), outside.length),
    outside,
    pendingRegions: table.rows
      .flat()
      .flatMap((cell) => findPendingRegions(cell, layout.textHeight)),
  }
}

/**
 * Finds the table on `page` without further recognition, or returns undefined if it has fewer than
 * two rows or columns. Pass an accepted grid to `completeGrid` before decoding its cells.
 */
export function detectGrid(page: Page): Grid | undefined {
  const textHeight = getTextHeight(page.lines)
  const textRows = groupTextRows(page.lines, textHeight)
  const dividedRowCount = textRows.filter((row) => isDivided(row, textHeight)).length
  if (dividedRowCount < Math.max(MIN_TABLE_SIZE, MIN_DIVIDED_ROW_SHARE * textRows.length)) {
    return undefined
  }
  const grid = buildGrid(page)
  const isTable = grid.rows.length >= MIN_TABLE_SIZE && grid.rows[0].length >= MIN_TABLE_SIZE
  return isTable ? grid : undefined
}
