import { findComuna } from "@domain/comunas"
import type { ColumnRole } from "@domain/tables"
import { foldText } from "@domain/text"
import { groupBy } from "../groupBy"
import { createQueryMatcher, createSearchText } from "../search"
import { areNearlyEqual } from "../similarity"
import { compareKeys, getSortKey, LAST_SORT_KEY } from "../sortRows"
import { findConfirmedOrder, type Order } from "./orders"

export const CUSTOMER_FIELDS = ["name", "phone", "address", "district", "rut", "email"] as const

export interface Customer extends Record<(typeof CUSTOMER_FIELDS)[number], string> {
  key: string
  hasValidPhone: boolean
  /** Newest first. */
  orders: Order[]
  searchText: string
  sortKey: string
}

export interface DistrictCount {
  name: string
  customerCount: number
}

/** A form response is one order, however many times the form was exported. */
function removeRepeatedResponses(orders: Order[]): Order[] {
  const seenKeys = new Set<string>()
  return orders.filter(({ table, rowId }) => {
    if (!table.formId) return true
    const key = `${table.formId}/${rowId}`
    return !seenKeys.has(key) && seenKeys.add(key)
  })
}

/** An order without a valid phone joins the customer who has its name and address. */
function groupByCustomer(orders: Order[]): Map<string, Order[]> {
  const getIdentityKey = ({ nameKey, addressKey }: Order) => `${nameKey}|${addressKey}`
  const phoneKeysByIdentity = new Map<string, string>()
  for (const order of orders) {
    if (order.phoneKey && order.addressKey)
      phoneKeysByIdentity.set(getIdentityKey(order), order.phoneKey)
  }
  return groupBy(
    orders,
    (order) =>
      order.phoneKey || phoneKeysByIdentity.get(getIdentityKey(order)) || getIdentityKey(order),
  )
}

/** Returns a function that gives all spellings of a district one name: the official one, if any. */
function createDistrictResolver(): (text: string) => string {
  const namesBySpelling = new Map<string, string>()
  return (text) => {
    let name = namesBySpelling.get(text)
    if (name === undefined) {
      name = findComuna(text) ?? namesBySpelling.get(foldText(text)) ?? text
      namesBySpelling.set(text, name).set(foldText(text), name)
    }
    return name
  }
}

function findLatestOrder(orders: Order[], role: ColumnRole): Order | undefined {
  return findConfirmedOrder(orders, role) ?? orders.find(({ values }) => values[role])
}

function getLatestValue(orders: Order[], role: ColumnRole): string {
  return findLatestOrder(orders, role)?.values[role] ?? ""
}

function createCustomer(
  key: string,
  orders: Order[],
  resolveDistrict: (text: string) => string,
): Customer {
  const hasValidPhone = orders.some(({ phoneKey }) => phoneKey)
  const delivery = findLatestOrder(orders, "address") ?? orders[0]
  // The district of a former address does not apply to the current one.
  const ordersAtAddress = orders.filter(
    ({ addressKey }) => !addressKey || areNearlyEqual(addressKey, delivery.addressKey),
  )
  const name = getLatestValue(orders, "name")
  const phone = hasValidPhone ? `+${key}` : getLatestValue(orders, "phone")
  const { address } = delivery.values
  const district = resolveDistrict(getLatestValue([delivery, ...ordersAtAddress], "district"))
  const rut = getLatestValue(orders, "rut")
  const email = getLatestValue(orders, "email")
  const names = new Set(orders.map(({ nameKey }) => nameKey))
  const searchText = createSearchText([name, phone, address, district, rut, email, ...names])
  const sortKey = name ? getSortKey(name) : LAST_SORT_KEY
  return {
    key,
    name,
    phone,
    address,
    district,
    rut,
    email,
    hasValidPhone,
    orders,
    searchText,
    sortKey,
  }
}

/** Returns the customers of `orders`, which are newest first, sorted by name in Spanish order. */
export function listCustomers(orders: Order[]): Customer[] {
  const resolveDistrict = createDistrictResolver()
  return Array.from(groupByCustomer(removeRepeatedResponses(orders)), ([key, customerOrders]) =>
    createCustomer(key, customerOrders, resolveDistrict),
  ).sort((left, right) => compareKeys(left.sortKey, right.sortKey))
}

export function searchCustomers(
  customers: Customer[],
  query: string,
  district?: string,
): Customer[] {
  const isMatch = createQueryMatcher(query)
  return customers.filter(
    (customer) => (!district || customer.district === district) && isMatch(customer.searchText),
  )
}

/** Largest first. */
export function countByDistrict(customers: Customer[]): DistrictCount[] {
  const groups = groupBy(customers, ({ district }) => district)
  groups.delete("")
  return Array.from(groups, ([name, members]) => ({ name, customerCount: members.length })).sort(
    (left, right) =>
      right.customerCount - left.customerCount ||
      compareKeys(getSortKey(left.name), getSortKey(right.name)),
  )
}
