import { randomUUID } from "node:crypto"
import supertest from "supertest"
import { describe, expect, it, onTestFinished } from "vitest"
import { createApiClient } from "../test/apiClient.ts"
import { expectError } from "../test/expectError.ts"
import { startPartialUpload } from "../test/partialUpload.ts"
import { getScanStatus, getScansUsed, requestExtraction, uploadScan } from "../test/scanRequests.ts"
import { spawnServerProcess } from "../test/serverProcess.ts"
import { startSmtpServer } from "../test/smtpServer.ts"
import { startDatabaseProxy } from "../test/databaseProxy.ts"
import { createTestDatabase, dropTestDatabase, getTestDatabaseUrl } from "../test/testDatabase.ts"
import { setUpTestServer } from "../test/testServer.ts"
import { setUpTestWorker } from "../test/testWorker.ts"

const server = setUpTestServer()
const worker = setUpTestWorker(server)
const email = "ana@tienda.cl"

function spawnApi(overrides?: NodeJS.ProcessEnv) {
  const apiProcess = spawnServerProcess(["src/index.ts"], { ...server.environment, ...overrides })
  onTestFinished(async () => void (await apiProcess.stop("SIGKILL")))
  return apiProcess
}

async function startApi(overrides?: NodeJS.ProcessEnv) {
  const apiProcess = spawnApi(overrides)
  const { port } = await apiProcess.waitUntilStarted()
  return { ...apiProcess, url: `http://127.0.0.1:${port}` }
}

describe("start", () => {
  it("explains an unreachable database in one line", async () => {
    const proxy = await startDatabaseProxy(server.environment.DATABASE_URL)
    proxy.goOffline()
    const { exitCode, outputLines } = spawnApi({ DATABASE_URL: proxy.url })
    expect(await exitCode).toBe(1)
    expect(outputLines).toEqual([
      expect.stringMatching(/^Cannot connect to PostgreSQL.*DATABASE_URL/),
    ])
  })

  it("refuses a database with pending migrations", async () => {
    const emptyDatabaseUrl = getTestDatabaseUrl(`empty_${process.pid}`)
    await createTestDatabase(emptyDatabaseUrl)
    onTestFinished(() => dropTestDatabase(emptyDatabaseUrl))
    const { exitCode, outputLines } = spawnApi({ DATABASE_URL: emptyDatabaseUrl })
    expect(await exitCode).toBe(1)
    expect(outputLines).toEqual([expect.stringContaining("npm run migrate")])
  })
})

describe("SMTP", () => {
  it("signs in with a mailed code, and logs neither address, code nor token", async () => {
    const smtp = await startSmtpServer()
    onTestFinished(smtp.close)
    const api = await startApi({ SMTP_URL: smtp.url })

    await supertest(api.url).post("/auth/code/request").send({ email, language: "en" }).expect(204)
    const code = smtp.getLatestCode()
    const { body } = await supertest(api.url)
      .post("/auth/code/verify")
      .send({ email, code })
      .expect(200)
    await createApiClient(api.url, body.token).get("/account").expect(200)
    await api.stop()

    const log = api.outputLines.join("\n")
    expect(log).toContain("/auth/code/verify")
    expect(log).not.toMatch(new RegExp(`${email}|\\b${code}\\b|${body.token}`))
  })

  it("reports a mail server that is down, and recovers with it", async () => {
    let outage: Error | undefined = new Error("Service not available")
    const smtp = await startSmtpServer({ onConnect: (_session, reply) => reply(outage) })
    onTestFinished(smtp.close)
    const { url } = await startApi({ SMTP_URL: smtp.url })
    const requestCode = () => supertest(url).post("/auth/code/request").send({ email })

    expectError(await requestCode(), 503, "email_unavailable")
    outage = undefined
    expect((await requestCode()).status).toBe(204)
  })
})

describe("SIGTERM", () => {
  it("finishes an upload in flight, then exits with 0", async () => {
    const seller = await server.createSeller()
    const api = await startApi()
    const scanId = randomUUID()
    const upload = await startPartialUpload(api.url, seller.token, scanId)

    const exitCode = api.stop("SIGTERM")
    await expect.poll(() => api.outputLines.join()).toContain("API stopping")

    expect(await upload.finish()).toBe(201)
    expect(await exitCode).toBe(0)
    expect(await getScanStatus(seller, scanId)).toBe("uploading")
  })

  it("hands a waiting extraction over to another API process", async () => {
    const seller = await server.createSeller()
    const api = await startApi()
    const scanId = await uploadScan(seller)
    const response = requestExtraction({ api: createApiClient(api.url, seller.token) }, scanId)
    await expect.poll(() => getScanStatus(seller, scanId)).toBe("extracting")

    expect(await api.stop("SIGTERM")).toBe(0)
    expectError(await response, 504, "extraction_timeout")

    worker.start()
    expect((await requestExtraction(seller, scanId)).status).toBe(200)
    expect(await getScansUsed(seller)).toBe(1)
  })
})
