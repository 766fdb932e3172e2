import { subDays } from "date-fns"
import { beforeEach, expect, it } from "vitest"
import { expectError } from "../../../test/expectError.ts"
import { runInParallel } from "../../../test/runInParallel.ts"
import {
  getScansUsed,
  requestExtraction,
  requestUpload,
  uploadAndExtract,
  uploadScan,
} from "../../../test/scanRequests.ts"
import { setUpTestServer } from "../../../test/testServer.ts"
import { setUpTestWorker } from "../../../test/testWorker.ts"
import { users } from "../../db/schema/users.ts"
import { getBillingPeriod } from "./billingPeriod.ts"

const server = setUpTestServer()
const worker = setUpTestWorker(server)
const yesterday = subDays(new Date(), 1)

beforeEach(() => worker.start())

it.each([
  ["demo", 30, 1, 20],
  ["pro", 300, 10, 500],
  ["max", null, null, null],
] as const)("reports the limits of %s", async (plan, scans, activeForms, savedTables) => {
  const { api } = await server.createSeller({ plan, scansUsed: 3 })
  expect((await api.get("/usage")).body).toMatchObject({
    plan,
    scans: { used: 3, limit: scans },
    activeForms: { used: 0, limit: activeForms },
    savedTables: { used: 0, limit: savedTables },
  })
})

it.each([
  ["demo", 30],
  ["pro", 300],
] as const)(
  "delivers and charges one of 20 parallel extractions with one %s scan left",
  async (plan, limit) => {
    worker.start()
    const seller = await server.createSeller({ plan, scansUsed: limit - 1 })
    const scanIds = await runInParallel(20, () => uploadScan(seller))

    const responses = await Promise.all(scanIds.map((scanId) => requestExtraction(seller, scanId)))

    const refusals = responses.filter(({ ok }) => !ok).map(({ body }) => body.error.code)
    expect(refusals).toEqual(Array(19).fill("scan_limit_reached"))
    expect(await getScansUsed(seller)).toBe(limit)
  },
)

it("counts every parallel extraction on max, which has no limit", async () => {
  worker.start()
  const seller = await server.createSeller({ plan: "max", scansUsed: 1_000 })
  await runInParallel(10, () => uploadAndExtract(seller, { imageCount: 2 }))
  expect(await getScansUsed(seller)).toBe(1_020)
})

it("starts the monthly count again in a new period", async () => {
  const seller = await server.createSeller({ plan: "pro", scansUsed: 300 })
  expectError(await requestUpload(seller), 403, "scan_limit_reached")
  const startedAt = subDays(new Date(), 35)
  await server.database
    .update(users)
    .set({ planStartedAt: startedAt, monthlyPeriodStart: startedAt })

  await uploadAndExtract(seller)

  expect((await seller.api.get("/usage")).body).toMatchObject({
    scans: { used: 1 },
    scansResetAt: getBillingPeriod(startedAt, new Date()).end.toISOString(),
  })
})

it("never resets the demo count", async () => {
  const { api } = await server.createSeller({ scansUsed: 30, createdAt: subDays(new Date(), 400) })
  expect((await api.get("/usage")).body).toMatchObject({ scans: { used: 30 }, scansResetAt: null })
})

it("returns to the demo count, untouched by paid scans, as soon as the plan expires", async () => {
  const seller = await server.createSeller({ plan: "pro", demoScansUsed: 12 })
  await uploadAndExtract(seller)
  await server.database.update(users).set({ planExpiresAt: yesterday })
  expect((await seller.api.get("/usage")).body).toMatchObject({
    plan: "demo",
    planExpiresAt: null,
    scans: { used: 12, limit: 30 },
  })
})

it("does not exceed the demo limit when the plan expires mid-scan", async () => {
  const seller = await server.createSeller({ plan: "pro", demoScansUsed: 30 })
  worker.pauseEngine()
  const response = uploadAndExtract(seller)
  await expect.poll(() => worker.extractImage).toHaveBeenCalled()
  await server.database.update(users).set({ planExpiresAt: yesterday })
  worker.resumeEngine()

  expectError(await response, 403, "scan_limit_reached")
  expect(await getScansUsed(seller)).toBe(30)
})
