import { sortBy } from "es-toolkit"
import { flagCell } from "../../cell.ts"
import { getComparisonKey } from "../../decoding/normalization.ts"
import type { Entry, Order, OrderField } from "../types.ts"
import { getValueKey, isSameValue } from "./cells.ts"

const IDENTITY_FIELDS: readonly OrderField[] = ["name", "phone", "address", "rut", "email"]
/** Fields that can wrap, so that the edge of a screenshot cuts them. */
const WRAPPING_FIELDS: readonly OrderField[] = ["address", "products", "notes"]

/** Items must match exactly, because "talla M" and "talla S" differ by one letter. */
function isRepeat(first: Entry, second: Entry): boolean {
  if (first.field !== second.field || first.quantity?.text !== second.quantity?.text) return false
  return first.field === "products"
    ? getValueKey(first.cell) === getValueKey(second.cell)
    : isSameValue(first.cell, second.cell)
}

function isCutFrom(part: Entry, whole: Entry): boolean {
  if (part.field !== whole.field || !WRAPPING_FIELDS.includes(part.field) || part.isCorrection)
    return false
  const [partText, wholeText] = [part, whole].map(({ cell, quantity }) =>
    getComparisonKey(`${quantity?.text ?? ""} ${cell.text}`),
  )
  return wholeText.startsWith(`${partText} `) || wholeText.endsWith(` ${partText}`)
}

function hasEntry({ entries }: Order, entry: Entry): boolean {
  return entries.some(
    (other) => isRepeat(other, entry) || isCutFrom(other, entry) || isCutFrom(entry, other),
  )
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

/** With `isAtSeam`, `later` starts its image, so any shared first value is enough. */
function isSameOrder(earlier: Order, later: Order, isAtSeam: boolean): boolean {
  if (earlier.isChat !== later.isChat || compareField(earlier, later, "name") === "different")
    return false
  if (earlier.contact && later.contact && isRepeat(earlier.contact, later.contact)) return true
  const identity = IDENTITY_FIELDS.map((field) => compareField(earlier, later, field))
  if (identity.includes("different")) return false
  // Outside a chat, one customer with other products has placed a second order.
  if (!later.isChat && compareField(earlier, later, "products") === "different") return false
  const canContinue = isAtSeam && !(earlier.contact && later.contact)
  return identity.includes("same") || (canContinue && hasEntry(earlier, later.entries[0]))
}

function absorbOrder(order: Order, repeat: Order): void {
  const entries = [...order.entries]
  for (const entry of repeat.entries) {
    if (order.entries.some((other) => isRepeat(other, entry) || isCutFrom(entry, other))) continue
    const cutIndex = order.entries.findIndex(
      (other) => isCutFrom(other, entry) && !repeat.entries.some((kept) => isRepeat(other, kept)),
    )
    if (cutIndex === -1) entries.push(entry)
    else entries[cutIndex] = { ...entry, cell: flagCell(entry.cell, "uncertainLayout") }
  }
  // Corrections go last, so that they apply whichever screenshot was picked first.
  order.entries = sortBy(entries, [({ isCorrection }) => isCorrection === true])
  order.contact ??= repeat.contact
}

/** Joins the orders that several images of a batch show. Orders of one image are never joined. */
export function joinOverlappingOrders(ordersByImage: readonly (readonly Order[])[]): Order[] {
  const joinedOrders: Order[] = []
  for (const orders of ordersByImage) {
    const candidates = [...joinedOrders]
    const lastOrder = joinedOrders.at(-1)
    orders.forEach((order, index) => {
      const isAtSeam = (earlier: Order) =>
        index === 0 &&
        (earlier === lastOrder || order.entries.every((entry) => hasEntry(earlier, entry)))
      const matchIndex = candidates.findIndex((earlier) =>
        isSameOrder(earlier, order, isAtSeam(earlier)),
      )
      if (matchIndex === -1) joinedOrders.push({ ...order })
      else absorbOrder(candidates.splice(matchIndex, 1)[0], order)
    })
  }
  return joinedOrders
}
