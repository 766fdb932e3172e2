import { flagCell } from "../../cell.ts"
import { decodeCell } from "../../decoding/decodeCell.ts"
import type { ExtractedCell, Page } from "../../types.ts"
import { getCellText } from "../gridCells.ts"
import type { GridCell } from "../types.ts"
import { isNumericColumn } from "./valueTypes.ts"

export function decodeColumn(cells: GridCell[], page: Page): ExtractedCell[] {
  const kind = isNumericColumn(cells.map(getCellText)) ? "number" : "text"
  return cells.map(({ spans, isUncertain }) => {
    const cell = decodeCell(spans, kind, page)
    return isUncertain ? flagCell(cell, "uncertainLayout") : cell
  })
}
