import { ExtractionError } from "./extractionError.ts"
import { extractFreeTable, mergeFreeTables } from "./grid/index.ts"
import type { Models } from "./inference/models.ts"
import type { ModelOptions } from "./inference/onnxModels.ts"
import { extractOrders, mergeOrders } from "./orders/index.ts"
import { readPage } from "./readPage.ts"
import type { ExtractedTable, ExtractionMode } from "./types.ts"

export interface ExtractionEngine {
  /** Throws an ExtractionError when `image` is unusable or yields no row. */
  extractImage(image: Buffer, mode: ExtractionMode, imageIndex: number): Promise<ExtractedTable>
}

/** An engine on any implementation of the networks, such as a cache or a test double. */
export function createEngineWithModels(models: Models): ExtractionEngine {
  return {
    async extractImage(image, mode, imageIndex) {
      const page = await readPage(image, models, imageIndex)
      const extractTable = mode === "orders" ? extractOrders : extractFreeTable
      const table = page.lines.length > 0 ? await extractTable(page) : undefined
      if (table && table.rows.length > 0) return table
      throw new ExtractionError("no_text_found", `Image yields no row in mode "${mode}"`)
    },
  }
}

export async function createExtractionEngine(options?: ModelOptions): Promise<ExtractionEngine> {
  // Imported on demand, so that the API process never loads ONNX Runtime.
  const { loadModels } = await import("./inference/onnxModels.ts")
  return createEngineWithModels(await loadModels(options))
}

/** Joins the tables of the images of one batch, given in upload order. */
export function mergeExtractions(mode: ExtractionMode, results: ExtractedTable[]): ExtractedTable {
  return mode === "orders" ? mergeOrders(results) : mergeFreeTables(results)
}
