import { t } from "i18next"
import { formatDate } from "../dates"
import type { TableContent } from "../tableContent"
import { CUSTOMER_FIELDS, type Customer } from "./customerIndex"

/** Returns `customers` as a table for export, without the fields that none of them has. */
export function createCustomerList(customers: Customer[], title: string): TableContent {
  const fields = [
    ...CUSTOMER_FIELDS.filter((field) => customers.some((customer) => customer[field])).map(
      (field) => ({
        name: t(`common.columns.${field}`),
        getText: (customer: Customer) => customer[field],
      }),
    ),
    {
      name: t("customers.orderCountColumn"),
      getText: ({ orders }: Customer) => String(orders.length),
    },
    {
      name: t("customers.lastOrderColumn"),
      getText: ({ orders }: Customer) => formatDate(orders[0].table.updatedAt, "date"),
    },
  ]
  return {
    title,
    columns: fields.map(({ name }, order) => ({ id: name, name, kind: "text", order })),
    rows: customers.map((customer) => ({
      id: customer.key,
      cells: Object.fromEntries(fields.map(({ name, getText }) => [name, getText(customer)])),
      lowConfidence: [],
    })),
  }
}
