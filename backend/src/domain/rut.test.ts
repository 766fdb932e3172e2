import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { cleanRut } from "./rut.ts"

describe("cleanRut", () => {
  it.each([
    ["12.345.678-5", "12345678-5"],
    ["123456785", "12345678-5"],
    ["10.000.013 - k", "10000013-K"],
  ])("formats %j", (text, value) => {
    expect(cleanRut(text)).toEqual({ value, isValid: true })
  })

  it("keeps a RUT with a wrong check digit as written", () => {
    expect(cleanRut("12.345.678-9")).toEqual({ value: "12.345.678-9", isValid: false })
  })

  it("accepts exactly one check digit for each body", () => {
    const property = fc.property(fc.integer({ min: 1_000_000, max: 99_999_999 }), (body) => {
      const validDigits = [..."0123456789K"].filter((digit) => cleanRut(`${body}-${digit}`).isValid)
      expect(validDigits).toHaveLength(1)
    })
    fc.assert(property, { seed: 1 })
  })
})
