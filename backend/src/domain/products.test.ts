import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { parseProductItems } from "./products.ts"

describe("parseProductItems", () => {
  it.each([
    "2 poleras",
    "2x poleras",
    "2 x poleras",
    "poleras x2",
    "poleras x 2",
    "poleras (2)",
    "Dos poleras",
    "2 unidades de poleras",
    "poleras 2 un.",
    "- 2 poleras",
  ])("reads the quantity in %j", (text) => {
    expect(parseProductItems(text)).toEqual([{ quantity: 2, description: "poleras" }])
  })

  it.each([
    ["media docena de huevos", 6],
    ["una docena de huevos", 12],
    ["2 docenas huevos", 24],
  ])("counts the dozens in %j", (text, quantity) => {
    expect(parseProductItems(text)).toEqual([{ quantity, description: "huevos" }])
  })

  it.each([
    "torta tres leches",
    "zapatillas talla 38",
    "500 gr de té",
    "bebida 1,5 L",
    "pizza jamón y queso",
    "cuadro 30 x 40",
  ])("keeps %j as one description", (description) => {
    expect(parseProductItems(description)).toEqual([{ quantity: 1, description }])
  })

  it("returns no item for blank text", () => {
    expect(parseProductItems(" , ")).toEqual([])
  })

  it("recovers the items of any formatted list", () => {
    const item = fc.record({
      quantity: fc.integer({ min: 1, max: 999 }),
      description: fc.constantFrom("gorro", "jeans talla 42", "pan con ají y queso"),
    })
    const property = fc.property(
      fc.array(item),
      fc.constantFrom(", ", " y ", " + ", "\n"),
      (items, separator) => {
        const text = items
          .map(({ quantity, description }) => `${quantity} ${description}`)
          .join(separator)
        expect(parseProductItems(text)).toEqual(items)
      },
    )
    fc.assert(property, { seed: 1 })
  })
})
