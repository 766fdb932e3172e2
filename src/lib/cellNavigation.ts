import type { Column, Row } from "@domain/tables"
import type { CellAddress, TableContent } from "./tableContent"

export interface Cell {
  row: Row
  rowIndex: number
  column: Column
  columnIndex: number
}

export function findCell({ columns, rows }: TableContent, address: CellAddress): Cell | undefined {
  const rowIndex = rows.findIndex((row) => row.id === address.rowId)
  const columnIndex = columns.findIndex((column) => column.id === address.columnId)
  if (rowIndex < 0 || columnIndex < 0) return undefined
  return { row: rows[rowIndex], rowIndex, column: columns[columnIndex], columnIndex }
}

/** Returns the cell `offset` positions from `cell` in reading order, if the table has one. */
export function getAdjacentAddress(
  { columns, rows }: TableContent,
  cell: Cell,
  offset: number,
): CellAddress | undefined {
  const position = cell.rowIndex * columns.length + cell.columnIndex + offset
  const row = rows[Math.floor(position / columns.length)]
  return row && { rowId: row.id, columnId: columns[position % columns.length].id }
}

export function isSameAddress(left: CellAddress, right: CellAddress): boolean {
  return left.rowId === right.rowId && left.columnId === right.columnId
}
