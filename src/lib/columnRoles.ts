import { inferColumnRole } from "@domain/headerRoles"
import type { Column, ColumnKind, ColumnRole, Row } from "@domain/tables"

export { inferColumnRole }

const KINDS_BY_ROLE: Partial<Record<ColumnRole, ColumnKind>> = {
  phone: "phone",
  address: "address",
  district: "district",
  quantity: "number",
}

export function getKindForRole(role: ColumnRole | undefined): ColumnKind {
  return (role && KINDS_BY_ROLE[role]) ?? "text"
}

/** Finds the column that holds an order field: by stored role, else by kind, else by header. */
export function findColumnByRole(columns: Column[], role: ColumnRole): Column | undefined {
  return (
    columns.find((column) => column.role === role) ??
    columns.find((column) => column.kind === role) ??
    columns.find((column) => !column.role && inferColumnRole(column.name) === role)
  )
}

export function getCellText(row: Row, column: Column | undefined): string {
  return (column && row.cells[column.id]) ?? ""
}
