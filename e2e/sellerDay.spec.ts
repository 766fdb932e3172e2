import { randomUUID } from "node:crypto"
import { signInWithCode } from "./support/auth"
import { extractImages, SAMPLES, scanImages } from "./support/capture"
import { expect } from "./support/fixtures"
import { getFormLink, test } from "./support/forms"
import { downloadWorkbook } from "./support/workbook"

test("a new seller's notebook, chat and form orders end in one customer list", async ({
  app,
  customerPage,
}) => {
  async function saveAndLeave() {
    await app.pressButton("Save")
    await expect(app.getText(/· Saved$/)).toBeVisible()
    await app.pressButton("Back")
  }

  await test.step("create the account", async () => {
    await app.launch()
    await signInWithCode(app, `${randomUUID()}@example.com`)
  })

  await test.step("scan the notebook, then a chat into the same table", async () => {
    await scanImages(app, "orders", [SAMPLES.notebookOrders])
    await app.pressButton("Scan more")
    await extractImages(app, [SAMPLES.chat])
    await saveAndLeave()
  })

  await test.step("receive a customer's details by form link", async () => {
    await app.openTab("Forms")
    await app.pressButton(/^Delivery details/)
    await app.pressButton("Publish")
    await customerPage.goto(await getFormLink(app))
    await customerPage.getByLabel("Name").fill("Ximena Lagos")
    await customerPage.getByLabel("Phone").fill("9 6118 7131")
    await customerPage.getByLabel("Address").fill("Los Aromos 120")
    await customerPage.getByLabel("District").selectOption("Ñuñoa")
    await customerPage.getByRole("button", { name: "Send" }).click()
    await app.pressButton("Open in Editor")
    await saveAndLeave()
    await app.pressButton("Back")
  })

  await app.openTab("History")
  await app.page.getByRole("tab", { name: "Customers" }).click()
  const { rows } = await downloadWorkbook(app)

  expect(rows.slice(1).map(([_name, phone]) => phone)).toEqual([
    "+56969601776",
    "+56982935962",
    "+56939863477",
    "+56961187131",
  ])
})
