import { randomUUID } from "node:crypto"
import { like } from "drizzle-orm"
import { expect, it } from "vitest"
import { createApiClient } from "../../../test/apiClient.ts"
import { expectError } from "../../../test/expectError.ts"
import { startPartialUpload } from "../../../test/partialUpload.ts"
import { createPopulatedSeller } from "../../../test/populatedSeller.ts"
import { uploadAndExtract } from "../../../test/scanRequests.ts"
import {
  countExtractionJobs,
  listMediaPaths,
  listNonEmptyTables,
} from "../../../test/storageInspection.ts"
import { setUpTestServer } from "../../../test/testServer.ts"
import { setUpTestWorker } from "../../../test/testWorker.ts"
import { rateLimits } from "../../db/schema/rateLimits.ts"

const server = setUpTestServer()
const worker = setUpTestWorker(server)

async function expectNothingStored(): Promise<void> {
  // The counters of the client's IP address belong to no account.
  await server.database.delete(rateLimits).where(like(rateLimits.key, "%_ip:%"))
  expect(await listNonEmptyTables(server)).toEqual([])
  expect(await countExtractionJobs(server)).toBe(0)
  expect(listMediaPaths(server)).toEqual([])
}

it("leaves nothing in the database or the media directory", async () => {
  const { api, user } = await createPopulatedSeller(server)
  await server.api.post("/auth/code/request").send({ email: user.email }).expect(204)
  await api.delete("/account").expect(204)
  await expectNothingStored()
})

it("leaves nothing of a scan that is running", async () => {
  const seller = await server.createSeller()
  worker.pauseEngine()
  worker.start()
  const response = uploadAndExtract(seller, { imageCount: 5 })
  await expect.poll(() => worker.extractImage).toHaveBeenCalled()

  await seller.api.delete("/account").expect(204)

  expectError(await response, 404, "not_found")
  await worker.stop()
  await expectNothingStored()
})

it("leaves nothing of an upload that is in flight", async () => {
  const { api, token } = await server.createSeller()
  const upload = await startPartialUpload(server.getUrl(), token, randomUUID())
  await expect.poll(() => server.database.$count(rateLimits)).toBe(1)

  await api.delete("/account").expect(204)

  expect(await upload.finish()).toBe(401)
  await expectNothingStored()
})

it("ends the sessions of other devices", async () => {
  const credentials = { email: "ana@tienda.cl", password: "a password" }
  const { api } = await server.createSeller(credentials)
  const { body } = await server.api.post("/auth/login").send(credentials)
  await api.delete("/account")
  expectError(await createApiClient(server.getUrl(), body.token).get("/usage"), 401, "unauthorized")
})

it("keeps the data of other accounts", async () => {
  const { api, resourceIds } = await createPopulatedSeller(server)
  const { body: usage } = await api.get("/usage")

  await (await createPopulatedSeller(server)).api.delete("/account").expect(204)

  expect((await api.get("/usage")).body).toEqual(usage)
  expect((await api.get(`/scans/${resourceIds.scans}/images/0`)).status).toBe(200)
})
