import { cleanPhone } from "../../../domain/phone.ts"
import { flagCell } from "../../cell.ts"
import { decodeCell } from "../../decoding/decodeCell.ts"
import type { Page, TextLine } from "../../types.ts"
import { decodeEntries } from "../assembly/entries.ts"
import { splitOrders } from "../assembly/splitOrders.ts"
import { findSegments } from "../tagging/segments.ts"
import type { Entry, Order, TextRun } from "../types.ts"
import type { ChatLayout } from "./chatLayout.ts"

const PHONE_TITLE = /^\W{0,3}\d[\d\s()-]{7,}$/
const FULL_NAME = /^\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+){1,3}$/u
const CONTACT_TAG = /\b(?:client[ae]|vecin[ao]|pedido|insta(?:gram)?|feria|venta)\b/i

/** A saved contact's name is often a nickname or a handle, so all but a full name is flagged. */
function decodeContact(title: TextLine, page: Page | null): Entry {
  if (PHONE_TITLE.test(title.text) || cleanPhone(title.text).isValid) {
    return { field: "phone", cell: decodeCell([title], "phone", page) }
  }
  const isFullName = FULL_NAME.test(title.text) && !CONTACT_TAG.test(title.text)
  const cell = decodeCell([title], isFullName ? "name" : "text", page)
  return { field: "name", cell: isFullName ? cell : flagCell(cell, "uncertainLayout") }
}

/** Reads one participant's messages. `title` is their name or phone as the chat shows it. */
export function readMessages(
  runs: readonly TextRun[],
  title: TextLine | undefined,
  page: Page | null,
): Order[] {
  const orders = splitOrders(findSegments(runs, "chat"), "chat")
  // The sender of several people's orders is not the customer of each.
  const contact = title && orders.length === 1 ? decodeContact(title, page) : undefined
  return orders.map((segments) => ({
    entries: decodeEntries(segments, page),
    isChat: true,
    contact,
  }))
}

export function hasOrderDetails({ entries }: Order): boolean {
  return entries.some(({ field, quantity }) => field === "address" || field === "phone" || quantity)
}

function flagOrder(order: Order): Order {
  return {
    ...order,
    entries: order.entries.map((entry) => ({
      ...entry,
      cell: flagCell(entry.cell, "uncertainLayout"),
    })),
  }
}

/**
 * Reads the incoming side of a screenshot. When only the outgoing side has an order, the customer
 * probably took the screenshot: that side is read, and flagged.
 */
export function readChat({ title, incoming, outgoing }: ChatLayout, page: Page): Order[] {
  const orders = readMessages(incoming, title, page)
  if (orders.some(hasOrderDetails)) return orders
  const outgoingOrders = readMessages(outgoing, undefined, page).filter(({ entries }) =>
    (["name", "address"] as const).every((required) =>
      entries.some(({ field }) => field === required),
    ),
  )
  return outgoingOrders.length > 0 ? outgoingOrders.map(flagOrder) : orders
}
