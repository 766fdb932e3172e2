import { expect, type Locator, type Page } from "@playwright/test"
import type { TFunction } from "i18next"
import type { TabParams } from "@/navigation/routes"
import type { DevSettings } from "../../dev/settings"
import { API_URL, APP_PORT, APP_URL } from "./environment"

export interface TestAccount {
  email: string
  password: string
  /** Authorizes direct API requests as this account. */
  headers: Record<string, string>
}

/** Drives the app in one browser context, which stands for one phone. */
export class AppDriver {
  /** What the browser stand-ins were asked to do, e.g. "[openUrl] tel:+56961187131". */
  readonly systemCalls: string[] = []
  private readonly uncaughtErrors: string[] = []

  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {
    page.on("pageerror", (error) => this.uncaughtErrors.push(error.stack ?? error.message))
    page.on("console", (message) => {
      if (/^\[[a-z]\w+\]/.test(message.text())) this.systemCalls.push(message.text().trim())
    })
  }

  async launch(settings: DevSettings = {}): Promise<void> {
    // Blocks hot reloading, so that an edit during a run does not restart the app.
    await this.page.routeWebSocket(new RegExp(`:${APP_PORT}/`), () => undefined)
    await this.page.addInitScript(
      (overrides) => {
        globalThis.devSettingOverrides = overrides
      },
      { apiUrl: API_URL, ...settings },
    )
    await this.page.goto("/")
  }

  async launchSignedIn(account: TestAccount, settings?: DevSettings): Promise<void> {
    await this.launch(settings)
    await this.submitCredentials(account)
    await expect(this.getTab("Scan")).toBeVisible()
  }

  async submitCredentials({ email, password }: Omit<TestAccount, "headers">): Promise<void> {
    await this.getField(this.t("auth.email")).fill(email)
    await this.getField(this.t("auth.password")).fill(password)
    await this.pressButton(this.t("common.signIn"))
  }

  async restart(): Promise<void> {
    await this.page.reload()
  }

  /** A phone has its bundle without a network, so the test runner serves it to the offline page. */
  async restartOffline(): Promise<void> {
    await this.page.route(`${APP_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch({ timeout: 0 }) }),
    )
    // Chromium does not count a page served this way as local, and would block its API requests.
    await this.page.context().grantPermissions(["local-network-access"])
    await this.setOffline(true)
    await this.restart()
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline)
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true })
  }

  getField(name: string): Locator {
    return this.page.getByRole("textbox", { name, exact: true })
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  getTab(name: keyof TabParams): Locator {
    return this.page.getByRole("tab", { name: this.t(`common.tabs.${name}`), exact: true })
  }

  async pressButton(name: string | RegExp): Promise<void> {
    // A sheet or dialog follows the screen under it in document order.
    await this.getButton(name).last().click()
  }

  async openTab(name: keyof TabParams): Promise<void> {
    await this.getTab(name).click()
  }

  expectNoUncaughtError(): void {
    expect(this.uncaughtErrors).toEqual([])
  }
}
