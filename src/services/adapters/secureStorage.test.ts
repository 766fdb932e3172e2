import { secureStorage } from "./secureStorage"

jest.mock("expo-secure-store", () => {
  const storage = jest.requireActual("@/test/testAdapters").createMemoryStorage()
  return {
    getItemAsync: storage.getItem,
    setItemAsync: storage.setItem,
    deleteItemAsync: storage.removeItem,
  }
})

test("a stored token is read back", async () => {
  await secureStorage.setItem("token", "secret")

  expect(await secureStorage.getItem("token")).toBe("secret")
})

test("a removed token reads as null", async () => {
  await secureStorage.setItem("token", "secret")

  await secureStorage.removeItem("token")

  expect(await secureStorage.getItem("token")).toBeNull()
})
