import type { Page } from "@playwright/test"
import type { TestAccount } from "./support/AppDriver"
import { getExtractButton, openCapture, pickImages, SAMPLES } from "./support/capture"
import { API_URL } from "./support/environment"
import { expect, test } from "./support/fixtures"

function listStoredKeys(page: Page, databaseName: string): Promise<IDBValidKey[]> {
  return page.evaluate(async (name) => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)))
    const database = await getResult(indexedDB.open(name))
    const storeName = database.objectStoreNames[0]
    return getResult(database.transaction(storeName).objectStore(storeName).getAllKeys())
  }, databaseName)
}

let account: TestAccount

test.beforeEach(async ({ app, createAccount }) => {
  account = await createAccount({ scansUsed: 12 })
  await app.launchSignedIn(account)
  await app.openTab("Account")
})

test("Account shows the plan and its three meters", async ({ app }) => {
  for (const text of ["Demo plan", "12 of 30", "0 of 1", "0 of 20"]) {
    await expect(app.getText(text)).toBeVisible()
  }
})

test("a changed password signs in", async ({ app }) => {
  await app.pressButton("Change password")
  await app.getField("Current password").fill(account.password)
  await app.getField("New password").fill("contraseña nueva")
  await app.pressButton("Save")
  await expect(app.getText("Password saved")).toBeVisible()
  await app.pressButton("Sign out")

  await app.submitCredentials({ email: account.email, password: "contraseña nueva" })

  await expect(app.getText("18 of 30 scans left")).toBeVisible()
})

test.describe("the chosen language", () => {
  test.beforeEach(async ({ app }) => {
    await app.pressButton(/^Language/)
    await app.pressButton("Español")
    await expect(app.getText("Plan Demo")).toBeVisible()
  })

  test("survives a restart", async ({ app }) => {
    await app.restart()

    await expect(app.getText("¿Qué vamos a escanear?")).toBeVisible()
  })

  test("reaches the server, for forms and e-mails", async ({ request }) => {
    const getUser = async () =>
      (await request.get(`${API_URL}/account`, { headers: account.headers })).json()

    await expect.poll(getUser).toMatchObject({ language: "es" })
  })
})

test("signing out lasts across a restart", async ({ app }) => {
  await app.pressButton("Sign out")
  await expect(app.getField("E-mail")).toBeVisible()

  await app.restart()

  await expect(app.getField("E-mail")).toBeVisible()
})

test.describe("deleting the account", () => {
  test.beforeEach(async ({ app }) => {
    await app.openTab("Scan")
    await openCapture(app, "orders")
    await pickImages(app, [SAMPLES.chat])
    await expect(getExtractButton(app, 1)).toBeEnabled()
    await app.pressButton("Back")
    await app.openTab("Account")
    await app.pressButton("Delete account")
    await app.pressButton("Delete everything")
    await expect(app.getText("Your account was deleted")).toBeVisible()
  })

  test("ends its other sessions", async ({ request }) => {
    const response = await request.get(`${API_URL}/account`, { headers: account.headers })

    expect(response.status()).toBe(401)
  })

  test("leaves no record, image or token on the phone", async ({ page }) => {
    for (const databaseName of ["anotao", "anotao-images", "anotao-secure"]) {
      expect(await listStoredKeys(page, databaseName)).toEqual([])
    }
  })
})
