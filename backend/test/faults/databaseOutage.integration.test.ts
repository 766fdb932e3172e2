import { sql } from "drizzle-orm"
import { afterAll, afterEach, expect, it } from "vitest"
import { createApp } from "../../src/app.ts"
import { loadApiConfig } from "../../src/config.ts"
import { createAppDependencies } from "../../src/createDependencies.ts"
import { runTransaction } from "../../src/db/database.ts"
import { serveApi } from "../../src/serveApi.ts"
import { recoverStalledExtractions } from "../../src/services/scans/heartbeats.ts"
import { createApiClient } from "../apiClient.ts"
import { startDatabaseProxy } from "../databaseProxy.ts"
import { expectError } from "../expectError.ts"
import { getScansUsed, requestExtraction, uploadScan } from "../scanRequests.ts"
import { countExtractionJobs } from "../storageInspection.ts"
import { setUpTestServer } from "../testServer.ts"
import { setUpTestWorker } from "../testWorker.ts"

const server = setUpTestServer()
const worker = setUpTestWorker(server)

const proxy = await startDatabaseProxy(server.environment.DATABASE_URL)
const proxied = createAppDependencies(
  loadApiConfig({ ...server.environment, DATABASE_URL: proxy.url }),
)
const proxiedApi = await serveApi(createApp(proxied), proxied)

afterEach(proxy.goOnline)
afterAll(proxiedApi.stop)

async function createProxiedSeller() {
  const { token } = await server.createSeller()
  return { api: createApiClient(`http://127.0.0.1:${proxiedApi.port}`, token) }
}

it.each(["/health", "/usage"])("answers 503 on %s during an outage, and recovers", async (path) => {
  const { api } = await createProxiedSeller()
  await api.get(path).expect(200)
  proxy.goOffline()
  expectError(await api.get(path), 503, "service_unavailable")
  proxy.goOnline()
  expect((await api.get(path)).status).toBe(200)
})

it("frees the pool slot of a connection that is lost before its transaction begins", async () => {
  const pool = proxied.database.$client
  pool.once("acquire", proxy.goOffline)
  const result = runTransaction(proxied.database, (transaction) =>
    transaction.execute(sql`select 1`),
  )
  await expect(result).rejects.toThrow("begin")
  expect(pool.totalCount - pool.idleCount).toBe(0)
})

it("finishes and charges once a scan whose result could not be stored", async () => {
  const seller = await createProxiedSeller()
  const scanId = await uploadScan(seller)
  worker.pauseEngine()
  worker.start(proxied)
  const interruptedResponse = requestExtraction(seller, scanId)
  await expect.poll(() => worker.extractImage).toHaveBeenCalled()

  proxy.goOffline()
  worker.resumeEngine()
  expectError(await interruptedResponse, 503, "service_unavailable")
  await seller.api.get("/health").expect(503)
  proxy.goOnline()
  await recoverStalledExtractions(server.database, { timeoutSeconds: 0 })

  expect((await requestExtraction(seller, scanId)).status).toBe(200)
  expect(await getScansUsed(seller)).toBe(1)
  await expect.poll(() => countExtractionJobs(server)).toBe(0)
})
