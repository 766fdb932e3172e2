import { getCenterX } from "../../geometry.ts"
import { getQuantile } from "../../statistics.ts"
import { isNumericText } from "../content/valueTypes.ts"
import type { Fragment } from "../types.ts"
import { getFragmentText, isNoiseRow, sliceFragment } from "./fragments.ts"

/** Lone characters are often misread, so only this share of a sequence has to count up. */
const MIN_SEQUENCE_SHARE = 0.5
const MIN_ROW_NUMBER_COUNT = 2
const MAX_LETTER_HEADING_LENGTH = 4

/** The items whose value is one more than the previous item's or one less than the next item's. */
function filterConsecutive<Item>(items: Item[], getValue: (item: Item) => number): Item[] {
  const values = items.map(getValue)
  return items.filter(
    (_, index) =>
      values[index - 1] === values[index] - 1 || values[index + 1] === values[index] + 1,
  )
}

function getWords(row: Fragment[]): string[] {
  return getFragmentText(row).split(/\s+/)
}

/** Compares letters, not words, because close headings are read as one word. */
function isColumnLetterRow(row: Fragment[]): boolean {
  const characters = getFragmentText(row).toUpperCase().match(/\w/g) ?? []
  const sequence = filterConsecutive([...characters], (character) =>
    /\d/.test(character) ? NaN : character.charCodeAt(0),
  )
  return (
    getWords(row).every((word) => word.length <= MAX_LETTER_HEADING_LENGTH) &&
    sequence.length > MIN_SEQUENCE_SHARE * characters.length
  )
}

/** A table's own numbering starts below its header. A spreadsheet numbers the header as well. */
function isHeaderNumbered(textRows: Fragment[][], numberedRows: Fragment[][]): boolean {
  const hasNumbers = (row: Fragment[]) => getWords(row).slice(1).some(isNumericText)
  const [first, ...others] = numberedRows
  const rowAbove = textRows[textRows.indexOf(first) - 1] ?? []
  return (
    rowAbove.length < 2 &&
    getWords(first)[0] === "1" &&
    first.length > 2 &&
    !hasNumbers(first) &&
    others.slice(0, 2).every(hasNumbers)
  )
}

/**
 * Reduces the text rows of a spreadsheet to its cells: without the column letters, the row
 * numbers, the toolbars above and the tabs below. Other pages are returned as they are.
 */
export function removeSpreadsheetChrome(textRows: Fragment[][]): Fragment[][] {
  const start = textRows.findIndex(isColumnLetterRow) + 1
  const rows = textRows.slice(start)
  const numberedRows = filterConsecutive(
    rows.filter((row) => /^\d+$/.test(getWords(row.slice(0, 1))[0])),
    (row) => Number(getWords(row)[0]),
  )
  if (numberedRows.length < MIN_ROW_NUMBER_COUNT) return textRows
  const numberRight = getQuantile(
    numberedRows.map(([first]) => getNumberRight(first)),
    1,
  )
  const isSpreadsheet =
    start > 0
      ? textRows[start - 1].every(
          ({ box, line }) => !/[a-z]/i.test(line.text) || getCenterX(box) > numberRight,
        )
      : isHeaderNumbered(textRows, numberedRows)
  if (!isSpreadsheet) return textRows

  const cellRows = rows.map((row) =>
    row.flatMap((fragment) =>
      fragment.box.left < numberRight ? sliceFragment(fragment, numberRight, Infinity) : fragment,
    ),
  )
  const lastIndex = rows.indexOf(numberedRows[numberedRows.length - 1])
  const end = isNoiseRow(cellRows[lastIndex]) ? lastIndex : rows.length
  return cellRows.slice(0, end).filter((row) => !isNoiseRow(row))
}

/** Where the row number that starts `fragment` ends. */
function getNumberRight({ line, box, words }: Fragment): number {
  return line.text.includes(" ") ? words[0].right : box.right
}
