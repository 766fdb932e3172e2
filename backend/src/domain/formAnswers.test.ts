import { expect, it } from "vitest"
import { cleanAnswers } from "./formAnswers.ts"
import type { FieldType } from "./forms.ts"

function cleanAnswer(type: FieldType, text: string, label = "Question", required = true) {
  const field = { id: "field", label, type, required, options: ["Ñuñoa", "Maipú"] }
  const { answers, errors } = cleanAnswers([field], { field: text })
  return { value: answers.field, error: errors.field }
}

it.each(["+56 9 1234 5678", "9-12345678", "56912345678"])("cleans the phone %j", (text) => {
  expect(cleanAnswer("phone", text)).toEqual({ value: "+56912345678" })
})

it.each([
  "0",
  "007",
  "-3",
  "1,5",
  "1.5",
  ",5",
  "1.500",
  "1 500",
  "1.250.000",
  "1.500,25",
  "1,500.25",
])("keeps the number %j as typed", (text) => {
  expect(cleanAnswer("number", ` ${text} `)).toEqual({ value: text })
})

it("drops the peso sign of an amount", () => {
  expect(cleanAnswer("number", "$ 12.990")).toEqual({ value: "12.990" })
})

it.each(["dos", "2 kg", "1,5,2", "1.500.25", "1e5", "-", "$"])("refuses %j as a number", (text) => {
  expect(cleanAnswer("number", text)).toEqual({ error: "number" })
})

it.each<[string, FieldType, string, string]>([
  ["required", "text", "Name", " \u00a0\n"],
  ["tooLong", "longtext", "Notes", "a".repeat(2001)],
  ["phone", "phone", "Phone", "1234"],
  ["choice", "choice", "District", "Lima"],
  ["rut", "text", "RUT", "12.345.678-9"],
  ["email", "text", "Correo electrónico", "ana@gmail"],
])("reports the error %s", (error, type, label, text) => {
  expect(cleanAnswer(type, text, label)).toEqual({ error })
})

it.each([
  ["RUT", "12.345.678-5", "12345678-5"],
  ["E-mail", " Ana@Gmail.com", "ana@gmail.com"],
  ["RUT o pasaporte", "AB123456", "AB123456"],
  ["Sucursal de correo", "Plaza de Armas", "Plaza de Armas"],
])("cleans a text answer according to the label %j", (label, text, value) => {
  expect(cleanAnswer("text", text, label)).toEqual({ value })
})

it("omits an unanswered optional field", () => {
  expect(cleanAnswer("phone", "", "Phone", false)).toEqual({})
})

it("keeps the line breaks of a long text", () => {
  expect(cleanAnswer("longtext", "2 velas\r\n1 jabón\r\n")).toEqual({ value: "2 velas\n1 jabón" })
})
