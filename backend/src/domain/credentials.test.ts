import { describe, expect, it } from "vitest"
import { findPasswordError, isValidCode, isValidEmail } from "./credentials.ts"

describe("isValidEmail", () => {
  it.each([
    "ana@tienda.cl",
    " Ana.Rojas+pedidos@Gmail.com ",
    "o'higgins@mi-pyme.com.ar",
    "ventas@ñandú.cl",
  ])("accepts %j", (email) => expect(isValidEmail(email)).toBe(true))

  it.each([
    "",
    "ana",
    "ana@tienda",
    "ana@tienda,cl",
    "ana rojas@tienda.cl",
    "a@b.cl,c@d.cl",
    "a@b.cl\nBcc: c@d.cl",
    "ana\0@tienda.cl",
    `${"a".repeat(250)}@tienda.cl`,
  ])("refuses %j", (email) => expect(isValidEmail(email)).toBe(false))
})

describe("isValidCode", () => {
  it.each(["042917", "042 917", " 042-917\n"])("accepts %j", (code) =>
    expect(isValidCode(code)).toBe(true),
  )
  it.each(["", "42917", "0429170", "04291a"])("refuses %j", (code) =>
    expect(isValidCode(code)).toBe(false),
  )
})

describe("findPasswordError", () => {
  it("requires eight characters", () => {
    expect(findPasswordError("1234567")).toBe("too_short")
    expect(findPasswordError("12345678")).toBeUndefined()
  })

  it("measures the upper limit in bytes", () => {
    expect(findPasswordError("ñ".repeat(36))).toBeUndefined()
    expect(findPasswordError("ñ".repeat(37))).toBe("too_long")
  })
})
