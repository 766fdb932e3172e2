import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { cleanPhone } from "./phone.ts"

describe("cleanPhone", () => {
  it.each([
    "+56 9 1234 5678",
    "9-12345678",
    "(+56) 9 1234 5678",
    "56912345678",
    "09 1234 5678",
    "\u202a+56 9 1234\u20115678\u202c",
  ])("reads the mobile %j", (text) => {
    expect(cleanPhone(text)).toEqual({ value: "+56912345678", isValid: true })
  })

  it.each([
    ["22 345 6789", "223456789"],
    ["+56 32 212 3456", "+56322123456"],
    ["+54 9 11 2345-6789", "+5491123456789"],
  ])("only strips the landline or foreign number %j", (text, value) => {
    expect(cleanPhone(text)).toEqual({ value, isValid: true })
  })

  it.each(["", "1234 5678", "+56 9 1234 567", "912345678 / 987654321", "22.345.678-9", "no tiene"])(
    "keeps the invalid value %j as written",
    (text) => {
      expect(cleanPhone(text)).toEqual({ value: text, isValid: false })
    },
  )

  it("is idempotent", () => {
    const property = fc.property(fc.stringMatching(/^\+?(56)? ?9?[\d -]{7,10}$/), (text) => {
      expect(cleanPhone(cleanPhone(text).value)).toEqual(cleanPhone(text))
    })
    fc.assert(property, { seed: 1 })
  })
})
