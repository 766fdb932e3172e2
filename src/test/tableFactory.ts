import { randomUUID } from "node:crypto"
import type { Column, ColumnRole, Row, Table } from "@domain/tables"
import { subDays } from "date-fns/subDays"
import { getKindForRole } from "@/lib/columnRoles"
import { common as englishStrings } from "@/locales/en/common"
import { common as spanishStrings } from "@/locales/es/common"

const ORDER_ROLES = [
  "name",
  "phone",
  "address",
  "district",
  "products",
  "quantity",
  "notes",
] as const
const COLUMN_NAMES = { en: englishStrings.columns, es: spanishStrings.columns }

const parseList = (text: string) => text.split(/,\s+/)

const GIVEN_NAMES = parseList(`Patricia, Marcelo, Francisco, Juan, Jessica, Ana, María, Camila,
  Valentina, Matías, Javiera, Sebastián, Constanza, Felipe, Catalina, Ignacio, Fernanda, Cristóbal,
  Daniela, Rodrigo, Antonia, Héctor, Paula, Benjamín, Ximena, Óscar, Macarena, Gonzalo, Bárbara`)
const SURNAMES = parseList(`Ríos, Palacios, Opazo, González, Fuentes, Briones, Sandoval, Carrera,
  Muñoz, Rojas, Díaz, Pérez, Soto, Contreras, Silva, Martínez, Sepúlveda, Morales, Araya, Espinoza,
  Valenzuela, Castillo, Tapia, Reyes, Gutiérrez, Pizarro, Álvarez, Vásquez, Núñez, Cárcamo, Zúñiga`)
const STREETS = parseList(`Pasaje El Roble, Av. Pajaritos, Los Carrera, Av. Vicuña Mackenna,
  Irarrázaval, Los Aromos, Av. Grecia, San Martín, Pasaje Las Violetas, Gran Avenida, Arturo Prat,
  Av. Matta, Manuel Montt`)
const DISTRICTS = parseList(`La Florida, Maipú, Ñuñoa, Puente Alto, Providencia, La Florida,
  Santiago, Maipú, Peñalolén, Viña del Mar, San Miguel`)
const PRODUCTS = parseList(`vela de soya, mochila escolar, polera negra talla M, gorro de lana,
  kuchen de nuez, jabón de avena, aros de plata, difusor de lavanda, caja de alfajores`)
const NOTES = [
  "",
  "Pagado por transferencia",
  "",
  "Dejar en conserjería",
  "",
  "Paga al recibir",
  "",
]

export type OrderValues = Partial<Record<ColumnRole, string>>

/** Returns a well-mixed unsigned integer that depends only on `seed` and `fieldIndex`. */
function hashSeed(seed: number, fieldIndex: number): number {
  const mixed = Math.imul(seed * 16 + fieldIndex + 1, 0x9e3779b1)
  const remixed = Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b)
  return (remixed ^ (remixed >>> 13)) >>> 0
}

/** Equal `customerIndex` values give the same customer, and equal `orderIndex` values the same order. */
export function createOrderValues(customerIndex: number, orderIndex = customerIndex) {
  const pickValue = (values: string[], fieldIndex: number, seed = customerIndex) =>
    values[hashSeed(seed, fieldIndex) % values.length]
  return {
    name: `${pickValue(GIVEN_NAMES, 0)} ${pickValue(SURNAMES, 1)}`,
    phone: `+569${30_000_000 + (hashSeed(customerIndex, 2) % 70_000_000)}`,
    address: `${pickValue(STREETS, 3)} ${100 + (hashSeed(customerIndex, 4) % 8900)}`,
    district: pickValue(DISTRICTS, 5),
    products: pickValue(PRODUCTS, 6, orderIndex),
    quantity: String(1 + (hashSeed(orderIndex, 7) % 4)),
    notes: pickValue(NOTES, 8, orderIndex),
  }
}

/** Each column's id is its role. */
export function createOrderColumns(language: "en" | "es" = "en"): Column[] {
  return ORDER_ROLES.map((role, order) => ({
    id: role,
    name: COLUMN_NAMES[language][role],
    kind: getKindForRole(role),
    order,
    role,
  }))
}

export function createOrderRow(cells: OrderValues, overrides?: Partial<Row>): Row {
  return { id: randomUUID(), cells, lowConfidence: [], ...overrides }
}

interface OrderTableOptions extends Partial<Table> {
  /** The number of generated rows. Ignored when `orders` or `rows` is given. */
  rowCount?: number
  orders?: OrderValues[]
  language?: "en" | "es"
}

export function createOrderTable({
  rowCount = 8,
  orders = Array.from({ length: rowCount }, (_, index) => createOrderValues(index)),
  language,
  ...overrides
}: OrderTableOptions = {}): Table {
  return {
    id: randomUUID(),
    title: "Pedidos del viernes",
    source: "orders",
    sourceJobId: null,
    formId: null,
    columns: createOrderColumns(language),
    rows: orders.map((values) => createOrderRow(values)),
    savedAt: null,
    updatedAt: new Date().toISOString(),
    ...overrides,
  }
}

/** One table a day, newest first. A customer has about two orders. */
export function createOrderHistory(tableCount: number, rowsPerTable: number): Table[] {
  const customerCount = Math.ceil((tableCount * rowsPerTable) / 2)
  return Array.from({ length: tableCount }, (_, tableIndex) =>
    createOrderTable({
      title: `Pedidos ${tableCount - tableIndex}`,
      updatedAt: subDays(new Date(), tableIndex).toISOString(),
      orders: Array.from({ length: rowsPerTable }, (_, rowIndex) => {
        const orderIndex = tableIndex * rowsPerTable + rowIndex
        return createOrderValues(hashSeed(orderIndex, 9) % customerCount, orderIndex)
      }),
    }),
  )
}
