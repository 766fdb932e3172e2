import type { Column, Row } from "@domain/tables"
import { findColumnByRole, getCellText } from "./columnRoles"
import { formatItem, parseOrderItems, sumByProduct, type ProductTotal } from "./orderItems"

/** Returns the units of each product across `rows`, largest first. */
export function computeProductTotals(columns: Column[], rows: Row[]): ProductTotal[] {
  const productsColumn = findColumnByRole(columns, "products")
  const quantityColumn = findColumnByRole(columns, "quantity")
  const orders = rows.map((row) =>
    parseOrderItems(getCellText(row, productsColumn), getCellText(row, quantityColumn)),
  )
  return sumByProduct(orders).sort((left, right) => right.quantity - left.quantity)
}

export function formatProductTotals(title: string, totals: ProductTotal[]): string {
  return [title, "", ...totals.map(formatItem)].join("\n").trim()
}
