import { readFile } from "node:fs/promises"
import { read, utils } from "xlsx"
import type { AppDriver } from "./AppDriver"

interface DownloadedWorkbook {
  fileName: string
  sheetName: string
  /** The header first. */
  rows: string[][]
}

/** Presses the export button and reads back the file that the share sheet received. */
export async function downloadWorkbook(
  app: AppDriver,
  buttonName: string = app.t("common.downloadExcel"),
): Promise<DownloadedWorkbook> {
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.pressButton(buttonName),
  ])
  const workbook = read(await readFile(await download.path()))
  const [sheetName] = workbook.SheetNames
  const rows = utils.sheet_to_json<string[]>(workbook.Sheets[sheetName], { header: 1, defval: "" })
  return { fileName: download.suggestedFilename(), sheetName, rows }
}
