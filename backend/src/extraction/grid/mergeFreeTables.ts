import { foldText, getEditDistance } from "../../domain/text.ts"
import { createCell } from "../cell.ts"
import type { ExtractedCell, ExtractedTable } from "../types.ts"

/** A doubtful header may differ from its other reading in this share of its characters. */
const MAX_MISREAD_SHARE = 0.3

function getHeaderKey({ text }: ExtractedCell): string {
  return foldText(text).replace(/[\s.:]/g, "")
}

function areEqualHeaders(first: ExtractedCell, second: ExtractedCell): boolean {
  return getHeaderKey(first) === getHeaderKey(second)
}

/** Clearly read headers never match loosely: "Precio A" and "Precio B" are two columns. */
function areSimilarHeaders(first: ExtractedCell, second: ExtractedCell): boolean {
  const [firstKey, secondKey] = [getHeaderKey(first), getHeaderKey(second)]
  const [firstNumber, secondNumber] = [firstKey, secondKey].map((key) => /\d+$/.exec(key)?.[0])
  return (
    (first.isFlagged || second.isFlagged) &&
    (!firstNumber || !secondNumber || firstNumber === secondNumber) &&
    getEditDistance(firstKey, secondKey) <=
      MAX_MISREAD_SHARE * Math.max(firstKey.length, secondKey.length)
  )
}

/** For each of `headers`, the index of its own column among `columns`, or -1. */
function matchHeaders(headers: ExtractedCell[], columns: ExtractedCell[]): number[] {
  const indexes = headers.map(() => -1)
  for (const isMatch of [areEqualHeaders, areSimilarHeaders]) {
    headers.forEach((header, headerIndex) => {
      if (indexes[headerIndex] !== -1) return
      indexes[headerIndex] = columns.findIndex(
        (column, index) => !indexes.includes(index) && isMatch(header, column),
      )
    })
  }
  return indexes
}

/** The more confident of two readings of a header. */
function selectHeader(first: ExtractedCell, second: ExtractedCell): ExtractedCell {
  return first.isFlagged && second.confidence > first.confidence ? second : first
}

/**
 * Joins the tables of a batch in order. Columns with the same header are shared and other columns
 * are added. A table without a header continues the previous one if it has as many columns.
 */
export function mergeFreeTables(tables: readonly ExtractedTable[]): ExtractedTable {
  const columns: ExtractedCell[] = []
  const sparseRows: Map<number, ExtractedCell>[] = []
  let indexes: number[] = []
  for (const table of tables.filter((candidate) => candidate.columns.length > 0)) {
    const isContinuation =
      table.columns.length === indexes.length && table.columns.every(({ text }) => text === "")
    if (!isContinuation) {
      indexes = matchHeaders(table.columns, columns).map((index, headerIndex) => {
        const header = table.columns[headerIndex]
        if (index === -1) return columns.push(header) - 1
        columns[index] = selectHeader(columns[index], header)
        return index
      })
    }
    for (const row of table.rows)
      sparseRows.push(new Map(row.map((cell, index) => [indexes[index], cell])))
  }
  return {
    columns,
    rows: sparseRows.map((row) => columns.map((_, index) => row.get(index) ?? createCell())),
  }
}
