import { createOrderTable } from "@/test/tableFactory"
import { API_URL } from "./support/environment"
import { expect } from "./support/fixtures"
import { test } from "./support/history"
import {
  deleteSavedTable,
  fetchServerTable,
  getTableRow,
  seedTable,
  swipeTableRow,
} from "./support/tables"
import { downloadWorkbook } from "./support/workbook"

const ORDERS = createOrderTable({ title: "Reparto Ñuñoa", orders: [{ name: "Rosa Quintana" }] })
const STOCK = createOrderTable({
  title: "Inventario",
  source: "free",
  rowCount: 12,
  updatedAt: "2024-03-12T15:00:00Z",
})
const RESPONSES = createOrderTable({
  title: "Datos de envío",
  source: "form",
  rowCount: 3,
  updatedAt: "2024-02-20T15:00:00Z",
})

test("acceptance 10: a table deleted by swipe is gone after a restart", async ({
  app,
  request,
  openHistory,
}) => {
  const account = await openHistory([ORDERS, STOCK])

  await swipeTableRow(app, ORDERS.title)
  await expect(app.getText("Delete “Reparto Ñuñoa”?")).toBeVisible()
  await app.pressButton("Delete")
  await expect(app.getText("Table deleted")).toBeVisible()
  await app.restart()
  await app.openTab("History")

  await expect(getTableRow(app, STOCK.title)).toBeVisible()
  await expect(getTableRow(app, ORDERS.title)).toBeHidden()
  await expect.poll(() => fetchServerTable(request, account, ORDERS.id)).toBeUndefined()
})

test("cancelling the confirmation keeps the table", async ({ app, openHistory }) => {
  await openHistory([ORDERS])

  await swipeTableRow(app, ORDERS.title)
  await app.pressButton("Cancel")

  await getTableRow(app, ORDERS.title).click()
  await expect(app.getText("Rosa Quintana")).toBeVisible()
})

test("an offline deletion from the menu survives a restart and reaches the server", async ({
  app,
  request,
  openHistory,
}) => {
  const account = await openHistory([ORDERS])
  await app.setOffline(true)

  await deleteSavedTable(app, ORDERS.title)
  await app.restartOffline()
  await app.openTab("History")
  await expect(app.getText("No saved tables yet")).toBeVisible()
  await app.setOffline(false)

  await expect.poll(() => fetchServerTable(request, account, ORDERS.id)).toBeUndefined()
})

test("History lists tables newest first under date headings, with their source", async ({
  app,
  page,
  openHistory,
}) => {
  await openHistory([STOCK, ORDERS, RESPONSES])

  await expect(page.getByRole("heading", { name: /Today|2024/ })).toHaveText([
    "Today",
    "March 2024",
    "February 2024",
  ])
  await expect(page.getByRole("button", { name: / rows? · / })).toContainText([
    "1 row · Today",
    "12 rows · 12 Mar 2024",
    "3 rows · 20 Feb 2024",
  ])
  await expect(getTableRow(app, STOCK.title).getByRole("img", { name: "Free Table" })).toBeVisible()
})

test("History searches titles and rows within a source", async ({ app, page, openHistory }) => {
  await openHistory([ORDERS, STOCK, RESPONSES])
  const rows = page.getByRole("button", { name: / rows? · / })
  const searchField = app.getField("Title, customer or product")

  await searchField.fill("ENVIO")
  await expect(rows).toHaveText([/Datos de envío/])
  await searchField.fill("quintana")
  await expect(rows).toHaveText([/Reparto Ñuñoa/])
  await app.pressButton("Free Table")
  await expect(app.getText("No tables match")).toBeVisible()
  await app.pressButton("Clear filters")
  await expect(rows).toHaveCount(3)
})

test("a table downloads from its menu", async ({ app, openHistory }) => {
  await openHistory([STOCK])

  await app.pressButton("Actions for Inventario")

  expect(await downloadWorkbook(app)).toMatchObject({ sheetName: "Inventario" })
})

test("a failed first load shows its cause and recovers by itself", async ({
  app,
  page,
  request,
  createAccount,
}) => {
  const account = await createAccount()
  await seedTable(request, account, ORDERS)
  await page.route(`${API_URL}/tables?*`, (route) => route.abort())
  await app.launchSignedIn(account)
  await app.openTab("History")
  await expect(app.getText("No connection")).toBeVisible()

  await page.unroute(`${API_URL}/tables?*`)

  await expect(getTableRow(app, ORDERS.title)).toBeVisible()
})
