import { randomUUID } from "node:crypto"
import { rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import supertest from "supertest"
import { afterAll, afterEach, beforeAll, inject, vi } from "vitest"
import { createApp } from "../src/app.ts"
import { loadApiConfig } from "../src/config.ts"
import { createAppDependencies } from "../src/createDependencies.ts"
import type { Mailer } from "../src/email/mailer.ts"
import { serveApi } from "../src/serveApi.ts"
import { rejectingReceiptVerifier } from "../src/services/plans/receiptVerifier.ts"
import { createApiClient } from "./apiClient.ts"
import { createAccount, type AccountOptions } from "./factories.ts"
import { createTestEnvironment } from "./testConfig.ts"
import {
  clearTestDatabase,
  createTestDatabase,
  dropTestDatabase,
  getTestDatabaseUrl,
} from "./testDatabase.ts"

export type TestServer = ReturnType<typeof setUpTestServer>
export type Seller = Awaited<ReturnType<TestServer["createSeller"]>>

/**
 * Serves the app on loopback for one test file, with its own database and media directory, both
 * emptied after each test. Only the mailer and the receipt verifier are mocks.
 */
export function setUpTestServer() {
  const serverId = randomUUID().slice(0, 8)
  const environment = createTestEnvironment(
    getTestDatabaseUrl(serverId),
    join(tmpdir(), `anotao-media-${serverId}`),
  )
  const dependencies = {
    ...createAppDependencies(loadApiConfig(environment)),
    mailer: { sendSignInCode: vi.fn<Mailer["sendSignInCode"]>() },
    receiptVerifier: { verifyReceipt: vi.fn(rejectingReceiptVerifier.verifyReceipt) },
  }
  let api: Awaited<ReturnType<typeof serveApi>>
  const getUrl = () => `http://127.0.0.1:${api.port}`

  beforeAll(async () => {
    await createTestDatabase(environment.DATABASE_URL, inject("templateDatabaseName"))
    api = await serveApi(createApp(dependencies), dependencies)
  })
  afterEach(async () => {
    vi.resetAllMocks()
    await clearTestDatabase(dependencies.database)
    await rm(environment.MEDIA_DIRECTORY, { recursive: true, force: true })
  })
  afterAll(async () => {
    await api.stop()
    await dropTestDatabase(environment.DATABASE_URL)
  })

  return {
    environment,
    dependencies,
    database: dependencies.database,
    getUrl,
    /** A client without a token. */
    get api() {
      return supertest(getUrl())
    },
    /** Creates a signed-in account, whose `api` sends its token. */
    async createSeller(options?: AccountOptions) {
      const session = await createAccount(dependencies, options)
      return { ...session, api: createApiClient(getUrl(), session.token) }
    },
  }
}
