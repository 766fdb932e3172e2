import { unzip } from "es-toolkit"
import type { GridCell } from "./types.ts"

export function getCellText({ spans }: GridCell): string {
  return spans
    .map((span) => span.text)
    .join(" ")
    .trim()
}

export function isCellFilled(cell: GridCell): boolean {
  return cell.spans.some((span) => span.text !== "")
}

export function filterColumns(
  rows: GridCell[][],
  predicate: (column: GridCell[]) => boolean,
): GridCell[][] {
  return unzip(unzip(rows).filter(predicate))
}
