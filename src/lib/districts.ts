import { findComuna } from "@domain/comunas"
import type { Column, ColumnRole, Row } from "@domain/tables"
import { findColumnByRole, getCellText } from "./columnRoles"
import { groupBy } from "./groupBy"
import { formatOrderItems } from "./orderItems"
import { compareKeys, getSortKey, LAST_SORT_KEY } from "./sortRows"

export interface DistrictGroup {
  name: string
  rows: Row[]
}

const DELIVERY_ROLES: ColumnRole[] = ["name", "phone", "address", "products", "quantity", "notes"]

/**
 * Groups `rows` by comuna in Spanish order, with "stgo" under "Santiago". Rows without a district
 * come last, under `fallbackName`.
 */
export function groupByDistrict(
  rows: Row[],
  column: Column,
  fallbackName: string,
): DistrictGroup[] {
  const districtsByText = new Map<string, { name: string; sortKey: string }>()
  function getDistrict(row: Row) {
    const text = getCellText(row, column).trim()
    let district = districtsByText.get(text)
    if (!district) {
      const name = findComuna(text) ?? (text || fallbackName)
      district = { name, sortKey: text ? getSortKey(name) : LAST_SORT_KEY }
      districtsByText.set(text, district)
    }
    return district
  }
  return [...groupBy(rows, (row) => getDistrict(row).sortKey)]
    .sort(([leftKey], [rightKey]) => compareKeys(leftKey, rightKey))
    .map(([, groupRows]) => ({ name: getDistrict(groupRows[0]).name, rows: groupRows }))
}

function formatDelivery(cellTexts: string[], index: number): string {
  const [name, phone, address, products, quantity, notes] = cellTexts
  const contact = [name, phone].filter(Boolean).join(" · ")
  const items = formatOrderItems(products, quantity)
  return `${index + 1}. ${[contact, address, items, notes].filter(Boolean).join("\n   ")}`
}

/** Returns a plain-text list for a courier: one numbered entry for each order, under its district. */
export function formatDeliveryList(title: string, columns: Column[], groups: DistrictGroup[]) {
  const deliveryColumns = DELIVERY_ROLES.map((role) => findColumnByRole(columns, role))
  const sections = groups.map(({ name, rows }) => {
    const deliveries = rows
      .map((row) => deliveryColumns.map((column) => getCellText(row, column)))
      .map(formatDelivery)
    return [`${name.toUpperCase()} (${rows.length})`, ...deliveries].join("\n")
  })
  return [title, ...sections].join("\n\n").trim()
}
