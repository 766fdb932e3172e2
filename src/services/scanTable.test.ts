import { changeLanguage } from "i18next"
import type { ScanResult } from "./extractor"
import { createTableFromScan } from "./scanTable"

const CLEAR_CELL = { confidence: 1, isFlagged: false, alternatives: [] }
const SOURCE = { imageIndex: 1, x: 0.1, y: 0.2, width: 0.3, height: 0.05, rotation: 0 } as const
const RESULT: ScanResult = {
  columns: ["Name", "Phone"],
  rows: [["Ana Soto", "+56961187131"]],
  columnDetails: [CLEAR_CELL, CLEAR_CELL],
  cellDetails: [[CLEAR_CELL, { ...CLEAR_CELL, isFlagged: true, source: SOURCE }]],
  failedImages: [],
}

afterEach(() => changeLanguage("en"))

test("order columns are named in the seller's language", async () => {
  await changeLanguage("es")

  expect(createTableFromScan(RESULT, "orders", "scan").columns).toMatchObject([
    { name: "Nombre", role: "name", kind: "text" },
    { name: "Teléfono", role: "phone", kind: "phone" },
  ])
})

test("a Free Table keeps its headers and numbers the missing ones", () => {
  const table = createTableFromScan({ ...RESULT, columns: ["Cliente", ""] }, "free", "scan")

  expect(table.columns.map((column) => column.name)).toEqual(["Cliente", "Column 2"])
})

test("only flagged cells are low-confidence", () => {
  const { columns, rows } = createTableFromScan(RESULT, "orders", "scan")

  expect(rows[0].lowConfidence).toEqual([columns[1].id])
})

test("a cell's source names its scan", () => {
  const { columns, rows } = createTableFromScan(RESULT, "orders", "scan")

  expect(rows[0].details?.[columns[1].id].source).toEqual({ ...SOURCE, scanId: "scan" })
})
