import type { Table } from "@domain/tables"
import { createOrderColumns, createOrderHistory, createOrderTable } from "@/test/tableFactory"
import { SAMPLES, scanImages } from "../support/capture"
import { API_URL } from "../support/environment"
import { expect } from "../support/fixtures"
import { saveFirstCell, test } from "../support/history"
import {
  getTableRow,
  openCustomers,
  openSavedTable,
  seedTable,
  swipeTableRow,
} from "../support/tables"

const RECENT_TABLES: Partial<Table>[] = [
  { title: "Pedidos del viernes" },
  { title: "Datos de envío", source: "form" },
  { title: "Encargos de la feria", source: "free" },
  { title: "Pedidos de Instagram, preventa del Día de la Madre" },
  { title: "Reparto zona sur" },
]

/** Fills the demo plan. */
function createTables(language: "en" | "es"): Table[] {
  const tables = createOrderHistory(20, 8).map((table, index) => ({
    ...table,
    columns: createOrderColumns(language),
    rows: table.rows.slice((index * 3) % 5),
    ...RECENT_TABLES[index],
  }))
  tables[0].rows[2].lowConfidence = ["name", "phone"]
  return tables
}

test("history", async ({ app, t, editor, openHistory, takeScreenshot }) => {
  const tables = createTables("es")
  const { title } = tables[0]
  await openHistory(tables)
  await takeScreenshot("history-tables")

  await swipeTableRow(app, title, () => takeScreenshot("history-swipe"))
  await takeScreenshot("history-delete")
  await app.pressButton(t("common.cancel"))
  await app.pressButton(t("history.tableActions", { title }))
  await takeScreenshot("history-menu")
  await editor.dismissSheet()
  await app.getField(t("history.search")).fill("Temuco")
  await expect(app.getText(t("history.noResultsTitle"))).toBeVisible()
  await takeScreenshot("history-no-results")

  await openCustomers(app)
  await expect(app.getButton(/^Maipú \d+$/)).toBeVisible()
  await takeScreenshot("customers-list")
  await app.pressButton(/^Maipú \d+$/)
  await takeScreenshot("customers-district")
  await app.getField(t("customers.search")).fill("Temuco")
  await takeScreenshot("customers-no-results")
  await app.pressButton(t("history.clearFilters"))
  await app.page
    .getByRole("button", { name: /· [2-9] / })
    .first()
    .click()
  await takeScreenshot("customers-detail")
})

test("history without tables", async ({ app, t, page, createAccount, takeScreenshot }) => {
  await page.route(`${API_URL}/tables?*`, () => undefined)
  await app.launchSignedIn(await createAccount())
  await app.openTab("History")
  await takeScreenshot("history-loading")
  await expect(app.getText(t("common.loadFailed"))).toBeVisible()
  await takeScreenshot("history-error")
  await app.setOffline(true)
  await takeScreenshot("history-first-load-offline")
  await page.unrouteAll()
  await app.setOffline(false)
  await expect(app.getText(t("history.emptyTitle"))).toBeVisible()
  await takeScreenshot("history-empty")
  await openCustomers(app)
  await takeScreenshot("customers-empty")
})

test("sync states", async ({
  app,
  t,
  page,
  editor,
  language,
  request,
  openHistory,
  takeScreenshot,
}) => {
  const tables = createTables(language)
  const [, diverged, deleted] = tables
  const account = await openHistory(tables, { extractor: "fixed" })
  await app.setOffline(true)
  for (const { title } of [deleted, diverged]) {
    await openSavedTable(app, title)
    await saveFirstCell(app, "Rosa Quintana")
    await takeScreenshot("sync-pending")
    await app.pressButton(t("common.back"))
  }
  await takeScreenshot("history-offline")

  await request.delete(`${API_URL}/tables/${deleted.id}`, { headers: account.headers })
  await seedTable(request, account, {
    ...diverged,
    rows: diverged.rows.slice(0, -1),
    updatedAt: new Date().toISOString(),
  })
  await page.route(`${API_URL}/tables/*`, (route) => route.abort())
  await app.setOffline(false)
  await expect(app.getText(t("sync.failed"))).toBeVisible()
  await takeScreenshot("history-sync-failed")
  await page.unrouteAll()
  await expect(getTableRow(app, diverged.title)).toContainText(t("sync.versionCount", { count: 2 }))
  await takeScreenshot("history-sync-states")

  await openSavedTable(app, deleted.title)
  await takeScreenshot("sync-deleted")
  await app.pressButton(t("common.back"))
  await openSavedTable(app, diverged.title)
  await takeScreenshot("sync-diverged")
  await app.getText(t("sync.conflict.notice")).click()
  await takeScreenshot("sync-comparison")
  await editor.pressSheetButton(t("sync.conflict.discard"))
  await takeScreenshot("sync-discard")
  await app.pressButton(t("sync.conflict.discard"))
  await expect(app.getText(t("sync.conflict.notice"))).toBeHidden()
  await app.pressButton(t("common.back"))

  await seedTable(request, account, createOrderTable())
  await app.openTab("Scan")
  await scanImages(app, "orders", [SAMPLES.chat])
  await app.pressButton(t("common.save"))
  await expect(app.getText(t("sync.refusals.limitReached")).first()).toBeVisible()
  await takeScreenshot("sync-limit")
})
