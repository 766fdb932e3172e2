import { MAX_TABLE_ROWS } from "@domain/limits"
import type { Column, Row } from "@domain/tables"
import { createOrderTable } from "@/test/tableFactory"
import { appendTable } from "./appendTable"
import { TableLimitError } from "./tableLimits"

const target = createOrderTable({ rowCount: 0, language: "es" })

function appendRow(headers: Partial<Column>[], row: Partial<Row>) {
  const columns = headers.map((header, order): Column => ({
    id: `c${order}`,
    name: "",
    kind: "text",
    order,
    ...header,
  }))
  const rows = [{ id: "scanned", cells: {}, lowConfidence: [], ...row }]
  return appendTable(target, { columns, rows }, () => "appended")
}

it("matches a column by role, and moves its flag and details with it", () => {
  const details = { alternatives: ["Ada"] }
  const { columns, rows } = appendRow([{ name: "Name", role: "name" }], {
    cells: { c0: "Ana" },
    lowConfidence: ["c0"],
    details: { c0: details },
  })
  expect(columns).toBe(target.columns)
  expect(rows).toEqual([
    { id: "appended", cells: { name: "Ana" }, lowConfidence: ["name"], details: { name: details } },
  ])
})

it("matches a column by name, ignoring case and accents", () => {
  const { rows } = appendRow([{ name: "DIRECCION" }], { cells: { c0: "Suecia 55" } })
  expect(rows[0].cells).toEqual({ address: "Suecia 55" })
})

it("adds a column for each one that has no match of its own", () => {
  const { columns, rows } = appendRow([{ name: "Notas" }, { name: "Notas" }], {
    cells: { c0: "uno", c1: "dos" },
  })
  expect(columns.slice(-2).map((column) => rows[0].cells[column.id])).toEqual(["uno", "dos"])
})

it("refuses rows over the limit", () => {
  const fullTable = createOrderTable({ rowCount: MAX_TABLE_ROWS })
  expect(() => appendTable(fullTable, createOrderTable(), () => "id")).toThrow(TableLimitError)
})
