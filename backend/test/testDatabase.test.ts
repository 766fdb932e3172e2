import { afterEach, expect, it, vi } from "vitest"
import { dropTestDatabase, getTestDatabaseUrl } from "./testDatabase.ts"

afterEach(() => vi.unstubAllEnvs())

it("refuses to drop a database that is not a test one", async () => {
  await expect(dropTestDatabase("postgres://db.invalid/anotao")).rejects.toThrow(
    'Refusing to wipe database "anotao"',
  )
})

it("names DATABASE_URL when it is not set", () => {
  vi.stubEnv("DATABASE_URL", undefined)
  expect(() => getTestDatabaseUrl("label")).toThrow("DATABASE_URL is not set")
})
