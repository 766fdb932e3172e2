import { MAX_CELL_LENGTH } from "@domain/limits"
import { createOrderColumns, createOrderRow } from "@/test/tableFactory"
import { setCellText } from "./cellOperations"
import { setFlag } from "./flags"
import { TableLimitError } from "./tableLimits"

const [nameColumn, phoneColumn] = createOrderColumns()
const row = createOrderRow({ name: "Ana", phone: "+56961187131" })

it("cleans a typed phone", () => {
  expect(setCellText(row, phoneColumn, "9 5512-3344").cells.phone).toBe("+56955123344")
})

it("keeps and flags an invalid phone", () => {
  expect(setCellText(row, phoneColumn, "9 5512")).toMatchObject({
    cells: { phone: "9 5512" },
    lowConfidence: ["phone"],
    details: { phone: { flagReason: "invalidPhone" } },
  })
})

it("does not flag an emptied phone", () => {
  expect(setCellText(row, phoneColumn, " ").lowConfidence).toEqual([])
})

it("clears the flag of an edited cell and keeps its alternatives", () => {
  const flaggedRow = setFlag(row, "name", { flagReason: "unclearText", alternatives: ["Ada"] })
  const editedRow = setCellText(flaggedRow, nameColumn, "Eva")
  expect([editedRow.lowConfidence, editedRow.details]).toEqual([
    [],
    { name: { alternatives: ["Ada"] } },
  ])
})

it("returns the same row when the cleaned text is unchanged", () => {
  expect(setCellText(row, phoneColumn, "9 6118 7131")).toBe(row)
})

it("refuses text over the cell limit", () => {
  expect(() => setCellText(row, nameColumn, "x".repeat(MAX_CELL_LENGTH + 1))).toThrow(
    TableLimitError,
  )
})
