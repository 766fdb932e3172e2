import type { Table } from "@domain/tables"
import type { Locator } from "@playwright/test"
import type { DevSettings } from "../../dev/settings"
import type { AppDriver, TestAccount } from "./AppDriver"
import { test as base, expect } from "./fixtures"
import { openSavedTable, seedTable } from "./tables"

/** Drives the Table Editor. Row and column numbers start at 1. */
export class EditorDriver {
  constructor(private readonly app: AppDriver) {}

  get sheet(): Locator {
    return this.app.page.getByRole("dialog")
  }

  get input(): Locator {
    return this.sheet.getByRole("textbox")
  }

  getRowButton(rowNumber: number): Locator {
    return this.app.getButton(this.app.t("grid.rowActions", { number: rowNumber }))
  }

  getCell(rowNumber: number, columnNumber: number): Locator {
    const row = this.app.page.getByTestId("grid-row").filter({ has: this.getRowButton(rowNumber) })
    return row.getByRole("button").nth(columnNumber)
  }

  async editCell(rowNumber: number, columnNumber: number, text: string): Promise<void> {
    await this.getCell(rowNumber, columnNumber).click()
    await this.input.fill(text)
    await this.dismissSheet()
  }

  async runRowAction(rowNumber: number, label: string): Promise<void> {
    await this.getRowButton(rowNumber).click()
    await this.pressSheetButton(label)
  }

  async runColumnAction(name: string, label: string): Promise<void> {
    await this.app.pressButton(this.app.t("grid.columnActions", { name }))
    await this.pressSheetButton(label)
  }

  async runTableAction(label: string): Promise<void> {
    await this.app.pressButton(this.app.t("common.moreActions"))
    await this.pressSheetButton(label)
  }

  async pressSheetButton(name: string): Promise<void> {
    await this.sheet.getByRole("button", { name, exact: true }).click()
  }

  /** Presses the backdrop above the sheet. */
  async dismissSheet(): Promise<void> {
    await this.app.getButton(this.app.t("common.close")).click({ position: { x: 100, y: 4 } })
  }

  async searchRows(query: string): Promise<void> {
    const field = this.app.getField(this.app.t("editor.search"))
    if (!(await field.isVisible())) await this.app.pressButton(this.app.t("editor.search"))
    await field.fill(query)
  }

  /** Checks the first cell of every row. */
  async expectNames(names: string[]): Promise<void> {
    for (const [index, name] of names.entries()) {
      await expect(
        this.getCell(index + 1, 1)
          .locator("div")
          .first(),
      ).toHaveText(name)
    }
    await expect(this.getRowButton(names.length + 1)).toHaveCount(0)
  }
}

interface EditorFixtures {
  editor: EditorDriver
  /** Saves `table` in a new account, signs in and opens it. */
  openTable: (
    table: Table,
    settings?: DevSettings,
  ) => Promise<{ account: TestAccount; table: Table }>
}

export const test = base.extend<EditorFixtures>({
  editor: ({ app }, provide) => provide(new EditorDriver(app)),

  openTable: ({ app, t, request, createAccount }, provide) =>
    provide(async (unsavedTable, settings) => {
      const account = await createAccount()
      const table = await seedTable(request, account, unsavedTable)
      await app.launchSignedIn(account, settings)
      await openSavedTable(app, table.title)
      await expect(app.getButton(t("editor.views.grid"))).toBeVisible()
      return { account, table }
    }),
})
