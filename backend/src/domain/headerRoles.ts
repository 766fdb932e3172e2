import type { ColumnRole } from "./tables.ts"
import { foldText } from "./text.ts"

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

export function inferColumnRole(header: string): ColumnRole | undefined {
  const foldedHeader = foldText(header)
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(foldedHeader))?.[0]
}
