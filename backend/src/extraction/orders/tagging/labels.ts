import { range } from "es-toolkit"
import { foldText } from "../../../domain/text.ts"
import { ORDER_FIELDS, type OrderField } from "../types.ts"
import { createFuzzyLookup, getEditTolerance } from "./fuzzyIndex.ts"

function splitList(list: string): string[] {
  return list.split(/,\s+/)
}

/** Field labels and column headers in Spanish and English, most common first. */
export const FIELD_LABELS: Record<OrderField, string[]> = {
  name: splitList(`Nombre, Cliente, Name, Nombre completo, Clienta, Para, Nom, Customer, Destinatario,
    Nombre y apellido, Recibe, A nombre de, Nombres, Comprador, Nombre cliente, Señor(a), Sr(a), Cte,
    Quién recibe, Nombre del cliente, Full name, Client, Customer name, Recipient, Buyer, Persona,
    Titular, Receptor, Quién`),
  phone:
    splitList(`Teléfono, Fono, Cel, Celular, Tel, Phone, WhatsApp, Wsp, Contacto, Número, Móvil,
    Telf, Tlf, Tfno, Celu, Wsap, Wasap, Whats, Wpp, Número de contacto, Teléfono de contacto,
    Fono contacto, Número de teléfono, Mobile, Cell, Phone number, Telephone, Contact`),
  address:
    splitList(`Dirección, Dir, Domicilio, Address, Direc, Calle, Despacho, Dirección de envío,
    Dirección de entrega, Dirección de despacho, Destino, Enviar a, Entregar en, Despachar a, Dire,
    Ubicación, Lugar, Lugar de entrega, Calle y número, Dom, Addr, Street, Ship to, Delivery address,
    Shipping address, Deliver to, Vive en, Entrega en, Residencia, Location`),
  district:
    splitList(`Comuna, District, Ciudad, Com, Sector, Localidad, Zona, Comuna/Ciudad, Distrito,
    City, Town, Area, Commune`),
  products:
    splitList(`Pedido, Producto, Productos, Detalle, Order, Encargo, Compra, Products, Lleva,
    Artículo, Artículos, Prod, Pide, Quiere, Descripción, Ítem, Ítems, Orden, Ped, Product, Pidió,
    Detalle del pedido, Mercadería, Description, Reserva, Necesita`),
  quantity: splitList("Cantidad, Cant, Unidades, Qty, Quantity, Unid, Uds, Ctd, Cuántos, Units"),
  notes:
    splitList(`Nota, Obs, Notas, Observaciones, Notes, Observación, Comentario, Comentarios, Ojo,
    Indicaciones, Referencia, Ref, Instrucciones, Importante, Extra, Otros, PD, Note, Comments,
    Remarks, Instructions, Mensaje`),
  rut: splitList("RUT, R.U.T, RUN, CI, Cédula, Carnet, Rut cliente, ID"),
  email: splitList("Correo, Email, Mail, E-mail, Correo electrónico"),
}

function getLabelKey(text: string): string {
  return foldText(text).replace(/[^a-z\d]/g, "")
}

const FIELDS_BY_KEY = new Map(
  ORDER_FIELDS.flatMap((field) =>
    FIELD_LABELS[field].map((label) => [getLabelKey(label), field] as const),
  ),
)
const MIN_ABBREVIATION_LENGTH = 4
/** Labels cut short, as in "Direcc." or "Observ.". The earlier field wins a shared prefix. */
const FIELDS_BY_PREFIX = new Map(
  [...FIELDS_BY_KEY]
    .reverse()
    .flatMap(([key, field]) =>
      range(MIN_ABBREVIATION_LENGTH, key.length).map(
        (length) => [key.slice(0, length), field] as const,
      ),
    ),
)
const findLabelKey = createFuzzyLookup(FIELDS_BY_KEY.keys())

/** Returns the field that the whole of `text` labels, allowing for recognition errors. */
export function matchLabel(text: string): { field: OrderField; distance: number } | undefined {
  const key = getLabelKey(text)
  const match = findLabelKey(key, getEditTolerance(key))
  const field = match && FIELDS_BY_KEY.get(match.key)
  if (field) return { field, distance: match.distance }
  const abbreviatedField = FIELDS_BY_PREFIX.get(key)
  return abbreviatedField && { field: abbreviatedField, distance: 1 }
}
