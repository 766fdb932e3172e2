import { useState } from "react"
import type { Customer } from "@/lib/customers/customerIndex"
import { useTableIndex } from "@/screens/history/useTableIndex"
import { getCustomers } from "@/store/customerStore"

/** Undefined until the saved tables are indexed. */
export function useCustomers(): Customer[] | undefined {
  const { tables } = useTableIndex()
  return tables && getCustomers(tables)
}

/** Correcting a phone changes the key, in which case this follows the customer's latest order. */
export function useCustomer(customerKey: string): Customer | undefined {
  const customers = useCustomers()
  const customer = customers?.find(({ key }) => key === customerKey)
  const [latestOrder] = useState(customer?.orders[0])
  return (
    customer ??
    customers?.find(({ orders }) =>
      orders.some(
        ({ table, rowId }) => rowId === latestOrder?.rowId && table.id === latestOrder.table.id,
      ),
    )
  )
}
