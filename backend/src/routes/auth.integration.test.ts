import { subSeconds } from "date-fns"
import jwt from "jsonwebtoken"
import { describe, expect, it } from "vitest"
import { createApiClient } from "../../test/apiClient.ts"
import { expectError } from "../../test/expectError.ts"
import { runInParallel } from "../../test/runInParallel.ts"
import { setUpTestServer } from "../../test/testServer.ts"
import { signInCodes } from "../db/schema/signInCodes.ts"

const server = setUpTestServer()
const { sendSignInCode } = server.dependencies.mailer
const email = "ana@tienda.cl"
const password = "contraseña segura"

const logIn = (body = {}) => server.api.post("/auth/login").send({ email, password, ...body })
const requestCode = (body = {}) => server.api.post("/auth/code/request").send({ email, ...body })
const verifyCode = (code: string) => server.api.post("/auth/code/verify").send({ email, code })
const getAccount = (token: string) => createApiClient(server.getUrl(), token).get("/account")
const getWrongCode = (code: string) => (code === "000000" ? "000001" : "000000")

async function receiveCode(body = {}): Promise<string> {
  await requestCode(body).expect(204)
  return sendSignInCode.mock.lastCall![0].code
}

describe("password sign-in", () => {
  it("returns a token that authenticates the user", async () => {
    const { user } = await server.createSeller({ email, password })
    const { body } = await logIn().expect(200)
    expect((await getAccount(body.token)).body).toEqual(user)
  })

  it("ignores the case and surrounding spaces of the address", async () => {
    await server.createSeller({ email, password })
    expect((await logIn({ email: " Ana@Tienda.CL " })).status).toBe(200)
  })

  it("accepts a password whose ñ is typed as two code points", async () => {
    await server.createSeller({ email, password })
    expect((await logIn({ password: password.normalize("NFD") })).status).toBe(200)
  })

  it("answers alike for a wrong password, no password and no account", async () => {
    await server.createSeller({ email, password })
    await server.createSeller({ email: "code-only@tienda.cl" })
    const wrongPassword = await logIn({ password: "something else" })
    expectError(wrongPassword, 401, "wrong_password")
    expect((await logIn({ email: "code-only@tienda.cl" })).body).toEqual(wrongPassword.body)
    expect((await logIn({ email: "nobody@tienda.cl" })).body).toEqual(wrongPassword.body)
  })

  it("throttles an address after ten failures", async () => {
    await server.createSeller({ email, password })
    await runInParallel(10, () => logIn({ password: "guess" }).expect(401))
    const response = await logIn()
    expectError(response, 429, "too_many_requests")
    expect(Number(response.get("Retry-After"))).toBe(response.body.error.details.retryAfterSeconds)
  })

  it("does not count successful sign-ins as failures", async () => {
    await server.createSeller({ email, password })
    await runInParallel(10, () => logIn().expect(200))
    expect((await logIn()).status).toBe(200)
  })
})

describe("code sign-in", () => {
  it("creates a demo account in the requested language on the first verified code", async () => {
    const { body } = await verifyCode(await receiveCode({ language: "en" })).expect(200)
    expect(body.user).toMatchObject({ email, plan: "demo", language: "en", hasPassword: false })
  })

  it("signs in to an existing account", async () => {
    const { user } = await server.createSeller({ email })
    expect((await verifyCode(await receiveCode())).body.user.id).toBe(user.id)
  })

  it("writes to an existing account in its own language", async () => {
    await server.createSeller({ email, language: "es" })
    const code = await receiveCode({ language: "en" })
    expect(sendSignInCode).toHaveBeenCalledWith({ email, code, language: "es" })
  })

  it("accepts a code pasted with a space", async () => {
    const code = await receiveCode()
    expect((await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200)
  })

  it("stores only a hash of the code, for ten minutes", async () => {
    await receiveCode()
    const [record] = await server.database.select().from(signInCodes)
    expect(record.codeHash).toMatch(/^[0-9a-f]{64}$/)
    expect((record.expiresAt.getTime() - Date.now()) / 60_000).toBeCloseTo(10, 0)
  })

  it("accepts a code once, even from parallel requests", async () => {
    const code = await receiveCode()
    const responses = await runInParallel(4, () => verifyCode(code))
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401])
  })

  it("refuses an expired code", async () => {
    const code = await receiveCode()
    await server.database.update(signInCodes).set({ expiresAt: subSeconds(new Date(), 1) })
    expectError(await verifyCode(code), 401, "wrong_code")
  })

  it.each([
    { wrongAttemptCount: 4, status: 200 },
    { wrongAttemptCount: 5, status: 401 },
  ])(
    "answers $status to the right code after $wrongAttemptCount wrong ones",
    async ({ wrongAttemptCount, status }) => {
      const code = await receiveCode()
      await runInParallel(wrongAttemptCount, () => verifyCode(getWrongCode(code)).expect(401))
      expect((await verifyCode(code)).status).toBe(status)
    },
  )

  it("throttles an address after five codes", async () => {
    await runInParallel(5, () => receiveCode())
    expectError(await requestCode(), 429, "too_many_requests")
  })

  it("throttles an IP address, whatever X-Forwarded-For claims", async () => {
    await runInParallel(30, (index) => receiveCode({ email: `seller${index}@tienda.cl` }))
    expectError(await requestCode().set("X-Forwarded-For", "203.0.113.7"), 429, "too_many_requests")
  })

  it("keeps the previous code valid when a new one cannot be sent", async () => {
    const code = await receiveCode()
    sendSignInCode.mockRejectedValue(new Error("SMTP delivery failed"))
    expectError(await requestCode(), 503, "email_unavailable")
    expect((await verifyCode(code)).status).toBe(200)
  })

  it("does not count undelivered codes against the address", async () => {
    sendSignInCode.mockRejectedValue(new Error("SMTP delivery failed"))
    await runInParallel(5, () => requestCode().expect(503))
    sendSignInCode.mockReset()
    expect((await requestCode()).status).toBe(204)
  })
})

describe("tokens", () => {
  it("revokes only the current token on logout", async () => {
    const seller = await server.createSeller({ email, password })
    const { body: otherSession } = await logIn()
    await seller.api.post("/auth/logout").expect(204)
    expectError(await getAccount(seller.token), 401, "unauthorized")
    expect((await getAccount(otherSession.token)).status).toBe(200)
  })

  it.each<[string, (claims: object) => string]>([
    ["signed with another secret", (claims) => jwt.sign(claims, "another secret")],
    ["without a signature", (claims) => jwt.sign(claims, null, { algorithm: "none" })],
    [
      "that has expired",
      (claims) => jwt.sign({ ...claims, exp: 1 }, server.environment.JWT_SECRET),
    ],
  ])("refuses a token %s", async (_description, signToken) => {
    const { token } = await server.createSeller()
    expectError(
      await getAccount(signToken(jwt.decode(token, { json: true })!)),
      401,
      "unauthorized",
    )
  })
})
