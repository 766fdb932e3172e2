import type { ScanMode, ScanResult } from "@/services/extractor"
import { createTableFromScan } from "@/services/scanTable"
import { suggestKnownValues } from "@/store/customerStore"
import { appendToDraft, createDraft } from "@/store/draftStore"

interface ScanOutcome {
  result: ScanResult
  mode: ScanMode
  scanId: string | null
  targetTableId?: string
}

/** Stores the result as a new draft, or at the end of the target's draft. Returns the table id. */
export async function storeScanResult(outcome: ScanOutcome): Promise<string> {
  const { result, mode, scanId, targetTableId } = outcome
  const table = await suggestKnownValues(createTableFromScan(result, mode, scanId))
  if (targetTableId) await appendToDraft(targetTableId, table)
  else await createDraft(table)
  return targetTableId ?? table.id
}
