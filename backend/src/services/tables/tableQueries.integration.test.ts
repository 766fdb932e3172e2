import { randomUUID } from "node:crypto"
import { sql } from "drizzle-orm"
import { expect, it } from "vitest"
import { createSavedTable } from "../../../test/tableRequests.ts"
import { setUpTestServer } from "../../../test/testServer.ts"
import { runTransaction } from "../../db/database.ts"
import { tableContents, tables } from "../../db/schema/tables.ts"
import { describeVersion } from "../../domain/tableVersions.ts"

const server = setUpTestServer()
const { database } = server

function countBlockedQueries(): Promise<number> {
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`
  return database.$count(sql`pg_stat_activity`, isBlocked)
}

it("serves a table whose version is replaced before its content is read", async () => {
  const seller = await server.createSeller()
  const { tableId, path, body } = await createSavedTable(seller)
  const nextVersion = describeVersion({ ...body, id: tableId }, randomUUID())

  const { status } = await runTransaction(database, async (transaction) => {
    await transaction.execute(sql`lock table ${tableContents}`)
    const status = seller.api.get(path).then((response) => response.status)
    await expect.poll(countBlockedQueries).toBe(1)
    await transaction.update(tables).set({ versions: [nextVersion] })
    await transaction.update(tableContents).set({ versionId: nextVersion.versionId })
    return { status }
  })

  expect(await status).toBe(200)
})
