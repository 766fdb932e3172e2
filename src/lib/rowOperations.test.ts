import { MAX_TABLE_ROWS } from "@domain/limits"
import { createEmptyRow, insertRow, updateRow } from "./rowOperations"
import { TableLimitError } from "./tableLimits"

const rows = ["a", "b"].map(createEmptyRow)

it("keeps the identity of the rows that an update does not touch", () => {
  const updatedRows = updateRow(rows, "b", (row) => ({ ...row, cells: { name: "Ana" } }))
  expect(updatedRows[0]).toBe(rows[0])
  expect(updatedRows[1].cells).toEqual({ name: "Ana" })
})

it("inserts a row at an index", () => {
  expect(insertRow(rows, 1, createEmptyRow("c")).map((row) => row.id)).toEqual(["a", "c", "b"])
})

it("refuses a row over the limit", () => {
  const fullRows = Array.from({ length: MAX_TABLE_ROWS }, (_, index) => createEmptyRow(`${index}`))
  expect(() => insertRow(fullRows, 0, createEmptyRow("c"))).toThrow(TableLimitError)
})
