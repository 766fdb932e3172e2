import type { Table } from "@domain/tables"
import { addColumn } from "@/lib/columnOperations"
import { createOrderTable, createOrderValues, type OrderValues } from "./tableFactory"

const EXTRA_COLUMN_NAMES = ["Precio", "Pago", "Fecha", "Despacho", "Código"]
const REPEATED_CUSTOMER_INTERVAL = 25

/** Reads "name|phone|address|district|products|quantity|notes". Missing fields are empty. */
function parseOrderLine(line: string): OrderValues {
  const [name, phone, address, district, products, quantity, notes] = `${line}||||||`.split("|")
  return { name, phone, address, district, products, quantity, notes }
}

export function createTableFromLines(lines: string[], language?: "en" | "es"): Table {
  return createOrderTable({ orders: lines.map(parseOrderLine), language })
}

/** Returns orders in 12 columns, among which some customers appear twice. */
export function createWideTable(rowCount: number): Table {
  const table = createOrderTable({
    title: `Pedidos x${rowCount}`,
    orders: Array.from({ length: rowCount }, (_, index) =>
      createOrderValues(index % REPEATED_CUSTOMER_INTERVAL === 0 ? index + 7 : index, index),
    ),
  })
  const columns = EXTRA_COLUMN_NAMES.reduce(
    (previous, name) => addColumn(previous, { name, kind: "text" }),
    table.columns,
  )
  const rows = table.rows.map((row, index) => {
    const values = [`$${1 + (index % 40)}.990`, "Transferencia", "12/03", "Starken", `00${index}`]
    const extraCells = values.map((value, offset) => [
      columns[table.columns.length + offset].id,
      value,
    ])
    return { ...row, cells: { ...row.cells, ...Object.fromEntries(extraCells) } }
  })
  return { ...table, columns, rows }
}
