import { describe, expect, it } from "vitest"
import {
  ANA,
  createOrderPage,
  getFlaggedColumns,
  getRecords,
  LUIS,
} from "../../../test/extraction/orderPages.ts"
import { extractOrders } from "./index.ts"

const ANA_ROWS = ["Ana Soto", "9 1234 5678", "Los Olmos 1234, Maipú", "2 poleras"]
const LUIS_ROWS = ["Luis Pardo", "987654321", "Lira 250, Talca", "3 kuchen"]

async function readRecords(rows: string[]) {
  return getRecords(await extractOrders(createOrderPage(rows)))
}

describe("extractOrders on a page", () => {
  it.each(
    Object.entries({
      "Spanish labels": [
        "Cliente: Ana Soto",
        "Fono: 912345678",
        "Dir: Los Olmos 1234",
        "Comuna: Maipu",
        "Pedido: 2 poleras",
      ],
      "English labels in another order": [
        "Product: poleras",
        "Qty: 2",
        "District: Maipú",
        "Address: Los Olmos 1234",
        "Phone: 912345678",
        "Name: Ana Soto",
      ],
      "misread labels": [
        "Nonbre. Ana Soto",
        "Telefomo 912345678",
        "Direcciin Los Olmos 1234",
        "Cornuna: Maipú",
        "Pedldo 2 poleras",
      ],
      "no labels": ANA_ROWS,
      "a title": ["Pedidos del martes", "", ...ANA_ROWS],
      "a notes app's interface": [
        "11:20                  64%",
        "< Notas              Listo",
        "",
        ...ANA_ROWS,
      ],
      "a printed slip": [
        "NOTA DE PEDIDO N° 0042",
        "Nombre:      Ana Soto",
        "Teléfono:    912345678",
        "Dirección:   Los Olmos 1234",
        "Comuna:      Maipú",
        "Pedido:      2 poleras",
        "Observaciones:",
      ],
    }),
  )("reads an order with %s", async (_, rows) => {
    expect(await readRecords(rows)).toEqual([ANA])
  })

  it.each(
    Object.entries({
      blocks: [...ANA_ROWS, "", ...LUIS_ROWS],
      "blocks without a blank line": [...ANA_ROWS, ...LUIS_ROWS],
      "single lines": [ANA_ROWS.join(" - "), LUIS_ROWS.join(" - ")],
      "a numbered list": [`1) ${ANA_ROWS.join(", ")}`, `2) ${LUIS_ROWS.join(", ")}`],
      "two columns": ANA_ROWS.map((row, index) => row.padEnd(32) + LUIS_ROWS[index]),
      "a grid with a header": [
        "N°    Nombre        Fono         Dirección         Comuna    Producto    Cant.",
        "1     Ana Soto      912345678    Los Olmos 1234    Maipú     poleras     2",
        "2     Luis Pardo    987654321    Lira 250          Talca     kuchen      3",
      ],
      "a grid without a header": [
        "2 poleras    Ana Soto      Los Olmos 1234, Maipú    912345678",
        "3 kuchen     Luis Pardo    Lira 250, Talca          987654321",
      ],
    }),
  )("separates orders in %s", async (_, rows) => {
    expect(await readRecords(rows)).toEqual([ANA, LUIS])
  })

  it("joins a wrapped line", async () => {
    const [record] = await readRecords(["Ana Soto", "Pedido: 2 poleras, 1 torta de", "chocolate"])
    expect(record.Products).toBe("2 poleras, 1 torta de chocolate")
  })

  it("flags nothing in a clear order", async () => {
    expect(getFlaggedColumns(await extractOrders(createOrderPage(ANA_ROWS)))).toEqual([])
  })

  it("gives every filled cell its source box", async () => {
    const { rows } = await extractOrders(createOrderPage(ANA_ROWS))
    expect(rows[0].filter(({ text, source }) => text && !source)).toEqual([])
  })

  it("keeps a grid's extra column in Notes, with its header", async () => {
    const records = await readRecords([
      "Nombre        Pedido       Total",
      "Ana Soto      2 poleras    $12.000",
      "Luis Pardo    3 kuchen     $9.500",
    ])
    expect(records.map(({ Notes }) => Notes)).toEqual(["Total $12.000", "Total $9.500"])
  })

  it("reads a slip's item table as one order", async () => {
    const records = await readRecords([
      "Cliente: Ana Soto",
      "",
      "Cant.    Detalle",
      "2        poleras",
      "1        gorro",
    ])
    expect(records).toEqual([{ Name: "Ana Soto", Products: "2 poleras, 1 gorro", Quantity: "3" }])
  })

  it("adds a grid row that holds only an item to the order above", async () => {
    const records = await readRecords([
      "Nombre        Fono         Pedido",
      "Ana Soto      912345678    2 poleras",
      "                           1 gorro",
      "Luis Pardo    987654321    3 kuchen",
    ])
    expect(records.map(({ Products }) => Products)).toEqual(["2 poleras, 1 gorro", "kuchen"])
  })

  it("finds no order in unrelated text", async () => {
    expect(
      await readRecords([
        "Capítulo primero",
        "Era una noche oscura y el viento",
        "soplaba sobre los tejados",
      ]),
    ).toEqual([])
  })
})
