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
