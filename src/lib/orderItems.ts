import { parseProductItems, type ProductItem } from "@domain/products"
import { foldText } from "@domain/text"
import { formatNumber, parseNumber } from "./numbers"

/** Gives "vela" and "velas", "pan" and "panes", or "lápiz" and "lápices" the same stem. */
function getStem(word: string): string {
  return word.length <= 3 ? word : word.replace(/s$/, "").replace(/e$/, "").replace(/c$/, "z")
}

/** Returns a key that ignores case, accents, punctuation and plurals. */
export function getProductKey(description: string): string {
  const words = foldText(description).match(/[^\s.,;:!¡()"-]+/g) ?? []
  return words.map(getStem).join(" ")
}

export function sumQuantities(items: ProductItem[]): number {
  return items.reduce((sum, item) => sum + item.quantity, 0)
}

/**
 * Returns the items of one order from its Products and Quantity cells. When the cells disagree and
 * Products is not a list with counts, it describes one product: "polera roja, talla M", "3 leches".
 */
export function parseOrderItems(productsText: string, quantityText: string): ProductItem[] {
  const items = parseProductItems(productsText)
  if (items.length === 0) return items
  const description = productsText.trim()
  const quantity = parseNumber(quantityText)
  const hasCounts = items.some((item) => item.quantity !== 1)
  if (quantity === undefined) {
    // A quantity in words or with a unit ("dos", "3 cajas") reads as the start of the list.
    const isPrefix = quantityText.trim() !== "" && !hasCounts
    return isPrefix ? parseProductItems(`${quantityText} ${description}`) : items
  }
  const isItemized = quantity === sumQuantities(items) || (items.length > 1 && hasCounts)
  return isItemized ? items : [{ quantity, description }]
}

export function formatItem({ quantity, description }: ProductItem): string {
  return `${formatNumber(quantity)} × ${description}`
}

/** Returns the items of one order as "2 × polera, 1 × gorro". */
export function formatOrderItems(productsText: string, quantityText: string): string {
  return parseOrderItems(productsText, quantityText).map(formatItem).join(", ")
}

export interface ProductTotal extends ProductItem {
  key: string
  orderCount: number
}

/** Adds up each product over `orders`, in order of first appearance and under its first spelling. */
export function sumByProduct(orders: ProductItem[][]): ProductTotal[] {
  const totals = new Map<string, ProductTotal>()
  for (const items of orders) {
    const orderKeys = new Set<string>()
    for (const { description, quantity } of items) {
      const key = getProductKey(description)
      const total = totals.get(key) ?? { key, description, quantity: 0, orderCount: 0 }
      total.quantity += quantity
      if (!orderKeys.has(key)) total.orderCount++
      orderKeys.add(key)
      totals.set(key, total)
    }
  }
  return [...totals.values()]
}
