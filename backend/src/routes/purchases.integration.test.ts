import { addDays } from "date-fns"
import { expect, it } from "vitest"
import { expectError } from "../../test/expectError.ts"
import { createPurchase } from "../../test/factories.ts"
import { runInParallel } from "../../test/runInParallel.ts"
import { getScansUsed } from "../../test/scanRequests.ts"
import { setUpTestServer, type Seller } from "../../test/testServer.ts"
import { purchases } from "../db/schema/purchases.ts"
import { PRODUCT_IDS } from "../domain/plans.ts"
import type { VerifiedPurchase } from "../services/plans/receiptVerifier.ts"

const server = setUpTestServer()
const { verifyReceipt } = server.dependencies.receiptVerifier
const [yesterday, nextMonth, inTwoMonths] = [-1, 30, 60].map((dayCount) =>
  addDays(new Date(), dayCount),
)

const sendReceipt = ({ api }: Seller, receipt = "store-receipt") =>
  api.post("/purchases").send({ receipt })

function sendVerifiedReceipt(seller: Seller, overrides?: Partial<VerifiedPurchase>) {
  verifyReceipt.mockResolvedValue(
    createPurchase({ transactionId: "t-1", expiresAt: nextMonth, ...overrides }),
  )
  return sendReceipt(seller)
}

it("sets the plan and expiry that the verifier reports", async () => {
  const seller = await server.createSeller({ scansUsed: 30 })
  const { body } = await sendVerifiedReceipt(seller).expect(200)
  expect(body).toMatchObject({ plan: "pro", planExpiresAt: nextMonth.toISOString() })
  expect((await seller.api.get("/usage")).body.scans).toEqual({ used: 0, limit: 300 })
})

it("refuses a development receipt with the production verifier", async () => {
  const seller = await server.createSeller()
  expectError(await sendReceipt(seller, `dev:${PRODUCT_IDS.max}:t-1`), 422, "invalid_receipt")
  expect((await seller.api.get("/account")).body.plan).toBe("demo")
})

it.each([
  ["an unknown product", { productId: "other.app.gold" }, "invalid_receipt"],
  ["an expired subscription", { expiresAt: yesterday }, "expired_receipt"],
] as const)("refuses the receipt of %s", async (_description, overrides, code) => {
  expectError(await sendVerifiedReceipt(await server.createSeller(), overrides), 422, code)
})

it("asks for a retry when the store is unreachable", async () => {
  verifyReceipt.mockRejectedValue(new Error("Store timeout"))
  expectError(await sendReceipt(await server.createSeller()), 503, "service_unavailable")
})

it("records a repeated transaction once", async () => {
  const seller = await server.createSeller()
  await runInParallel(5, () => sendVerifiedReceipt(seller).expect(200))
  expect(await server.database.$count(purchases)).toBe(1)
})

it("binds a transaction to one of several competing accounts", async () => {
  const sellers = await runInParallel(3, () => server.createSeller())
  const responses = await Promise.all(sellers.map((seller) => sendVerifiedReceipt(seller)))
  const refusals = responses.filter(({ ok }) => !ok).map(({ body }) => body.error.code)
  expect(refusals).toEqual(Array(2).fill("purchase_belongs_to_another_account"))
})

it("extends the plan on renewal, and ignores the older receipt afterwards", async () => {
  const seller = await server.createSeller()
  await sendVerifiedReceipt(seller)
  await sendVerifiedReceipt(seller, { expiresAt: inTwoMonths })
  expect((await sendVerifiedReceipt(seller)).body.planExpiresAt).toBe(inTwoMonths.toISOString())
})

it("keeps this month's scan count when a receipt is restored", async () => {
  const seller = await server.createSeller({ plan: "pro", scansUsed: 120 })
  await sendVerifiedReceipt(seller, { expiresAt: inTwoMonths }).expect(200)
  expect(await getScansUsed(seller)).toBe(120)
})

it("resets the scans on the day of a resubscription, not of the lapsed subscription", async () => {
  const seller = await server.createSeller()
  const lapsedPurchase = createPurchase({
    transactionId: "t-1",
    purchasedAt: new Date("2024-01-05T12:00:00Z"),
    expiresAt: new Date("2024-02-05T12:00:00Z"),
  })
  await server.database.insert(purchases).values({ ...lapsedPurchase, userId: seller.user.id })

  await sendVerifiedReceipt(seller, { purchasedAt: new Date("2024-06-20T12:00:00Z") })

  expect((await seller.api.get("/usage")).body.scansResetAt).toContain("-20T12:00")
})

it("upgrades pro to max within the same subscription", async () => {
  const seller = await server.createSeller()
  await sendVerifiedReceipt(seller)
  expect((await sendVerifiedReceipt(seller, { productId: PRODUCT_IDS.max })).body.plan).toBe("max")
})

it("keeps max when a pro receipt is restored", async () => {
  const seller = await server.createSeller({ plan: "max" })
  expect((await sendVerifiedReceipt(seller, { expiresAt: inTwoMonths })).body.plan).toBe("max")
})
