import { expect } from "@playwright/test"
import type { AppDriver } from "./AppDriver"
import { API_URL } from "./environment"

/** Goes from Welcome to the code screen and returns the code that the server recorded. */
export async function requestCode(app: AppDriver, email: string): Promise<string> {
  await app.getField(app.t("auth.email")).fill(email)
  await app.pressButton(app.t("auth.sendCode"))
  await expect(app.getField(app.t("auth.code"))).toBeVisible()
  const response = await app.page.request.get(`${API_URL}/dev/codes`, { params: { email } })
  return (await response.json()).code
}

export async function signInWithCode(app: AppDriver, email: string): Promise<void> {
  const code = await requestCode(app, email)
  await app.getField(app.t("auth.code")).fill(code)
}
