import { COLUMN_ROLES, type Column, type ColumnRole, type Table } from "@domain/tables"
import { foldText } from "@domain/text"
import { findColumnByRole, getCellText } from "../columnRoles"
import { getInternationalDigits } from "../phoneDigits"
import { getComparisonKey } from "../similarity"

const CONTACT_ROLES = ["phone", "address", "district", "email"] as const
const SURNAME_HEADER = /\b(apellidos?|surname|last name)\b/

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

/** A name can span columns such as "Nombre" and "Apellido". */
function listNameColumns(columns: Column[]): (Column | undefined)[] {
  const surnameColumns = columns.filter(({ name }) => SURNAME_HEADER.test(foldText(name)))
  return [...new Set([findColumnByRole(columns, "name"), ...surnameColumns])]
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
  if (!CONTACT_ROLES.some((role) => findColumnByRole(columns, role))) return []
  const table = { id, title, source, formId, updatedAt }
  const fields = COLUMN_ROLES.map((role) => ({ role, column: findColumnByRole(columns, role) }))
  const nameColumns = listNameColumns(columns)
  return rows
    .map((row) => {
      const values = {} as Order["values"]
      const flaggedRoles: ColumnRole[] = []
      for (const { role, column } of fields) {
        values[role] = getCellText(row, column).trim()
        if (column && row.lowConfidence.includes(column.id)) flaggedRoles.push(role)
      }
      values.name = nameColumns
        .map((column) => getCellText(row, column).trim())
        .join(" ")
        .trim()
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
