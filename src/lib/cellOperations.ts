import { cleanPhone } from "@domain/phone"
import type { Column, Row } from "@domain/tables"
import { getCellText } from "./columnRoles"
import { clearFlag, setFlag } from "./flags"
import { assertWithinLimit } from "./tableLimits"

/** Returns the value that `column` stores for `text`. Only a phone can be invalid. */
export function cleanCellText(text: string, column: Column): { value: string; isValid: boolean } {
  const value = text.trim()
  return column.kind === "phone" && value ? cleanPhone(value) : { value, isValid: true }
}

/** Stores the cleaned `text` and clears the cell's flag. An invalid phone is kept and flagged. */
export function setCellText(row: Row, column: Column, text: string): Row {
  const { value, isValid } = cleanCellText(text, column)
  assertWithinLimit("cellLength", value.length)
  const isChanged = value !== getCellText(row, column)
  const editedRow = isChanged ? { ...row, cells: { ...row.cells, [column.id]: value } } : row
  return isValid
    ? clearFlag(editedRow, column.id)
    : setFlag(editedRow, column.id, { flagReason: "invalidPhone" })
}
