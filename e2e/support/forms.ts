import { randomUUID } from "node:crypto"
import { COMUNA_NAMES } from "@domain/comunas"
import type { APIRequestContext, Locator, Page } from "@playwright/test"
import type { TFunction } from "i18next"
import type { ApiSchemas } from "@/services/apiClient"
import type { Form } from "@/services/forms"
import { createOrderValues } from "@/test/tableFactory"
import type { AppDriver, TestAccount } from "./AppDriver"
import { API_URL } from "./environment"
import { test as base } from "./fixtures"
import { getTableRow } from "./tables"

type FormRequest = ApiSchemas["CreateFormRequest"]

/** Prepares forms and submissions through the API. */
class FormSeeder {
  constructor(
    private readonly request: APIRequestContext,
    private readonly t: TFunction,
  ) {}

  get deliveryFields(): FormRequest["fields"] {
    return [
      { label: this.t("common.columns.name"), type: "text", required: true },
      { label: this.t("common.columns.phone"), type: "phone", required: true },
      { label: this.t("common.columns.address"), type: "text" },
      { label: this.t("common.columns.district"), type: "choice", options: [...COMUNA_NAMES] },
    ]
  }

  async publishForm({ headers }: TestAccount, overrides?: Partial<FormRequest>): Promise<Form> {
    const data = { title: "Despachos del viernes", fields: this.deliveryFields, ...overrides }
    return (
      await this.request.post(`${API_URL}/forms`, { headers, data, failOnStatusCode: true })
    ).json()
  }

  async deleteForm({ headers }: TestAccount, form: Form): Promise<void> {
    await this.request.delete(`${API_URL}/forms/${form.id}`, { headers, failOnStatusCode: true })
  }

  /** Submits `answers`, in field order, from a new browser. */
  async submitAnswers(form: Form, answers: string[]): Promise<void> {
    const { status } = await fetch(form.url, {
      method: "POST",
      headers: { Cookie: `anotao_browser=${randomUUID()}` },
      body: new URLSearchParams(answers.map((answer, index) => [form.fields[index].id, answer])),
      redirect: "manual",
    })
    if (status !== 303) throw new Error(`POST ${form.url} returned ${status}; expected 303`)
  }

  /** Answers `deliveryFields` as the customer that `createOrderValues` gives for `customerIndex`. */
  submitCustomer(form: Form, customerIndex: number): Promise<void> {
    const { name, phone, address, district } = createOrderValues(customerIndex)
    return this.submitAnswers(form, [name, phone, address, district])
  }

  async submitCustomers(form: Form, customerCount: number): Promise<void> {
    for (let index = 0; index < customerCount; index++) await this.submitCustomer(form, index)
  }

  /** Returns each submission's answers in field order, newest submission first. */
  async fetchAnswers({ headers }: TestAccount, form: Form): Promise<string[][]> {
    const response = await this.request.get(`${API_URL}/forms/${form.id}/submissions`, { headers })
    const { submissions }: ApiSchemas["SubmissionPage"] = await response.json()
    return submissions.map(({ values }) => form.fields.map(({ id }) => values[id] ?? ""))
  }
}

interface FormFixtures {
  seeder: FormSeeder
  /** The browser of a customer's phone. */
  customerPage: Page
}

export const test = base.extend<FormFixtures>({
  seeder: ({ request, t }, provide) => provide(new FormSeeder(request, t)),

  async customerPage({ browser }, provide) {
    const context = await browser.newContext()
    await provide(await context.newPage())
    await context.close()
  },
})

/** A list row, field card or submission row that shows `text`. */
export const getRowWithText = getTableRow

export async function openFormsTab(app: AppDriver, account: TestAccount): Promise<void> {
  await app.launchSignedIn(account)
  await app.openTab("Forms")
}

export async function openFormDetail(
  app: AppDriver,
  account: TestAccount,
  form: Form,
): Promise<void> {
  await openFormsTab(app, account)
  await getRowWithText(app, form.title).click()
  await app.page.getByTestId("form-link").waitFor()
}

export async function getFormLink(app: AppDriver): Promise<string> {
  return `http://${await app.page.getByTestId("form-link").textContent()}`
}

/** Adds a field in the builder and leaves its settings open. */
export async function addField(
  app: AppDriver,
  type: ApiSchemas["FieldType"],
  label: string,
): Promise<void> {
  await app.pressButton(app.t("forms.builder.addField"))
  await app.page
    .getByRole("dialog")
    .getByRole("button", { name: app.t(`forms.fieldTypes.${type}`), exact: true })
    .click()
  await app.getField(app.t("forms.builder.label")).fill(label)
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!
  return { x: x + width / 2, y: y + height / 2 }
}

/** Drags a field by its handle with a finger, and returns the function that drops it. */
export async function dragField({ page }: AppDriver, fromIndex: number, toIndex: number) {
  const stepCount = 20
  const handles = [toIndex, fromIndex].map((index) => page.getByTestId("drag-handle").nth(index))
  for (const handle of handles) await handle.scrollIntoViewIfNeeded()
  const [end, start] = await Promise.all(handles.map(getCenter))
  const session = await page.context().newCDPSession(page)
  for (let step = 0; step <= stepCount; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: start.x, y: start.y + ((end.y - start.y) * step) / stepCount }],
    })
  }
  return () => session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
}

/** Presses the backdrop above the sheet. */
export function dismissSheet(app: AppDriver): Promise<void> {
  return app
    .getButton(app.t("common.close"))
    .first()
    .click({ position: { x: 4, y: 4 } })
}
