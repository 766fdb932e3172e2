import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { ANA, getFlaggedColumns, getRecords, LUIS } from "../../../test/extraction/orderPages.ts"
import { COMUNA_NAMES } from "../../domain/comunas.ts"
import { getRutCheckDigit } from "../../domain/rut.ts"
import { extractOrdersFromText } from "./index.ts"

const ORDER = "Ana Soto\n912345678\nLos Olmos 1234, Maipú\n2 poleras"

function readRecords(text: string) {
  return getRecords(extractOrdersFromText(text))
}

describe("extractOrdersFromText", () => {
  it("returns the seven default columns and no row for a greeting", () => {
    const { columns, rows } = extractOrdersFromText("Hola, buenas tardes 😊")
    expect(columns.map(({ text }) => text).join()).toBe(
      "Name,Phone,Address,District,Products,Quantity,Notes",
    )
    expect(rows).toEqual([])
  })

  it("ignores emoji, bold markers, Windows line ends and decomposed accents", () => {
    const text =
      "*Nombre:* Ana Soto\r\n📱 \u202a+56\u00a09 1234 5678\u202c\r\n📍 Los Olmos 1234, Maipú\r\n🛒 2 poleras"
    expect(readRecords(text.normalize("NFD"))).toEqual([ANA])
  })

  it("ignores the seller's messages in a copied conversation", () => {
    const text = `[12/03, 10:15] Tienda: Envíame tus datos. Despachamos desde Prat 55, Talca\n[12/03, 10:16] Ana: ${ORDER}`
    expect(readRecords(text)).toEqual([ANA])
  })

  it("reads one order for each customer of a group chat", () => {
    const text = `[12/03, 10:16] Ana: ${ORDER}\n[12/03, 10:20] +56 9 8765 4321: Soy Luis Pardo, quiero 3 kuchen. Vivo en Lira 250, Talca`
    expect(readRecords(text)).toEqual([ANA, LUIS])
  })

  it("keeps adjacent orders apart when one has a word that also announces corrections", () => {
    const text = `${ORDER}\nOjo: timbre malo\nLuis Pardo\n987654321\nLira 250, Talca\n3 kuchen`
    expect(readRecords(text)).toEqual([{ ...ANA, Notes: "timbre malo" }, LUIS])
  })

  it("ignores bank details", () => {
    expect(
      readRecords(`${ORDER}\n\nRosa Díaz\n12.345.678-5\nBanco Estado\nCuenta RUT 12345678`),
    ).toEqual([ANA])
  })

  it.each([
    ["2x empanadas", "empanadas", "2"],
    ["empanadas x2", "empanadas", "2"],
    ["dos empanadas", "empanadas", "2"],
    ["media docena de empanadas", "empanadas", "6"],
    ["1 torta tres leches", "torta tres leches", "1"],
    ["poleras (2) y gorro (1)", "2 poleras, 1 gorro", "3"],
  ])("reads the items %j", (items, Products, Quantity) => {
    expect(readRecords(ORDER.replace("2 poleras", items))).toEqual([{ ...ANA, Products, Quantity }])
  })

  it.each([
    ["Av. Providencia 1200, Pte Alto", "Av. Providencia 1200", "Puente Alto"],
    ["5 Norte 450 depto 12 Reñaca", "5 Norte 450 depto 12", "Viña del Mar"],
    ["Lira 250, Ñuñoa, Santiago", "Lira 250", "Ñuñoa"],
  ])("separates the street from the comuna in %j", (location, Address, District) => {
    expect(readRecords(ORDER.replace("Los Olmos 1234, Maipú", location))).toEqual([
      { ...ANA, Address, District },
    ])
  })

  it("flags a quantity that was not written", () => {
    expect(
      getFlaggedColumns(extractOrdersFromText(ORDER.replace("2 poleras", "Pedido: polera"))),
    ).toEqual(["Quantity"])
  })

  it("flags an address without a number", () => {
    const table = extractOrdersFromText(ORDER.replace("Los Olmos 1234", "Dirección: Los Olmos"))
    expect(getFlaggedColumns(table)).toEqual(["Address"])
  })

  it("keeps an invalid phone as written, flagged", () => {
    const { rows } = extractOrdersFromText(ORDER.replace("912345678", "Fono: 9123 4567"))
    expect(rows[0][1]).toMatchObject({ text: "9123 4567", flagReason: "invalidPhone" })
  })

  it("keeps text that fits no field in Notes, flagged", () => {
    const { rows } = extractOrdersFromText(`${ORDER}\nsegún lo conversado`)
    expect(rows[0][6]).toMatchObject({ text: "según lo conversado", flagReason: "unassignedText" })
  })

  it("reads labelled fields in any order, with any comuna", () => {
    const lines = [
      "Nombre: Ana Soto",
      "Teléfono: 912345678",
      "Dirección: Los Olmos 1234",
      "Comuna: Maipú",
      "Pedido: 2 poleras",
    ]
    const property = fc.property(
      fc.shuffledSubarray(lines, { minLength: lines.length }),
      fc.constantFrom(...COMUNA_NAMES),
      (shuffledLines, District) => {
        expect(readRecords(shuffledLines.join("\n").replace("Maipú", District))).toEqual([
          { ...ANA, District },
        ])
      },
    )
    fc.assert(property, { seed: 1 })
  })

  it("never reads a RUT as a phone", () => {
    const property = fc.property(fc.integer({ min: 1_000_000, max: 29_999_999 }), (body) => {
      const RUT = `${body}-${getRutCheckDigit(String(body))}`
      expect(readRecords(ORDER.replace("912345678", RUT))).toEqual([
        { ...ANA, Phone: undefined, RUT },
      ])
    })
    fc.assert(property, { seed: 1 })
  })

  it("returns a rectangular table for any text", () => {
    const fragment = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("\n", "\n\n", "[1/3, 9:05] A: ", "Perdón, ", ...ORDER.split("\n")),
    )
    const property = fc.property(fc.array(fragment), (fragments) => {
      const { columns, rows } = extractOrdersFromText(fragments.join(""))
      expect(rows.filter((row) => row.length !== columns.length)).toEqual([])
    })
    fc.assert(property, { seed: 1, numRuns: 500 })
  })
})
