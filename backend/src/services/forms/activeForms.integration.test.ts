import { subMinutes } from "date-fns"
import { describe, expect, it } from "vitest"
import { expectError } from "../../../test/expectError.ts"
import { FORM_BODY, publishForm, submitAnswers } from "../../../test/formRequests.ts"
import { runInParallel } from "../../../test/runInParallel.ts"
import { setUpTestServer } from "../../../test/testServer.ts"
import { forms } from "../../db/schema/forms.ts"
import { users } from "../../db/schema/users.ts"
import { expirePlans } from "../plans/planGrants.ts"

const server = setUpTestServer()

it.each([
  ["demo", 1],
  ["pro", 10],
  ["max", 20],
] as const)("publishes on %s %i of 20 parallel forms", async (plan, expectedCount) => {
  const { api } = await server.createSeller({ plan })
  const responses = await runInParallel(20, () => api.post("/forms").send(FORM_BODY))
  expect(responses.filter(({ ok }) => ok)).toHaveLength(expectedCount)
  expect((await api.get("/usage")).body.activeForms.used).toBe(expectedCount)
})

it("activates one of 20 paused forms in parallel on demo", async () => {
  const seller = await server.createSeller()
  const pausedForms = await runInParallel(20, () => publishForm(seller, { status: "paused" }))
  const responses = await Promise.all(
    pausedForms.map(({ id }) => seller.api.patch(`/forms/${id}`).send({ status: "active" })),
  )
  const refusals = responses.filter(({ ok }) => !ok).map(({ body }) => body.error.code)
  expect(refusals).toEqual(Array(19).fill("form_limit_reached"))
})

it("allows another active form after one is paused", async () => {
  const seller = await server.createSeller()
  const { id } = await publishForm(seller)
  expectError(await seller.api.post("/forms").send(FORM_BODY), 403, "form_limit_reached")
  await seller.api.patch(`/forms/${id}`).send({ status: "paused" })
  await seller.api.post("/forms").send(FORM_BODY).expect(201)
})

it("edits an active form at the limit", async () => {
  const seller = await server.createSeller()
  const { id } = await publishForm(seller)
  await seller.api.patch(`/forms/${id}`).send({ title: "Orders", status: "active" }).expect(200)
})

describe("an expired plan", () => {
  async function setUpExpiredPlan() {
    const seller = await server.createSeller({ plan: "pro" })
    const [oldest, newest] = [await publishForm(seller), await publishForm(seller)]
    await server.database.update(users).set({ planExpiresAt: subMinutes(new Date(), 1) })
    return { seller, oldest, newest }
  }

  it("takes submissions only for its oldest form before the scheduled job runs", async () => {
    const { oldest, newest } = await setUpExpiredPlan()
    expect((await submitAnswers(server, oldest)).status).toBe(303)
    expect((await submitAnswers(server, newest)).status).toBe(403)
  })

  it("lists its newer forms as paused before the scheduled job runs", async () => {
    const { seller } = await setUpExpiredPlan()
    expect((await seller.api.get("/forms")).body.forms).toMatchObject([
      { status: "paused" },
      { status: "active" },
    ])
  })

  it("counts only its oldest form as active before the scheduled job runs", async () => {
    const { seller } = await setUpExpiredPlan()
    expect((await seller.api.get("/usage")).body.activeForms).toEqual({ used: 1, limit: 1 })
  })

  it("keeps its newer forms paused when the oldest is deleted", async () => {
    const { seller, oldest } = await setUpExpiredPlan()
    await seller.api.delete(`/forms/${oldest.id}`)
    expect((await seller.api.get("/forms")).body.forms).toMatchObject([{ status: "paused" }])
  })

  it("has its newer forms paused by the scheduled job", async () => {
    await setUpExpiredPlan()
    await expirePlans(server.database)
    expect(await server.database.select().from(forms).orderBy(forms.createdAt)).toMatchObject([
      { status: "active" },
      { status: "paused" },
    ])
  })
})
