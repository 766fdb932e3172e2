import { test } from "../support/forms"

test("public form", async ({ page, t, seeder, createAccount, takeScreenshot }) => {
  const account = await createAccount()
  const heading = { shopName: "Dulces Anita", intro: t("forms.templates.delivery.intro") }
  const form = await seeder.publishForm(account, {
    ...heading,
    fields: [
      ...seeder.deliveryFields,
      { label: "Forma de pago", type: "choice", options: ["Transferencia", "Efectivo al recibir"] },
      { label: t("common.columns.notes"), type: "longtext" },
    ],
  })
  const sendButton = page.getByRole("button")

  async function fillForm(phone: string, notes = "Dejar en conserjería") {
    await page.getByLabel(t("common.columns.name")).fill("Ana Sandoval")
    await page.getByLabel(t("common.columns.phone")).fill(phone)
    await page.getByLabel(t("common.columns.district")).selectOption("Ñuñoa")
    await page.getByLabel("Transferencia").check()
    await page.getByLabel(t("common.columns.notes")).fill(notes)
  }

  await page.goto(form.url)
  await takeScreenshot("public-form")
  await fillForm("6118 713")
  await page.getByRole("contentinfo").scrollIntoViewIfNeeded()
  await takeScreenshot("public-form-end")
  await sendButton.click()
  await takeScreenshot("public-form-errors")
  await fillForm("9 6118 7131")
  await sendButton.click()
  await takeScreenshot("public-thanks")
  await page.getByRole("link").click()
  await fillForm("9 6118 7131")
  await sendButton.click()
  await takeScreenshot("public-too-soon")
  await fillForm("9 6118 7131", "€ ".repeat(110_000))
  await sendButton.click()
  await takeScreenshot("public-too-large")

  await page.goto((await seeder.publishForm(account, { ...heading, status: "paused" })).url)
  await takeScreenshot("public-paused")
  await page.goto(`${form.url}x`)
  await takeScreenshot("public-unknown")
})
