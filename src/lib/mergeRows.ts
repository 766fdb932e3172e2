import { findComuna } from "@domain/comunas"
import type { ProductItem } from "@domain/products"
import type { Column, Row } from "@domain/tables"
import { findColumnByRole, getCellText } from "./columnRoles"
import { setFlag } from "./flags"
import { formatNumber } from "./numbers"
import { getProductKey, parseOrderItems, sumByProduct, sumQuantities } from "./orderItems"
import { getInternationalDigits } from "./phoneDigits"
import { createEmptyRow } from "./rowOperations"
import { getComparisonKey } from "./similarity"
import type { TableContent } from "./tableContent"
import { assertWithinLimit } from "./tableLimits"

const VALUE_SEPARATOR = " / "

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

function getOrderKey(items: ProductItem[]): string {
  return items
    .map((item) => `${item.quantity} ${getProductKey(item.description)}`)
    .sort()
    .join()
}

/** Returns the Products and Quantity cells that total the orders. A repeated order counts once. */
function mergeOrderCells(rows: Row[], columns: Column[]): Partial<Row["cells"]> {
  const productsColumn = findColumnByRole(columns, "products")
  const quantityColumn = findColumnByRole(columns, "quantity")
  const orders = rows
    .map((row) =>
      parseOrderItems(getCellText(row, productsColumn), getCellText(row, quantityColumn)),
    )
    .filter((items) => items.length > 0)
  const distinctOrders = [...new Map(orders.map((items) => [getOrderKey(items), items])).values()]
  if (!productsColumn || distinctOrders.length < 2) return {}

  const totals = sumByProduct(distinctOrders)
  const list = totals.map((item) => `${formatNumber(item.quantity)} ${item.description}`).join(", ")
  if (!quantityColumn) return { [productsColumn.id]: list }
  return {
    [productsColumn.id]: totals.length === 1 ? totals[0].description : list,
    [quantityColumn.id]: formatNumber(sumQuantities(totals)),
  }
}

/** Writes one merged cell, with the flag and source of the row that most needs review. */
function mergeCell(target: Row, rows: Row[], column: Column, values: string[]): Row {
  const text = values.join(VALUE_SEPARATOR)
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
 * Merges the rows of `rowIds` into the first of them without losing a value: products are added
 * up, and other differing values are joined, flagged and offered as alternatives.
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
