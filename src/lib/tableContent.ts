import type { Table } from "@domain/tables"

/** The part of a table that the seller edits. Operations on it reuse every unchanged object. */
export type TableContent = Pick<Table, "title" | "columns" | "rows" | "baseVersionIds">

/** Returns the fields that change. */
export type TableEdit = (content: TableContent) => Partial<TableContent>

export interface CellAddress {
  rowId: string
  columnId: string
}

export function isSameContent(left: TableContent, right: TableContent): boolean {
  return left.title === right.title && left.columns === right.columns && left.rows === right.rows
}
