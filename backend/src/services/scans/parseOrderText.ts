import type { AppDependencies } from "../../dependencies.ts"
import { ExtractionError } from "../../extraction/index.ts"
import { ApiError } from "../../lib/apiError.ts"
import type { ScanResult } from "../../schemas/extraction.schemas.ts"
import { toScanResult } from "./scanResult.ts"

export function parseOrderText(
  { extractOrdersFromText }: AppDependencies,
  text: string,
): ScanResult {
  try {
    const table = extractOrdersFromText(text)
    if (table.rows.length === 0) throw new ApiError("no_text_found", "text contains no order.")
    return toScanResult(table)
  } catch (error) {
    throw error instanceof ExtractionError ? new ApiError(error.code, error.message) : error
  }
}
