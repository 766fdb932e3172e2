import { describe, expect, it } from "vitest"
import { createApiClient } from "../../test/apiClient.ts"
import { expectError } from "../../test/expectError.ts"
import { runInParallel } from "../../test/runInParallel.ts"
import { setUpTestServer } from "../../test/testServer.ts"

const server = setUpTestServer()
const email = "ana@tienda.cl"
const currentPassword = "current password"
const newPassword = "new password"

const logIn = (password: string) => server.api.post("/auth/login").send({ email, password })

describe("PATCH /account", () => {
  it("stores the language", async () => {
    const { api } = await server.createSeller({ language: "en" })
    await api.patch("/account").send({ language: "es" }).expect(200)
    expect((await api.get("/account")).body.language).toBe("es")
  })

  it("ignores any other field", async () => {
    const { api, user } = await server.createSeller()
    await api.patch("/account").send({ language: "en", plan: "max", email }).expect(200)
    expect((await api.get("/account")).body).toEqual(user)
  })
})

describe("PUT /account/password", () => {
  it("sets a first password", async () => {
    const { api } = await server.createSeller({ email })
    const { body } = await api.put("/account/password").send({ newPassword }).expect(200)
    expect(body.user).toMatchObject({ hasPassword: true, requiresCurrentPassword: true })
    expect((await logIn(newPassword)).status).toBe(200)
  })

  it("replaces the current password", async () => {
    const { api } = await server.createSeller({ email, password: currentPassword })
    await api.put("/account/password").send({ currentPassword, newPassword }).expect(200)
    expectError(await logIn(currentPassword), 401, "wrong_password")
  })

  it("revokes every token and returns a new one", async () => {
    const { api, token } = await server.createSeller({ email, password: currentPassword })
    const otherDeviceToken = (await logIn(currentPassword)).body.token

    const { body } = await api.put("/account/password").send({ currentPassword, newPassword })

    const responses = await Promise.all(
      [token, otherDeviceToken, body.token].map((token) =>
        createApiClient(server.getUrl(), token).get("/account"),
      ),
    )
    expect(responses.map(({ status }) => status)).toEqual([401, 401, 200])
  })

  it("accepts one of two parallel changes, which revokes the other's token", async () => {
    const { api } = await server.createSeller({ password: currentPassword })
    const responses = await runInParallel(2, (index) =>
      api.put("/account/password").send({ currentPassword, newPassword: `password ${index}` }),
    )
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401])
  })

  it.each([undefined, "wrong password"])("refuses currentPassword %j", async (password) => {
    const { api } = await server.createSeller({ password: currentPassword })
    const response = await api
      .put("/account/password")
      .send({ currentPassword: password, newPassword })
    expectError(response, 403, "wrong_current_password")
  })

  it("replaces a forgotten password after a code sign-in", async () => {
    await server.createSeller({ email, password: currentPassword })
    await server.api.post("/auth/code/request").send({ email })
    const [{ code }] = server.dependencies.mailer.sendSignInCode.mock.calls[0]
    const { body: session } = await server.api.post("/auth/code/verify").send({ email, code })
    expect(session.user).toMatchObject({ hasPassword: true, requiresCurrentPassword: false })

    await createApiClient(server.getUrl(), session.token)
      .put("/account/password")
      .send({ newPassword })

    expect((await logIn(newPassword)).status).toBe(200)
  })

  it.each(["short", "x".repeat(73)])("refuses newPassword %j", async (password) => {
    const { api } = await server.createSeller()
    const response = await api.put("/account/password").send({ newPassword: password })
    expectError(response, 400, "invalid_request")
    expect(response.body.error.details.issues).toMatchObject([{ path: "newPassword" }])
  })

  it("distinguishes passwords that differ only after a NUL", async () => {
    const { api } = await server.createSeller({ email })
    await api.put("/account/password").send({ newPassword: "password\0one" }).expect(200)
    expectError(await logIn("password\0two"), 401, "wrong_password")
  })
})
