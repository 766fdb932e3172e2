import type { AppDependencies } from "../../dependencies.ts"
import { ApiError } from "../../lib/apiError.ts"
import type { ScanResult } from "../../schemas/extraction.schemas.ts"
import { toScanResult } from "./scanResult.ts"

export async function parseOrderText(
  { extractOrdersFromText }: AppDependencies,
  text: string,
): Promise<ScanResult> {
  const table = await extractOrdersFromText(text)
  if (table.rows.length === 0) throw new ApiError("no_text_found", "text contains no order.")
  return toScanResult(table)
}
