import type { Entry, Order, OrderField } from "../types.ts"
import { getComparisonKey, isSameValue } from "./cells.ts"

const IDENTITY_FIELDS: readonly OrderField[] = ["name", "phone", "address", "rut", "email"]

/** Items must match exactly, because "talla M" and "talla S" differ by one letter. */
function isSameEntry(first: Entry, second: Entry): boolean {
  if (first.field !== second.field || first.quantity?.text !== second.quantity?.text) return false
  return first.field === "products"
    ? getComparisonKey(first.cell) === getComparisonKey(second.cell)
    : isSameValue(first.cell, second.cell)
}

function hasEntry({ entries }: Order, entry: Entry): boolean {
  return entries.some((other) => isSameEntry(other, entry))
}

function compareField(
  first: Order,
  second: Order,
  field: OrderField,
): "missing" | "same" | "different" {
  const entries = first.entries.filter((entry) => entry.field === field)
  if (entries.some((entry) => hasEntry(second, entry))) return "same"
  const isStated = (entry: Entry) => entry.field === field && !entry.isCorrection
  return entries.some(isStated) && second.entries.some(isStated) ? "different" : "missing"
}

/** `isAtSeam`: `earlier` ends one image and `later` starts the next. */
function isSameOrder(earlier: Order, later: Order, isAtSeam: boolean): boolean {
  if (earlier.isChat !== later.isChat) return false
  if (earlier.contact && later.contact) {
    return (
      getComparisonKey(earlier.contact.cell) === getComparisonKey(later.contact.cell) &&
      compareField(earlier, later, "name") !== "different"
    )
  }
  const identity = IDENTITY_FIELDS.map((field) => compareField(earlier, later, field))
  // Outside a chat, one customer with other products has placed a second order.
  if (
    identity.includes("different") ||
    (!later.isChat && compareField(earlier, later, "products") === "different")
  )
    return false
  return (
    identity.includes("same") ||
    (isAtSeam && later.entries.slice(0, 1).some((entry) => hasEntry(earlier, entry)))
  )
}

/** Corrections go last, so that they apply whichever screenshot was picked first. */
function absorbOrder(order: Order, repeat: Order): void {
  const addedEntries = repeat.entries.filter((entry) => !hasEntry(order, entry))
  order.entries = [...order.entries, ...addedEntries].sort(
    (first, second) => Number(first.isCorrection ?? false) - Number(second.isCorrection ?? false),
  )
  order.contact ??= repeat.contact
}

/** Joins the orders that several images of a batch show. Orders of one image are never joined. */
export function joinOverlappingOrders(ordersByImage: readonly (readonly Order[])[]): Order[] {
  const joinedOrders: Order[] = []
  for (const orders of ordersByImage) {
    const candidates = new Set(joinedOrders)
    const lastOrder = joinedOrders.at(-1)
    orders.forEach((order, index) => {
      const match = [...candidates].find((earlier) =>
        isSameOrder(
          earlier,
          order,
          index === 0 &&
            (earlier === lastOrder || order.entries.every((entry) => hasEntry(earlier, entry))),
        ),
      )
      if (match) {
        absorbOrder(match, order)
        candidates.delete(match)
      } else joinedOrders.push({ ...order })
    })
  }
  return joinedOrders
}
