import { openCapture } from "../support/capture"
import { expect, test } from "../support/fixtures"

test("Account and upgrade", async ({ app, t, createAccount, takeScreenshot }) => {
  await app.launchSignedIn(await createAccount({ scansUsed: 30 }))
  await app.openTab("Account")
  await takeScreenshot("account-demo")
  await app.pressButton(t("plans.restore"))
  await takeScreenshot("plans-nothing-to-restore")
  await app.pressButton(t("common.done"))
  await app.pressButton(t("account.delete"))
  await takeScreenshot("account-delete")
  await app.pressButton(t("common.cancel"))
  await app.pressButton(t("account.changePassword"))
  await takeScreenshot("account-password")
  await app.pressButton(t("common.back"))
  await app.pressButton(new RegExp(t("account.language")))
  await takeScreenshot("account-language")

  await app.restart()
  await openCapture(app, "orders")
  await takeScreenshot("plans-capture-at-limit")
  await app.pressButton(t("capture.camera"))
  await takeScreenshot("plans-upgrade")
  await app.setOffline(true)
  await takeScreenshot("plans-offline")
  await app.setOffline(false)
  await app.pressButton(t("plans.purchase", { plan: t("plans.names.pro") }))
  await expect(app.getButton(t("common.done"))).toBeVisible()
  await takeScreenshot("plans-purchased")
  await app.restart()
  await app.openTab("Account")
  await takeScreenshot("account-pro")
})

for (const billing of ["refused", "cancelled", "pending", "unavailable"] as const) {
  test(`${billing} purchase`, async ({ app, t, createAccount, takeScreenshot }) => {
    await app.launchSignedIn(await createAccount(), { billing })
    await app.pressButton(t("plans.upgrade"))
    if (billing !== "unavailable") {
      await app.pressButton(t("plans.purchase", { plan: t("plans.names.pro") }))
      await expect(app.getText(t("plans.terms"))).toBeHidden()
    }
    await takeScreenshot(`plans-${billing}`)
  })
}
