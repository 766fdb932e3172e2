import type { ExtractedTable, Page } from "../types.ts"
import { decodeOrders } from "./assembly/entries.ts"
import { joinOverlappingOrders } from "./assembly/overlaps.ts"
import { createOrderTable } from "./assembly/table.ts"
import { detectChat } from "./chat/chatLayout.ts"
import { readChat } from "./chat/conversation.ts"
import { readBlocks } from "./layout/blocks.ts"
import { readGrid } from "./layout/gridOrders.ts"
import { getContentLines } from "./layout/interfaceText.ts"
import { readPastedText } from "./pastedText.ts"
import type { Order, OrderTable } from "./types.ts"

async function readOrders(page: Page): Promise<Order[]> {
  const gridOrders = await readGrid(page)
  const chat = gridOrders ? undefined : detectChat(page)
  if (chat) return readChat(chat, page)
  return decodeOrders(gridOrders ?? readBlocks(getContentLines(page)), page)
}

/** Reads the orders on one recognized image. The table has no rows when the image has no order. */
export async function extractOrders(page: Page): Promise<OrderTable> {
  const orders = await readOrders(page)
  return { ...createOrderTable(orders), orders }
}

function getOrders(table: OrderTable | ExtractedTable, index: number): Order[] {
  if ("orders" in table) return table.orders
  throw new TypeError(`tables[${index}] is not a result of extractOrders`)
}

/** Joins the tables of a batch. An order that several images show yields one row. */
export function mergeOrders(tables: readonly (OrderTable | ExtractedTable)[]): ExtractedTable {
  return createOrderTable(joinOverlappingOrders(tables.map(getOrders)))
}

/** Reads the orders in typed text or in messages copied from a chat. */
export function extractOrdersFromText(text: string): ExtractedTable {
  return createOrderTable(readPastedText(text))
}
