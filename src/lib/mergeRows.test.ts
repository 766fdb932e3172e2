import { createTableFromLines } from "@/test/editorTables"
import { setFlag } from "./flags"
import { mergeRows } from "./mergeRows"
import { computeProductTotals } from "./productTotals"
import type { TableContent } from "./tableContent"

function mergeAllRows(table: TableContent) {
  return mergeRows(
    table,
    table.rows.map((row) => row.id),
  )[0]
}

function mergeLines(...lines: string[]) {
  return mergeAllRows(createTableFromLines(lines))
}

it("joins the halves of a split order without flagging anything", () => {
  expect(mergeLines("Ana Soto|+56961187131", "||Suecia 55|Ñuñoa|vela|2")).toMatchObject({
    cells: { name: "Ana Soto", phone: "+56961187131", address: "Suecia 55", quantity: "2" },
    lowConfidence: [],
  })
})

it("leaves the other rows in place", () => {
  const table = createTableFromLines(["Ana Soto", "Juan", "Ana Soto Pérez", "Eva"])
  const rows = mergeRows(table, [table.rows[0].id, table.rows[2].id])
  expect(rows.map((row) => row.cells.name)).toEqual(["Ana Soto Pérez", "Juan", "Eva"])
})

it.each([
  ["counts a repeated order once", "vela|2", "Velas|2", ["vela", "2"]],
  ["counts a repeated order once however it is written", "vela|2", "2 velas|", ["vela", "2"]],
  ["adds up one product", "vela|2", "velas|3", ["vela", "5"]],
  ["lists different products", "vela|2", "gorro|2", ["2 vela, 2 gorro", "4"]],
])("%s", (_, first, second, expected) => {
  const { cells } = mergeLines(`||||${first}`, `||||${second}`)
  expect([cells.products, cells.quantity]).toEqual(expected)
})

it.each([
  ["polera roja, talla M|3", "gorro|1"],
  ["2 velas, 1 difusor|3", "vela|1"],
])("keeps the total of units when merging %j and %j", (first, second) => {
  const table = createTableFromLines([`||||${first}`, `||||${second}`])
  const getQuantities = (rows: TableContent["rows"]) =>
    computeProductTotals(table.columns, rows).map((total) => total.quantity)
  expect(getQuantities([mergeAllRows(table)])).toEqual(getQuantities(table.rows))
})

it("joins conflicting values and flags them with each as an alternative", () => {
  expect(mergeLines("Ana||Suecia 55", "Ana||Grecia 4410")).toMatchObject({
    cells: { address: "Suecia 55 / Grecia 4410" },
    lowConfidence: ["address"],
    details: { address: { alternatives: ["Suecia 55", "Grecia 4410"] } },
  })
})

it("keeps the first spelling of a name and offers the other", () => {
  expect(mergeLines("Juan González", "Juan Gonzales")).toMatchObject({
    cells: { name: "Juan González" },
    lowConfidence: ["name"],
    details: { name: { alternatives: ["Juan González", "Juan Gonzales"] } },
  })
})

it("treats differently spaced phones as one", () => {
  expect(mergeLines("|+56961187131", "|9 6118 7131").cells.phone).toBe("+56961187131")
})

it("keeps the flag of a cell that still needs review", () => {
  const table = createTableFromLines(["Ana", "|+56961187131"])
  table.rows[1] = setFlag(table.rows[1], "phone", { flagReason: "unclearDigit" })
  expect(mergeAllRows(table)).toMatchObject({
    lowConfidence: ["phone"],
    details: { phone: { flagReason: "unclearDigit" } },
  })
})
