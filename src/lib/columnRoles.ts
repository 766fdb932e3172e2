import type { Column, ColumnKind, ColumnRole, Row } from "@domain/tables"
import { foldText } from "@domain/text"

/** Tested in order against a folded header, so "Teléfono del cliente" is a phone, not a name. */
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ["email", /\b(e-?mail|mail|correo)\b/],
  ["phone", /\b(phone|mobile|telefono|tel|fono|celular|cel|movil|whatsapp|wsp)\b/],
  ["rut", /\brut\b/],
  ["address", /\b(address|direccion|domicilio|calle)\b/],
  ["district", /\b(district|comuna)\b/],
  ["quantity", /\b(quantity|qty|cantidad|cant|unidades)\b/],
  ["notes", /\b(notes?|comments?|notas?|comentarios?|observacion(es)?|obs|indicaciones)\b/],
  ["products", /\b(products?|productos?|articulos?)\b|^(tu |your )?(pedido|order)$/],
  ["name", /\b(name|customer|nombres?|client[ae]?|destinatario)\b/],
]

const KINDS_BY_ROLE: Partial<Record<ColumnRole, ColumnKind>> = {
  phone: "phone",
  address: "address",
  district: "district",
  quantity: "number",
}

export function inferColumnRole(header: string): ColumnRole | undefined {
  const foldedHeader = foldText(header)
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(foldedHeader))?.[0]
}

export function getKindForRole(role: ColumnRole | undefined): ColumnKind {
  return (role && KINDS_BY_ROLE[role]) ?? "text"
}

/** Finds the column that holds an order field: by stored role, else by kind, else by header. */
export function findColumnByRole(columns: Column[], role: ColumnRole): Column | undefined {
  return (
    columns.find((column) => column.role === role) ??
    columns.find((column) => column.kind === role) ??
    columns.find((column) => !column.role && inferColumnRole(column.name) === role)
  )
}

export function getCellText(row: Row, column: Column | undefined): string {
  return (column && row.cells[column.id]) ?? ""
}
