import AxeBuilder from "@axe-core/playwright"
import type { Page } from "@playwright/test"
import type { Form } from "@/services/forms"
import type { TestAccount } from "./support/AppDriver"
import { expect } from "./support/fixtures"
import { test } from "./support/forms"

const STORED_ANSWERS = [
  "Ana Soto",
  "+56912345678",
  "",
  "Ñuñoa",
  "1,5",
  "Cash",
  "No sugar\nRing twice",
]

let account: TestAccount
let form: Form

test.use({ viewport: { width: 320, height: 568 } })

test.beforeEach(async ({ page, seeder, createAccount }) => {
  account = await createAccount()
  form = await seeder.publishForm(account, {
    shopName: "Dulces Anita",
    intro: `Catalogue: example.com/${"tortas".repeat(20)}`,
    fields: [
      ...seeder.deliveryFields,
      { label: "Kilos", type: "number" },
      { label: "Payment", type: "choice", required: true, options: ["Transfer", "Cash"] },
      { label: "Notes", type: "longtext" },
    ],
  })
  await page.goto(form.url)
})

async function fillForm(page: Page): Promise<void> {
  await page.getByLabel("Name").fill("Ana Soto")
  await page.getByLabel("Phone").fill("9-12345678")
  await page.getByLabel("District").selectOption("Ñuñoa")
  await page.getByLabel("Kilos").fill("1,5")
  await page.getByLabel("Cash").check()
  await page.getByLabel("Notes").fill("No sugar\nRing twice")
}

function pressSend(page: Page): Promise<void> {
  return page.getByRole("button", { name: "Send" }).click()
}

test.describe("without JavaScript or cookies", () => {
  test.use({ javaScriptEnabled: false })

  test("public form: a submission is stored once, also after a reload", async ({
    page,
    context,
    seeder,
  }) => {
    await fillForm(page)
    await context.clearCookies()
    await pressSend(page)
    await expect(page.getByRole("heading")).toHaveText("Thank you!")
    await page.reload()
    expect(await seeder.fetchAnswers(account, form)).toEqual([STORED_ANSWERS])
  })
})

test("public form: an error is scrolled into view and every answer is kept", async ({
  page,
  seeder,
}) => {
  await fillForm(page)
  await page.getByLabel("Kilos").fill("uno y medio")
  await pressSend(page)
  await expect(page.getByText("Enter a number")).toBeInViewport()
  await expect(page.getByLabel("Kilos")).toHaveValue("uno y medio")

  await page.getByLabel("Kilos").fill("1,5")
  await pressSend(page)
  await expect(page.getByRole("heading")).toHaveText("Thank you!")
  expect(await seeder.fetchAnswers(account, form)).toEqual([STORED_ANSWERS])
})

test("public form: a second response must wait, while another customer's does not", async ({
  page,
  customerPage,
}) => {
  await fillForm(page)
  await pressSend(page)
  await page.getByRole("link", { name: "Send another response" }).click()
  await fillForm(page)
  await pressSend(page)
  await expect(page.getByRole("alert")).toContainText("You just sent a response")
  await expect(page.getByLabel("Name")).toHaveValue("Ana Soto")

  await customerPage.goto(form.url)
  await fillForm(customerPage)
  await pressSend(customerPage)
  await expect(customerPage.getByRole("heading")).toHaveText("Thank you!")
})

test("public form: the page loads in one request and fits 320 px", async ({ page }) => {
  const metrics = await page.evaluate(() => ({
    resourceCount: performance.getEntriesByType("resource").length,
    width: document.documentElement.scrollWidth,
  }))
  expect(metrics).toEqual({ resourceCount: 0, width: 320 })
})

for (const colorScheme of ["light", "dark"] as const) {
  test(`public form: every page passes axe in ${colorScheme} mode`, async ({ page, seeder }) => {
    async function expectAccessiblePage(expectedText: string) {
      await expect(page.getByText(expectedText)).toBeVisible()
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])
    }
    await page.emulateMedia({ colorScheme })
    await expectAccessiblePage("Your answers go only to Dulces Anita.")
    await pressSend(page)
    await expectAccessiblePage("Not sent yet")
    for (const expectedText of ["Thank you!", "You just sent a response"]) {
      await page.goto(form.url)
      await fillForm(page)
      await pressSend(page)
      await expectAccessiblePage(expectedText)
    }
    await page.goto((await seeder.publishForm(account, { status: "paused" })).url)
    await expectAccessiblePage("This form is not accepting responses.")
    await page.goto(`${form.url}x`)
    await expectAccessiblePage("We can’t find this form")
  })
}
