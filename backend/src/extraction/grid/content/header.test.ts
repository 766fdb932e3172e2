import { expect, it } from "vitest"
import { hasHeaderRow } from "./header.ts"

const splitRows = (lines: string[]) => lines.map((line) => line.split("|"))

it.each([
  ["words above numbers", ["Fruta|Kilos", "pera|3", "uva|8"]],
  ["consecutive years", ["Local|2025|2026", "Talca|30|41", "Lota|12|9"]],
  ["words above other words", ["Fruta|Origen", "pera|Talca", "uva|Elqui"]],
])("accepts %s as a header", (_, lines) => {
  expect(hasHeaderRow(splitRows(lines))).toBe(true)
})

it.each([
  ["numbers above numbers", ["kiwi|5", "pera|3", "uva|8"]],
  ["a value that its column repeats", ["Ana|Pagado", "Luis|Debe", "Eva|Pagado"]],
  ["the only row", ["Fruta|Kilos"]],
])("keeps %s as data", (_, lines) => {
  expect(hasHeaderRow(splitRows(lines))).toBe(false)
})
