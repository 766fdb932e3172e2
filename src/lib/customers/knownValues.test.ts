import type { Row } from "@domain/tables"
import { createOrderRow, createOrderTable, type OrderValues } from "@/test/tableFactory"
import { listCustomers } from "./customerIndex"
import { offerKnownValues } from "./knownValues"
import { listOrders } from "./orders"

const SAVED = {
  name: "Patricia Ríos",
  phone: "+56939863477",
  address: "Pasaje El Roble 3778",
  district: "Vallenar",
  products: "2 mochilas escolares, 1 vela de soya",
}

function offerForRow(row: Row, savedRows = [createOrderRow(SAVED)]): Row {
  const customers = listCustomers(listOrders(createOrderTable({ rows: savedRows })))
  return offerKnownValues(createOrderTable({ rows: [row] }), customers).rows[0]
}

function offerForChanges(changes: OrderValues, savedRows?: Row[]): Row {
  return offerForRow(createOrderRow({ ...SAVED, ...changes }), savedRows)
}

it("leaves a row that equals the saved one untouched", () => {
  const row = createOrderRow(SAVED)
  expect(offerForRow(row)).toBe(row)
})

describe("phones", () => {
  it.each(["+56939863977", "+56959863477", "93986347", "9398634771"])(
    "flags %s and offers the saved phone",
    (phone) => {
      expect(offerForChanges({ phone, address: "" })).toMatchObject({
        cells: { phone },
        lowConfidence: ["phone"],
        details: { phone: { flagReason: "differsFromCustomer", alternatives: [SAVED.phone] } },
      })
    },
  )

  it("offers the saved phone without a flag when the number is altogether new", () => {
    expect(offerForChanges({ phone: "+56911112222" })).toMatchObject({
      lowConfidence: [],
      details: { phone: { alternatives: [SAVED.phone] } },
    })
  })

  it("ignores another person whose phone is one digit away", () => {
    expect(
      offerForChanges({ name: "Juan Soto", address: "Prat 1", phone: "+56939863478" }).details,
    ).toBeUndefined()
  })

  it("does not doubt a phone because of a saved one that is itself flagged", () => {
    const savedRows = [createOrderRow(SAVED, { lowConfidence: ["phone"] })]
    expect(offerForChanges({ phone: "+56939863977" }, savedRows).lowConfidence).toEqual([])
  })

  it("does not flag a phone that is also saved for the same name and address", () => {
    const savedRows = [createOrderRow(SAVED), createOrderRow({ ...SAVED, phone: "+56939863478" })]
    expect(offerForChanges({ phone: "+56939863478" }, savedRows).lowConfidence).toEqual([])
  })
})

describe("customer details", () => {
  it("offers the saved values of misread and empty cells without changing them", () => {
    const changes = { name: "Patrica Rios", address: "Pasaje El Roble 3718", district: "" }
    expect(offerForChanges(changes)).toMatchObject({
      cells: changes,
      details: {
        name: { alternatives: [SAVED.name] },
        address: { alternatives: [SAVED.address] },
        district: { alternatives: [SAVED.district] },
      },
    })
  })

  it("puts the saved value before the recognizer's alternatives", () => {
    const details = { name: { alternatives: ["Patricio Ríos", SAVED.name] } }
    const row = offerForRow(createOrderRow({ ...SAVED, name: "Patrica Ríos" }, { details }))
    expect(row.details?.name.alternatives).toEqual([SAVED.name, "Patricio Ríos"])
  })

  it("matches by name alone only when one customer has that name", () => {
    const changes = { phone: "", address: "" }
    const namesakes = [
      createOrderRow(SAVED),
      createOrderRow({ name: SAVED.name, phone: "+56911112222" }),
    ]
    expect(offerForChanges(changes).details?.phone.alternatives).toEqual([SAVED.phone])
    expect(offerForChanges(changes, namesakes).details).toBeUndefined()
  })

  it("ignores a namesake with another phone and address", () => {
    expect(offerForChanges({ phone: "+56911112222", address: "Prat 1" }).details).toBeUndefined()
  })
})

describe("products", () => {
  it("offers the list with a misread product respelled", () => {
    expect(offerForChanges({ products: "3 vela de saya, 1 gorro" }).details).toEqual({
      products: { alternatives: ["3 vela de soya, 1 gorro"] },
    })
  })

  it.each(["mochila escolar", "vela de cera"])("offers nothing for %j", (products) => {
    expect(offerForChanges({ products }).details).toBeUndefined()
  })
})
