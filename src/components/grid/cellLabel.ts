import type { Column, Row } from "@domain/tables"
import { t } from "i18next"
import { getCellText } from "@/lib/columnRoles"

/** Returns what a screen reader says for a cell: "Phone: +56961187131, to check". */
export function getCellLabel(row: Row, column: Column): string {
  const label = `${column.name}: ${getCellText(row, column) || t("grid.emptyCell")}`
  return row.lowConfidence.includes(column.id) ? `${label}, ${t("grid.flaggedCell")}` : label
}
