import { expect, test } from "../support/fixtures"

test("sign-in", async ({ app, t, createAccount, takeScreenshot }) => {
  const { email } = await createAccount()
  await app.launch()
  await expect(app.getText(t("auth.headline"))).toBeVisible()
  await takeScreenshot("auth-welcome")

  await app.submitCredentials({ email, password: "incorrect" })
  await expect(app.getText(t("errors.wrong_password"))).toBeVisible()
  await takeScreenshot("auth-wrong-password")

  await app.pressButton(t("auth.sendCode"))
  await app.getField(t("auth.code")).fill("482")
  await takeScreenshot("auth-code")
})

test("signed out", async ({ app, t, takeScreenshot }) => {
  await app.launch()
  await app.pressButton(t("auth.lookAround"))
  for (const tab of ["Scan", "Forms", "History", "Account"] as const) {
    await app.openTab(tab)
    await takeScreenshot(`auth-signed-out-${tab.toLowerCase()}`)
  }
})
