import type { Route } from "@playwright/test"
import {
  dragCropBottom,
  getExtractButton,
  openCapture,
  pickImages,
  SAMPLES,
  scanImages,
  waitForScanResult,
} from "../support/capture"
import { expect, test } from "../support/fixtures"

const EXTRACT_URL = "**/scans/*/extract"

test("Smart Orders", async ({ app, page, t, createAccount, takeScreenshot }) => {
  await app.launchSignedIn(await createAccount({ scansUsed: 1 }))
  await takeScreenshot("scan-new-account")
  await openCapture(app, "orders")
  await takeScreenshot("capture-empty")
  await pickImages(app, [SAMPLES.notebookOrders, SAMPLES.blankPage, SAMPLES.chat])
  await expect(getExtractButton(app, 3)).toBeEnabled()
  await takeScreenshot("capture-batch")

  await app.pressButton(t("capture.crop"))
  await dragCropBottom(app, 0.85)
  await takeScreenshot("capture-crop")
  await app.pressButton(t("capture.rotate"))
  await takeScreenshot("capture-crop-rotated")
  await app.pressButton(t("common.back"))

  const heldRoute = new Promise<Route>((resolve) => void page.route(EXTRACT_URL, resolve))
  await getExtractButton(app, 3).click()
  const route = await heldRoute
  await takeScreenshot("capture-progress")
  await route.abort()
  await page.unroute(EXTRACT_URL)
  await takeScreenshot("capture-interrupted")

  await app.pressButton(t("capture.resume"))
  await waitForScanResult(app)
  await takeScreenshot("capture-partly-failed")
  await app.pressButton(t("common.save"))
  await expect(app.getButton(t("common.downloadExcel"))).toBeEnabled()
  await app.restart()
  await expect(app.getText(t("scan.recent"))).toBeVisible()
  await takeScreenshot("scan-recent")
  await openCapture(app, "orders")
  await takeScreenshot("capture-failed-image")

  await app.setOffline(true)
  await getExtractButton(app, 1).click()
  await takeScreenshot("capture-offline")
  await app.pressButton(t("capture.remove"))
  await takeScreenshot("capture-remove")
})

test("Free Table", async ({ app, t, createAccount, takeScreenshot }) => {
  await app.launchSignedIn(await createAccount())
  await openCapture(app, "free")
  await takeScreenshot("capture-empty-free")
  await app.pressButton(t("common.back"))
  await scanImages(app, "free", [SAMPLES.table])
  await takeScreenshot("capture-preview")
})

test("permission and paste", async ({ app, t, createAccount, takeScreenshot }) => {
  await app.launchSignedIn(await createAccount(), { permission: "denied" })
  await openCapture(app, "orders")
  await app.pressButton(t("capture.camera"))
  await takeScreenshot("capture-permission")
  await app.pressButton(t("capture.permission.notNow"))
  await app.pressButton(new RegExp(t("capture.paste.title")))
  await takeScreenshot("capture-paste")
})
