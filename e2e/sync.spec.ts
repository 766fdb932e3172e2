import { createOrderHistory, createOrderTable } from "@/test/tableFactory"
import { SAMPLES, scanImages } from "./support/capture"
import { API_URL } from "./support/environment"
import { expect } from "./support/fixtures"
import { saveFirstCell, test } from "./support/history"
import {
  deleteSavedTable,
  fetchServerTable,
  getTableRow,
  openCustomers,
  openSavedTable,
  seedTable,
} from "./support/tables"
import { downloadWorkbook } from "./support/workbook"

const PLAN_FULL_MESSAGE = "Saved only on this phone: your plan is full."

test("acceptance 9: an offline save is kept, then syncs to a second device", async ({
  app,
  secondApp,
  openTable,
}) => {
  const { account, table } = await openTable(createOrderTable())
  await app.setOffline(true)
  await saveFirstCell(app, "Rosa Quintana")
  await app.restartOffline()
  await openSavedTable(app, table.title)
  await expect(app.getText("Rosa Quintana")).toBeVisible()
  await expect(app.getText("Saved on this phone · waiting to sync")).toBeVisible()
  await app.pressButton("Back")
  await expect(getTableRow(app, table.title)).toContainText("Waiting to sync")

  await app.setOffline(false)

  await expect(getTableRow(app, table.title)).not.toContainText("Waiting to sync")
  await secondApp.launchSignedIn(account)
  await openSavedTable(secondApp, table.title)
  await expect(secondApp.getText("Rosa Quintana")).toBeVisible()
})

test("the app starts offline, and opens and exports a saved table", async ({
  app,
  openHistory,
}) => {
  const table = createOrderTable()
  await openHistory([table])

  await app.restartOffline()
  await openSavedTable(app, table.title)

  await expect(app.getText("Offline · changes stay on this phone")).toBeVisible()
  const { rows } = await downloadWorkbook(app)
  expect(rows.slice(1)).toEqual(table.rows.map(({ cells }) => Object.values(cells)))
})

test("after two devices diverge, the later save wins and the other can be restored", async ({
  app,
  secondApp,
  editor,
  request,
  openTable,
}) => {
  const { account, table } = await openTable(createOrderTable())
  const getServerName = async () =>
    (await fetchServerTable(request, account, table.id))?.rows[0].cells.name
  await app.setOffline(true)
  await saveFirstCell(app, "Rosa Quintana")
  await secondApp.launchSignedIn(account)
  await openSavedTable(secondApp, table.title)
  await saveFirstCell(secondApp, "Inés Lagos")
  await expect.poll(getServerName).toBe("Inés Lagos")

  await app.setOffline(false)
  await expect(editor.getCell(1, 1)).toHaveText("Inés Lagos")
  await app.pressButton(/Also changed on another device/)
  await expect(editor.sheet).toContainText("Rosa Quintana")
  await editor.pressSheetButton("Restore other")
  await app.pressButton("Save")

  await expect.poll(getServerName).toBe("Rosa Quintana")
  await expect(editor.getCell(1, 1)).toHaveText("Rosa Quintana")
  await expect(app.getText("Also changed on another device")).toBeHidden()
})

test("an incoming change leaves an open draft alone and outlives its save", async ({
  app,
  editor,
  request,
  openTable,
}) => {
  const { account, table } = await openTable(createOrderTable())
  await app.setOffline(true)
  await editor.editCell(1, 1, "Rosa Quintana")
  await seedTable(request, account, { ...table, title: "Reparto del sábado" })

  await app.setOffline(false)

  await expect(app.getText("Changed on another device. Saving keeps both versions.")).toBeVisible()
  await expect(editor.getCell(1, 1)).toHaveText("Rosa Quintana")
  await app.pressButton("Save")
  await app.pressButton(/Also changed on another device/)
  await expect(editor.sheet).toContainText("Reparto del sábado")
})

test("a stale save does not resurrect a deleted table, and can become a new one", async ({
  app,
  request,
  openTable,
}) => {
  const { account, table } = await openTable(createOrderTable())
  await app.setOffline(true)
  await request.delete(`${API_URL}/tables/${table.id}`, { headers: account.headers })
  await saveFirstCell(app, "Rosa Quintana")
  await app.setOffline(false)

  await app.pressButton(/Deleted on another device/)

  await expect(app.getText("Kept as a new table")).toBeVisible()
  await expect(app.getText("Rosa Quintana")).toBeVisible()
  await app.pressButton("Back")
  await expect(getTableRow(app, table.title)).toHaveText(/8 rows · Today$/)
  expect(await fetchServerTable(request, account, table.id)).toBeUndefined()
})

test.describe("a save beyond the plan's limit", () => {
  test.beforeEach(async ({ app, openHistory }) => {
    await openHistory(createOrderHistory(20, 1), { extractor: "fixed" })
    await app.openTab("Scan")
    await scanImages(app, "orders", [SAMPLES.chat])
    await app.pressButton("Save")
    await expect(app.page.getByRole("button", { name: PLAN_FULL_MESSAGE })).toBeVisible()
  })

  test("stays exportable and syncs after an upgrade", async ({ app }) => {
    expect((await downloadWorkbook(app)).rows).toHaveLength(4)

    await app.page.getByRole("button", { name: PLAN_FULL_MESSAGE }).click()
    await app.pressButton("Get Pro")

    await expect(app.getText(PLAN_FULL_MESSAGE)).toHaveCount(0)
  })

  test("syncs after a deletion", async ({ app }) => {
    await app.pressButton("Back")
    await app.openTab("History")
    const newTableRow = app.page.getByRole("button", { name: /3 rows/ })
    await expect(newTableRow).toContainText("Only on this phone")

    await deleteSavedTable(app, "Pedidos 20")

    await expect(newTableRow).not.toContainText(/Only on this phone|Waiting to sync/)
  })
})

test("signing out with a pending change warns, and the next account sees none of it", async ({
  app,
  request,
  createAccount,
  openTable,
}) => {
  const { table } = await openTable(createOrderTable())
  const nextAccount = await createAccount()
  await app.setOffline(true)
  await saveFirstCell(app, "Rosa Quintana")
  await app.pressButton("Back")
  await openCustomers(app)
  await expect(app.getButton("All 8")).toBeVisible()
  await app.openTab("Account")

  await app.pressButton("Sign out")
  await expect(app.getText("1 change hasn't synced")).toBeVisible()
  await app.pressButton("Sign out anyway")
  await app.setOffline(false)
  await app.submitCredentials(nextAccount)

  await app.openTab("History")
  await expect(app.getText("No saved tables yet")).toBeVisible()
  await openCustomers(app)
  await expect(app.getText("No customers yet")).toBeVisible()
  expect(await fetchServerTable(request, nextAccount, table.id)).toBeUndefined()
})

test("an expired session keeps the queue until the seller signs in again", async ({
  app,
  page,
  request,
  openTable,
}) => {
  const appRequest = page.waitForRequest(`${API_URL}/tables?*`, { timeout: 0 })
  const { account, table } = await openTable(createOrderTable())
  const getServerName = async () =>
    (await fetchServerTable(request, account, table.id))?.rows[0].cells.name
  await app.setOffline(true)
  await saveFirstCell(app, "Rosa Quintana")
  const { authorization } = (await appRequest).headers()
  await request.post(`${API_URL}/auth/logout`, { headers: { authorization } })

  await app.setOffline(false)
  await expect(app.getText(app.t("auth.sessionExpired"))).toBeVisible()
  expect(await getServerName()).toBe(table.rows[0].cells.name)
  await app.submitCredentials(account)

  await expect.poll(getServerName).toBe("Rosa Quintana")
})
