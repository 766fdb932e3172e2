import type { Form } from "@/services/forms"
import type { TestAccount } from "./support/AppDriver"
import { expect } from "./support/fixtures"
import { getFormLink, getRowWithText, openFormDetail, openFormsTab, test } from "./support/forms"
import { downloadWorkbook } from "./support/workbook"

const ANSWERS = ["Ana Soto", "+56961187131", "Los Aromos 120", "Maipú"]

let account: TestAccount
let form: Form

test.beforeEach(async ({ seeder, createAccount }) => {
  account = await createAccount({ plan: "pro" })
  form = await seeder.publishForm(account, { title: "Cake orders" })
  await seeder.submitAnswers(form, ANSWERS)
})

test("acceptance 8: the link of a paused form is not accepting responses", async ({
  app,
  customerPage,
}) => {
  const expectHeading = (heading: string) =>
    expect(async () => {
      await customerPage.goto(form.url)
      expect(await customerPage.getByRole("heading").innerText()).toBe(heading)
    }).toPass()
  await openFormDetail(app, account, form)
  await app.page.getByRole("switch", { name: "Active" }).click()
  await expectHeading("This form is not accepting responses.")

  await app.page.getByRole("switch", { name: "Paused" }).click()
  await expectHeading("Cake orders")
})

test("form detail: the link is copied and shared, and the QR code is shared as an image", async ({
  app,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  await openFormDetail(app, account, form)
  await app.pressButton("Copy")
  await expect.poll(() => app.page.evaluate(() => navigator.clipboard.readText())).toBe(form.url)
  await app.pressButton("Share")
  await expect.poll(() => app.systemCalls).toContain(`[shareText] Cake orders: ${form.url}`)

  await app.pressButton("QR code")
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.pressButton("Share as image"),
  ])
  expect(download.suggestedFilename()).toBe(`qr-${form.slug}.png`)
})

test("form detail: a submission counts as new until it has been seen", async ({ app }) => {
  await openFormsTab(app, account)
  await expect(getRowWithText(app, form.title)).toContainText("1 new")
  await getRowWithText(app, form.title).click()
  await expect(app.getText("Ana Soto")).toBeVisible()
  await app.pressButton("Back")
  await expect(getRowWithText(app, form.title)).not.toContainText("1 new")
})

test("form detail: Excel holds every submission as text, oldest first", async ({ app, seeder }) => {
  await seeder.submitAnswers(form, ["=1+1 <b>🎂</b>", "9-12345678", "0012"])
  await openFormDetail(app, account, form)
  const sentTime = expect.stringMatching(/^\d\d\/\d\d\/\d{4} \d\d:\d\d$/)
  expect(await downloadWorkbook(app)).toMatchObject({
    fileName: "Cake orders.xlsx",
    rows: [
      ["Name", "Phone", "Address", "District", "Sent"],
      [...ANSWERS, sentTime],
      ["=1+1 <b>🎂</b>", "+56912345678", "0012", "", sentTime],
    ],
  })
})

test("form detail: Open in Editor makes a table for By district, History and Customers", async ({
  app,
}) => {
  await openFormDetail(app, account, form)
  await app.pressButton("Open in Editor")
  await app.pressButton("By district")
  await expect(app.page.getByRole("heading", { name: "Maipú" })).toBeVisible()
  await app.pressButton("Save")
  await expect(app.getButton("Download Excel")).toBeEnabled()
  await app.pressButton("Back")
  await app.pressButton("Back")

  await app.openTab("History")
  await expect(app.page.getByRole("img", { name: "Smart Table" })).toBeVisible()
  await app.page.getByRole("tab", { name: "Customers" }).click()
  await expect(getRowWithText(app, "Ana Soto")).toContainText("Maipú")
})

test("form detail: the full list pages back to the first submission and shows new ones", async ({
  app,
  seeder,
}) => {
  await seeder.submitCustomers(form, 210)
  await openFormDetail(app, account, form)
  await app.pressButton("See all submissions")
  await app.page.getByTestId("grid-row").filter({ visible: true }).first().hover()
  await seeder.submitAnswers(form, ["Luis Vera", "912345678"])
  await expect(app.getText("Luis Vera")).toBeVisible()
  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000)
    await expect(app.getText("Los Aromos 120")).toBeVisible({ timeout: 1_000 })
  }).toPass()
})

for (const buttonName of ["Download Excel", "Open in Editor"]) {
  test(`form detail: ${buttonName} says that the phone is offline`, async ({ app }) => {
    await openFormDetail(app, account, form)
    await expect(app.getText("Ana Soto")).toBeVisible()
    await app.setOffline(true)
    await app.pressButton(buttonName)
    await expect(app.getText("You're offline")).toBeVisible()
  })
}

test("form detail: a submission is deleted after a confirmation", async ({ app, seeder }) => {
  await seeder.submitAnswers(form, ["Luis Vera", "912345678"])
  await openFormDetail(app, account, form)
  await getRowWithText(app, "Luis Vera").click()
  await app.pressButton("Delete")
  await app.page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click()
  await expect(app.getText("1 submission")).toBeVisible()
  expect(await seeder.fetchAnswers(account, form)).toEqual([ANSWERS])
})

test("form detail: deleting the form removes it and its link", async ({ app, customerPage }) => {
  await openFormDetail(app, account, form)
  await app.pressButton("More actions")
  await app.pressButton("Delete form")
  await app.pressButton("Delete")
  await expect(app.getText(/^No forms yet/)).toBeVisible()
  await customerPage.goto(form.url)
  await expect(customerPage.getByRole("heading")).toHaveText("We can’t find this form")
})

test("form detail: a form deleted on another device says so", async ({ app, seeder }) => {
  await openFormDetail(app, account, form)
  await seeder.deleteForm(account, form)
  await expect(app.getText("This form was deleted")).toBeVisible()
})

test("form detail: a duplicate has its own link and no submissions", async ({ app }) => {
  await openFormDetail(app, account, form)
  await app.pressButton("More actions")
  await app.pressButton("Duplicate")
  await expect(app.getField("Title")).toHaveValue("Cake orders (copy)")
  await app.pressButton("Publish")
  await expect(app.getText("No submissions yet")).toBeVisible()
  expect(await getFormLink(app)).not.toBe(form.url)
})
