import { createTableFromLines } from "@/test/editorTables"
import { createOrderValues } from "@/test/tableFactory"
import { findDuplicateGroups, keepDuplicates } from "./duplicates"

function findReasons(lines: string[]) {
  const { columns, rows } = createTableFromLines(lines)
  return findDuplicateGroups(columns, rows).map((group) => group.reason)
}

it("groups every row with the same phone, however it is spaced", () => {
  const { columns, rows } = createTableFromLines([
    "Ana|+56961187131",
    "Juan|+56944092483",
    "Anita|9 6118 7131",
    "|56961187131",
  ])
  expect(findDuplicateGroups(columns, rows)).toEqual([
    { reason: "phone", rows: [rows[0], rows[2], rows[3]] },
  ])
})

it.each([
  ["Juan González||Av. Grecia 4410", "juan gonzales||Grecia #4410"],
  ["Ana Soto||Los Aromos 120", "Ana Soto Pérez||Los Aromos N° 120, depto 4"],
  ["Ana Soto||Irarrázaval 2401", "Ana Soto||Irarazabal 2401"],
])("groups %j with %j", (first, second) => {
  expect(findReasons([first, second])).toEqual(["nameAndAddress"])
})

it.each([
  ["Ana Soto||Los Aromos 120", "Ana Soto||Los Aromos 121"],
  ["Ana Soto||Los Aromos 120", "Eva Rojas||Los Aromos 120"],
  ["Ana Soto||Grecia 4410 depto 12", "Ana Soto||Grecia 4410 depto 13"],
  ["Ana Soto", "Ana Soto"],
  ["Ana|sin fono", "Eva|sin fono"],
  ["", ""],
])("does not group %j with %j", (first, second) => {
  expect(findReasons([first, second])).toEqual([])
})

it("finds a misspelt first letter among many customers at one house number", () => {
  const neighbors = Array.from(
    { length: 30 },
    (_, index) => `${createOrderValues(index).name}||Grecia 4410 depto ${index}`,
  )
  const pair = ["Balentina Soto||Grecia 4410 depto 99", "Valentina Soto||Grecia 4410 depto 99"]
  expect(findReasons([pair[0], ...neighbors, pair[1]])).toEqual(["nameAndAddress"])
})

it("omits a kept group until another row joins it", () => {
  const { columns, rows } = createTableFromLines(Array(3).fill("Ana|+56961187131"))
  const keptRows = keepDuplicates(rows, [rows[0].id, rows[1].id])
  expect(findDuplicateGroups(columns, keptRows.slice(0, 2))).toHaveLength(0)
  expect(findDuplicateGroups(columns, keptRows)).toHaveLength(1)
})
