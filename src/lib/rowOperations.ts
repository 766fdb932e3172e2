import type { Row } from "@domain/tables"
import { assertWithinLimit } from "./tableLimits"

export function createEmptyRow(id: string): Row {
  return { id, cells: {}, lowConfidence: [] }
}

/** Returns `rows` itself when `rowId` is missing or `update` changes nothing. */
export function updateRow(rows: Row[], rowId: string, update: (row: Row) => Row): Row[] {
  const index = rows.findIndex((row) => row.id === rowId)
  if (index < 0) return rows
  const updatedRow = update(rows[index])
  if (updatedRow === rows[index]) return rows
  const updatedRows = rows.slice()
  updatedRows[index] = updatedRow
  return updatedRows
}

export function insertRow(rows: Row[], index: number, row: Row): Row[] {
  assertWithinLimit("rowCount", rows.length + 1)
  return rows.slice(0, index).concat(row, rows.slice(index))
}

export function deleteRow(rows: Row[], rowId: string): Row[] {
  return rows.filter((row) => row.id !== rowId)
}
