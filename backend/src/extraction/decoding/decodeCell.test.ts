import { describe, expect, it } from "vitest"
import {
  createFrames,
  createLineFromViews,
  createRecognizedLine,
} from "../../../test/extraction/recognizedLine.ts"
import { createLineFromText, sliceLine } from "../textLine.ts"
import type { FieldKind } from "../types.ts"
import { decodeCell } from "./decodeCell.ts"

function decode(kind: FieldKind, ...parts: Parameters<typeof createRecognizedLine>) {
  return decodeCell([createRecognizedLine(...parts)], kind, null)
}

describe("decodeCell with words", () => {
  it("resolves an unclear letter with the field's vocabulary", () => {
    expect(decode("name", "Ana Gon", { s: 0.3, r: 0.4, z: 0.3 }, "ález").text).toBe("Ana González")
  })

  it.each(["Gonzalex", "Wojciech Krzyk", "McKay"])(
    "keeps the clear print %s, unflagged",
    (text) => {
      expect(decode("name", text)).toMatchObject({ text, isFlagged: false })
    },
  )

  it("reads an unclear character between digits as a digit", () => {
    expect(decode("address", "Los Olmos 4", { O: 0.7, 0: 0.3 }, "2").text).toBe("Los Olmos 402")
  })

  it("does not split a widely spaced number", () => {
    expect(decode("number", "48", { " ": 0.6, "": 0.4 }, "20").text).toBe("4820")
  })

  it("evens out the unclear case of a handwritten word", () => {
    expect(decode("products", "P", { o: 0.7, O: 0.3 }, "LERA").text).toBe("POLERA")
  })

  it("keeps a faint lone character", () => {
    expect(decode("text", { L: 0.55, "": 0.45 }).text).toBe("L")
  })

  it("joins spans with a space and leaves out what was sliced off", () => {
    const spans = [sliceLine(createRecognizedLine("Dir: Los"), 4), createRecognizedLine("Olmos 12")]
    expect(decodeCell(spans, "address", null).text).toBe("Los Olmos 12")
  })

  it("favours a text that other cells hold", () => {
    const line = createRecognizedLine("Z", { a: 0.6, o: 0.4 }, "rvex")
    expect(decodeCell([line], "text", null, { expectedTexts: ["Zorvex"] }).text).toBe("Zorvex")
  })
})

describe("decodeCell with grammars", () => {
  it.each([
    ["phone", "9 6118-7131", "+56961187131"],
    ["phone", "+51 961 187 131", "+51961187131"],
    ["rut", "12.345.678-5", "12345678-5"],
    ["district", "Pte Alto", "Puente Alto"],
    ["district", "Reñaca", "Viña del Mar"],
    ["email", "ana.soto @example.com", "ana.soto@example.com"],
  ] as const)("gives the %s %s as %s", (kind, written, text) => {
    expect(decode(kind, written)).toMatchObject({ text, isFlagged: false })
  })

  it.each([
    ["phone", "9 6118 713", "invalidPhone"],
    ["phone", "no tiene", "invalidPhone"],
    ["rut", "12.345.678-9", "invalidRut"],
    ["district", "Buenos Aires", "unknownDistrict"],
  ] as const)("keeps the invalid %s %s as written and flags it", (kind, text, flagReason) => {
    expect(decode(kind, text)).toMatchObject({ text, isFlagged: true, flagReason })
  })

  it("reads a letter in a phone as the digit that it resembles", () => {
    expect(decode("phone", "96118713", { S: 0.9, 5: 0.1 }).text).toBe("+56961187135")
  })

  it("resolves an unclear RUT digit with the check digit", () => {
    expect(decode("rut", "12.3", { 9: 0.6, 4: 0.4 }, "5.678-5").text).toBe("12345678-5")
  })

  it("keeps the written form on request", () => {
    const line = createRecognizedLine("9 6118 7131")
    expect(decodeCell([line], "phone", null, { keepsWrittenForm: true }).text).toBe("9 6118 7131")
  })

  it("formats pasted text as a certain value", () => {
    expect(decodeCell([createLineFromText("ñuñoa")], "district", null)).toMatchObject({
      text: "Ñuñoa",
      confidence: 1,
    })
  })
})

describe("decodeCell flags", () => {
  it("flags an unclear digit and offers the other reading", () => {
    expect(decode("phone", "96118713", { 1: 0.6, 7: 0.4 })).toMatchObject({
      text: "+56961187131",
      flagReason: "unclearDigit",
      alternatives: ["+56961187137"],
    })
  })

  it("flags a letter that tells two common names apart", () => {
    expect(decode("name", "Claudi", { a: 0.5, o: 0.5 }).flagReason).toBe("unclearText")
  })

  it("flags a comuna that overrides clear ink", () => {
    expect(decode("district", "Provibencia")).toMatchObject({
      text: "Providencia",
      flagReason: "corrected",
    })
  })

  it("flags a number on which two recognizers disagree", () => {
    const line = createLineFromViews(createFrames("120"), createFrames("720"))
    expect(decodeCell([line], "number", null).flagReason).toBe("unclearDigit")
  })

  it("flags a long cell when one of its lines is unclear", () => {
    const spans = [
      ...Array(20).fill(createRecognizedLine("llamar")),
      createRecognizedLine({ 1: 0.6, 7: 0.4 }),
    ]
    expect(decodeCell(spans, "notes", null)).toMatchObject({
      text: `${"llamar ".repeat(20)}1`,
      isFlagged: true,
    })
  })

  it("does not flag an unclear accent or case", () => {
    expect(decode("name", { M: 0.5, m: 0.5 }, "ar", { í: 0.5, i: 0.5 }, "a").isFlagged).toBe(false)
  })
})
