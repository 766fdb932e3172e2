import type { Column, Row, Table } from "@domain/tables"
import { findColumnByRole, getCellText } from "../columnRoles"
import { setFlag } from "../flags"
import type { Customer } from "./customerIndex"
import { differByOneDigit, matchCustomers } from "./customerMatcher"
import { findConfirmedOrder, listOrders, type Order } from "./orders"
import { listKnownProducts, respellProducts } from "./productSpelling"

const OFFERED_FIELDS = ["name", "address", "district", "rut", "email"] as const

function offerValue(row: Row, column: Column | undefined, value: string): Row {
  if (!column || !value || value === getCellText(row, column)) return row
  const details = row.details?.[column.id]
  const alternatives = [...new Set([value, ...(details?.alternatives ?? [])])]
  return { ...row, details: { ...row.details, [column.id]: { ...details, alternatives } } }
}

function offerPhone(row: Row, column: Column | undefined, order: Order, customer: Customer): Row {
  const ordersWithPhone = customer.orders.filter(({ phoneKey }) => phoneKey)
  const savedOrder = findConfirmedOrder(ordersWithPhone, "phone")
  if (!column || !savedOrder || savedOrder.phoneKey === order.phoneKey) return row
  const rowWithOffer = offerValue(row, column, customer.phone)
  return differByOneDigit(order, savedOrder)
    ? setFlag(rowWithOffer, column.id, { flagReason: "differsFromCustomer" })
    : rowWithOffer
}

function offerCustomerValues(table: Table, customers: Customer[]): Row[] {
  const orders = listOrders(table)
  if (orders.length === 0) return table.rows
  const matchesByRowId = new Map(
    matchCustomers(orders, customers).map((customer, index) => [
      orders[index].rowId,
      customer && { customer, order: orders[index] },
    ]),
  )
  const phoneColumn = findColumnByRole(table.columns, "phone")
  const fields = OFFERED_FIELDS.map((role) => ({
    role,
    column: findColumnByRole(table.columns, role),
  }))
  return table.rows.map((row) => {
    const match = matchesByRowId.get(row.id)
    if (!match) return row
    return fields
      .filter(({ role }) => findConfirmedOrder(match.customer.orders, role))
      .reduce(
        (result, { role, column }) => offerValue(result, column, match.customer[role]),
        offerPhone(row, phoneColumn, match.order, match.customer),
      )
  })
}

/**
 * Adds the saved values of nearly matching customers and products to the cells' alternatives, and
 * flags a phone that is one digit away from its customer's. No cell text changes.
 */
export function offerKnownValues(table: Table, customers: Customer[]): Table {
  const rows = offerCustomerValues(table, customers)
  const column = findColumnByRole(table.columns, "products")
  if (!column) return { ...table, rows }
  const knownProducts = listKnownProducts(customers.flatMap(({ orders }) => orders))
  return {
    ...table,
    rows: rows.map((row) =>
      offerValue(row, column, respellProducts(getCellText(row, column), knownProducts)),
    ),
  }
}
