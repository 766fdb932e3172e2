import { createOrderRow } from "@/test/tableFactory"
import { sortRows, type SortDirection } from "./sortRows"

function sortValues(values: string[], direction: SortDirection = "ascending") {
  const rows = values.map((name) => createOrderRow({ name }))
  return sortRows(rows, "name", direction).map((row) => row.cells.name)
}

it("orders text as a Spanish collator does", () => {
  const values = [
    "Ñuñoa",
    "olmué",
    "Nueva Imperial",
    "Ángel",
    "Peña",
    "Penco",
    "ana",
    "Zoé",
    "Calle 10",
    "Calle 9",
  ]
  const collator = new Intl.Collator("es", { numeric: true })
  expect(sortValues(values)).toEqual([...values].sort(collator.compare))
})

it("orders numbers and amounts by value", () => {
  expect(sortValues(["$12.990", "9", "1,5", "-3", "$ 990", "1.25"])).toEqual([
    "-3",
    "1.25",
    "1,5",
    "9",
    "$ 990",
    "$12.990",
  ])
})

it("keeps empty cells last when descending", () => {
  expect(sortValues(["", "Ana", "Zoé"], "descending")).toEqual(["Zoé", "Ana", ""])
})

it("keeps the order of equal values", () => {
  expect(sortValues(["ANA", "ana", "Ána"], "descending")).toEqual(["ANA", "ana", "Ána"])
})
