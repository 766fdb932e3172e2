import { randomUUID } from "node:crypto"
import type { Table } from "@domain/tables"
import type { APIRequestContext, Locator } from "@playwright/test"
import type { AppDriver, TestAccount } from "./AppDriver"
import { API_URL } from "./environment"

/**
 * Saves `table` on the server, as another phone would. Pass the result, with changes, to save a
 * later version. A signed-in app pulls it on opening History.
 */
export async function seedTable(
  request: APIRequestContext,
  { headers }: TestAccount,
  table: Table,
): Promise<Table> {
  const versionId = randomUUID()
  const data = { ...table, versionId, replacedVersionIds: table.baseVersionIds ?? [] }
  await request.put(`${API_URL}/tables/${table.id}`, { headers, data, failOnStatusCode: true })
  return { ...table, baseVersionIds: [versionId] }
}

export async function seedTables(
  request: APIRequestContext,
  account: TestAccount,
  tables: Table[],
): Promise<void> {
  for (const table of tables) await seedTable(request, account, table)
}

/** Returns the server's current version, or undefined when it has none. */
export async function fetchServerTable(
  request: APIRequestContext,
  { headers }: TestAccount,
  tableId: string,
): Promise<Table | undefined> {
  const response = await request.get(`${API_URL}/tables/${tableId}`, { headers })
  return response.status() === 404 ? undefined : response.json()
}

export function getTableRow(app: AppDriver, title: string): Locator {
  return app.page.getByRole("button").filter({ has: app.page.getByText(title, { exact: true }) })
}

export async function openSavedTable(app: AppDriver, title: string): Promise<void> {
  await app.openTab("History")
  await getTableRow(app, title).click()
}

export async function deleteSavedTable(app: AppDriver, title: string): Promise<void> {
  await app.pressButton(app.t("history.tableActions", { title }))
  await app.pressButton(app.t("common.delete"))
  await app.page.getByRole("alertdialog").getByText(app.t("common.delete"), { exact: true }).click()
  await getTableRow(app, title).waitFor({ state: "hidden" })
}

/** Drags a History row to the left with a finger. `beforeRelease` runs while the finger is down. */
export async function swipeTableRow(
  app: AppDriver,
  title: string,
  beforeRelease?: () => Promise<void>,
): Promise<void> {
  const box = (await getTableRow(app, title).boundingBox())!
  const session = await app.page.context().newCDPSession(app.page)
  for (let offset = 0; offset <= 120; offset += 10) {
    await session.send("Input.dispatchTouchEvent", {
      type: offset === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: box.x + box.width - 10 - offset, y: box.y + box.height / 2 }],
    })
  }
  await beforeRelease?.()
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
}

export async function openCustomers(app: AppDriver): Promise<void> {
  await app.openTab("History")
  await app.page.getByRole("tab", { name: app.t("history.segments.customers") }).click()
}
