import { expect, it, onTestFinished, vi } from "vitest"
import { expectError } from "../test/expectError.ts"
import { ORDER_PHOTO } from "../test/fixtures/index.ts"
import { getScansUsed, uploadAndExtract } from "../test/scanRequests.ts"
import { spawnServerProcess } from "../test/serverProcess.ts"
import { setUpTestServer } from "../test/testServer.ts"
import { scanImages } from "./db/schema/scans.ts"

// Each test starts three processes and runs the real models.
vi.setConfig({ testTimeout: 180_000 })

const server = setUpTestServer()

async function startWorker() {
  const worker = spawnServerProcess(["src/worker.ts"], server.environment)
  onTestFinished(async () => void (await worker.stop("SIGKILL")))
  await worker.waitUntilStarted()
  return worker
}

it("finishes the photo in progress on SIGTERM, then exits with 0", async () => {
  const worker = await startWorker()
  const response = uploadAndExtract(await server.createSeller(), { images: [ORDER_PHOTO] })
  await expect
    .poll(() => server.database.select().from(scanImages))
    .toMatchObject([{ attemptCount: 1 }])

  expect(await worker.stop("SIGTERM")).toBe(0)
  expect((await response).body.rows).not.toHaveLength(0)
})

it("charges nothing for a blank image", async () => {
  await startWorker()
  const seller = await server.createSeller()
  expectError(await uploadAndExtract(seller), 422, "no_text_found")
  expect(await getScansUsed(seller)).toBe(0)
})
