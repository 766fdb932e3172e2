import { createTableFromLines } from "@/test/editorTables"
import { formatItem } from "./orderItems"
import { computeProductTotals } from "./productTotals"

it.each([
  ["takes a single product's units from Quantity", ["mochila|6"], ["6 × mochila"]],
  ["counts a product without a quantity as one", ["mochila|"], ["1 × mochila"]],
  ["reads the counts in a list", ["1 difusor, velas x2|3"], ["2 × velas", "1 × difusor"]],
  [
    "trusts a list's counts over a stale Quantity",
    ["2 velas, 1 difusor|9"],
    ["2 × velas", "1 × difusor"],
  ],
  ["joins plurals, case and accents", ["Lápiz azul|1", "lapices azules|2"], ["3 × Lápiz azul"]],
  ["keeps sizes apart", ["polera S|2", "polera XS|1"], ["2 × polera S", "1 × polera XS"]],
  [
    "keeps a description with a comma whole",
    ["polera roja, talla M|3"],
    ["3 × polera roja, talla M"],
  ],
  ["keeps a number that is part of a name", ["3 leches|2"], ["2 × 3 leches"]],
  ["reads a quantity in words", ["velas|dos"], ["2 × velas"]],
  ["reads a decimal quantity", ["queso|1,5", "queso|1"], ["2,5 × queso"]],
  ["ignores a row without products", ["|4"], []],
])("%s", (_, orders, expected) => {
  const { columns, rows } = createTableFromLines(orders.map((order) => `||||${order}`))
  expect(computeProductTotals(columns, rows).map(formatItem)).toEqual(expected)
})
