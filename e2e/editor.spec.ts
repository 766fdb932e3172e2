import { MAX_CELL_LENGTH } from "@domain/limits"
import { createTableFromLines } from "@/test/editorTables"
import { createOrderTable } from "@/test/tableFactory"
import { extractImages, SAMPLES } from "./support/capture"
import { test } from "./support/editor"
import { expect } from "./support/fixtures"
import { getTableRow, openSavedTable, seedTable } from "./support/tables"
import { downloadWorkbook } from "./support/workbook"

const NAMES = ["Ana Soto", "Juan Fuentes", "María Carrera"]

function createTable() {
  return createTableFromLines([
    "Ana Soto|+56961187131|Los Aromos 120|Ñuñoa|vela de soya|2",
    "Juan Fuentes|+56944092483|Av. Grecia 4410|Peñalolén|gorro de lana|1",
    "María Carrera|+56976968145|San Martín 88|Maipú|kuchen de nuez|3",
  ])
}

test("acceptance 5: Download Excel is disabled until an edit is saved, and then exports it", async ({
  app,
  editor,
  openTable,
}) => {
  await openTable({ ...createTable(), title: "Pedidos 12/03" })

  await editor.editCell(2, 7, "00123")
  await expect(app.getButton("Download Excel")).toBeDisabled()
  await app.pressButton("Save")
  const { fileName, sheetName, rows } = await downloadWorkbook(app)

  expect([fileName, sheetName]).toEqual(["Pedidos 12-03.xlsx", "Pedidos 12-03"])
  expect(rows[0]).toEqual(["Name", "Phone", "Address", "District", "Products", "Quantity", "Notes"])
  expect(rows[2].join("|")).toBe(
    "Juan Fuentes|+56944092483|Av. Grecia 4410|Peñalolén|gorro de lana|1|00123",
  )
})

test("the cell sheet cleans phones, completes comunas and steps between cells", async ({
  app,
  editor,
  openTable,
}) => {
  await openTable(createTable())

  await app.pressButton("Add row")
  await expect(editor.input).toBeFocused()
  await editor.input.fill("Paula Rojas")
  await app.pressButton("Next cell")
  await editor.input.fill("9 5512 3344")
  await expect(app.getText("Will be saved as +56955123344")).toBeVisible()
  await app.pressButton("Next cell")
  await app.pressButton("Next cell")
  await editor.input.fill("provi")
  await app.pressButton("Providencia")
  await app.pressButton("Previous cell")
  await editor.input.fill("Suecia 55")
  await editor.dismissSheet()

  for (const [index, text] of [
    "Paula Rojas",
    "+56955123344",
    "Suecia 55",
    "Providencia",
  ].entries()) {
    await expect(editor.getCell(4, index + 1)).toHaveText(text)
  }
})

test("text over the cell limit is refused and stays in the field", async ({
  app,
  editor,
  openTable,
}) => {
  await openTable(createTable())
  const text = "x".repeat(MAX_CELL_LENGTH + 1)

  await editor.editCell(1, 7, text)

  await expect(editor.sheet).toContainText("A cell holds up to 2,000 characters.")
  await expect(editor.input).toHaveValue(text)
  await expect(app.getText("3 rows · Saved")).toBeVisible()
})

test("rows are inserted, duplicated, merged and deleted, with undo and redo", async ({
  app,
  editor,
  openTable,
}) => {
  await openTable(createTable())

  await editor.runRowAction(1, "Duplicate row")
  await editor.runRowAction(1, "Insert row above")
  await editor.runRowAction(4, "Merge with row 5")
  await editor.runRowAction(2, "Delete row")
  await editor.expectNames(["", "Ana Soto", "Juan Fuentes / María Carrera"])

  for (let count = 0; count < 4; count++) await app.pressButton("Undo")
  await editor.expectNames(NAMES)
  await expect(app.getButton("Download Excel")).toBeEnabled()

  await app.pressButton("Redo")
  await editor.expectNames(["Ana Soto", ...NAMES])
})

test("columns are added, renamed, moved and deleted, with undo", async ({
  app,
  editor,
  openTable,
}) => {
  await openTable(createTable())

  await editor.runTableAction("Add column")
  await editor.input.fill("Total")
  await editor.pressSheetButton("Number")
  await app.pressButton("Done")
  await editor.runColumnAction("Name", "Rename or change type")
  await editor.input.fill("Cliente")
  await app.pressButton("Done")
  await editor.runColumnAction("Phone", "Move left")
  await editor.runColumnAction("Notes", "Delete column")
  await editor.runColumnAction("Address", "Delete column")
  await app.pressButton("Undo")
  await editor.runTableAction("Rename table")
  await editor.input.fill("Reparto 18:00")
  await app.pressButton("Done")
  await app.pressButton("Save")
  const { sheetName, rows } = await downloadWorkbook(app)

  expect(sheetName).toBe("Reparto 18-00")
  expect(rows[0].join("|")).toBe("Phone|Cliente|Address|District|Products|Quantity|Total")
  expect(rows[1].join("|")).toBe("+56961187131|Ana Soto|Los Aromos 120|Ñuñoa|vela de soya|2|")
})

test("a card edits the same cell as the grid", async ({ app, editor, openTable }) => {
  await openTable(createTable())

  await app.pressButton("Cards")
  await app.pressButton("Address: Los Aromos 120")
  await editor.input.fill("Los Aromos 210")
  await app.pressButton("Done")
  await app.pressButton("Grid")

  await expect(editor.getCell(1, 3)).toHaveText("Los Aromos 210")
})

test("a draft survives a restart and is offered on the Scan tab", async ({
  app,
  editor,
  openTable,
}) => {
  const { table } = await openTable(createTable())
  await editor.runRowAction(3, "Delete row")
  await editor.editCell(1, 1, "Ana Soto Pérez")
  await expect(editor.sheet).toBeHidden()

  await app.restart()
  await getTableRow(app, table.title).filter({ hasText: "Unsaved" }).click()

  await editor.expectNames(["Ana Soto Pérez", "Juan Fuentes"])
  await expect(app.getButton("Download Excel")).toBeDisabled()
})

test("leaving with unsaved changes asks whether to stay, discard or save", async ({
  app,
  editor,
  openTable,
}) => {
  const { table } = await openTable(createTable())

  await editor.editCell(1, 1, "Descartada")
  await app.pressButton("Back")
  await app.pressButton("Keep editing")
  await expect(editor.getCell(1, 1)).toHaveText("Descartada")

  await app.pressButton("Back")
  await app.pressButton("Discard changes")
  await openSavedTable(app, table.title)
  await editor.expectNames(NAMES)

  await editor.editCell(1, 1, "Guardada")
  await app.pressButton("Back")
  await app.page.getByRole("alertdialog").getByRole("button", { name: "Save" }).click()
  await openSavedTable(app, table.title)
  await expect(editor.getCell(1, 1)).toHaveText("Guardada")
  await expect(app.getButton("Download Excel")).toBeEnabled()
})

test("Scan more appends the new rows as one undoable edit", async ({ app, editor, openTable }) => {
  await openTable(createTable(), { extractor: "fixed" })

  await editor.runTableAction("Scan more")
  await extractImages(app, [SAMPLES.notebookOrders])
  await editor.expectNames([...NAMES, "Patricia Ríos", "Marcelo Palacios", "Francisco Opazo"])
  await expect(app.getText("3 cells to check")).toBeVisible()

  await app.pressButton("Undo")
  await editor.expectNames(NAMES)
})

test("a long table scrolls to the rows that Scan more added, under its header", async ({
  app,
  editor,
  openTable,
}) => {
  await openTable(createOrderTable({ rowCount: 300 }), { extractor: "fixed" })

  await editor.runTableAction("Scan more")
  await extractImages(app, [SAMPLES.notebookOrders])

  await expect(editor.getCell(301, 1)).toBeInViewport()
  await expect(app.getButton("Name column actions")).toBeInViewport()
})

test("a synced change refreshes an open table, unless it has unsaved changes", async ({
  app,
  editor,
  openTable,
  request,
}) => {
  const { account, table } = await openTable(createTable())
  async function reconnect() {
    await app.setOffline(true)
    await expect(app.getText(app.t("common.offlineBanner"))).toBeVisible()
    await Promise.all([
      app.page.waitForResponse(new RegExp(`/tables/${table.id}`)),
      app.setOffline(false),
    ])
  }

  const secondVersion = await seedTable(request, account, { ...table, rows: table.rows.slice(1) })
  await reconnect()
  await editor.expectNames(["Juan Fuentes", "María Carrera"])

  await editor.editCell(1, 1, "Juan Fuentes Díaz")
  await seedTable(request, account, { ...secondVersion, rows: table.rows.slice(2) })
  await reconnect()
  await editor.expectNames(["Juan Fuentes Díaz", "María Carrera"])

  await app.pressButton("Undo")
  await editor.expectNames(["María Carrera"])
})
