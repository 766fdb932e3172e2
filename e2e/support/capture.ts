import path from "node:path"
import { expect, type FileChooser, type Locator } from "@playwright/test"
import type { ScanMode } from "@/services/extractor"
import type { AppDriver } from "./AppDriver"

type Files = Parameters<FileChooser["setFiles"]>[0]

const SAMPLE_DIRECTORY = path.join(__dirname, "../../dev/samples")
const EXTRACTION_TIMEOUT_MS = 90_000

export const SAMPLES = {
  notebookOrders: path.join(SAMPLE_DIRECTORY, "notebook-orders.jpg"),
  notebookList: path.join(SAMPLE_DIRECTORY, "notebook-list.jpg"),
  chat: path.join(SAMPLE_DIRECTORY, "chat.png"),
  table: path.join(SAMPLE_DIRECTORY, "table-12x6.png"),
  blankPage: path.join(SAMPLE_DIRECTORY, "blank-page.png"),
}

export async function openCapture(app: AppDriver, mode: ScanMode): Promise<void> {
  await app.pressButton(app.t(`scan.${mode}.title`))
}

export async function pickImages(app: AppDriver, files: Files): Promise<void> {
  const fileChooser = app.page.waitForEvent("filechooser")
  await app.pressButton(app.t("capture.library"))
  await (await fileChooser).setFiles(files)
}

export function getExtractButton(app: AppDriver, count: number): Locator {
  return app.getButton(app.t("capture.extract", { count }))
}

/** Waits for the editor, or for a Free Table's preview. */
export async function waitForScanResult(app: AppDriver): Promise<void> {
  const editorButton = app.getButton(app.t("common.downloadExcel"))
  const previewButton = app.getButton(app.t("common.continue"))
  await expect(editorButton.or(previewButton)).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS })
}

/** Goes from the capture screen to the result. */
export async function extractImages(app: AppDriver, paths: string[]): Promise<void> {
  await pickImages(app, paths)
  await getExtractButton(app, paths.length).click()
  await waitForScanResult(app)
}

/** Goes from the Scan tab to the result. */
export async function scanImages(app: AppDriver, mode: ScanMode, paths: string[]): Promise<void> {
  await openCapture(app, mode)
  await extractImages(app, paths)
}

/** Drags the bottom handle of an uncropped image to `fraction` of the image's height. */
export async function dragCropBottom(app: AppDriver, fraction: number): Promise<void> {
  const { page, t } = app
  const getHandle = (name: string) => page.getByRole("slider", { name, exact: true })
  const top = (await getHandle(t("capture.handles.top")).boundingBox())!
  const bottom = (await getHandle(t("capture.handles.bottom")).boundingBox())!
  const x = bottom.x + bottom.width / 2
  await page.mouse.move(x, bottom.y + bottom.height / 2)
  await page.mouse.down()
  await page.mouse.move(x, top.y + top.height / 2 + (bottom.y - top.y) * fraction, { steps: 40 })
  await page.mouse.up()
}
