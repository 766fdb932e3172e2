import { randomUUID } from "node:crypto"
import { mkdir } from "node:fs/promises"
import { join } from "node:path"
import { subDays } from "date-fns"
import { beforeEach, describe, expect, it } from "vitest"
import { BLANK_IMAGE, uploadScan } from "../../../test/scanRequests.ts"
import { listMediaPaths } from "../../../test/storageInspection.ts"
import { setUpTestServer, type Seller } from "../../../test/testServer.ts"
import { setUpTestWorker } from "../../../test/testWorker.ts"
import { scans } from "../../db/schema/scans.ts"
import { tasks } from "../../jobs/tasks.ts"
import { withLockedUser } from "../plans/lockedUser.ts"
import { linkTableScans, releaseTableScans } from "./tableScans.ts"

const server = setUpTestServer()
const worker = setUpTestWorker(server)
let seller: Seller
let scanId: string

beforeEach(async () => {
  seller = await server.createSeller()
  scanId = await uploadScan(seller)
})

const linkTable = (tableId: string, userId = seller.user.id) =>
  withLockedUser(server.database, userId, (transaction) =>
    linkTableScans(transaction, userId, tableId, [scanId]),
  )
const releaseTable = (tableId: string, userId = seller.user.id) =>
  withLockedUser(server.database, userId, (transaction) =>
    releaseTableScans(transaction, userId, tableId),
  )

async function expectScanKept(): Promise<void> {
  expect((await seller.api.get(`/scans/${scanId}/images/0`)).status).toBe(200)
}

async function expectScanRemoved(): Promise<void> {
  expect((await seller.api.get(`/scans/${scanId}`)).status).toBe(404)
  worker.start()
  await expect.poll(() => listMediaPaths(server)).toEqual([seller.user.id])
}

describe("a scan that tables reference", () => {
  it("is removed with the last of them", async () => {
    await linkTable("first")
    await linkTable("second")
    await releaseTable("first")
    await expectScanKept()
    await releaseTable("second")
    await expectScanRemoved()
  })

  it("is unaffected by another account's table", async () => {
    const { user: otherUser } = await server.createSeller()
    await linkTable("table")
    await linkTable("table", otherUser.id)
    await releaseTable("table", otherUser.id)
    await expectScanKept()
  })
})

describe("retention", () => {
  async function runCleanupAfterDays(dayCount: number): Promise<void> {
    await server.database.update(scans).set({ createdAt: subDays(new Date(), dayCount) })
    await tasks.delete_expired_records(worker.dependencies)
  }

  it("keeps an unsaved scan for 30 days", async () => {
    await runCleanupAfterDays(29)
    await expectScanKept()
    await runCleanupAfterDays(31)
    await expectScanRemoved()
  })

  it("keeps a saved scan indefinitely", async () => {
    await linkTable("table")
    await runCleanupAfterDays(400)
    await expectScanKept()
  })
})

describe("the orphan cleanup", () => {
  it("removes the images of scans and accounts that do not exist", async () => {
    const expectedPaths = listMediaPaths(server)
    for (const userId of [seller.user.id, randomUUID()]) {
      await server.dependencies.mediaStore.writeImages({ userId, scanId: randomUUID() }, [
        BLANK_IMAGE,
      ])
    }
    await tasks.prune_media(worker.dependencies)
    expect(listMediaPaths(server)).toEqual(expectedPaths)
  })

  it("leaves entries that the server did not create", async () => {
    await mkdir(join(server.environment.MEDIA_DIRECTORY, "lost+found"))
    await tasks.prune_media(worker.dependencies)
    expect(listMediaPaths(server)).toContain("lost+found")
  })
})
