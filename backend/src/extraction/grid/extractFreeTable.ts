import { unzip } from "es-toolkit"
import { createCell } from "../cell.ts"
import type { ExtractedTable, Page } from "../types.ts"
import { completeGrid } from "./completeGrid.ts"
import { decodeColumn } from "./content/decodeColumn.ts"
import { hasHeaderRow } from "./content/header.ts"
import { buildGrid } from "./detectGrid.ts"
import { getCellText } from "./gridCells.ts"

/** Reads the table on `page`. A table without a header gets empty column names. */
export async function extractFreeTable(page: Page): Promise<ExtractedTable> {
  if (page.lines.length === 0) return { columns: [], rows: [] }
  const { rows } = await completeGrid(page, buildGrid(page))
  if (rows.length === 0) return { columns: [], rows: [] }
  const hasHeader = hasHeaderRow(rows.map((row) => row.map(getCellText)))
  const bodyColumns = unzip(rows.slice(hasHeader ? 1 : 0))
  return {
    columns: rows[0].map((cell) => (hasHeader ? decodeColumn([cell], page)[0] : createCell())),
    rows: unzip(bodyColumns.map((cells) => decodeColumn(cells, page))),
  }
}
