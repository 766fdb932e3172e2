import { randomUUID } from "node:crypto"
import { beforeEach, describe, expect, it } from "vitest"
import { expectError } from "../../test/expectError.ts"
import { runInParallel } from "../../test/runInParallel.ts"
import { uploadScan } from "../../test/scanRequests.ts"
import {
  createSavedTable,
  createTableRows,
  getVersionContents,
  putTable,
} from "../../test/tableRequests.ts"
import { setUpTestServer, type Seller } from "../../test/testServer.ts"
import type { CellDetails, Row } from "../domain/tables.ts"
import type { TableChanges } from "../schemas/tables.schemas.ts"
import { CHANGE_PAGE_SIZE } from "../services/tables/tableQueries.ts"

const server = setUpTestServer()
let seller: Seller

beforeEach(async () => {
  seller = await server.createSeller({ plan: "max" })
})

async function listChanges(cursor = 0, { api } = seller): Promise<TableChanges> {
  return (await api.get("/tables").query({ cursor }).expect(200)).body
}

/** `Required` makes a field added to the shared types fail here until the schema keeps it. */
function createScannedRow(scanId: string): Required<Row> {
  const phone: Required<CellDetails> = {
    flagReason: "unclearDigit",
    alternatives: ["+56910000007"],
    source: { scanId, imageIndex: 0, x: 0.1, y: 0.2, width: 0.3, height: 0.05, rotation: 90 },
  }
  return {
    ...createTableRows(1)[0],
    lowConfidence: ["phone"],
    details: { phone },
    isKeptDuplicate: true,
  }
}

describe("PUT /tables/:id", () => {
  it("stores every field of a table", async () => {
    const { tableId, path, body } = await createSavedTable(seller, {
      rows: [createScannedRow(randomUUID())],
    })
    const expected = { ...body, id: tableId, versionId: undefined, replacedVersionIds: undefined }
    expect((await seller.api.get(path)).body).toEqual(expected)
  })

  it.each(["a\0b", "a\ud83db", "\udc00", "\\u0000 '\"; --"])(
    "stores the text %j verbatim",
    async (text) => {
      const rows = [{ id: text, cells: { [text]: text }, lowConfidence: [text] }]
      const { path } = await createSavedTable(seller, { title: text, rows })
      expect((await seller.api.get(path)).body).toMatchObject({ title: text, rows })
      expect((await listChanges()).tables[0].versions[0].title).toBe(text)
    },
  )

  it("removes the content of a replaced version", async () => {
    const { tableId, path, versionId } = await createSavedTable(seller)
    await putTable(seller, tableId, { title: "Edited", replacedVersionIds: [versionId] })
    expect((await seller.api.get(path)).body.title).toBe("Edited")
    expect(await getVersionContents(seller, [versionId])).toEqual([])
  })

  it("serves the version that lost a conflict", async () => {
    const { tableId, path } = await createSavedTable(seller, { title: "Later" })
    const versionId = randomUUID()
    await putTable(seller, tableId, {
      versionId,
      title: "Earlier",
      updatedAt: "2020-01-01T00:00:00Z",
    })
    expect((await seller.api.get(path)).body.title).toBe("Later")
    expect(await getVersionContents(seller, [versionId])).toMatchObject([
      { table: { title: "Earlier" } },
    ])
  })

  it("stores one version for parallel replays of a save", async () => {
    const [tableId, versionId] = [randomUUID(), randomUUID()]
    await runInParallel(10, () => putTable(seller, tableId, { versionId }).expect(200))
    expect((await listChanges()).tables).toMatchObject([{ versions: [{ versionId }] }])
  })

  it("keeps each of several parallel diverged saves", async () => {
    const { tableId, versionId } = await createSavedTable(seller)
    await runInParallel(5, () => putTable(seller, tableId, { replacedVersionIds: [versionId] }))
    expect((await listChanges()).tables[0].versions).toHaveLength(5)
  })

  it("does not let a clock in the future lock a table", async () => {
    const { tableId, path } = await createSavedTable(seller, { updatedAt: "2999-01-01T00:00:00Z" })
    await putTable(seller, tableId, { title: "Correct clock" })
    expect((await seller.api.get(path)).body.title).toBe("Correct clock")
  })
})

describe("DELETE /tables/:id", () => {
  it("leaves a tombstone that refuses a stale save", async () => {
    const { tableId, path, versionId } = await createSavedTable(seller)
    await seller.api.delete(path).expect(200)
    expectError(
      await putTable(seller, tableId, { replacedVersionIds: [versionId] }),
      410,
      "table_deleted",
    )
    expectError(await seller.api.get(path), 404, "not_found")
  })

  it("accepts a replay", async () => {
    const { tableId, path, versionId } = await createSavedTable(seller)
    const expected = { id: tableId, versions: [] }
    await runInParallel(2, () =>
      seller.api.delete(path).query({ versionIds: versionId }).expect(200, expected),
    )
  })

  it("prevails over the first save when that arrives late", async () => {
    const [tableId, versionId] = [randomUUID(), randomUUID()]
    await seller.api.delete(`/tables/${tableId}`).query({ versionIds: versionId }).expect(200)
    expect((await putTable(seller, tableId, { versionId })).body.versions).toEqual([])
  })

  it("keeps the versions that the request does not name", async () => {
    const { tableId, path, versionId } = await createSavedTable(seller)
    await putTable(seller, tableId, { title: "Unseen" })
    const { body } = await seller.api
      .delete(path)
      .query({ versionIds: `${randomUUID()},${versionId}` })
    expect(body.versions).toMatchObject([{ title: "Unseen" }])
  })

  it("removes a scan with the last table whose cells reference it", async () => {
    const scanId = await uploadScan(seller)
    const first = await createSavedTable(seller, { sourceJobId: scanId })
    const second = await createSavedTable(seller, { rows: [createScannedRow(scanId)] })
    await seller.api.delete(first.path)
    await seller.api.get(`/scans/${scanId}`).expect(200)
    await seller.api.delete(second.path)
    expectError(await seller.api.get(`/scans/${scanId}`), 404, "not_found")
  })
})

describe("GET /tables", () => {
  it("lists only what changed after the cursor, deletions included", async () => {
    const [edited, deleted] = await runInParallel(3, () => createSavedTable(seller))
    const { cursor } = await listChanges()
    await seller.api.delete(deleted.path)
    await putTable(seller, edited.tableId, {
      rows: createTableRows(4),
      replacedVersionIds: [edited.versionId],
    })
    expect((await listChanges(cursor)).tables).toMatchObject([
      { id: deleted.tableId, versions: [] },
      { id: edited.tableId, versions: [{ rowCount: 4 }] },
    ])
  })

  it("pages through every table once", async () => {
    const savedTables = await runInParallel(CHANGE_PAGE_SIZE + 1, () => createSavedTable(seller))
    const first = await listChanges()
    const second = await listChanges(first.cursor)
    expect([first.hasMore, second.hasMore]).toEqual([true, false])
    expect([...first.tables, ...second.tables].map(({ id }) => id).sort()).toEqual(
      savedTables.map(({ tableId }) => tableId).sort(),
    )
  })
})

it("keeps a table from another account that uses its id", async () => {
  const { tableId, path, versionId } = await createSavedTable(seller, { title: "Mine" })
  const other = await server.createSeller()
  expect((await listChanges(0, other)).tables).toEqual([])
  expect(await getVersionContents(other, [versionId])).toEqual([])
  await putTable(other, tableId, { replacedVersionIds: [versionId] })
  await other.api.delete(path)
  expect((await seller.api.get(path)).body.title).toBe("Mine")
})
