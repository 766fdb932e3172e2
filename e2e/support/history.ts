import type { Plan } from "@domain/plans"
import type { Table } from "@domain/tables"
import type { DevSettings } from "../../dev/settings"
import type { AppDriver, TestAccount } from "./AppDriver"
import { test as base, EditorDriver } from "./editor"
import { expect } from "./fixtures"
import { seedTables } from "./tables"

interface HistoryFixtures {
  /** Saves `tables` in a new account, signs in and opens History. */
  openHistory: (tables: Table[], options?: DevSettings & { plan?: Plan }) => Promise<TestAccount>
}

export const test = base.extend<HistoryFixtures>({
  openHistory: ({ app, t, request, createAccount }, provide) =>
    provide(async (tables, { plan, ...settings } = {}) => {
      const account = await createAccount({ plan })
      await seedTables(request, account, tables)
      await app.launchSignedIn(account, settings)
      await app.openTab("History")
      await expect(
        app.getField(t("history.search")).or(app.getText(t("history.emptyTitle"))),
      ).toBeVisible()
      return account
    }),
})

/** Changes the first cell of the open table and saves. */
export async function saveFirstCell(app: AppDriver, text: string): Promise<void> {
  await new EditorDriver(app).editCell(1, 1, text)
  await app.pressButton(app.t("common.save"))
  await expect(app.getButton(app.t("common.downloadExcel"))).toBeEnabled()
}
