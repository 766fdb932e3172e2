import { randomUUID } from "node:crypto"
import { test as base, type Page } from "@playwright/test"
import { createInstance, type TFunction } from "i18next"
import * as en from "@/locales/en"
import * as es from "@/locales/es"
import { AppDriver, type TestAccount } from "./AppDriver"
import { API_URL } from "./environment"

export { expect } from "@playwright/test"

interface AccountOptions {
  plan?: "demo" | "pro" | "max"
  scansUsed?: number
}

interface Fixtures {
  language: "en" | "es"
  /** The app's strings in the project's language. */
  t: TFunction
  app: AppDriver
  /** The app on a second phone, with storage of its own. */
  secondApp: AppDriver
  createAccount: (options?: AccountOptions) => Promise<TestAccount>
  /** Writes screenshots/<variant>/<name>.png. */
  takeScreenshot: (name: string, target?: Page) => Promise<void>
}

const SETTLE_DURATION_MS = 500

export const test = base.extend<Fixtures>({
  language: ({ locale }, provide) => provide(locale?.startsWith("es") ? "es" : "en"),

  t: async ({ language }, provide) =>
    provide(
      await createInstance().init({
        lng: language,
        resources: { en: { translation: { ...en } }, es: { translation: { ...es } } },
        interpolation: { escapeValue: false },
      }),
    ),

  async app({ page, t }, provide) {
    const app = new AppDriver(page, t)
    await provide(app)
    app.expectNoUncaughtError()
  },

  async secondApp({ browser, t }, provide) {
    const context = await browser.newContext()
    await provide(new AppDriver(await context.newPage(), t))
    await context.close()
  },

  createAccount: ({ request, language }, provide) =>
    provide(async (options) => {
      const email = `tienda.${randomUUID().slice(0, 6)}@example.com`
      const password = "correct horse"
      const data = { email, password, language, ...options }
      const response = await request.post(`${API_URL}/dev/accounts`, {
        data,
        failOnStatusCode: true,
      })
      const { token } = await response.json()
      return { email, password, headers: { Authorization: `Bearer ${token}` } }
    }),

  takeScreenshot: ({ page }, provide, testInfo) =>
    provide(async (name, target = page) => {
      await target.waitForTimeout(SETTLE_DURATION_MS)
      await target.screenshot({ path: `${testInfo.project.name}/${name}.png` })
    }),
})
