import { unzip } from "es-toolkit"

const MIN_NUMERIC_SHARE = 0.6

/** Whether `text` has digits and at most as many letters: an amount, date, phone or code. */
export function isNumericText(text: string): boolean {
  const digitCount = text.match(/\d/g)?.length ?? 0
  return digitCount > 0 && digitCount >= (text.match(/\p{L}/gu)?.length ?? 0)
}

/** The share of the non-empty `texts` that satisfy `predicate`, or 0 if all are empty. */
export function getMatchShare(
  texts: readonly string[],
  predicate: (text: string) => boolean,
): number {
  const values = texts.filter(Boolean)
  return values.filter(predicate).length / Math.max(1, values.length)
}

export function isNumericColumn(texts: readonly string[]): boolean {
  return getMatchShare(texts, isNumericText) >= MIN_NUMERIC_SHARE
}

/** For each column of `rows`, whether it is numeric. */
export function findNumericColumns(rows: readonly string[][]): boolean[] {
  return unzip(rows).map(isNumericColumn)
}
