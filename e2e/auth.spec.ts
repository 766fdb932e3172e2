import { randomUUID } from "node:crypto"
import { requestCode, signInWithCode } from "./support/auth"
import { expect, test } from "./support/fixtures"

test("acceptance 1: Smart Orders asks a signed-out seller to sign in", async ({ app }) => {
  await app.launch()
  await app.pressButton("Look around first")
  await expect(app.getField("E-mail")).toBeHidden()

  await app.pressButton("Smart Orders")

  await expect(app.getField("E-mail")).toBeVisible()
})

test("sign-in returns to what was tapped", async ({ app, createAccount }) => {
  await app.launch()
  await app.pressButton("Look around first")
  await app.pressButton("Free Table")

  await app.submitCredentials(await createAccount())

  await expect(app.getText("Add a photo of any table")).toBeVisible()
})

test("a wrong password is reported beside the field", async ({ app, createAccount }) => {
  const { email } = await createAccount()
  await app.launch()

  await app.submitCredentials({ email, password: "incorrect" })

  await expect(app.getText("Wrong password")).toBeVisible()
})

test("signing in offline reports no connection", async ({ app, createAccount }) => {
  const account = await createAccount()
  await app.launch()
  await expect(app.getField("E-mail")).toBeVisible()
  await app.setOffline(true)

  await app.submitCredentials(account)

  await expect(app.getText("No connection")).toBeVisible()
})

test("the first code creates an account on the demo plan", async ({ app }) => {
  await app.launch()

  await signInWithCode(app, ` Nueva.${randomUUID()}@Example.com`)

  await expect(app.getText("30 of 30 scans left")).toBeVisible()
})

test("a wrong code is refused", async ({ app }) => {
  await app.launch()
  const code = await requestCode(app, `${randomUUID()}@example.com`)

  await app.getField("Code").fill(code === "000000" ? "111111" : "000000")

  await expect(app.getText("Wrong password")).toBeVisible()
})

test("the session survives a restart", async ({ app, createAccount }) => {
  await app.launchSignedIn(await createAccount({ scansUsed: 3 }))

  await app.restart()

  await expect(app.getText("27 of 30 scans left")).toBeVisible()
})
