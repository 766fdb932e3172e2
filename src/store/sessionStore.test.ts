import type { Session } from "@/services/accounts"
import { getAdapters } from "@/services/adapters/registry"
import { ApiError } from "@/services/apiError"
import { getAccountStorage } from "@/services/recordStorage"
import { installTestAdapters } from "@/test/testAdapters"
import {
  deleteAccount,
  restoreSession,
  signOut,
  startSession,
  useSessionStore,
} from "./sessionStore"

jest.mock("./accountStores", () => ({ accountStores: [] }))

function createSession(remainingSeconds = 3600) {
  const payload = JSON.stringify({ exp: Math.floor(Date.now() / 1000) + remainingSeconds })
  const token = `e30.${Buffer.from(payload).toString("base64url")}.`
  return { token, user: { id: "ana", email: "ana@example.com" } } as Session
}

async function restartApp() {
  useSessionStore.setState({ user: null, expiredEmail: null })
  await restoreSession()
}

const rejectOffline = () => Promise.reject(new ApiError("network_error"))

beforeEach(async () => {
  installTestAdapters({ accounts: { signOut: rejectOffline, deleteAccount: async () => {} } })
  await getAccountStorage("ana").write("draft", "Ana's draft")
})

test("a stored session is restored", async () => {
  await startSession(createSession())

  await restartApp()

  expect(useSessionStore.getState().user?.id).toBe("ana")
})

test("an expired session signs out and keeps the account's records", async () => {
  await startSession(createSession(-1))

  await restartApp()

  expect(useSessionStore.getState()).toEqual({ user: null, expiredEmail: "ana@example.com" })
  expect(await getAccountStorage("ana").read("draft")).toBe("Ana's draft")
})

test("signing out offline removes the token", async () => {
  await startSession(createSession())

  await signOut()

  expect(await getAdapters().secureStorage.getItem("token")).toBeNull()
})

test("deleting an account removes its records and no other account's", async () => {
  await getAccountStorage("luis").write("draft", "Luis's draft")
  await startSession(createSession())

  await deleteAccount("ana")

  expect(await getAdapters().storage.getAllKeys()).toEqual(["account/luis/draft"])
})

test("a deletion that did not reach the server removes nothing", async () => {
  getAdapters().accounts.deleteAccount = rejectOffline
  await startSession(createSession())

  await expect(deleteAccount("ana")).rejects.toMatchObject({ code: "network_error" })

  expect(await getAccountStorage("ana").read("draft")).toBe("Ana's draft")
})
