import type { Column, ColumnRole, Row } from "@domain/tables"
import { t } from "i18next"
import type { SheetAction } from "@/components/ActionSheet"
import { findColumnByRole, getCellText } from "@/lib/columnRoles"
import { callPhone, copyText, openWhatsApp } from "@/services/contactActions"

export function getOrderField(row: Row, columns: Column[], role: ColumnRole): string {
  return getCellText(row, findColumnByRole(columns, role))
}

/** Returns "Row 3 · Ana Soto". */
export function getRowCaption(row: Row, columns: Column[], rowNumber: number): string {
  return [t("editor.row.name", { number: rowNumber }), getOrderField(row, columns, "name")]
    .filter(Boolean)
    .join(" · ")
}

/** Returns the actions that the row has a phone or an address for. */
export function listContactActions(row: Row, columns: Column[]): SheetAction[] {
  const phone = getOrderField(row, columns, "phone")
  const address = getOrderField(row, columns, "address")
  const fullAddress = [address, getOrderField(row, columns, "district")].filter(Boolean).join(", ")
  const actions: SheetAction[] = []
  if (phone) {
    actions.push(
      { icon: "phone", label: t("contact.call"), onPress: () => callPhone(phone) },
      { icon: "message-circle", label: t("contact.whatsApp"), onPress: () => openWhatsApp(phone) },
    )
  }
  if (address) {
    const label = t("contact.copyAddress")
    actions.push({ icon: "map-pin", label, onPress: () => copyText(fullAddress) })
  }
  return actions
}
