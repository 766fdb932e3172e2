import { MAX_CELL_LENGTH } from "@domain/limits"
import { test } from "./support/editor"
import { expect } from "./support/fixtures"
import { createSampleTable, SAMPLE_NAMES } from "./support/sampleOrders"
import { downloadWorkbook } from "./support/workbook"

test("acceptance 5: Download Excel is disabled until an edit is saved, and then exports it", async ({
  app,
  editor,
  openTable,
}) => {
  await openTable({ ...createSampleTable(), title: "Pedidos 12/03" })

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
  await openTable(createSampleTable())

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
  await openTable(createSampleTable())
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
  await openTable(createSampleTable())

  await editor.runRowAction(1, "Duplicate row")
  await editor.runRowAction(1, "Insert row above")
  await editor.runRowAction(4, "Merge with row 5")
  await editor.runRowAction(2, "Delete row")
  await editor.expectNames(["", "Ana Soto", "Juan Fuentes / María Carrera"])

  for (let count = 0; count < 4; count++) await app.pressButton("Undo")
  await editor.expectNames(SAMPLE_NAMES)
  await expect(app.getButton("Download Excel")).toBeEnabled()

  await app.pressButton("Redo")
  await editor.expectNames(["Ana Soto", ...SAMPLE_NAMES])
})

test("columns are added, renamed, moved and deleted, with undo", async ({
  app,
  editor,
  openTable,
}) => {
  await openTable(createSampleTable())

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
  await openTable(createSampleTable())

  await app.pressButton("Cards")
  await app.pressButton("Address: Los Aromos 120")
  await editor.input.fill("Los Aromos 210")
  await app.pressButton("Done")
  await app.pressButton("Grid")

  await expect(editor.getCell(1, 3)).toHaveText("Los Aromos 210")
})
