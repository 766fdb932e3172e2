import { randomUUID } from "node:crypto"
import type { Table } from "@domain/tables"
import { setFlag } from "@/lib/flags"
import { createTableFromLines } from "@/test/editorTables"
import { SAMPLES, scanImages } from "../support/capture"
import { test } from "../support/editor"
import { API_URL } from "../support/environment"
import { expect } from "../support/fixtures"
import { fetchServerTable } from "../support/tables"

const ORDER_LINES = [
  "Patricia Ríos|+56939863477|Pasaje El Roble 3778|La Florida|mochila escolar|6|Pagado",
  "Marcelo Palacios|+56982935962|Av. Pajaritos 8489, depto 772|Maipú|2 velas de soya, 1 mochila escolar|3",
  "Francisco Opazo|+56938387602|Los Aromos 120|Ñuñoa|velas de soya|4|Dejar en conserjería",
  "Juan González|+56987354087|Walker Martínez 1520|La Florida|difusor de lavanda|1",
  "Jessica Briones|+56982892563|Irarrázaval 2401|Ñuñoa|jabón de avena|12|Paga al recibir",
  "Ana Sandoval|+56961187131|Los Carrera 455|Maipú|vela de soya|2",
  "Juan Gonzales|+56987354087|Walker Martínez 1520|La Florida|jabón de avena|3",
  "María Carrera|+56976968145|||difusor de lavanda|2|Retira en tienda",
]

function createFlaggedTable(language: "en" | "es"): Table {
  const table = createTableFromLines(ORDER_LINES, language)
  const missingSource = {
    scanId: randomUUID(),
    imageIndex: 0,
    x: 0,
    y: 0,
    width: 1,
    height: 1,
    rotation: 0,
  } as const
  table.rows[0] = setFlag(table.rows[0], "phone", {
    flagReason: "unclearDigit",
    alternatives: ["+56939863977"],
  })
  table.rows[2] = setFlag(table.rows[2], "name", {
    flagReason: "unclearText",
    source: missingSource,
  })
  return table
}

test("editor views", async ({ app, t, language, editor, openTable, takeScreenshot }) => {
  await openTable(createFlaggedTable(language))
  for (const view of ["grid", "cards", "districts", "totals"] as const) {
    await app.pressButton(t(`editor.views.${view}`))
    await takeScreenshot(`editor-${view}`)
  }

  await app.pressButton(t("editor.views.grid"))
  await editor.searchRows("florida")
  await takeScreenshot("editor-search")
  await editor.searchRows("zapallo")
  await takeScreenshot("editor-search-empty")
  await app.pressButton(t("common.done"))

  await app.getText(t("editor.review.start")).click()
  await takeScreenshot("editor-review-alternatives")
  await app.pressButton(t("editor.review.confirmNext"))
  await expect(app.getText(t("editor.photo.unavailable"))).toBeVisible()
  await takeScreenshot("editor-review-photo-unavailable")
  await app.pressButton(t("editor.review.confirm"))

  await app.getText(t("editor.duplicates.compare")).click()
  await takeScreenshot("editor-duplicates")
  await app.pressButton(t("editor.duplicates.merge"))
  await editor.getCell(4, 5).scrollIntoViewIfNeeded()
  await takeScreenshot("editor-merged")

  await app.pressButton(t("common.back"))
  await takeScreenshot("editor-leave")

  await app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error("Simulated full storage")
    }
  })
  await app.pressButton(t("common.save"))
  await expect(app.getText(t("editor.saveFailed"))).toBeVisible()
  await takeScreenshot("editor-save-failed")
})

test("editor sheets", async ({ app, request, t, language, editor, openTable, takeScreenshot }) => {
  const { account, table } = await openTable(
    createTableFromLines(ORDER_LINES.slice(0, 1), language),
  )
  async function captureSheet(name: string) {
    await takeScreenshot(`editor-sheet-${name}`)
    await editor.dismissSheet()
  }

  await editor.getCell(1, 2).click()
  await editor.input.fill("9 6118 7131")
  await captureSheet("phone")
  await editor.getCell(1, 4).click()
  await editor.input.fill("san")
  await captureSheet("district")
  await editor.getCell(1, 7).click()
  await editor.input.fill("Dejar en conserjería y avisar por WhatsApp. ".repeat(50))
  await takeScreenshot("editor-sheet-too-long")
  await editor.pressSheetButton(t("editor.cell.clear"))
  await editor.dismissSheet()
  await editor.getRowButton(1).click()
  await captureSheet("row")
  await app.pressButton(t("grid.columnActions", { name: t("common.columns.phone") }))
  await captureSheet("column")
  await app.pressButton(t("common.moreActions"))
  await captureSheet("menu")
  await editor.runTableAction(t("editor.column.manage"))
  await captureSheet("columns")
  await editor.runTableAction(t("editor.column.sortBy"))
  await captureSheet("sort")
  await editor.runTableAction(t("editor.column.add"))
  await app.pressButton(t("common.done"))
  await captureSheet("new-column")
  await editor.runTableAction(t("editor.rename"))
  await captureSheet("title")

  await editor.runColumnAction(t("common.columns.district"), t("editor.column.delete"))
  await editor.editCell(1, 4, "")
  for (const view of ["districts", "totals"] as const) {
    await app.pressButton(t(`editor.views.${view}`))
    await takeScreenshot(`editor-${view}-empty`)
  }
  await app.pressButton(t("editor.views.grid"))
  await editor.runRowAction(1, t("editor.row.delete"))
  await takeScreenshot("editor-empty")

  await app.pressButton(t("common.save"))
  await expect.poll(() => fetchServerTable(request, account, table.id)).toMatchObject({ rows: [] })
  await app.setOffline(true)
  await request.delete(`${API_URL}/tables/${table.id}`, { headers: account.headers })
  await app.setOffline(false)
  await expect(app.getText(t("editor.missingTitle"))).toBeVisible()
  await takeScreenshot("editor-missing")
})

test("editor photo", async ({ app, t, editor, createAccount, takeScreenshot }) => {
  await app.launchSignedIn(await createAccount())
  await scanImages(app, "orders", [SAMPLES.notebookOrders])
  await takeScreenshot("editor-scanned")

  await app.page.route(
    "**/scans/*/images/*",
    async (route) => {
      await takeScreenshot("editor-photo-loading")
      await route.continue()
    },
    { times: 1 },
  )
  await editor.getCell(1, 2).click()
  await expect(app.page.getByTestId("source-outline")).toBeVisible()
  await takeScreenshot("editor-photo-crop")

  await editor.input.fill((await editor.input.inputValue()).slice(0, -1))
  await editor.dismissSheet()
  await editor.getCell(1, 2).click()
  await expect(app.page.getByTestId("source-outline")).toBeVisible()
  await takeScreenshot("editor-review")

  await app.pressButton(t("editor.photo.open"))
  await expect(app.getText(t("editor.photo.hint"))).toBeVisible()
  await takeScreenshot("editor-photo-viewer")
})
