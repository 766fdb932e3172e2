import { createApp } from "./app.ts"
import { loadApiConfig } from "./config.ts"
import { createAppDependencies } from "./createDependencies.ts"
import { assertDatabaseMigrated } from "./db/migrate.ts"
import { runMain } from "./lib/operatorError.ts"
import { waitForShutdownSignal } from "./lib/shutdown.ts"
import { serveApi } from "./serveApi.ts"

await runMain(async () => {
  const config = loadApiConfig()
  await assertDatabaseMigrated(config.DATABASE_URL)
  const dependencies = createAppDependencies(config)
  const api = await serveApi(createApp(dependencies), dependencies)
  dependencies.logger.info({ port: api.port }, "API started")

  const signal = await waitForShutdownSignal()
  dependencies.logger.info({ signal }, "API stopping")
  await api.stop()
})
