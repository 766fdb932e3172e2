import { sumBy } from "es-toolkit"
import { foldText } from "../../../domain/text.ts"
import { createCell, flagCell } from "../../cell.ts"
import type { ExtractedCell } from "../../types.ts"
import type { Entry, Order } from "../types.ts"
import { combineCells, joinCells } from "./cells.ts"

/** A repeated mention is looked for among this many earlier items, which keeps the time linear. */
const MAX_MENTION_DISTANCE = 20
/** The request stays in Notes, and the items are flagged for the seller to apply it. */
const REMOVAL_REQUEST =
  /\b(?:saca|quita|elimina|borra|anula)(?:r|me|le)?\b|\bya no (?:quiero|necesito)/

function getStems({ cell }: Entry): string[] {
  return foldText(cell.text)
    .split(" ")
    .map((word) => (word.length > 3 ? word.replace(/e?s?$/, "") : word))
}

/** "poleras" and "polera negra" are one product; "polera negra" and "polera roja" are two. */
function isSameProduct(first: Entry, second: Entry): boolean {
  const [shorter, longer] = [first, second]
    .map(getStems)
    .sort((left, right) => left.length - right.length)
  const longerStems = new Set(longer)
  return shorter.every((stem) => longerStems.has(stem))
}

function flagItem(item: Entry): Entry {
  return {
    ...item,
    cell: flagCell(item.cell, "uncertainLayout"),
    quantity: item.quantity && flagCell(item.quantity, "uncertainLayout"),
  }
}

function addItem(items: Entry[], entry: Entry, isChat: boolean): void {
  const earlier = items.slice(-MAX_MENTION_DISTANCE).findLast((item) => isSameProduct(item, entry))
  const isRestated =
    earlier &&
    (entry.isCorrection || earlier.isQuestion || (isChat && !(earlier.quantity && entry.quantity)))
  if (!isRestated) {
    // A correction that names another product may replace an item or add one.
    items.push(entry.isCorrection && items.length > 0 ? flagItem(entry) : { ...entry })
    return
  }
  if (
    getStems(entry).length > getStems(earlier).length ||
    (!earlier.quantity && getStems(entry).length === getStems(earlier).length)
  )
    earlier.cell = entry.cell
  earlier.quantity = entry.quantity ?? earlier.quantity
  earlier.isQuestion = false
}

/** Applies corrections, and separates the quantities that stand apart from any item. */
function collectItems({ entries, isChat }: Order) {
  const items: Entry[] = []
  let looseQuantities: ExtractedCell[] = []
  for (const entry of entries) {
    if (entry.field === "products") addItem(items, entry, isChat)
    if (entry.field !== "quantity") continue
    if (entry.isCorrection) looseQuantities = []
    const lastItem = items.at(-1)
    if (!lastItem || !(entry.isCorrection || (isChat && !lastItem.quantity)))
      looseQuantities.push(entry.cell)
    else lastItem.quantity = items.length > 1 ? flagCell(entry.cell, "uncertainLayout") : entry.cell
  }
  const hasRemoval = entries.some(
    ({ field, cell }) => field === "notes" && REMOVAL_REQUEST.test(foldText(cell.text)),
  )
  const orderedItems = items
    .filter((item) => item.quantity || !item.isQuestion)
    .map((item) => (hasRemoval ? flagItem(item) : item))
  return { items: orderedItems.length > 0 ? orderedItems : items.map(flagItem), looseQuantities }
}

function sumQuantities(cells: readonly ExtractedCell[]): ExtractedCell {
  return combineCells(cells, (texts) => {
    const total = sumBy(texts, Number)
    return Number.isNaN(total) ? texts.join(" + ") : String(total)
  })
}

/** A total that was written wins over the sum, in which an item without a quantity counts as 1. */
function getTotal(items: readonly Entry[], writtenTotals: readonly ExtractedCell[]): ExtractedCell {
  const sum = sumQuantities(
    items.map(
      ({ cell, quantity }) =>
        quantity ?? flagCell({ ...createCell("1"), source: cell.source }, "uncertainLayout"),
    ),
  )
  if (writtenTotals.length === 0) return sum
  const total = sumQuantities(writtenTotals)
  if (total.text === sum.text || !items.some(({ quantity }) => quantity)) return total
  return flagCell({ ...total, alternatives: [sum.text] }, "uncertainLayout")
}

/** Returns the Products and Quantity cells of `order`. */
export function resolveItems(order: Order): Record<"products" | "quantity", ExtractedCell> {
  const { items, looseQuantities } = collectItems(order)
  const uncountedItems = items.filter(({ quantity }) => !quantity)
  const isPairable = uncountedItems.length === looseQuantities.length
  if (isPairable) uncountedItems.forEach((item, index) => (item.quantity = looseQuantities[index]))
  const descriptions = items.map(({ cell, quantity }) =>
    quantity && items.length > 1 ? joinCells([quantity, cell], " ") : cell,
  )
  const products = joinCells(descriptions, ", ")
  const lacksQuantity = items.length > 1 && items.some(({ quantity }) => !quantity)
  return {
    products: lacksQuantity ? flagCell(products, "uncertainLayout") : products,
    quantity: getTotal(items, isPairable ? [] : looseQuantities),
  }
}
