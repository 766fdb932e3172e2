import fc from "fast-check"
import { read } from "xlsx"
import { createOrderTable } from "@/test/tableFactory"
import { createFileName, createWorkbook } from "./workbook"

function readBack(options: Parameters<typeof createOrderTable>[0]) {
  const workbook = read(createWorkbook(createOrderTable(options)), {
    cellNF: true,
    cellStyles: true,
  })
  const [sheetName] = workbook.SheetNames
  return { sheetName, sheet: workbook.Sheets[sheetName] }
}

it.each([
  "007",
  "+56961187131",
  "=1+1",
  "@SUM(A1)",
  "12/03",
  "1e5",
  "<b> & ñ 🎂",
  "dos\nlíneas",
  "a_x0041_b",
  "",
])("writes %j as a string with the text format", (name) => {
  const { sheet } = readBack({ orders: [{ name }] })
  expect(sheet.A2).toMatchObject({ t: "s", v: name, z: "@" })
  expect(sheet.A2.f).toBeUndefined()
})

it("puts a filter on the whole table", () => {
  expect(readBack({ rowCount: 3 }).sheet["!autofilter"]).toEqual({ ref: "A1:G4" })
})

it("sizes columns to their content, up to a maximum", () => {
  const { sheet } = readBack({ orders: [{ name: "x".repeat(20), address: "x".repeat(500) }] })
  expect(sheet["!cols"]?.slice(0, 3).map((column) => column.wch)).toEqual([24, 10, 60])
})

it.each([
  ["Pedidos 12/03", "Pedidos 12-03"],
  ["Reparto 18:00", "Reparto 18-00"],
  ["", "Anotao"],
  ["'O'Higgins & Co'", "O'Higgins & Co"],
  ["History", "History 1"],
  ["x".repeat(40), "x".repeat(31)],
  [`${"x".repeat(30)}🎂`, "x".repeat(30)],
])("names the sheet of %j %j", (title, expected) => {
  expect(readBack({ title }).sheetName).toBe(expected)
})

it("gives any title a valid sheet name", () => {
  const titles = fc.oneof(
    fc.string({ maxLength: 40 }),
    fc.string({ unit: "binary", size: "medium" }),
  )
  fc.assert(
    fc.property(titles, (title) => {
      expect(readBack({ title, rowCount: 0 }).sheetName).toMatch(/^(?!')[^\\/?*:[\]]{1,31}$/)
    }),
  )
})

it.each([
  ["Pedidos 12/03", "Pedidos 12-03.xlsx"],
  ['Cyber 50% "#1"', "Cyber 50- --1-.xlsx"],
  [" .. ", "Anotao.xlsx"],
  [`${"x".repeat(79)}🎂`, `${"x".repeat(79)}.xlsx`],
])("names the file of %j %j", (title, expected) => {
  expect(createFileName(title)).toBe(expected)
})
