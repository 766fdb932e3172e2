import { readFile } from "node:fs/promises"
import { expect, it } from "vitest"
import { createApiClient } from "../../test/apiClient.ts"
import { runInParallel } from "../../test/runInParallel.ts"
import { setUpTestServer } from "../../test/testServer.ts"
import { assertDatabaseMigrated, migrateDatabase, withConnection } from "./migrate.ts"

const server = setUpTestServer()
const { DATABASE_URL } = server.environment

// The dump of a released database. Later migrations adapt to it; it is never edited.
const releaseDump = await readFile(
  new URL("../../test/fixtures/release1.sql", import.meta.url),
  "utf8",
)
const credentials = { email: "ana@tienda.cl", password: "release one" }
const scanPath = "/scans/11111111-1111-4111-8111-111111111111"
const tablePath = "/tables/22222222-2222-4222-8222-222222222222"
const formPath = "/forms/33333333-3333-4333-8333-333333333333"

const runSql = (text: string) => withConnection(DATABASE_URL, (client) => client.query(text))

it("serves the account, scan, table and form of a first-release database", async () => {
  await runSql(`drop schema public, drizzle cascade; ${releaseDump}`)
  await migrateDatabase(DATABASE_URL)

  const { body: session } = await server.api.post("/auth/login").send(credentials).expect(200)
  const getBody = async (path: string) =>
    (await createApiClient(server.getUrl(), session.token).get(path)).body
  expect((await getBody(scanPath)).result.rows[0]).toContain("Putaendo")
  expect((await getBody(tablePath)).rows).toMatchObject([{ cells: { name: "Ana Rojas 0" } }])
  const [nameField] = (await getBody(formPath)).fields
  expect((await getBody(`${formPath}/submissions`)).submissions).toMatchObject([
    { values: { [nameField.id]: "Ana Rojas" } },
  ])
})

it("migrates an empty database from several connections at once", async () => {
  await runSql("drop schema public, drizzle, graphile_worker cascade; create schema public")
  await runInParallel(3, () => migrateDatabase(DATABASE_URL))
  await expect(assertDatabaseMigrated(DATABASE_URL)).resolves.toBeUndefined()
})
