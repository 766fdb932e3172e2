import { randomUUID } from "node:crypto"
import { mkdir, rm, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { expect, it } from "vitest"
import { scans } from "../../src/db/schema/scans.ts"
import { expectError } from "../expectError.ts"
import { startPartialUpload } from "../partialUpload.ts"
import { getScansUsed, requestExtraction, requestUpload, uploadScan } from "../scanRequests.ts"
import { listMediaPaths } from "../storageInspection.ts"
import { setUpTestServer } from "../testServer.ts"
import { setUpTestWorker } from "../testWorker.ts"

const server = setUpTestServer()
const worker = setUpTestWorker(server)
const { MEDIA_DIRECTORY } = server.environment
const id = randomUUID()

it("refuses an upload while the media directory is unwritable, and accepts its retry", async () => {
  const seller = await server.createSeller()
  // A file in the directory's place blocks writes for root too, unlike permissions.
  await writeFile(MEDIA_DIRECTORY, "")
  expectError(await requestUpload(seller, { id }), 503, "storage_unavailable")
  expect(await server.database.$count(scans)).toBe(0)

  await rm(MEDIA_DIRECTORY)
  await uploadScan(seller, { id })
  expect((await seller.api.get(`/scans/${id}/images/0`)).status).toBe(200)
})

it("removes the first image when the second cannot be written", async () => {
  const seller = await server.createSeller()
  await mkdir(join(MEDIA_DIRECTORY, seller.user.id, id, "1"), { recursive: true })
  expectError(await requestUpload(seller, { id, imageCount: 2 }), 503, "storage_unavailable")
  expect(listMediaPaths(server)).toEqual([seller.user.id])
})

it("fails without charge when the worker cannot read the image", async () => {
  const seller = await server.createSeller()
  await uploadScan(seller, { id })
  await rm(MEDIA_DIRECTORY, { recursive: true })
  worker.start()
  expectError(await requestExtraction(seller, id), 503, "storage_unavailable")
  expect(await getScansUsed(seller)).toBe(0)
})

it("stores nothing of an upload that is cut off, and accepts its retry", async () => {
  const seller = await server.createSeller()
  const upload = await startPartialUpload(server.getUrl(), seller.token, id)
  await upload.abort()

  expectError(await seller.api.get(`/scans/${id}`), 404, "not_found")
  expect(listMediaPaths(server)).toEqual([])
  expect((await requestUpload(seller, { id })).status).toBe(201)
})
