import { sumBy } from "es-toolkit"
import type { TextLine } from "../../types.ts"
import { scoreOrder, splitOrders } from "../assembly/splitOrders.ts"
import { removeBankDetails } from "../chat/bankDetails.ts"
import { findSegments } from "../tagging/segments.ts"
import type { Segment } from "../types.ts"
import { splitColumns } from "./columns.ts"
import { getRuns, groupRows } from "./rows.ts"

/** Two splits allow up to four columns. */
const MAX_SPLIT_DEPTH = 2

/**
 * Reads a page of free-form orders. It is read across and, where it has a gutter, also column by
 * column; the reading that gives the more complete orders is returned.
 */
export function readBlocks(lines: readonly TextLine[], splitDepth = 0): Segment[][] {
  const runs = removeBankDetails(getRuns(groupRows(lines)))
  const orders = splitOrders(findSegments(runs, "page"), "page")
  const columns = splitDepth < MAX_SPLIT_DEPTH ? splitColumns(lines) : undefined
  if (!columns) return orders
  const columnOrders = columns.flatMap((column) => readBlocks(column, splitDepth + 1))
  return sumBy(columnOrders, scoreOrder) > sumBy(orders, scoreOrder) ? columnOrders : orders
}
