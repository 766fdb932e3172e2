import assert from "node:assert/strict"
import { execSync } from "node:child_process"
import { cp, mkdtemp, rm, symlink, unlink } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join, resolve } from "node:path"
import supertest from "supertest"
import { PRODUCT_IDS } from "../src/domain/plans.ts"
import { runMain } from "../src/lib/operatorError.ts"
import { createApiClient } from "../test/apiClient.ts"
import { HEIC_TABLE, ORDER_PHOTO } from "../test/fixtures/index.ts"
import { publishForm } from "../test/formRequests.ts"
import { getScansUsed, uploadAndExtract, uploadScan } from "../test/scanRequests.ts"
import { spawnServerProcess } from "../test/serverProcess.ts"
import { startSmtpServer, type SmtpServer } from "../test/smtpServer.ts"
import { createTestEnvironment } from "../test/testConfig.ts"
import { createTestDatabase, dropTestDatabase, getTestDatabaseUrl } from "../test/testDatabase.ts"

/** All that a release needs: neither dev/, test/ nor anything outside backend/. */
const RELEASE_PATHS = [
  ".npmrc",
  "package.json",
  "package-lock.json",
  "tsconfig.json",
  "tsconfig.build.json",
  "scripts/build.ts",
  "src",
  "migrations",
  "models",
]

/** Leaves compiled output and production dependencies in `directory`, and no source. */
async function buildRelease(directory: string): Promise<void> {
  const runNpm = (command: string) =>
    execSync(`npm --prefix "${directory}" ${command}`, { cwd: directory, stdio: "inherit" })
  for (const path of RELEASE_PATHS) await cp(path, join(directory, path), { recursive: true })
  await symlink(resolve("node_modules"), join(directory, "node_modules"), "junction")
  runNpm("run build")
  await unlink(join(directory, "node_modules"))
  await rm(join(directory, "src"), { recursive: true })
  runNpm("ci --omit=dev --prefer-offline --no-audit --no-fund")
}

async function checkApi(baseUrl: string, smtp: SmtpServer): Promise<void> {
  const email = "ana@tienda.cl"
  const anonymousApi = supertest(baseUrl)
  await anonymousApi.get("/health").expect(200)
  await anonymousApi.post("/dev/accounts").expect(404)
  await anonymousApi.post("/auth/code/request").send({ email, language: "en" }).expect(204)
  const session = await anonymousApi
    .post("/auth/code/verify")
    .send({ email, code: smtp.getLatestCode() })
    .expect(200)

  const api = createApiClient(baseUrl, session.body.token)
  assert.equal((await uploadAndExtract({ api }, { images: [ORDER_PHOTO] })).status, 200)
  assert.equal(await getScansUsed({ api }), 1)
  await uploadScan({ api }, { images: [HEIC_TABLE] })
  await api
    .post("/orders/parse")
    .send({ text: "Ana Rojas, +56 9 1234 5678, 2 poleras" })
    .expect(200)
  await anonymousApi.get(`/f/${(await publishForm({ api })).slug}`).expect(200)
  await api
    .post("/purchases")
    .send({ receipt: `dev:${PRODUCT_IDS.max}:1` })
    .expect(422)
}

async function checkRelease(directory: string, databaseUrl: string): Promise<void> {
  const smtp = await startSmtpServer()
  const environment = {
    ...createTestEnvironment(databaseUrl, join(directory, "media")),
    SMTP_URL: smtp.url,
  }
  const spawnEntry = (path: string) => spawnServerProcess([path], environment, directory)

  const migration = spawnEntry("dist/commands/migrate.js")
  assert.equal(await migration.exitCode, 0, migration.outputLines.join("\n"))

  const processes = ["dist/index.js", "dist/worker.js"].map(spawnEntry)
  const stopProcesses = () => Promise.all(processes.map(({ stop }) => stop("SIGTERM")))
  try {
    const [{ port }] = await Promise.all(
      processes.map(({ waitUntilStarted }) => waitUntilStarted()),
    )
    await checkApi(`http://127.0.0.1:${port}`, smtp)
    assert.deepEqual(await stopProcesses(), [0, 0])
  } catch (error) {
    await stopProcesses()
    console.error(processes.flatMap(({ outputLines }) => outputLines).join("\n"))
    throw error
  } finally {
    await smtp.close()
  }
}

await runMain(async () => {
  const databaseUrl = getTestDatabaseUrl("release")
  await createTestDatabase(databaseUrl)
  const directory = await mkdtemp(join(tmpdir(), "anotao-release-"))
  try {
    await buildRelease(directory)
    await checkRelease(directory, databaseUrl)
    console.log("The production build migrates, signs in, scans and stops cleanly.")
  } finally {
    await rm(directory, { recursive: true })
    await dropTestDatabase(databaseUrl)
  }
})
