import { createTableFromLines } from "@/test/editorTables"
import { formatDeliveryList, groupByDistrict } from "./districts"

function groupLines(lines: string[]) {
  const { columns, rows } = createTableFromLines(lines)
  return { columns, groups: groupByDistrict(rows, columns[3], "Sin comuna") }
}

it("groups the spellings of a comuna, in Spanish order, with rows that lack one last", () => {
  const districts = ["", "nunoa", "Villa Nueva", "stgo", "Ñuñoa", "villa nueva", "Nogales"]
  const { groups } = groupLines(districts.map((district) => `|||${district}`))
  expect(groups.map(({ name, rows }) => `${name} ${rows.length}`)).toEqual([
    "Nogales 1",
    "Ñuñoa 2",
    "Santiago 1",
    "Villa Nueva 2",
    "Sin comuna 1",
  ])
})

it("formats a numbered delivery list that skips empty fields", () => {
  const { columns, groups } = groupLines([
    "Ana|+56961187131|Suecia 55|Maipú|vela|2|Pagado",
    "Eva|||Maipú",
  ])
  expect(formatDeliveryList("Viernes", columns, groups).split("\n")).toEqual([
    "Viernes",
    "",
    "MAIPÚ (2)",
    "1. Ana · +56961187131",
    "   Suecia 55",
    "   2 × vela",
    "   Pagado",
    "2. Eva",
  ])
})
