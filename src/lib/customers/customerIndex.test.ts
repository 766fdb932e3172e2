import type { Table } from "@domain/tables"
import { createOrderRow, createOrderTable, type OrderValues } from "@/test/tableFactory"
import { countByDistrict, listCustomers, searchCustomers } from "./customerIndex"
import { listOrders } from "./orders"

const ANA = {
  name: "Ana Sandoval",
  phone: "+56961187131",
  address: "Los Aromos 120",
  district: "Ñuñoa",
}

const indexTables = (...tables: Table[]) => listCustomers(tables.flatMap(listOrders))
/** `orders` are newest first. */
const indexOrders = (...orders: OrderValues[]) => indexTables(createOrderTable({ orders }))

function createFreeTable(cells: Record<string, string>): Table {
  const columns = Object.keys(cells).map((name, order) => ({
    id: name,
    name,
    kind: "text" as const,
    order,
  }))
  return createOrderTable({ source: "free", columns, orders: [cells] })
}

describe("listCustomers", () => {
  it.each([
    ["mobile", "9 6118 7131", "+56 9 6118-7131", "+56961187131"],
    ["landline", "22 345 6789", "+56223456789", "+56223456789"],
  ])("joins two spellings of a %s", (_kind, first, second, phone) => {
    expect(
      indexOrders({ name: "Ana", phone: first }, { name: "Anita", phone: second }),
    ).toMatchObject([{ name: "Ana", phone, orders: { length: 2 } }])
  })

  it("keeps namesakes with different phones apart", () => {
    expect(indexOrders(ANA, { ...ANA, phone: "+56987654321" })).toHaveLength(2)
  })

  it("keys orders without a valid phone by name and address", () => {
    const customers = indexOrders(
      { name: "José Muñoz", address: "Av. Matta 45" },
      { name: "jose munoz", address: "Avenida Matta #45", phone: "123" },
      { name: "José Muñoz", address: "Av. Matta 54" },
    )
    expect(customers.map(({ orders }) => orders.length)).toEqual([2, 1])
  })

  it("adds an order without a phone to the customer with its name and address", () => {
    expect(indexOrders({ ...ANA, phone: "" }, ANA)).toMatchObject([
      { ...ANA, orders: { length: 2 } },
    ])
  })

  it("prefers an older confirmed value to a newer flagged one", () => {
    const misreadRow = createOrderRow({ ...ANA, name: "Ama Sandoval" }, { lowConfidence: ["name"] })
    expect(
      indexTables(createOrderTable({ rows: [misreadRow, createOrderRow(ANA)] })),
    ).toMatchObject([ANA])
  })

  it("does not pair a new address with the former district", () => {
    const moved = { ...ANA, address: "Arturo Prat 9", district: "" }
    expect(indexOrders(moved, ANA)).toMatchObject([moved])
  })

  it("reads any table by its headers", () => {
    const table = createFreeTable({
      Cliente: ANA.name,
      Fono: "961187131",
      Dirección: ANA.address,
      Comuna: "nunoa",
    })
    expect(indexTables(table)).toMatchObject([ANA])
  })

  it("joins a name with its surname column", () => {
    const table = createFreeTable({ Apellido: "Sandoval", Nombre: "Ana", Celular: ANA.phone })
    expect(indexTables(table)).toMatchObject([{ name: ANA.name }])
  })

  it("finds no customers in a stock list", () => {
    expect(indexTables(createFreeTable({ Nombre: "Vela de soya", Stock: "12" }))).toEqual([])
  })

  it("counts a response once across exports of its form", () => {
    const options = { source: "form" as const, formId: "form", rows: [createOrderRow(ANA)] }
    expect(
      indexTables(createOrderTable(options), createOrderTable(options))[0].orders,
    ).toHaveLength(1)
  })

  it("sorts in Spanish order, with unnamed customers last", () => {
    const customers = indexOrders(
      { phone: ANA.phone },
      ...["Óscar", "Ñato", "nuria", "Álvaro"].map((name) => ({ name })),
    )
    expect(customers.map(({ name }) => name)).toEqual(["Álvaro", "nuria", "Ñato", "Óscar", ""])
  })
})

describe("searchCustomers", () => {
  const customers = indexOrders(
    ANA,
    { ...ANA, name: "Tía Nena" },
    { name: "Ana Rojas", district: "Maipú" },
  )

  it.each(["SANDOVAL ana", "9 6118 71", "aromos", "nunoa", "tía nena"])(
    "finds a customer by %j",
    (query) => {
      expect(searchCustomers(customers, query)).toMatchObject([ANA])
    },
  )

  it("combines a query with a district", () => {
    expect(searchCustomers(customers, "ana", "Maipú")).toMatchObject([{ name: "Ana Rojas" }])
  })
})

it("counts the spellings of a district together, largest district first", () => {
  const districts = ["Villa Sur", "Pte Alto", "", "puente alto", "VILLA SUR", "Puente Alto"]
  const customers = indexOrders(
    ...districts.map((district, index) => ({ name: `Cliente ${index}`, district })),
  )
  expect(countByDistrict(customers)).toEqual([
    { name: "Puente Alto", customerCount: 3 },
    { name: "Villa Sur", customerCount: 2 },
  ])
})
