import { createOrderColumns, createOrderRow } from "@/test/tableFactory"
import { listCellSuggestions, splitAtDifference } from "./cellSuggestions"

const [nameColumn, , , districtColumn] = createOrderColumns()
const row = createOrderRow({ name: "Ana" }, { details: { name: { alternatives: ["Ada"] } } })

it("offers the alternatives of the stored text", () => {
  expect(listCellSuggestions(row, nameColumn, "Ana")).toEqual(["Ada"])
})

it("offers the stored text back once an alternative is chosen", () => {
  expect(listCellSuggestions(row, nameColumn, "Ada")).toEqual(["Ana"])
})

it("completes a comuna typed without accents", () => {
  expect(listCellSuggestions(row, districtColumn, "nuno")).toEqual(["Ñuñoa"])
})

it.each([
  ["+56939863977", "+56939863477", ["+56939863", "9", "77"]],
  ["Anna", "Ana", ["An", "n", "a"]],
  ["Ana", "Anna", ["An", "", "a"]],
  ["torta 🎂", "torta 🎁", ["torta ", "🎂", ""]],
])("splits %j at its difference from %j", (value, reference, expected) => {
  expect(splitAtDifference(value, reference)).toEqual(expected)
})
