import { COLUMN_ROLES, type ColumnRole, type Table } from "@domain/tables"
import { findColumnByRole, getCellText } from "../columnRoles"
import { getInternationalDigits } from "../phoneDigits"
import { getComparisonKey } from "../similarity"

/** A table row that identifies a customer. */
export interface Order {
  table: Pick<Table, "id" | "title" | "source" | "formId" | "updatedAt">
  rowId: string
  values: Record<ColumnRole, string>
  flaggedRoles: ColumnRole[]
  /** Empty unless the phone is valid. */
  phoneKey: string
  nameKey: string
  addressKey: string
}

/** A stock list with a "Name" column has no orders: a table needs a way to reach the customer. */
export function listOrders({
  id,
  title,
  source,
  formId,
  updatedAt,
  columns,
  rows,
}: Table): Order[] {
  const contactRoles = ["phone", "address", "district", "email"] as const
  if (!contactRoles.some((role) => findColumnByRole(columns, role))) return []
  const table = { id, title, source, formId, updatedAt }
  const fields = COLUMN_ROLES.map((role) => ({ role, column: findColumnByRole(columns, role) }))
  return rows
    .map((row) => {
      const values = {} as Order["values"]
      const flaggedRoles: ColumnRole[] = []
      for (const { role, column } of fields) {
        values[role] = getCellText(row, column).trim()
        if (column && row.lowConfidence.includes(column.id)) flaggedRoles.push(role)
      }
      return {
        table,
        rowId: row.id,
        values,
        flaggedRoles,
        phoneKey: getInternationalDigits(values.phone) ?? "",
        nameKey: getComparisonKey(values.name),
        addressKey: getComparisonKey(values.address),
      }
    })
    .filter(({ phoneKey, nameKey }) => phoneKey || nameKey)
}

/** Returns the first of `orders` that has an unflagged value for `role`. */
export function findConfirmedOrder(orders: Order[], role: ColumnRole): Order | undefined {
  return orders.find(({ values, flaggedRoles }) => values[role] && !flaggedRoles.includes(role))
}
