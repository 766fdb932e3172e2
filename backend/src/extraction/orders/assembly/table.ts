import { mapValues } from "es-toolkit"
import { createCell, flagCell } from "../../cell.ts"
import type { ExtractedCell, ExtractedTable } from "../../types.ts"
import { ORDER_FIELDS, type Order, type OrderField } from "../types.ts"
import { joinCells } from "./cells.ts"
import { resolveItems } from "./items.ts"
import { resolveValue } from "./values.ts"

export const COLUMN_NAMES: Record<OrderField, string> = {
  name: "Name",
  phone: "Phone",
  address: "Address",
  district: "District",
  products: "Products",
  quantity: "Quantity",
  notes: "Notes",
  rut: "RUT",
  email: "Email",
}
const OPTIONAL_FIELDS: readonly OrderField[] = ["rut", "email"]

function createRow(order: Order): Record<OrderField, ExtractedCell> {
  const values = {
    name: resolveValue(order, "name"),
    phone: resolveValue(order, "phone"),
    address: resolveValue(order, "address"),
    district: resolveValue(order, "district"),
    rut: resolveValue(order, "rut"),
    email: resolveValue(order, "email"),
  }
  const remarks = order.entries.filter(({ field }) => field === "notes").map(({ cell }) => cell)
  const surplus = Object.values(values).flatMap((value) =>
    value.surplus.map((cell) => flagCell({ ...cell, flagReason: undefined }, "unassignedText")),
  )
  return {
    ...mapValues(values, ({ cell }) => cell),
    ...resolveItems(order),
    notes: joinCells([...remarks, ...surplus], ", "),
  }
}

/** One row for each order. RUT and Email are columns only when an order has them. */
export function createOrderTable(orders: readonly Order[]): ExtractedTable {
  const rows = orders.map(createRow)
  const fields = ORDER_FIELDS.filter(
    (field) => !OPTIONAL_FIELDS.includes(field) || rows.some((row) => row[field].text !== ""),
  )
  return {
    columns: fields.map((field) => createCell(COLUMN_NAMES[field])),
    rows: rows.map((row) => fields.map((field) => row[field])),
  }
}
