import { createTableFromLines } from "@/test/editorTables"
import { test } from "./support/editor"
import { expect } from "./support/fixtures"

const NAMES = ["Óscar Muñoz", "Ana Soto", "Ñusta Rojas", "Nicolás Díaz", "Ana Soto", "Oscar Munos"]

test.beforeEach(async ({ openTable }) => {
  await openTable(
    createTableFromLines([
      "Óscar Muñoz|+56944092483|Av. Grecia 4410|Ñuñoa|gorro de lana|10",
      "Ana Soto|+56961187131|Los Aromos 120|Maipú|vela de soya|2|Pagado",
      "Ñusta Rojas|+56976968145|San Martín 88|nunoa|3 velas de soya, 1 difusor|4",
      "Nicolás Díaz|+56987354087|Suecia 55||difusor|9",
      "Ana Soto|9 6118 7131|||gorro de lana|1",
      "Oscar Munos||Grecia 4410|Ñuñoa|difusor|1",
    ]),
  )
})

test("organising: search ignores case, accents and phone spacing", async ({ app, editor }) => {
  await editor.searchRows("NICOLAS diaz")
  await expect(app.getText("1 of 6 rows · Saved")).toBeVisible()
  await expect(editor.getCell(4, 1)).toHaveText("Nicolás Díaz")

  await editor.searchRows("+56 9 611 871 31")
  await expect(app.getText("2 of 6 rows · Saved")).toBeVisible()

  await editor.searchRows("zapallo")
  await expect(app.getText("No rows match “zapallo”")).toBeVisible()

  await app.pressButton("Done")
  await editor.expectNames(NAMES)
})

test("organising: sorting orders text in Spanish and numbers by value", async ({ editor }) => {
  await editor.runColumnAction("Name", "Sort A to Z")
  await editor.expectNames([
    "Ana Soto",
    "Ana Soto",
    "Nicolás Díaz",
    "Ñusta Rojas",
    "Oscar Munos",
    "Óscar Muñoz",
  ])

  await editor.runColumnAction("Quantity", "Sort largest first")
  await editor.expectNames([
    "Óscar Muñoz",
    "Nicolás Díaz",
    "Ñusta Rojas",
    "Ana Soto",
    "Ana Soto",
    "Oscar Munos",
  ])
})

test("organising: By district groups the orders and shares a delivery list", async ({ app }) => {
  await app.pressButton("By district")
  await expect(app.getText("2 districts")).toBeVisible()
  await expect(app.getText("3 orders")).toBeVisible()

  await app.pressButton("Share the list for Maipú")
  await expect
    .poll(() => app.systemCalls.at(-1))
    .toBe(
      "[shareText] Pedidos del viernes\n\nMAIPÚ (1)\n1. Ana Soto · +56961187131\n   Los Aromos 120\n   2 × vela de soya\n   Pagado",
    )

  await app.pressButton("Share all")
  await expect
    .poll(() => app.systemCalls.at(-1))
    .toMatch(/MAIPÚ \(1\).*ÑUÑOA \(3\).*NO DISTRICT \(2\)/s)
})

test("organising: Totals adds up the units of each product", async ({ app }) => {
  await app.pressButton("Totals")

  await expect(app.getText("27 units")).toBeVisible()
  await expect(app.page.getByTestId("product-total")).toHaveText([
    /gorro de lana.*2 orders.*11/,
    /difusor.*3 orders.*11/,
    /vela de soya.*2 orders.*5/,
  ])
})

test("organising: possible duplicates are merged or kept, with undo", async ({ app, editor }) => {
  await app.pressButton(/^2 possible duplicates/)
  await expect(editor.sheet).toContainText("Nearly the same name and address")
  await app.pressButton("Keep separate")
  await expect(editor.sheet).toContainText("Same phone")
  await app.pressButton("Merge")

  await expect(app.getButton(/possible duplicate/)).toHaveCount(0)
  await editor.expectNames([
    "Óscar Muñoz",
    "Ana Soto",
    "Ñusta Rojas",
    "Nicolás Díaz",
    "Oscar Munos",
  ])
  await expect(editor.getCell(2, 5)).toHaveText("2 vela de soya, 1 gorro de lana")
  await expect(editor.getCell(2, 6)).toHaveText("3")

  await app.pressButton("Undo")
  await editor.expectNames(NAMES)
  await expect(app.getButton(/^1 possible duplicate/)).toBeVisible()
})

test("organising: a row calls, opens WhatsApp and copies the address", async ({
  app,
  editor,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])

  await editor.runRowAction(2, "Call")
  await editor.runRowAction(2, "WhatsApp")
  await editor.runRowAction(2, "Copy address")

  await expect(app.getText("Copied")).toBeVisible()
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(
    "Los Aromos 120, Maipú",
  )
  expect(app.systemCalls.filter((call) => call.startsWith("[openUrl]"))).toEqual([
    "[openUrl] tel:+56961187131",
    "[openUrl] https://wa.me/56961187131",
  ])
})
