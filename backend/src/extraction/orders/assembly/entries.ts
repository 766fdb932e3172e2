import { flagCell } from "../../cell.ts"
import { decodeCell } from "../../decoding/decodeCell.ts"
import type { ExtractedCell, Page, TextLine } from "../../types.ts"
import { isAtLeast } from "../boundaries.ts"
import { TRAILING_PUNCTUATION } from "../tagging/spans.ts"
import type { Entry, Order, Segment } from "../types.ts"
import { normalizeQuantity, recoverQuantity } from "./quantities.ts"

const MIN_ASSIGNMENT_CONFIDENCE = 0.8
const MIN_DOT_PROBABILITY = 0.4
/** A digit, or more than five words. */
const IMPLAUSIBLE_NAME = /\d|^(?:\S+ ){5}/

function hasClearDot({ characters }: TextLine): boolean {
  return characters.some(
    ({ text, probability }) => text === "." && probability > MIN_DOT_PROBABILITY,
  )
}

function mapReadings(cell: ExtractedCell, transform: (text: string) => string): ExtractedCell {
  return { ...cell, text: transform(cell.text), alternatives: cell.alternatives.map(transform) }
}

function decodeValue({ spans, field }: Segment, page: Page | null): ExtractedCell {
  const cell = mapReadings(decodeCell(spans, field, page), (text) =>
    text.replace(TRAILING_PUNCTUATION, ""),
  )
  if (field === "quantity") return normalizeQuantity(cell, spans[0])
  if (field !== "rut" || !spans.some(hasClearDot)) return cell
  // A RUT keeps the thousands separators that it was written with.
  return mapReadings(cell, (text) => text.replace(/^(\d+)(\d{3})(\d{3})-/, "$1.$2.$3-"))
}

function decodeSegment(segment: Segment, page: Page | null): ExtractedCell {
  const cell = decodeValue(segment, page)
  if (segment.isUnassigned) return flagCell(cell, "unassignedText")
  const isDoubtful =
    segment.confidence < MIN_ASSIGNMENT_CONFIDENCE ||
    (segment.field === "name" && IMPLAUSIBLE_NAME.test(cell.text))
  return isDoubtful ? flagCell(cell, "uncertainLayout") : cell
}

/** Maps the index of each item to its quantity: "2 poleras" or "poleras x2", whichever is closer. */
function pairQuantities(segments: readonly Segment[]): Map<number, Segment> {
  const quantities = new Map<number, Segment>()
  segments.forEach((segment, index) => {
    if (segment.field !== "quantity") return
    const next = segments.at(index + 1)
    const canLead = next?.field === "products" && !isAtLeast(next.boundary, "line")
    const canTrail =
      segments[index - 1]?.field === "products" &&
      !quantities.has(index - 1) &&
      !segments[index - 1].isQuestion &&
      !isAtLeast(segment.boundary, "line")
    const isMultiplier = /^x/i.test(segment.spans[0].text)
    if (canTrail && (!canLead || isMultiplier || isAtLeast(next.boundary, segment.boundary)))
      quantities.set(index - 1, segment)
    else if (canLead) quantities.set(index + 1, segment)
  })
  return quantities
}

/** Decodes each segment of one order as its field, and attaches quantities to their items. */
export function decodeEntries(segments: readonly Segment[], page: Page | null): Entry[] {
  const quantities = pairQuantities(segments)
  const pairedSegments = new Set(quantities.values())
  const hasLooseQuantity = segments.some(
    (segment) => segment.field === "quantity" && !pairedSegments.has(segment),
  )
  return segments.flatMap((segment, index): Entry | [] => {
    if (pairedSegments.has(segment)) return []
    const { field, spans, hasLabel, isCorrection, isQuestion } = segment
    const entry = { field, cell: decodeSegment(segment, page), hasLabel, isCorrection, isQuestion }
    const quantity = quantities.get(index)
    if (quantity) return { ...entry, quantity: decodeSegment(quantity, page) }
    return field === "products" && spans.length === 1 && !hasLooseQuantity
      ? { ...entry, ...recoverQuantity(entry.cell, spans[0]) }
      : entry
  })
}

/** Any text has something like a name or a remark, so those alone are no evidence of an order. */
function isOrderEvidence({ field, hasLabel, confidence }: Segment): boolean {
  if (field === "phone" || field === "address") return true
  return (
    field !== "notes" &&
    (field !== "name" || hasLabel === true) &&
    confidence >= MIN_ASSIGNMENT_CONFIDENCE
  )
}

/** Decodes the orders of a page or a typed list. Returns none when the text is about something else. */
export function decodeOrders(orders: readonly Segment[][], page: Page | null): Order[] {
  if (!orders.flat().some(isOrderEvidence)) return []
  return orders.map((segments) => ({ entries: decodeEntries(segments, page), isChat: false }))
}
