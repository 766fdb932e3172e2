import { partition, sumBy } from "es-toolkit"
import { getCenterY } from "../geometry.ts"
import type { Page } from "../types.ts"
import { analyzeLayout, getTextHeight } from "./analyzeLayout.ts"
import { isCellFilled, trimGridRows } from "./gridCells.ts"
import { assignColumns } from "./structure/assignColumns.ts"
import { isNoiseRow } from "./structure/fragments.ts"
import { joinWrappedRows } from "./structure/joinWrappedRows.ts"
import { findPendingRegions } from "./structure/pendingRegions.ts"
import { pruneSeparators } from "./structure/pruneSeparators.ts"
import { findSeparators } from "./structure/separators.ts"
import { findTableRange } from "./structure/tableRange.ts"
import { groupTextRows } from "./structure/textRows.ts"
import type { Fragment, FragmentRow, Grid, GridCell, Layout } from "./types.ts"

const MIN_TABLE_SIZE = 2
/** A page with fewer text rows of several lines than this share is rejected without its raster. */
const MIN_DIVIDED_ROW_SHARE = 0.25

function arrangeFragments(fragments: Fragment[], layout: Layout): FragmentRow[] {
  const { textHeight } = layout
  const textRows = groupTextRows(fragments, textHeight).filter((row) => !isNoiseRow(row))
  if (textRows.length === 0) return []
  const separators = pruneSeparators(textRows, findSeparators(textRows, layout), textHeight)
  return joinWrappedRows(
    textRows.map((row) => assignColumns(row, separators, textHeight)),
    layout,
  )
}

function createGridCell(fragments: Fragment[]): GridCell {
  return {
    spans: fragments.map(({ line }) => line),
    isUncertain: fragments.some(({ isSpanning, isUncertain }) => isSpanning || isUncertain),
  }
}

/** The share of cells that are filled and certain, times the share of the text inside the grid. */
function getGridScore(cells: GridCell[], outsideCount: number): number {
  const insideCount = sumBy(cells, ({ spans }) => spans.length)
  const certainCount = cells.filter((cell) => isCellFilled(cell) && !cell.isUncertain).length
  return insideCount === 0
    ? 0
    : (certainCount / cells.length) * (insideCount / (insideCount + outsideCount))
}

/** Arranges any page that has text as a grid. Plain lines of text give a single column. */
export function buildGrid(page: Page): Grid {
  const layout = analyzeLayout(page)
  const pageRows = arrangeFragments(layout.fragments, layout)
  const centers = pageRows
    .slice(...findTableRange(pageRows, layout.textHeight))
    .flat(2)
    .map(({ box }) => getCenterY(box))
  const [top, bottom] = [Math.min(...centers), Math.max(...centers)]
  const [inside, outside] = partition(
    layout.fragments,
    ({ box }) => getCenterY(box) >= top && getCenterY(box) <= bottom,
  )
  // Titles and notes distort the columns, so the table is arranged again without them.
  const rows = outside.length > 0 ? arrangeFragments(inside, layout) : pageRows
  const outsideLines = outside.map(({ line }) => line).filter(({ text }) => text !== "")
  const gridRows = trimGridRows(rows.map((row) => row.map(createGridCell)))
  return {
    rows: gridRows,
    score: getGridScore(gridRows.flat(), outsideLines.length),
    outside: outsideLines,
    pendingRegions: rows.flat().flatMap((cell) => findPendingRegions(cell, layout.textHeight)),
  }
}

/**
 * Finds the table on `page` from geometry alone, or returns undefined if it has fewer than two
 * rows or columns. Pass an accepted grid to `completeGrid` before reading its cells.
 */
export function detectGrid(page: Page): Grid | undefined {
  const textRows = groupTextRows(page.lines, getTextHeight(page.lines))
  const dividedRowCount = textRows.filter((row) => row.length > 1).length
  if (dividedRowCount < Math.max(MIN_TABLE_SIZE, MIN_DIVIDED_ROW_SHARE * textRows.length))
    return undefined
  const grid = buildGrid(page)
  return grid.rows.length >= MIN_TABLE_SIZE && grid.rows[0].length >= MIN_TABLE_SIZE
    ? grid
    : undefined
}
