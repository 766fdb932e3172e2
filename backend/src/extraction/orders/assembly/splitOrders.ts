import { splitAtBoundary, splitBefore } from "../boundaries.ts"
import type { Boundary, OrderField, Segment, TextSource } from "../types.ts"

/** A chat is one order unless it holds two customers' details. */
const ORDER_COSTS: Record<TextSource, number> = { page: 3, text: 3, chat: 9.6 }
/** The gain of starting an order after each kind of boundary. */
const BOUNDARY_GAINS: Record<Boundary, number> = {
  joined: -4,
  space: -3,
  punctuation: -2,
  gap: -2,
  wrap: 0,
  line: 0,
  block: 2.5,
}
/** The cost of a field that occurs again in one order. */
const REPEAT_COSTS: Record<OrderField, number> = {
  name: 4,
  phone: 2,
  address: 2.5,
  district: 1.5,
  products: 1.5,
  quantity: 0,
  notes: 0,
  rut: 2,
  email: 2,
}
/** The gain of starting with the same field as the page's first order. */
const LEADING_FIELD_GAIN = 1
/** The cost of an order, by how many of `CORE_FIELDS` it has. */
const INCOMPLETENESS_COSTS = [4.5, 4, 1.5, 0.75, 0]
const CORE_FIELDS: readonly OrderField[] = ["name", "phone", "address", "products"]
const MIN_ONE_LINE_FIELD_COUNT = 3
/** Bounds the search, which keeps it linear. Adjacent items, notes or address parts count once. */
const MAX_ORDER_LENGTH = 40
/** An order costs this much in `scoreOrder`, so that one whole order beats its two halves. */
const COMPLETENESS_OFFSET = 1.5

function isListField(field: OrderField): boolean {
  return field === "products" || field === "quantity"
}

/** True when `segment` extends the value before it, as the second item of a product list does. */
function isContinuation(segment: Segment, previous: Segment): boolean {
  if (segment.boundary === "block") return false
  if (isListField(segment.field)) return isListField(previous.field)
  return segment.field === previous.field && segment.field !== "name"
}

function getGroupField([{ field }]: readonly Segment[]): OrderField {
  return isListField(field) ? "products" : field
}

/** How complete and free of repeats an order is, for comparing two readings of one page. */
export function scoreOrder(segments: readonly Segment[]): number {
  const fields = groupValues(segments)
    .map(getGroupField)
    .filter((field) => CORE_FIELDS.includes(field))
  const distinctCount = new Set(fields).size
  return distinctCount - (fields.length - distinctCount) - COMPLETENESS_OFFSET
}

function groupValues(segments: readonly Segment[]): Segment[][] {
  return splitBefore(segments, (segment, previous) => !isContinuation(segment, previous))
}

/** The first segment of each line that holds most of an order's fields. */
function findOneLineStarts(segments: readonly Segment[]): Segment[] {
  const countCoreFields = (line: Segment[]) =>
    CORE_FIELDS.filter((field) => line.some((segment) => segment.field === field)).length
  return splitAtBoundary(segments, "line")
    .filter((line) => countCoreFields(line) >= MIN_ONE_LINE_FIELD_COUNT)
    .map(([first]) => first)
}

/** Divides `segments` into orders, weighing blank lines and list numbers against repeated fields. */
export function splitOrders(segments: readonly Segment[], source: TextSource): Segment[][] {
  const oneLineStarts = new Set(findOneLineStarts(segments))
  const groups = splitBefore(segments, (segment) => oneLineStarts.has(segment)).flatMap(groupValues)
  const fields = groups.map(getGroupField)
  const leadingField = fields.find((field) => field !== "notes")
  // best[end] is the best division of groups [0, end): its score and its last order's start.
  const best = [{ score: 0, start: 0 }, ...groups.map(() => ({ score: -Infinity, start: 0 }))]
  groups.forEach(([first], start) => {
    let score =
      best[start].score -
      ORDER_COSTS[source] +
      BOUNDARY_GAINS[oneLineStarts.has(first) ? "block" : first.boundary]
    if (fields[start] === leadingField) score += LEADING_FIELD_GAIN
    const seenFields = new Set<OrderField>()
    for (let index = start; index < Math.min(groups.length, start + MAX_ORDER_LENGTH); index++) {
      const field = fields[index]
      const isExpectedRepeat =
        groups[index][0].isCorrection || (source === "chat" && field === "products")
      if (seenFields.has(field) && !isExpectedRepeat) score -= REPEAT_COSTS[field]
      seenFields.add(field)
      const coreFieldCount = CORE_FIELDS.filter((coreField) => seenFields.has(coreField)).length
      const total = score - INCOMPLETENESS_COSTS[coreFieldCount]
      if (total >= best[index + 1].score) best[index + 1] = { score: total, start }
    }
  })
  const orders: Segment[][] = []
  for (let end = groups.length; end > 0; end = best[end].start)
    orders.push(groups.slice(best[end].start, end).flat())
  return orders.reverse()
}
