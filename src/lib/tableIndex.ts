import type { Table } from "@domain/tables"
import { listOrders, type Order } from "./customers/orders"
import { createSearchText } from "./search"

/** What History and Customers keep in memory of a saved table's rows. */
export interface IndexedTable {
  id: string
  orders: Order[]
  rowSearchTexts: string[]
}

export function indexTable(table: Table): IndexedTable {
  return {
    id: table.id,
    orders: listOrders(table),
    rowSearchTexts: table.rows.map(({ cells }) => createSearchText(Object.values(cells))),
  }
}
