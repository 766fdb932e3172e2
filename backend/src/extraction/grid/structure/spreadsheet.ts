import { countBy } from "es-toolkit"
import { hasLabelsAboveNumbers } from "../content/header.ts"

/** Lone characters are often misread, so only this share of a sequence has to match. */
const MIN_SEQUENCE_SHARE = 0.6

/** Whether most `values` count up with their index. NaN is a misread value; undefined is none. */
function isSequence(values: (number | undefined)[]): boolean {
  const offsets = values.flatMap((value, index) => (value === undefined ? [] : value - index))
  const matchCount = Math.max(0, ...Object.values(countBy(offsets.filter(Number.isFinite), String)))
  return matchCount >= Math.max(2, MIN_SEQUENCE_SHARE * offsets.length)
}

export function isColumnLetterRow(texts: string[]): boolean {
  const getLetterCode = (text: string) =>
    /^[a-z]$/i.test(text) ? text.toUpperCase().charCodeAt(0) : NaN
  return (
    texts.every((text) => text.length <= 2) &&
    isSequence(texts.map((text) => (text === "" ? undefined : getLetterCode(text))))
  )
}

/** Detects a spreadsheet's column letters in the first row and row numbers in the first column. */
export function findSpreadsheetHeadings(rows: string[][]) {
  const hasColumnLetters = rows.length > 1 && isColumnLetterRow(rows[0])
  const body = rows.slice(hasColumnLetters ? 1 : 0)
  const isNumbered = isSequence(body.map(([text]) => (text === "" ? undefined : Number(text))))
  // A table's own numbering has a label, or nothing, in its header. A sheet numbers the header too.
  const isSheetNumbering = hasColumnLetters
    ? !/^a$/i.test(rows[0][0])
    : /^\d+$/.test(rows[0][0]) && hasLabelsAboveNumbers(rows.map((row) => row.slice(1)))
  return { hasColumnLetters, hasRowNumbers: rows[0].length > 1 && isNumbered && isSheetNumbering }
}

/** The range [start, end) from a spreadsheet's column letters to its last numbered row, if any. */
export function findSpreadsheetRange(rows: string[][]): [start: number, end: number] | undefined {
  const start = rows.findIndex(isColumnLetterRow)
  return start === -1 ? undefined : [start, rows.length]
}
