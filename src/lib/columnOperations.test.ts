import { MAX_TABLE_COLUMNS } from "@domain/limits"
import { createOrderColumns, createOrderRow, createOrderTable } from "@/test/tableFactory"
import { addColumn, deleteColumn, moveColumn, updateColumn } from "./columnOperations"
import { setFlag } from "./flags"
import { TableLimitError } from "./tableLimits"

const columns = createOrderColumns()
const [nameColumn, phoneColumn] = columns
const settings = { name: "Total", kind: "number" } as const
const invalidPhoneRow = setFlag(createOrderRow({ name: "Ana", phone: "@ana" }), "phone", {
  flagReason: "invalidPhone",
})

it("gives an added column an unused id", () => {
  const ids = addColumn(addColumn(columns, settings).slice(1), settings).map(({ id }) => id)
  expect(new Set(ids).size).toBe(ids.length)
})

it("refuses a column over the limit", () => {
  expect(() => addColumn(Array(MAX_TABLE_COLUMNS).fill(nameColumn), settings)).toThrow(
    TableLimitError,
  )
})

it("renumbers the columns after a move", () => {
  expect(moveColumn(columns, 0, 2).slice(0, 3)).toMatchObject([
    { id: "phone", order: 0 },
    { id: "address", order: 1 },
    { id: "name", order: 2 },
  ])
})

it("deletes a column with its cells, flags and details", () => {
  const { rows } = deleteColumn(createOrderTable({ rows: [invalidPhoneRow] }), "phone")
  expect(rows).toEqual([
    { id: invalidPhoneRow.id, cells: { name: "Ana" }, lowConfidence: [], details: {} },
  ])
})

it("keeps the role of a renamed column", () => {
  const content = updateColumn(createOrderTable(), nameColumn, { name: "Para", kind: "text" })
  expect(content.columns[0]).toMatchObject({ name: "Para", role: "name" })
})

it("cleans or flags the cells of a column that becomes a phone", () => {
  const table = createOrderTable({ orders: [{ name: "9 6118 7131" }, { name: "sin fono" }, {}] })
  const { rows } = updateColumn(table, nameColumn, { name: "Contacto", kind: "phone" })
  expect(rows.map((row) => [row.cells.name, row.lowConfidence])).toEqual([
    ["+56961187131", []],
    ["sin fono", ["name"]],
    [undefined, []],
  ])
})

it("clears the phone flags of a column that stops being a phone", () => {
  const table = createOrderTable({ rows: [invalidPhoneRow] })
  const { rows } = updateColumn(table, phoneColumn, { name: "Instagram", kind: "text" })
  expect(rows[0].lowConfidence).toEqual([])
})
