import { sql } from "drizzle-orm"
import { expect, it, onTestFinished } from "vitest"
import { scanImages } from "../../src/db/schema/scans.ts"
import { startExtraction } from "../../src/services/scans/extractionRequests.ts"
import { recoverStalledExtractions } from "../../src/services/scans/heartbeats.ts"
import { getScanStatus, getScansUsed, requestExtraction, uploadScan } from "../scanRequests.ts"
import { spawnServerProcess } from "../serverProcess.ts"
import { countExtractionJobs } from "../storageInspection.ts"
import { setUpTestServer } from "../testServer.ts"
import { setUpTestWorker } from "../testWorker.ts"

const server = setUpTestServer()
const worker = setUpTestWorker(server)
const { database } = server

async function startScanOnBlockedWorker() {
  const seller = await server.createSeller()
  const scanId = await uploadScan(seller)
  await startExtraction(database, { userId: seller.user.id, scanId })
  const blockedWorker = spawnServerProcess(["test/blockedWorker.ts"], server.environment)
  onTestFinished(async () => void (await blockedWorker.stop("SIGKILL")))
  await expect
    .poll(() => database.select().from(scanImages))
    .toMatchObject([{ status: "extracting" }])
  return { seller, scanId, blockedWorker }
}

it("finishes a killed worker's scan on another worker and charges it once", async () => {
  const { seller, scanId, blockedWorker } = await startScanOnBlockedWorker()
  await blockedWorker.stop("SIGKILL")

  await recoverStalledExtractions(database, { timeoutSeconds: 0 })
  worker.start()

  expect((await requestExtraction(seller, scanId)).status).toBe(200)
  expect(await getScansUsed(seller)).toBe(1)
  await expect.poll(() => countExtractionJobs(server)).toBe(0)
})

it("fails without charge an image on which three workers died", async () => {
  const { seller, scanId, blockedWorker } = await startScanOnBlockedWorker()
  await database.update(scanImages).set({ attemptCount: 3 })
  await blockedWorker.stop("SIGKILL")

  await recoverStalledExtractions(database, { timeoutSeconds: 0 })
  worker.start()

  await expect.poll(() => getScanStatus(seller, scanId)).toBe("failed")
  expect(worker.extractImage).not.toHaveBeenCalled()
  expect(await getScansUsed(seller)).toBe(0)
})

it("leaves a job with the worker whose heartbeat is current", async () => {
  await startScanOnBlockedWorker()
  await database.update(scanImages).set({ heartbeatAt: sql`now() + interval '1 minute'` })

  await recoverStalledExtractions(database, { timeoutSeconds: 0 })

  const { rows } = await database.execute(
    sql`select from graphile_worker.jobs where locked_by is not null`,
  )
  expect(rows).toHaveLength(1)
})

it("refreshes the heartbeat during a long extraction", async () => {
  await startScanOnBlockedWorker()
  await database.update(scanImages).set({ heartbeatAt: null })
  await expect
    .poll(() => database.select().from(scanImages))
    .toMatchObject([{ heartbeatAt: expect.any(Date) }])
})
