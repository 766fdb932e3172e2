import type { Column, ColumnKind, Row } from "@domain/tables"
import { setCellText } from "./cellOperations"
import { getCellText, getKindForRole } from "./columnRoles"
import { clearFlag } from "./flags"
import { moveItem } from "./moveItem"
import type { TableContent } from "./tableContent"
import { assertWithinLimit } from "./tableLimits"

type ColumnSettings = Pick<Column, "name" | "kind" | "role">

const GENERIC_KINDS: ColumnKind[] = ["text", "number"]

function renumberColumns(columns: Column[]): Column[] {
  return columns.map((column, order) => (column.order === order ? column : { ...column, order }))
}

/** Every row repeats the column ids, so they are short. */
function createColumnId(columns: Column[]): string {
  const usedIds = new Set(columns.map((column) => column.id))
  let number = columns.length
  while (usedIds.has(`c${number}`)) number++
  return `c${number}`
}

export function addColumn(columns: Column[], { name, kind, role }: ColumnSettings): Column[] {
  assertWithinLimit("columnCount", columns.length + 1)
  return [...columns, { id: createColumnId(columns), name, kind, role, order: columns.length }]
}

export function moveColumn(columns: Column[], fromIndex: number, toIndex: number): Column[] {
  return renumberColumns(moveItem(columns, fromIndex, toIndex))
}

/** Applies the rules of the column's new kind. A cell that awaits review for another cause is left. */
function convertCell(row: Row, column: Column): Row {
  if (!row.lowConfidence.includes(column.id)) {
    return setCellText(row, column, getCellText(row, column))
  }
  const isFlagObsolete =
    column.kind !== "phone" && row.details?.[column.id]?.flagReason === "invalidPhone"
  return isFlagObsolete ? clearFlag(row, column.id) : row
}

/** Renames a column and changes its kind. Its role is dropped when the new kind contradicts it. */
export function updateColumn(
  content: TableContent,
  column: Column,
  { name, kind }: ColumnSettings,
): TableContent {
  const isSameKind = kind === column.kind
  if (isSameKind && name === column.name) return content
  const keepsRole =
    isSameKind || GENERIC_KINDS.includes(kind) || kind === getKindForRole(column.role)
  const updatedColumn = { ...column, name, kind, role: keepsRole ? column.role : undefined }
  return {
    title: content.title,
    columns: content.columns.map((other) => (other.id === column.id ? updatedColumn : other)),
    rows: isSameKind ? content.rows : content.rows.map((row) => convertCell(row, updatedColumn)),
  }
}

function omitKey<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const { [key]: _omitted, ...rest } = record
  return rest
}

export function deleteColumn(content: TableContent, columnId: string): TableContent {
  return {
    title: content.title,
    columns: renumberColumns(content.columns.filter((column) => column.id !== columnId)),
    rows: content.rows.map((row) => ({
      ...row,
      cells: omitKey(row.cells, columnId),
      lowConfidence: row.lowConfidence.filter((id) => id !== columnId),
      details: row.details && omitKey(row.details, columnId),
    })),
  }
}
