import { expect } from "./support/fixtures"
import {
  addField,
  dismissSheet,
  dragField,
  getFormLink,
  getRowWithText,
  openFormDetail,
  openFormsTab,
  test,
} from "./support/forms"
import { downloadWorkbook } from "./support/workbook"

const ARRIVAL_TIMEOUT_MS = 5_000

test("acceptance 7: a published form refuses an empty phone, and a valid submission appears within 5 s", async ({
  app,
  customerPage,
  createAccount,
}) => {
  await openFormsTab(app, await createAccount())
  await expect(app.getText("No forms yet — create one to collect customer details.")).toBeVisible()
  await app.pressButton("New form")
  await app.getField("Title").fill("Cake orders")
  await addField(app, "phone", "Phone")
  await app.page.getByRole("switch", { name: "Required" }).check()
  await app.pressButton("Publish")
  await expect(app.getText("No submissions yet")).toBeVisible()

  await customerPage.goto(await getFormLink(app))
  await customerPage.getByRole("button", { name: "Send" }).click()
  await expect(customerPage.getByLabel("Phone")).toHaveAccessibleDescription(
    "This field is required.",
  )

  await customerPage.getByLabel("Phone").fill("+56 9 1234 5678")
  await customerPage.getByRole("button", { name: "Send" }).click()
  await expect(app.getText("+56912345678")).toBeVisible({ timeout: ARRIVAL_TIMEOUT_MS })
  await expect(customerPage.getByRole("heading")).toHaveText("Thank you!")
})

test("builder: each error appears beside its field and goes when it is fixed", async ({
  app,
  createAccount,
}) => {
  await openFormsTab(app, await createAccount())
  await app.pressButton("New form")
  await app.pressButton("Publish")
  await expect(app.getText("Give your form a title")).toBeVisible()
  await expect(app.getText("Add at least one field")).toBeVisible()

  await app.getField("Title").fill("Cake orders")
  await app.pressButton("Name")
  await expect(app.getText(/Give your form a title|Add at least one field/)).toHaveCount(0)

  await addField(app, "choice", "name")
  const errors = app.page.getByTestId("field-card").last().getByRole("alert")
  await expect(errors).toHaveText(["Another field has this label", "Add at least one option"])
  await app.getField("Label").fill("Size")
  await app.getField("Options, one per line").fill("Small\n\nLarge\n")
  await expect(errors).toHaveCount(0)
  await expect(app.getText("2 options · Optional")).toBeVisible()
})

test("builder: dragging and the move buttons set the order of the public page", async ({
  app,
  customerPage,
  createAccount,
}) => {
  await openFormsTab(app, await createAccount())
  await getRowWithText(app, "Delivery details").click()
  const labels = app.page.getByTestId("field-label")

  const dropField = await dragField(app, 0, 2)
  await dropField()
  await expect(labels).toHaveText(["Phone", "Address", "Name", "District", "Notes"])

  await getRowWithText(app, "District").click()
  await app.pressButton("Move up")
  await app.pressButton("Move up")
  await app.getField("Label").fill("Comuna")
  await app.pressButton("Publish")
  await customerPage.goto(await getFormLink(app))
  await expect(customerPage.locator("label")).toContainText([
    "Phone",
    "Comuna",
    "Address",
    "Name",
    "Notes",
  ])
})

test("builder: deleting a field can be undone", async ({ app, createAccount }) => {
  await openFormsTab(app, await createAccount())
  await getRowWithText(app, "Delivery details").click()
  const labels = app.page.getByTestId("field-label")
  await getRowWithText(app, "District").click()
  await app.pressButton("Delete field")
  await expect(labels).toHaveText(["Name", "Phone", "Address", "Notes"])
  await app.pressButton("Undo")
  await expect(labels).toHaveText(["Name", "Phone", "Address", "District", "Notes"])
  await expect(app.getText("346 options · Required")).toBeVisible()

  await getRowWithText(app, "Notes").click()
  await app.pressButton("Delete field")
  await expect(labels).toHaveText(["Name", "Phone", "Address", "District"])
})

test("builder: the preview shows the unpublished form", async ({ app, createAccount }) => {
  await openFormsTab(app, await createAccount())
  await getRowWithText(app, "Courier shipment").click()
  await app.getField("Shop name").fill("Dulces Anita")
  await app.pressButton("Preview")
  await expect(app.page.getByRole("dialog")).toContainText(/RUT.*Email.*go only to Dulces Anita/)
})

test("builder: a draft survives a restart until it is discarded", async ({
  app,
  createAccount,
}) => {
  await openFormsTab(app, await createAccount())
  await app.pressButton("New form")
  await app.getField("Title").fill("Cake orders")
  await addField(app, "number", "Servings")
  await app.pressButton("Phone")
  await expect(app.getText("Phone · Required")).toBeVisible()

  await app.restart()
  await app.openTab("Forms")
  await getRowWithText(app, "Cake orders").click()
  await expect(app.page.getByTestId("field-label")).toHaveText(["Servings", "Phone"])

  await app.pressButton("Discard draft")
  await app.page.getByRole("alertdialog").getByRole("button", { name: "Discard draft" }).click()
  await expect(app.getButton("New form")).toBeVisible()
  await expect(app.getText("Drafts")).toHaveCount(0)
})

test("builder: editing a published form keeps its link and the answers to a removed field", async ({
  app,
  customerPage,
  seeder,
  createAccount,
}) => {
  const account = await createAccount()
  const form = await seeder.publishForm(account)
  await seeder.submitAnswers(form, ["Ana Soto", "961187131", "Los Aromos 120"])
  await openFormDetail(app, account, form)

  await app.pressButton("Edit form")
  await getRowWithText(app, "Address").click()
  await app.pressButton("Delete field")
  await app.pressButton("Quantity")
  await app.pressButton("Publish")
  await expect(app.getText("Address (removed)")).toBeVisible()
  await expect(app.getText("Unpublished changes")).toHaveCount(0)
  expect((await downloadWorkbook(app)).rows).toEqual([
    ["Name", "Phone", "District", "Quantity", "Address (removed)", "Sent"],
    ["Ana Soto", "+56961187131", "", "", "Los Aromos 120", expect.any(String)],
  ])

  await customerPage.goto(form.url)
  await expect(customerPage.locator("label")).toHaveText([/Name/, /Phone/, /District/, /Quantity/])
})

test("builder: the active-form limit opens the upgrade sheet on publishing and on activating", async ({
  app,
  seeder,
  createAccount,
}) => {
  const account = await createAccount()
  await seeder.publishForm(account)
  await openFormsTab(app, account)
  const upgradeSheet = app.page.getByRole("dialog").filter({ hasText: "active form limit" })

  await getRowWithText(app, "Courier shipment").click()
  await app.pressButton("Publish")
  await expect(upgradeSheet).toBeVisible()

  await dismissSheet(app)
  await app.pressButton("Save as paused")
  await app.page.getByRole("switch", { name: "Paused" }).click()
  await expect(upgradeSheet).toBeVisible()
  await expect(app.page.getByRole("switch")).not.toBeChecked()
})

test("builder: publishing offline says so and works after reconnecting", async ({
  app,
  createAccount,
}) => {
  await openFormsTab(app, await createAccount())
  await getRowWithText(app, "Delivery details").click()
  await app.setOffline(true)
  await app.pressButton("Publish")
  await expect(app.getText("You're offline")).toBeVisible()

  await app.setOffline(false)
  await app.pressButton("Publish")
  await expect(app.getText("Your link")).toBeVisible()
  await app.pressButton("Back")
  await expect(getRowWithText(app, "0 submissions")).toContainText("Active")
  await expect(app.getText("Drafts")).toHaveCount(0)
})
