import type { Column, Row } from "@domain/tables"
import { getCellText } from "./columnRoles"
import type { TableContent } from "./tableContent"

export type TableDifference = {
  /** Undefined on the side that lacks the row. */
  current?: string
  other?: string
} & (
  | { kind: "title" | "columns" }
  | { kind: "row"; rowNumber: number }
  | { kind: "cell"; rowNumber: number; columnName: string }
)

function joinColumnNames(columns: Column[]): string {
  return columns.map(({ name }) => name).join(", ")
}

function joinCells(row: Row, columns: Column[]): string {
  return columns
    .map((column) => getCellText(row, column))
    .filter(Boolean)
    .join(" · ")
}

/** Compares the text of two versions of a table. Rows and columns are matched by id. */
export function listTableDifferences(
  current: TableContent,
  other: TableContent,
): TableDifference[] {
  const columns = [
    ...current.columns,
    ...other.columns.filter(({ id }) => !current.columns.some((column) => column.id === id)),
  ]
  const otherRowsById = new Map(other.rows.map((row) => [row.id, row]))
  const currentRowIds = new Set(current.rows.map(({ id }) => id))
  const differences: TableDifference[] = []
  const addIfDifferent = (difference: TableDifference) => {
    if (difference.current !== difference.other) differences.push(difference)
  }

  addIfDifferent({ kind: "title", current: current.title, other: other.title })
  addIfDifferent({
    kind: "columns",
    current: joinColumnNames(current.columns),
    other: joinColumnNames(other.columns),
  })
  current.rows.forEach((row, index) => {
    const rowNumber = index + 1
    const otherRow = otherRowsById.get(row.id)
    if (!otherRow)
      return addIfDifferent({ kind: "row", rowNumber, current: joinCells(row, columns) })
    for (const column of columns) {
      addIfDifferent({
        kind: "cell",
        rowNumber,
        columnName: column.name,
        current: getCellText(row, column),
        other: getCellText(otherRow, column),
      })
    }
  })
  other.rows.forEach((row, index) => {
    if (currentRowIds.has(row.id)) return
    addIfDifferent({ kind: "row", rowNumber: index + 1, other: joinCells(row, columns) })
  })
  return differences
}
