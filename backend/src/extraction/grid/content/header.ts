import { unzip } from "es-toolkit"
import { foldText } from "../../../domain/text.ts"
import { getMatchShare, isNumericColumn, isNumericText } from "./valueTypes.ts"

/** Words that sellers often name columns with, in Spanish and English, without accents. */
const COMMON_HEADER_WORDS = `
  nombre apellido cliente proveedor vendedor responsable rut telefono fono celular contacto correo
  direccion comuna ciudad region producto articulo item descripcion detalle concepto categoria tipo
  marca modelo color talla medida peso codigo sku lote numero folio boleta factura pedido cantidad
  cant unidad unidades stock entrada salida precio valor costo monto neto iva descuento subtotal
  total abono saldo ingreso gasto venta pago estado fecha dia mes hora entrega observaciones notas
  name customer phone email address product description code size qty quantity price amount date
  status notes`
  .trim()
  .split(/\s+/)

const MAJORITY_SHARE = 0.5

/** Whether `texts` are years, days or shoe sizes in order. */
function isCountingUp(texts: string[]): boolean {
  const minLength = /^(19|20)\d\d$/.test(texts[0]) ? 2 : 3
  return (
    texts.length >= minLength &&
    texts.every((text, index) => text === String(Number(texts[0]) + index))
  )
}

/** Whether the first of `rows` names the columns. It does unless it looks like the other rows. */
export function hasHeaderRow(rows: string[][]): boolean {
  if (rows.length < 2) return false
  const isCommonHeader = (text: string) =>
    COMMON_HEADER_WORDS.includes(foldText(text).split(/\W/)[0])
  if (getMatchShare(rows[0], isCommonHeader) > MAJORITY_SHARE) return true
  if (rows[0].length === 1) return false

  const columns = unzip(rows).filter(([first]) => first !== "")
  const aboveNumbers = columns
    .filter(([, ...values]) => isNumericColumn(values))
    .map(([first]) => first)
  if (aboveNumbers.length > 0) {
    return (
      getMatchShare(aboveNumbers, isNumericText) <= MAJORITY_SHARE ||
      isCountingUp(aboveNumbers.filter(isNumericText))
    )
  }
  return !columns.some(([first, ...values]) => values.includes(first))
}
