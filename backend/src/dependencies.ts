import type { Logger } from "pino"
import type { ApiConfig } from "./config.ts"
import type { Database } from "./db/database.ts"
import type { Mailer } from "./email/mailer.ts"
import type { ExtractedTable, ExtractionMode, SanitizedImage } from "./extraction/index.ts"
import type { ReceiptVerifier } from "./services/plans/receiptVerifier.ts"
import type { MediaStore } from "./services/scans/mediaStore.ts"
import type { ScanWatcher } from "./services/scans/scanWatcher.ts"

/** What the API and the worker have in common. */
export interface StorageDependencies {
  database: Database
  mediaStore: MediaStore
  logger: Logger
}

export interface AppDependencies extends StorageDependencies {
  config: ApiConfig
  mailer: Mailer
  receiptVerifier: ReceiptVerifier
  scanWatcher: ScanWatcher
  sanitizeImage: (image: Buffer) => Promise<SanitizedImage>
  extractOrdersFromText: (text: string) => Promise<ExtractedTable>
}

export interface WorkerDependencies extends StorageDependencies {
  /** The reply is validated against `extractedTableSchema`. */
  extractImage: (image: Buffer, mode: ExtractionMode, imageIndex: number) => Promise<unknown>
  mergeExtractions: (mode: ExtractionMode, extractions: ExtractedTable[]) => ExtractedTable
}
