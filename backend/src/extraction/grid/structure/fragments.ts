import type { Fragment, FragmentRow } from "../types.ts"

const MIN_LONE_CHARACTER_PROBABILITY = 0.9

export function getFragmentText(fragments: Fragment[]): string {
  return fragments
    .map(({ line }) => line.text)
    .join(" ")
    .trim()
}

/** Whether a text row holds only unread ink and doubtful lone characters, as specks of dirt do. */
export function isNoiseRow(row: Fragment[]): boolean {
  const characters = row
    .flatMap(({ line }) => line.characters)
    .filter(({ text }) => /[\p{L}\d]/u.test(text))
  return (
    characters.length <= 1 &&
    characters.every(({ probability }) => probability < MIN_LONE_CHARACTER_PROBABILITY)
  )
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
