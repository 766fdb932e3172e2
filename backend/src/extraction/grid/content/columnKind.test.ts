import { expect, it } from "vitest"
import { inferColumnKind } from "./columnKind.ts"

it.each([
  ["number", ["$1.200", "", "$35O", "$12.990"]],
  ["number", ["03/05", "12/11", "28/02"]],
  ["phone", ["9 8765 4321", "+56961187131", "98765"]],
  ["rut", ["12.345.678-5", "11.111.111-1"]],
  ["email", ["ana@example.com", "luis@example.com"]],
  ["name", ["Ana Soto", "Luis Muñoz", "Camila Rojas"]],
  ["district", ["Maipú", "Puente Alto", "Quilpué"]],
  ["text", ["TX-492", "AB-120"]],
])("infers the kind %s from %j", (kind, texts) => {
  expect(inferColumnKind(texts)).toBe(kind)
})
