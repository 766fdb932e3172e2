import { createOrderTable } from "@/test/tableFactory"
import { extractImages, SAMPLES } from "./support/capture"
import { test } from "./support/editor"
import { expect } from "./support/fixtures"
import { createSampleTable, SAMPLE_NAMES } from "./support/sampleOrders"
import { getTableRow, openSavedTable, seedTable } from "./support/tables"

test("a draft survives a restart and is offered on the Scan tab", async ({
  app,
  editor,
  openTable,
}) => {
  const { table } = await openTable(createSampleTable())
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
  const { table } = await openTable(createSampleTable())

  await editor.editCell(1, 1, "Descartada")
  await app.pressButton("Back")
  await app.pressButton("Keep editing")
  await expect(editor.getCell(1, 1)).toHaveText("Descartada")

  await app.pressButton("Back")
  await app.pressButton("Discard changes")
  await openSavedTable(app, table.title)
  await editor.expectNames(SAMPLE_NAMES)

  await editor.editCell(1, 1, "Guardada")
  await app.pressButton("Back")
  await app.page.getByRole("alertdialog").getByRole("button", { name: "Save" }).click()
  await openSavedTable(app, table.title)
  await expect(editor.getCell(1, 1)).toHaveText("Guardada")
  await expect(app.getButton("Download Excel")).toBeEnabled()
})

test("Scan more appends the new rows as one undoable edit", async ({ app, editor, openTable }) => {
  await openTable(createSampleTable(), { extractor: "fixed" })

  await editor.runTableAction("Scan more")
  await extractImages(app, [SAMPLES.notebookOrders])
  await editor.expectNames([
    ...SAMPLE_NAMES,
    "Patricia Ríos",
    "Marcelo Palacios",
    "Francisco Opazo",
  ])
  await expect(app.getText("3 cells to check")).toBeVisible()

  await app.pressButton("Undo")
  await editor.expectNames(SAMPLE_NAMES)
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
  const { account, table } = await openTable(createSampleTable())
  async function reconnect() {
    await app.setOffline(true)
    await expect(app.getText(app.t("common.offlineBanner"))).toBeVisible()
    await Promise.all([app.page.waitForResponse(/\/table-versions\?/), app.setOffline(false)])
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
