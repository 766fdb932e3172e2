import { subMinutes } from "date-fns"
import { describe, expect, it } from "vitest"
import { createPurchase } from "../../../test/factories.ts"
import { publishForm } from "../../../test/formRequests.ts"
import { runInParallel } from "../../../test/runInParallel.ts"
import { spawnServerProcess } from "../../../test/serverProcess.ts"
import { createSavedTable } from "../../../test/tableRequests.ts"
import { setUpTestServer } from "../../../test/testServer.ts"
import { forms } from "../../db/schema/forms.ts"
import { purchases } from "../../db/schema/purchases.ts"
import { users } from "../../db/schema/users.ts"
import { expirePlans } from "./planGrants.ts"

const server = setUpTestServer()
const { database } = server

describe("expirePlans", () => {
  async function expireEveryPlan(): Promise<void> {
    await database.update(users).set({ planExpiresAt: subMinutes(new Date(), 1) })
    await expirePlans(database)
  }

  it("pauses the extra forms, newest first, without a request from the owner", async () => {
    const seller = await server.createSeller({ plan: "pro" })
    for (const title of ["Oldest", "Middle", "Newest"]) await publishForm(seller, { title })

    await expireEveryPlan()

    expect(await database.select().from(forms).orderBy(forms.createdAt)).toMatchObject([
      { title: "Oldest", status: "active" },
      { title: "Middle", status: "paused" },
      { title: "Newest", status: "paused" },
    ])
  })

  it("deletes no table", async () => {
    const seller = await server.createSeller({ plan: "pro" })
    await runInParallel(25, () => createSavedTable(seller))
    await expireEveryPlan()
    expect((await seller.api.get("/usage")).body.savedTables).toEqual({ used: 25, limit: 20 })
  })

  it("falls back to another purchase that is still active", async () => {
    const { api, user } = await server.createSeller({ plan: "max" })
    await database.insert(purchases).values({ ...createPurchase(), userId: user.id })
    await expireEveryPlan()
    expect((await api.get("/account")).body.plan).toBe("pro")
  })

  it("keeps a plan that has not expired", async () => {
    const { api, user } = await server.createSeller({ plan: "pro" })
    await expirePlans(database)
    expect((await api.get("/account")).body).toEqual(user)
  })
})

describe("the set-plan command", () => {
  async function runSetPlan(...commandArguments: string[]) {
    const { exitCode, outputLines } = spawnServerProcess(
      ["src/commands/setPlan.ts", ...commandArguments],
      server.environment,
    )
    return { exitCode: await exitCode, outputLines }
  }

  it("sets a plan until a date", async () => {
    const { api, user } = await server.createSeller()
    await runSetPlan(user.email.toUpperCase(), "pro", "2099-03-31")
    expect((await api.get("/account")).body).toMatchObject({
      plan: "pro",
      planExpiresAt: "2099-03-31T00:00:00.000Z",
    })
  })

  it("sets a plan without expiry", async () => {
    const { api, user } = await server.createSeller({ plan: "pro" })
    await runSetPlan(user.email, "max")
    expect((await api.get("/account")).body).toMatchObject({ plan: "max", planExpiresAt: null })
  })

  it.each([
    [["ana@tienda.cl", "pro"], "No account has the e-mail address ana@tienda.cl"],
    [["ana@tienda.cl", "gold"], "Usage: set-plan"],
    [["ana@tienda.cl", "pro", "2020-01-01"], "must be in the future"],
  ])("explains in one line why it refuses %j", async (commandArguments, explanation) => {
    expect(await runSetPlan(...commandArguments)).toEqual({
      exitCode: 1,
      outputLines: [expect.stringContaining(explanation)],
    })
  })
})
