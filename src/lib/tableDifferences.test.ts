import { createOrderRow, createOrderTable } from "@/test/tableFactory"
import { listTableDifferences } from "./tableDifferences"

const [ana, juan, eva] = ["Ana", "Juan", "Eva"].map((name) =>
  createOrderRow({ name, quantity: "1" }),
)
const current = createOrderTable({ title: "Lunes", rows: [ana, juan] })

it("matches rows by id, whatever their order", () => {
  const rows = [{ ...juan, cells: { ...juan.cells, quantity: "5" } }, ana]
  expect(listTableDifferences(current, { ...current, rows })).toEqual([
    { kind: "cell", rowNumber: 2, columnName: "Quantity", current: "1", other: "5" },
  ])
})

it("lists the rows that only one version has", () => {
  expect(listTableDifferences(current, { ...current, rows: [juan, eva] })).toEqual([
    { kind: "row", rowNumber: 1, current: "Ana · 1" },
    { kind: "row", rowNumber: 2, other: "Eva · 1" },
  ])
})

it("lists a changed title and changed columns", () => {
  const other = { ...current, title: "Martes", columns: current.columns.slice(0, -1) }
  expect(listTableDifferences(current, other).map(({ kind }) => kind)).toEqual(["title", "columns"])
})
