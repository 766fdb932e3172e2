import type { ApiConfig, WorkerConfig } from "./config.ts"
import { createDatabase } from "./db/database.ts"
import type { AppDependencies, StorageDependencies } from "./dependencies.ts"
import { createSmtpMailer } from "./email/smtpMailer.ts"
import { createLogger } from "./lib/logger.ts"
import { rejectingReceiptVerifier } from "./services/plans/receiptVerifier.ts"
import { createMediaStore } from "./services/scans/mediaStore.ts"
import { ScanWatcher } from "./services/scans/scanWatcher.ts"
import { createExtractionPool } from "./subprocess/extractionPool.ts"

/** More than one, so that a slow HEIC upload does not delay every other. */
const MAX_DECODING_PROCESS_COUNT = 2

export function createStorageDependencies(config: WorkerConfig): StorageDependencies {
  const logger = createLogger(config.LOG_LEVEL)
  return {
    logger,
    database: createDatabase(config.DATABASE_URL, logger),
    mediaStore: createMediaStore(config.MEDIA_DIRECTORY),
  }
}

export function createAppDependencies(config: ApiConfig): AppDependencies {
  const storage = createStorageDependencies(config)
  const { sanitizeImage, extractOrdersFromText } = createExtractionPool({
    logger: storage.logger,
    maxProcessCount: MAX_DECODING_PROCESS_COUNT,
  })
  return {
    ...storage,
    config,
    mailer: createSmtpMailer(config),
    receiptVerifier: rejectingReceiptVerifier,
    scanWatcher: new ScanWatcher(storage.database),
    sanitizeImage,
    extractOrdersFromText,
  }
}
