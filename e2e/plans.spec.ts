import { getExtractButton, openCapture, pickImages, SAMPLES } from "./support/capture"
import { API_URL } from "./support/environment"
import { expect, test } from "./support/fixtures"

test("acceptance 3: at 30 scans Camera opens the upgrade sheet and uploads nothing", async ({
  app,
  page,
  createAccount,
}) => {
  const requestedUrls: string[] = []
  page.on("request", (request) => requestedUrls.push(request.url()))
  await app.launchSignedIn(await createAccount({ scansUsed: 30 }))
  await openCapture(app, "orders")
  await expect(app.getText("No scans left")).toBeVisible()

  await app.pressButton("Camera")

  await expect(page.getByRole("dialog", { name: "You need more scans" })).toBeVisible()
  expect(requestedUrls).not.toContain(`${API_URL}/scans`)
})

test("a batch with more images than scans left offers the upgrade", async ({
  app,
  createAccount,
}) => {
  await app.launchSignedIn(await createAccount({ scansUsed: 29 }))
  await openCapture(app, "orders")
  await pickImages(app, [SAMPLES.notebookOrders, SAMPLES.chat])

  await getExtractButton(app, 2).click()

  await expect(app.getText("You need more scans")).toBeVisible()
})

test("a purchase raises the limits", async ({ app, createAccount }) => {
  await app.launchSignedIn(await createAccount({ scansUsed: 30 }))
  await app.pressButton("Upgrade")

  await app.pressButton("Get Pro")

  await expect(app.getText("You're on Pro")).toBeVisible()
  await expect(app.getText("300 of 300 scans left")).toBeVisible()
})

const INCOMPLETE_PURCHASES = [
  ["refused", "The store declined the payment. Check your payment method."],
  ["cancelled", "Purchase cancelled. You weren't charged."],
  ["pending", "Payment pending"],
] as const

for (const [billing, message] of INCOMPLETE_PURCHASES) {
  test(`a ${billing} purchase says so`, async ({ app, createAccount }) => {
    await app.launchSignedIn(await createAccount(), { billing })
    await app.pressButton("Upgrade")

    await app.pressButton("Get Pro")

    await expect(app.getText(message)).toBeVisible()
  })
}

test("a build without a store adapter says that purchases are unavailable", async ({
  app,
  createAccount,
}) => {
  await app.launchSignedIn(await createAccount(), { billing: "unavailable" })

  await app.pressButton("Upgrade")

  await expect(app.getText("Purchases aren't available in this version.")).toBeVisible()
  await expect(app.getButton("Get Pro")).toBeDisabled()
})

test("restoring without a subscription finds nothing", async ({ app, createAccount }) => {
  await app.launchSignedIn(await createAccount())
  await app.openTab("Account")

  await app.pressButton("Restore purchases")

  await expect(app.getText("Nothing to restore")).toBeVisible()
})

test.describe("a receipt that did not reach the server", () => {
  test.beforeEach(async ({ app, page, createAccount }) => {
    await app.launchSignedIn(await createAccount())
    await page.route(`${API_URL}/purchases`, (route) => route.abort())
    await app.pressButton("Upgrade")
    await app.pressButton("Get Pro")
    await expect(app.getText("Payment received")).toBeVisible()
    await app.pressButton("Done")
    await page.unroute(`${API_URL}/purchases`)
  })

  test("is sent again after a restart", async ({ app }) => {
    await app.restart()

    await expect(app.getText("300 of 300 scans left")).toBeVisible()
  })

  test("can be restored from Account", async ({ app }) => {
    await app.openTab("Account")

    await app.pressButton("Restore purchases")

    await expect(app.getText("Pro restored")).toBeVisible()
    await expect(app.getText("Pro plan")).toBeVisible()
  })
})
