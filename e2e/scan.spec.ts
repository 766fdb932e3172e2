import {
  getExtractButton,
  openCapture,
  pickImages,
  SAMPLES,
  scanImages,
  waitForScanResult,
} from "./support/capture"
import type { AppDriver } from "./support/AppDriver"
import { expect, test } from "./support/fixtures"

const EXTRACT_URL = "**/scans/*/extract"

async function startOrderScan(app: AppDriver, path: string): Promise<void> {
  await openCapture(app, "orders")
  await pickImages(app, [path])
  await getExtractButton(app, 1).click()
}

async function expectRemainingScans(app: AppDriver, count: number): Promise<void> {
  await app.restart()
  await expect(app.getText(`${count} of 30 scans left`)).toBeVisible()
}

test("acceptance 4: a failed extraction shows a toast and uses no scan", async ({
  app,
  page,
  createAccount,
}) => {
  await app.launchSignedIn(await createAccount(), { extractor: "failing" })

  await startOrderScan(app, SAMPLES.notebookOrders)

  await expect(page.getByRole("alert")).toContainText("We couldn't read the images")
  await expect(app.getButton("Retry")).toBeVisible()
  await expectRemainingScans(app, 30)
})

test.describe(() => {
  test.beforeEach(async ({ app, createAccount }) => app.launchSignedIn(await createAccount()))

  test("acceptance 2: a handwritten order becomes a row and uses one scan", async ({ app }) => {
    await scanImages(app, "orders", [SAMPLES.notebookOrders])

    for (const text of ["Marcelo Palacios", "+56982935962", "Arauco"]) {
      await expect(app.getText(text)).toBeVisible()
    }
    await app.pressButton("Save")
    await expect(app.getButton("Download Excel")).toBeEnabled()
    await app.pressButton("Back")
    await expect(app.getText("29 of 30 scans left")).toBeVisible()
  })

  test("acceptance 6: a 12×6 Free Table previews whole and appears in History", async ({
    app,
    page,
  }) => {
    const headers = ["Artículo", "Precio", "Estado", "Stock", "Código", "Talla"]
    const codes = "02709 02340 01291 02784 00577 00090 02393 00702 01986 01441 02335 00369"

    await scanImages(app, "free", [SAMPLES.table])

    await expect(app.getText("12 rows · 6 columns")).toBeVisible()
    for (const text of [...headers, ...codes.split(" ")]) {
      await app.getText(text).scrollIntoViewIfNeeded()
      await expect(app.getText(text)).toBeInViewport()
    }
    await app.pressButton("Continue")
    await app.pressButton("Save")
    await expect(app.getButton("Download Excel")).toBeEnabled()
    await app.pressButton("Back")
    await app.openTab("History")
    await expect(page.getByRole("img", { name: "Free Table" })).toBeVisible()
  })

  test("an image with no text uses no scan", async ({ app, page }) => {
    await startOrderScan(app, SAMPLES.blankPage)

    await expect(page.getByRole("alert")).toContainText("We found no text to read")
    await expectRemainingScans(app, 30)
  })

  test("a partly failed batch delivers and charges only the images that were read", async ({
    app,
  }) => {
    await scanImages(app, "orders", [SAMPLES.blankPage, SAMPLES.chat])

    await expect(app.getText("We couldn't read image 1. It used no scan.")).toBeVisible()
    await expect(app.getText("Luis Moraga")).toBeVisible()
    await expectRemainingScans(app, 29)
  })

  test("a result whose reply was lost is resumed after a restart and charged once", async ({
    app,
    page,
  }) => {
    await page.route(EXTRACT_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 })
    await startOrderScan(app, SAMPLES.chat)
    await expect(app.getText("No connection")).toBeVisible()

    await app.restart()
    await app.pressButton(/Scan interrupted/)
    await app.pressButton("Resume")
    await waitForScanResult(app)

    await expect(app.getText("Luis Moraga")).toBeVisible()
    await expectRemainingScans(app, 29)
  })

  test("Retry repeats an upload that failed", async ({ app, page }) => {
    await page.route("**/scans", (route) => route.abort(), { times: 1 })
    await startOrderScan(app, SAMPLES.chat)

    await app.pressButton("Retry")
    await waitForScanResult(app)

    await expect(app.getText("Luis Moraga")).toBeVisible()
  })

  test("Cancel returns to the batch and uses no scan", async ({ app, page }) => {
    await page.route(EXTRACT_URL, () => undefined)
    await startOrderScan(app, SAMPLES.chat)
    await expect(app.getText("Reading image 1 of 1…")).toBeVisible()

    await app.pressButton("Cancel")

    await expect(getExtractButton(app, 1)).toBeEnabled()
    await expectRemainingScans(app, 30)
  })

  test("Extract says so when the phone is offline", async ({ app }) => {
    await app.setOffline(true)

    await startOrderScan(app, SAMPLES.chat)

    await expect(app.getText("You're offline")).toBeVisible()
  })

  test("organising: pasted chat text becomes an order and uses no scan", async ({ app }) => {
    await app.pressButton("Paste an order")
    await app
      .getField("Messages")
      .fill("Hola! Quiero 2 poleras\nSoy Ana Soto\nLos Aromos 120, Ñuñoa\n9 6118 7131")

    await app.pressButton("Extract")

    for (const text of ["Ana Soto", "+56961187131", "Los Aromos 120", "Ñuñoa", "poleras"]) {
      await expect(app.getText(text)).toBeVisible()
    }
    await expectRemainingScans(app, 30)
  })
})
