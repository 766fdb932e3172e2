import { findComuna } from "@domain/comunas"
import type { ProductItem } from "@domain/products"
import type { Column, Row } from "@domain/tables"
import { findColumnByRole, getCellText } from "./columnRoles"
import { setFlag } from "./flags"
import { groupBy } from "./groupBy"
import { formatNumber } from "./numbers"
import { getProductKey, parseOrderItems, sumByProduct, sumQuantities } from "./orderItems"
import { getInternationalDigits } from "./phoneDigits"
import { createEmptyRow } from "./rowOperations"
import { areNearlyEqual, getComparisonKey } from "./similarity"
import type { TableContent } from "./tableContent"
import { assertWithinLimit } from "./tableLimits"

const VALUE_SEPARATOR = " / "

interface OrderCells {
  products: string
  quantity: string
}

function getValueKey(text: string, { kind }: Column): string {
  if (kind === "phone") return getInternationalDigits(text) ?? text
  if (kind === "number") return text
  return getComparisonKey((kind === "district" && findComuna(text)) || text)
}

/** Omits a value that another one repeats or extends, as "Ana Soto Pérez" does "ana soto". */
function listDistinctValues(rows: Row[], column: Column): string[] {
  const values = [...new Set(rows.map((row) => getCellText(row, column)))].filter(Boolean)
  const keys = values.map((value) => getValueKey(value, column))
  return values.filter(
    (_, index) =>
      keys.indexOf(keys[index]) === index && !keys.some((key) => key.startsWith(`${keys[index]} `)),
  )
}

function areSpellingVariants(values: string[], { role }: Column): boolean {
  const keys = values.map(getComparisonKey)
  const isCustomerDetail = role === "name" || role === "address"
  return isCustomerDetail && keys.length > 1 && keys.every((key) => areNearlyEqual(key, keys[0]))
}

function getOrderKey(items: ProductItem[]): string {
  return items
    .map((item) => `${item.quantity} ${getProductKey(item.description)}`)
    .sort()
    .join()
}

/** A separator inside a description would split it in two when the list is parsed. */
function formatListItem({ quantity, description }: ProductItem): string {
  return `${formatNumber(quantity)} ${description.replace(/[,;]\s+|\n/g, " ")}`
}

/** Totals the orders. One that repeats an earlier order counts once. */
function mergeOrders(orders: OrderCells[], hasQuantityColumn: boolean): OrderCells {
  const itemLists = orders.map(({ products, quantity }) => parseOrderItems(products, quantity))
  const distinctLists = [...groupBy(itemLists, getOrderKey).values()].map(([items]) => items)
  if (distinctLists.length === 1) return orders[0]
  const totals = sumByProduct(distinctLists)
  const needsCounts = totals.length > 1 || !hasQuantityColumn
  return {
    products: needsCounts ? totals.map(formatListItem).join(", ") : totals[0].description,
    quantity: formatNumber(sumQuantities(totals)),
  }
}

/** Returns the merged Products and Quantity cells, or none when fewer than two rows have products. */
function mergeOrderCells(rows: Row[], columns: Column[]): Partial<Row["cells"]> {
  const productsColumn = findColumnByRole(columns, "products")
  const quantityColumn = findColumnByRole(columns, "quantity")
  const orders = rows
    .map((row) => ({
      products: getCellText(row, productsColumn),
      quantity: getCellText(row, quantityColumn),
    }))
    .filter((order) => order.products)
  if (!productsColumn || orders.length < 2) return {}
  const { products, quantity } = mergeOrders(orders, quantityColumn !== undefined)
  return { [productsColumn.id]: products, ...(quantityColumn && { [quantityColumn.id]: quantity }) }
}

/** Writes one merged cell, with the flag and source of the row that most needs review. */
function mergeCell(target: Row, rows: Row[], column: Column, values: string[]): Row {
  const text = areSpellingVariants(values, column) ? values[0] : values.join(VALUE_SEPARATOR)
  assertWithinLimit("cellLength", text.length)
  const flaggedRow = rows.find((row) => row.lowConfidence.includes(column.id))
  const details = (flaggedRow ?? rows.find((row) => getCellText(row, column)))?.details?.[column.id]
  const merged = {
    ...target,
    cells: { ...target.cells, [column.id]: text },
    details: details ? { ...target.details, [column.id]: details } : target.details,
  }
  const hasConflict = values.length > 1 && column.role !== "notes"
  if (hasConflict)
    return setFlag(merged, column.id, { flagReason: undefined, alternatives: values })
  return flaggedRow ? setFlag(merged, column.id, {}) : merged
}

/**
 * Merges the rows of `rowIds` into the first of them. Products are added up. Any other cell whose
 * values differ is flagged, with each value as an alternative.
 */
export function mergeRows({ columns, rows }: TableContent, rowIds: string[]): Row[] {
  const mergedIds = new Set(rowIds)
  const sourceRows = rows.filter((row) => mergedIds.has(row.id))
  if (sourceRows.length < 2) return rows
  const orderCells = mergeOrderCells(sourceRows, columns)
  const mergedRow = columns.reduce((target, column) => {
    const orderText = orderCells[column.id]
    const values = orderText ? [orderText] : listDistinctValues(sourceRows, column)
    return mergeCell(target, sourceRows, column, values)
  }, createEmptyRow(sourceRows[0].id))
  return rows
    .map((row) => (row.id === mergedRow.id ? mergedRow : row))
    .filter((row) => row === mergedRow || !mergedIds.has(row.id))
}
