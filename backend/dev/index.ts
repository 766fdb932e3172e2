import { fork } from "node:child_process"
import { once } from "node:events"
import cors from "cors"
import express from "express"
import { createApp } from "../src/app.ts"
import { loadApiConfig } from "../src/config.ts"
import { createAppDependencies } from "../src/createDependencies.ts"
import { migrateDatabase } from "../src/db/migrate.ts"
import { OperatorError, runMain } from "../src/lib/operatorError.ts"
import { waitForShutdownSignal } from "../src/lib/shutdown.ts"
import { serveApi } from "../src/serveApi.ts"
import { createDatabaseIfMissing } from "./createDatabaseIfMissing.ts"
import { createDevEnvironment } from "./devEnvironment.ts"
import { createDevRouter } from "./devRouter.ts"
import { fakeReceiptVerifier } from "./fakeReceiptVerifier.ts"
import { createRecordingMailer } from "./recordingMailer.ts"
import { seedTestLogins } from "./testLogins.ts"

await runMain(async () => {
  const environment = createDevEnvironment()
  const config = loadApiConfig(environment)
  await createDatabaseIfMissing(config.DATABASE_URL)
  await migrateDatabase(config.DATABASE_URL)

  const mailer = createRecordingMailer()
  const dependencies = {
    ...createAppDependencies(config),
    mailer,
    receiptVerifier: fakeReceiptVerifier,
  }
  await seedTestLogins(dependencies)

  // Only the browser preview, which Expo serves from another port, needs CORS.
  const app = express().use(
    cors({ maxAge: 3600 }),
    createDevRouter(dependencies, mailer),
    createApp(dependencies),
  )
  const api = await serveApi(app, dependencies)
  const worker = fork(new URL("../src/worker.ts", import.meta.url), { env: environment })
  const workerExit = once(worker, "exit").then(() => undefined)
  process.on("exit", () => worker.kill())
  console.log(`API ready at ${config.PUBLIC_URL}`)

  const signal = await Promise.race([waitForShutdownSignal(), workerExit])
  if (!signal) throw new OperatorError(`The worker exited with code ${worker.exitCode}.`)
  worker.kill()
  await Promise.all([api.stop(), workerExit])
})
