import type { CellDetails, Row } from "@domain/tables"
import type { CellAddress, TableContent } from "./tableContent"

export function countFlaggedCells(rows: Row[]): number {
  return rows.reduce((count, row) => count + row.lowConfidence.length, 0)
}

/** Returns the flagged cells in reading order. */
export function listFlaggedCells({ columns, rows }: TableContent): CellAddress[] {
  return rows
    .filter((row) => row.lowConfidence.length > 0)
    .flatMap((row) =>
      columns
        .filter((column) => row.lowConfidence.includes(column.id))
        .map((column) => ({ rowId: row.id, columnId: column.id })),
    )
}

function updateDetails(row: Row, columnId: string, details: CellDetails): Row["details"] {
  return { ...row.details, [columnId]: { ...row.details?.[columnId], ...details } }
}

export function setFlag(row: Row, columnId: string, details: CellDetails): Row {
  return {
    ...row,
    lowConfidence: [...new Set([...row.lowConfidence, columnId])],
    details: updateDetails(row, columnId, details),
  }
}

/** Keeps the cell's source and alternatives. */
export function clearFlag(row: Row, columnId: string): Row {
  if (!row.lowConfidence.includes(columnId)) return row
  return {
    ...row,
    lowConfidence: row.lowConfidence.filter((id) => id !== columnId),
    details: updateDetails(row, columnId, { flagReason: undefined }),
  }
}
