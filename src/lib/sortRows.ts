import type { Row } from "@domain/tables"
import { foldText } from "@domain/text"
import { parseNumber } from "./numbers"

export type SortDirection = "ascending" | "descending"

const PADDED_DIGIT_COUNT = 15
/** Sorts after every result of `getSortKey`. */
export const LAST_SORT_KEY = "\uffff"

/**
 * Returns a key whose code-unit order is Spanish order: case and accents are ignored, ñ follows n,
 * and "Calle 9" precedes "Calle 10". `Intl.Collator` makes a native call per comparison on Hermes.
 */
export function getSortKey(text: string): string {
  return foldText(text.normalize("NFC").replace(/ñ/gi, "n~")).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_DIGIT_COUNT, "0"),
  )
}

export function compareKeys<Key extends string | number>(left: Key, right: Key): number {
  if (left === right) return 0
  return left < right ? -1 : 1
}

/** Stable. In both directions, numbers come first, then text, then empty cells. */
export function sortRows(rows: Row[], columnId: string, direction: SortDirection): Row[] {
  const numberEntries: { row: Row; key: number }[] = []
  const textEntries: { row: Row; key: string }[] = []
  const emptyRows: Row[] = []
  for (const row of rows) {
    const text = row.cells[columnId]?.trim() ?? ""
    const number = parseNumber(text)
    if (number !== undefined) numberEntries.push({ row, key: number })
    else if (text) textEntries.push({ row, key: getSortKey(text) })
    else emptyRows.push(row)
  }
  const sign = direction === "ascending" ? 1 : -1
  return [numberEntries, textEntries]
    .flatMap((entries) =>
      entries.sort((left, right) => sign * compareKeys(left.key, right.key)).map(({ row }) => row),
    )
    .concat(emptyRows)
}
