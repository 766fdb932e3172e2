import { getMatchShare, isNumericColumn, isNumericText } from "./valueTypes.ts"

/** The texts of the first row that stand above numeric columns. */
function getNumericColumnHeads([first, ...body]: string[][]): string[] {
  return first.filter(
    (text, index) => text !== "" && isNumericColumn(body.map((row) => row[index])),
  )
}

export function hasLabelsAboveNumbers(rows: string[][]): boolean {
  return getMatchShare(getNumericColumnHeads(rows), (text) => !isNumericText(text)) > 0.5
}

/** Whether the first row names the columns. */
export function hasHeaderRow(rows: string[][]): boolean {
  return rows.length > 1 && getMatchShare(getNumericColumnHeads(rows), isNumericText) <= 0.5
}
