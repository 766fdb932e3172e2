import { loadWorkerConfig } from "./config.ts"
import { createStorageDependencies } from "./createDependencies.ts"
import { assertDatabaseMigrated } from "./db/migrate.ts"
import { mergeExtractions } from "./extraction/index.ts"
import { startJobRunner } from "./jobs/jobRunner.ts"
import { runMain } from "./lib/operatorError.ts"
import { waitForShutdownSignal } from "./lib/shutdown.ts"
import { createExtractionPool } from "./subprocess/extractionPool.ts"

await runMain(async () => {
  const config = loadWorkerConfig()
  await assertDatabaseMigrated(config.DATABASE_URL)
  const storage = createStorageDependencies(config)
  const { loadEngine, extractImage } = createExtractionPool({
    logger: storage.logger,
    maxProcessCount: 1,
    threadCount: config.EXTRACTION_THREAD_COUNT,
  })
  await loadEngine()
  const runner = startJobRunner({ ...storage, extractImage, mergeExtractions })
  storage.logger.info("Worker started")

  const signal = await waitForShutdownSignal()
  storage.logger.info({ signal }, "Worker stopping")
  await runner.stop()
  await storage.database.$client.end()
})
