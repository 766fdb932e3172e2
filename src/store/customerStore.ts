import type { Table } from "@domain/tables"
import { listCustomers, type Customer } from "@/lib/customers/customerIndex"
import { offerKnownValues } from "@/lib/customers/knownValues"
import type { IndexedTable } from "@/lib/tableIndex"
import { refreshTableIndex, useTableIndexStore } from "./tableIndexStore"

const customersByIndex = new WeakMap<IndexedTable[], Customer[]>()

/** Computed once for each state of the table index. */
export function getCustomers(tables: IndexedTable[]): Customer[] {
  const customers =
    customersByIndex.get(tables) ?? listCustomers(tables.flatMap(({ orders }) => orders))
  customersByIndex.set(tables, customers)
  return customers
}

/** Applies `offerKnownValues` to a scan result, which stays as it is if saved tables cannot be read. */
export async function suggestKnownValues(table: Table): Promise<Table> {
  await refreshTableIndex()
  const { tables } = useTableIndexStore.getState()
  return tables ? offerKnownValues(table, getCustomers(tables)) : table
}
