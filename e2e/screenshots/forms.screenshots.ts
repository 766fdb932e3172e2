import { API_URL } from "../support/environment"
import { expect } from "../support/fixtures"
import {
  addField,
  dismissSheet,
  dragField,
  getRowWithText,
  openFormsTab,
  test,
} from "../support/forms"

test("form builder", async ({ app, t, createAccount, takeScreenshot }) => {
  await openFormsTab(app, await createAccount())
  await expect(app.getText(t("forms.empty"))).toBeVisible()
  await takeScreenshot("forms-list-empty")

  await getRowWithText(app, t("forms.templates.delivery.title")).click()
  await app.getField(t("forms.builder.shopName")).fill("Dulces Anita")
  await takeScreenshot("forms-builder-template")
  const dropField = await dragField(app, 3, 1)
  await takeScreenshot("forms-builder-drag")
  await dropField()
  await app.pressButton(t("forms.builder.addField"))
  await takeScreenshot("forms-builder-add-field")
  await dismissSheet(app)
  await addField(app, "choice", "Forma de pago")
  await app.getField(t("forms.builder.options")).fill("Transferencia\nEfectivo al recibir")
  await app.getButton(t("common.done")).scrollIntoViewIfNeeded()
  await takeScreenshot("forms-builder-field")
  await app.pressButton(t("forms.builder.preview"))
  await takeScreenshot("forms-builder-preview")
  await dismissSheet(app)
  await app.pressButton(t("forms.builder.discard"))
  await takeScreenshot("forms-builder-discard")
  await app.pressButton(t("common.cancel"))

  await app.pressButton(t("forms.builder.publish"))
  await expect(app.getText(t("forms.submissions.empty"))).toBeVisible()
  await expect(app.getText(t("forms.builder.published"))).toHaveCount(0)
  await takeScreenshot("forms-detail-empty")

  await app.pressButton(t("common.back"))
  await app.pressButton(t("forms.newForm"))
  await takeScreenshot("forms-builder-limit")
  await app.pressButton(t("forms.builder.publish"))
  await takeScreenshot("forms-builder-errors")
})

test("form list and detail", async ({ app, t, seeder, createAccount, takeScreenshot }) => {
  const account = await createAccount({ plan: "pro" })
  await seeder.publishForm(account, { title: "Preventa pan de Pascua", status: "paused" })
  await seeder.submitCustomers(
    await seeder.publishForm(account, { title: "Envíos a regiones por Starken" }),
    3,
  )
  const form = await seeder.publishForm(account)
  await seeder.submitCustomers(form, 24)
  await openFormsTab(app, account)
  await getRowWithText(app, t("forms.templates.courier.title")).click()
  await app.getField(t("forms.builder.title")).fill("Cajas Día de la Madre")
  await app.pressButton(t("common.back"))
  await app.page.getByRole("heading", { name: t("forms.title") }).scrollIntoViewIfNeeded()
  await takeScreenshot("forms-list")

  await getRowWithText(app, form.title).click()
  await expect(app.getButton(t("forms.submissions.seeAll"))).toBeVisible()
  await takeScreenshot("forms-detail")
  await app.pressButton(t("forms.detail.qrCode"))
  await takeScreenshot("forms-detail-qr")
  await dismissSheet(app)
  await app.pressButton(t("common.moreActions"))
  await takeScreenshot("forms-detail-menu")
  await app.pressButton(t("forms.detail.delete"))
  await takeScreenshot("forms-detail-delete")
  await app.pressButton(t("common.cancel"))

  await app.pressButton(t("forms.builder.editForm"))
  await app.getField(t("forms.builder.intro")).fill("Repartimos de 15:00 a 20:00.")
  await takeScreenshot("forms-builder-edit")
  await app.pressButton(t("common.back"))
  await app.page.getByRole("switch").click()
  await takeScreenshot("forms-detail-paused")

  await app.pressButton(t("forms.submissions.seeAll"))
  await takeScreenshot("forms-submissions")
  await app.page
    .getByTestId("grid-row")
    .filter({ visible: true })
    .first()
    .click({ position: { x: 20, y: 20 } })
  await takeScreenshot("forms-submission")
  await dismissSheet(app)
  await app.pressButton(t("common.back"))

  await app.setOffline(true)
  await app.pressButton(t("common.downloadExcel"))
  await takeScreenshot("forms-detail-offline")
  await seeder.deleteForm(account, form)
  await app.setOffline(false)
  await expect(app.getText(t("forms.detail.missing"))).toBeVisible()
  await expect(app.getText(t("common.offline"))).toHaveCount(0)
  await takeScreenshot("forms-detail-deleted")
})

test("form list states", async ({ app, t, createAccount, takeScreenshot }) => {
  await app.page.route(`${API_URL}/forms`, async (route) => {
    await takeScreenshot("forms-list-loading")
    await route.fulfill({ status: 500, json: { error: { code: "internal_error" } } })
  })
  await openFormsTab(app, await createAccount())
  await expect(app.getText(t("common.loadFailed"))).toBeVisible()
  await takeScreenshot("forms-list-error")
  await app.setOffline(true)
  await takeScreenshot("forms-list-offline")
})
