import {
  dragCropBottom,
  getExtractButton,
  openCapture,
  pickImages,
  SAMPLES,
  waitForScanResult,
} from "./support/capture"
import { expect, test } from "./support/fixtures"

/** The gap between the two orders of `SAMPLES.notebookOrders`, as a fraction of its height. */
const FIRST_ORDER_BOTTOM = 0.535

test("acceptance 11: denied photo access is explained, with Open Settings", async ({
  app,
  createAccount,
}) => {
  await app.launchSignedIn(await createAccount(), { permission: "denied" })
  await openCapture(app, "orders")

  await app.pressButton("Library")
  await expect(app.getText("Anotao can't open your photos")).toBeVisible()
  await app.pressButton("Open Settings")

  await expect.poll(() => app.systemCalls).toContain("[openSettings]")
})

test.describe("a batch", () => {
  test.beforeEach(async ({ app, createAccount }) => {
    await app.launchSignedIn(await createAccount())
    await openCapture(app, "orders")
  })

  test("survives a restart", async ({ app }) => {
    await pickImages(app, [SAMPLES.notebookOrders, SAMPLES.chat])
    await expect(getExtractButton(app, 2)).toBeEnabled()

    await app.restart()
    await app.pressButton(/2 images waiting/)

    await expect(app.getText("2 of 5 images")).toBeVisible()
  })

  test("takes five images and says that the rest were not added", async ({ app }) => {
    await pickImages(app, Array(6).fill(SAMPLES.blankPage))

    await expect(app.getText("A scan takes 5 images, so the last one wasn't added.")).toBeVisible()
    await expect(app.getText("5 of 5 images")).toBeVisible()
  })

  test("refuses a file that is not an image", async ({ app }) => {
    await pickImages(app, { name: "a.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") })

    await expect(app.getText("One file couldn't be opened as an image.")).toBeVisible()
  })

  test("loses a removed image", async ({ app }) => {
    await pickImages(app, [SAMPLES.notebookOrders, SAMPLES.chat])
    await expect(getExtractButton(app, 2)).toBeEnabled()

    await app.pressButton("Remove")
    await app.page.getByRole("alertdialog").getByRole("button", { name: "Remove" }).click()

    await expect(app.getText("1 of 5 images")).toBeVisible()
  })

  test("is scanned in the order that the seller set", async ({ app }) => {
    await pickImages(app, [SAMPLES.blankPage, SAMPLES.chat])

    await app.pressButton("Move later")
    await getExtractButton(app, 2).click()
    await waitForScanResult(app)

    await expect(app.getText("We couldn't read image 2. It used no scan.")).toBeVisible()
  })

  test("is scanned as cropped", async ({ app }) => {
    await pickImages(app, [SAMPLES.notebookOrders])
    await app.pressButton("Crop")

    await dragCropBottom(app, FIRST_ORDER_BOTTOM)
    await app.pressButton("Done")
    await getExtractButton(app, 1).click()
    await waitForScanResult(app)

    await expect(app.getText(/^1 row/)).toBeVisible()
  })
})
