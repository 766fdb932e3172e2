import { SAMPLES, scanImages } from "./support/capture"
import { test } from "./support/editor"
import { expect } from "./support/fixtures"
import { downloadWorkbook } from "./support/workbook"

test("review steps through the flagged cells: correct, skip, confirm", async ({
  app,
  editor,
  createAccount,
}) => {
  await app.launchSignedIn(await createAccount(), { extractor: "fixed" })
  await scanImages(app, "orders", [SAMPLES.notebookOrders])

  await app.pressButton(/^3 cells to check/)
  await expect(editor.sheet).toContainText("1 of 3 to check")
  await expect(editor.sheet).toContainText("One digit was hard to read.")
  await expect(editor.input).not.toBeFocused()
  await editor.pressSheetButton("+56939863977")
  await app.pressButton("Confirm, next")
  await expect(editor.input).toHaveValue("Francisco Opazo")
  await app.pressButton("Skip")
  await expect(editor.input).toHaveValue("Cerro Navia")
  await app.pressButton("Confirm")

  await app.pressButton(/^1 cell to check/)
  await editor.input.fill("Francisco Opazo Ríos")
  await editor.dismissSheet()
  await expect(app.getButton(/to check/)).toHaveCount(0)

  await app.pressButton("Save")
  const { rows } = await downloadWorkbook(app)
  expect([rows[1][1], rows[3][0], rows[3][3]]).toEqual([
    "+56939863977",
    "Francisco Opazo Ríos",
    "Cerro Navia",
  ])
})

test("a real scan is reviewed beside the crop of its photo", async ({
  app,
  editor,
  createAccount,
}) => {
  await app.launchSignedIn(await createAccount())
  await scanImages(app, "orders", [SAMPLES.notebookOrders])
  // An invalid phone guarantees a flagged cell, however well the page was read.
  await editor.editCell(1, 2, "9 6118")

  await editor.getCell(1, 2).click()
  await expect(editor.sheet).toContainText("This isn't a valid phone number.")
  await expect(editor.sheet.getByTestId("source-outline")).toBeInViewport({ ratio: 1 })
  await editor.input.fill("9 6118 7131")

  await app.pressButton("See whole photo")
  await expect(editor.sheet).toBeHidden()
  const outline = app.page.getByTestId("source-outline")
  const getOutlineWidth = async () => (await outline.boundingBox())?.width ?? 0
  const initialWidth = await getOutlineWidth()
  await app.pressButton("Zoom in")
  await expect.poll(getOutlineWidth).toBeGreaterThan(initialWidth * 1.9)
  await app.pressButton("Back")
  await expect(editor.input).toHaveValue("9 6118 7131")

  const flaggedCount = Number(/1 of (\d+)/.exec(await editor.sheet.innerText())?.[1])
  for (let count = 0; count < flaggedCount; count++) await app.pressButton(/^Confirm/)
  await expect(app.getButton(/to check/)).toHaveCount(0)
  await app.pressButton("Save")
  expect((await downloadWorkbook(app)).rows[1][1]).toBe("+56961187131")
})
