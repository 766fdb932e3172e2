import { ApiError } from "@/services/apiError"
import type { Extractor, ScanResult } from "@/services/extractor"

type CellDetail = ScanResult["columnDetails"][number]

const COLUMNS = ["Name", "Phone", "Address", "District", "Products", "Quantity", "Notes"]

const ROWS = [
  "Patricia Ríos|+56939863477|Pasaje El Roble 3778|Vallenar|mochila escolar|6|Pagado",
  "Marcelo Palacios|+56982935962|Av. Pajaritos 8489|Maipú|2 velas de soya, 1 difusor|3|",
  "Francisco Opazo|+56938387602|Los Aromos 120|Cerro Navia|velas de soya|4|Dejar en conserjería",
].map((line) => line.split("|"))

const FLAGS_BY_TEXT: Record<string, Partial<CellDetail>> = {
  "+56939863477": { flagReason: "unclearDigit", alternatives: ["+56939863977"] },
  "Francisco Opazo": { flagReason: "unclearText", alternatives: ["Francisca Opazo"] },
  "Cerro Navia": { flagReason: "corrected" },
}

function createDetail(text: string): CellDetail {
  const flag = FLAGS_BY_TEXT[text]
  return { confidence: flag ? 0.6 : 1, isFlagged: Boolean(flag), alternatives: [], ...flag }
}

const FIXED_RESULT: ScanResult = {
  columns: COLUMNS,
  rows: ROWS,
  columnDetails: COLUMNS.map(createDetail),
  cellDetails: ROWS.map((row) => row.map(createDetail)),
  failedImages: [],
}

export function createFakeExtractor(outcome: "fixed" | "failing"): Extractor {
  async function getResult(): Promise<ScanResult> {
    if (outcome === "failing") throw new ApiError("extraction_failed", "Simulated failure", 502)
    return FIXED_RESULT
  }
  return {
    uploadImages: async (_batch, { onProgress }) => onProgress(1),
    extractImages: getResult,
    cancelScan: async () => undefined,
    extractText: getResult,
  }
}
