import type { TableContent } from "@/lib/tableContent"
import { createFileName, createWorkbook } from "@/lib/workbook"
import { getAdapters } from "./adapters/registry"

/** Writes `content` as an .xlsx file and opens the share sheet. Rejects when either step fails. */
export async function exportTable(content: TableContent): Promise<void> {
  await getAdapters().sharing.shareFile({
    fileName: createFileName(content.title),
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    uti: "org.openxmlformats.spreadsheetml.sheet",
    bytes: createWorkbook(content),
  })
}
