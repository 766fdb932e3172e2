import { randomUUID } from "node:crypto"
import { describe, expect, it } from "vitest"
import { expectError } from "../../test/expectError.ts"
import { runInParallel } from "../../test/runInParallel.ts"
import {
  createSavedTable,
  createSaveTableBody,
  createTableRows,
  getVersionContents,
  putTable,
} from "../../test/tableRequests.ts"
import { setUpTestServer, type Seller } from "../../test/testServer.ts"
import { users } from "../db/schema/users.ts"
import { MAX_CELL_LENGTH, MAX_TABLE_COLUMNS, MAX_TABLE_ROWS } from "../domain/limits.ts"

const server = setUpTestServer()

const saveTables = (seller: Seller, count: number) =>
  runInParallel(count, () => createSavedTable(seller))

function createColumns(count: number) {
  return Array.from({ length: count }, (_, order) => ({
    id: `c${order}`,
    name: "",
    kind: "text" as const,
    order,
  }))
}

function createRowsOfLength(rowCount: number, cellLength: number) {
  return createTableRows(rowCount).map((row) => ({
    ...row,
    cells: { name: "x".repeat(cellLength) },
  }))
}

describe("the plan's limit", () => {
  it("admits exactly one of 20 parallel tables when one is left", async () => {
    const seller = await server.createSeller()
    await saveTables(seller, 19)
    const responses = await runInParallel(20, () => putTable(seller, randomUUID()))
    const refusals = responses.filter(({ status }) => status !== 200)
    expect(refusals).toHaveLength(19)
    refusals.forEach((response) => expectError(response, 403, "table_limit_reached"))
    expect((await seller.api.get("/usage")).body.savedTables).toEqual({ used: 20, limit: 20 })
  })

  it("has room again after a deletion", async () => {
    const seller = await server.createSeller()
    const [{ path }] = await saveTables(seller, 20)
    expect((await seller.api.get("/tables")).body.canAddTable).toBe(false)
    await seller.api.delete(path)
    expect((await seller.api.get("/tables")).body.canAddTable).toBe(true)
    await putTable(seller, randomUUID()).expect(200)
  })

  it("leaves existing tables editable after a downgrade", async () => {
    const seller = await server.createSeller({ plan: "pro" })
    const [{ tableId, versionId }] = await saveTables(seller, 21)
    await server.database.update(users).set({ planExpiresAt: new Date(0) })
    await putTable(seller, tableId, { replacedVersionIds: [versionId] }).expect(200)
    expectError(await putTable(seller, randomUUID()), 403, "table_limit_reached")
  })
})

describe("the size limits", () => {
  it.each([
    ["rows", (extra: number) => ({ rows: createTableRows(MAX_TABLE_ROWS + extra) })],
    ["columns", (extra: number) => ({ columns: createColumns(MAX_TABLE_COLUMNS + extra) })],
    [
      "characters in a cell",
      (extra: number) => ({ rows: createRowsOfLength(1, MAX_CELL_LENGTH + extra) }),
    ],
  ])("admit the maximum of %s and refuse one more", async (_name, createOverrides) => {
    const seller = await server.createSeller()
    await putTable(seller, randomUUID(), createOverrides(0)).expect(200)
    expectError(await putTable(seller, randomUUID(), createOverrides(1)), 400, "invalid_request")
  })

  it("end a download with the version that passes 10 MB", async () => {
    const seller = await server.createSeller()
    const rows = createRowsOfLength(3000, MAX_CELL_LENGTH)
    const savedTables = await runInParallel(3, () => createSavedTable(seller, { rows }))
    const versionIds = savedTables.map(({ versionId }) => versionId)
    expect((await getVersionContents(seller, versionIds)).length).toBe(2)
  })

  it("refuse a table above 10 MB", async () => {
    const rows = createRowsOfLength(6000, MAX_CELL_LENGTH)
    expectError(
      await putTable(await server.createSeller(), randomUUID(), { rows }),
      413,
      "payload_too_large",
    )
  })
})

it("refuses rows that share an id", async () => {
  const rows = [...createTableRows(1), ...createTableRows(1)]
  expectError(
    await putTable(await server.createSeller(), randomUUID(), { rows }),
    400,
    "invalid_request",
  )
})

it("reports only the first of many malformed rows", async () => {
  const { api } = await server.createSeller()
  const rows = [...createTableRows(2), ...Array<unknown>(1000).fill({ lowConfidence: [0, 0] })]
  const { body } = await api.put(`/tables/${randomUUID()}`).send({ ...createSaveTableBody(), rows })
  expect(body.error.details.issues).toMatchObject([{ path: "rows.2" }])
})
