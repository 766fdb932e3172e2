import { createMemoryStorage, installTestAdapters } from "@/test/testAdapters"
import { createRecordStorage, getAccountStorage } from "./recordStorage"

const wrapInList = (_key: string, data: unknown) => [data]
const wrapUnderKey = (key: string, data: unknown) => ({ [key]: data })

it("hides one account's records from another", async () => {
  installTestAdapters()
  await getAccountStorage("1").write("note", "first")
  await getAccountStorage("12").write("other", "second")
  expect(await getAccountStorage("12").read("note")).toBeUndefined()
  expect(await getAccountStorage("1").listKeys()).toEqual(["note"])
})

it("applies in order the migrations that a record has not had", async () => {
  const storage = createMemoryStorage()
  await createRecordStorage("", storage, []).write("first", "a")
  await createRecordStorage("", storage, [wrapInList]).write("second", ["b"])
  const latest = createRecordStorage("", storage, [wrapInList, wrapUnderKey])
  expect(await latest.read("first")).toEqual({ first: ["a"] })
  expect(await latest.read("second")).toEqual({ second: ["b"] })
})

it("refuses a record of a later format version", async () => {
  const storage = createMemoryStorage()
  await createRecordStorage("", storage, [wrapInList]).write("note", ["a"])
  await expect(createRecordStorage("", storage, []).read("note")).rejects.toThrow("version 2")
})
