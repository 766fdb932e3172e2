import type { Fragment, FragmentRow } from "../types.ts"

export function getFragmentText(fragments: Fragment[]): string {
  return fragments
    .map(({ line }) => line.text)
    .join(" ")
    .trim()
}

export function countFilledCells(row: FragmentRow): number {
  return row.filter((cell) => cell.length > 0).length
}

export function hasSpanningText(row: FragmentRow): boolean {
  return row.flat().some((fragment) => fragment.isSpanning)
}

/** Appends each cell of `lower` to the cell above it. */
export function joinRows(upper: FragmentRow, lower: FragmentRow): FragmentRow {
  return upper.map((cell, index) => [...cell, ...lower[index]])
}
