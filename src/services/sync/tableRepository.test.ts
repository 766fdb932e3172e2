import { FakeTableServer } from "@/test/fakeTableServer"
import { SimulatedDevice, StorageFailure } from "@/test/simulatedDevice"
import { createOrderTable } from "@/test/tableFactory"

let phone: SimulatedDevice

beforeEach(async () => {
  phone = await new SimulatedDevice(new FakeTableServer()).start()
  await phone.saveTitle("orders", "original")
})

it("returns after a restart the table that saving returned", async () => {
  const savedTable = await phone.repository.saveTable(createOrderTable())
  await phone.start()
  expect(await phone.repository.loadTable(savedTable.id)).toEqual(savedTable)
})

it.each([0, 1])(
  "keeps the previous version when a save fails after %i writes",
  async (writeCount) => {
    phone.remainingWriteCount = writeCount
    await expect(phone.saveTitle("orders", "edited")).rejects.toThrow(StorageFailure)
    expect(await phone.loadTitles("orders")).toEqual(["original"])
    expect(await (await phone.start()).loadTitles("orders")).toEqual(["original"])
  },
)

it("removes at start-up the content that an interrupted save left", async () => {
  const expectedKeys = await phone.keyValueStorage.getAllKeys()
  phone.remainingWriteCount = 1
  await expect(phone.saveTitle("orders", "edited")).rejects.toThrow(StorageFailure)
  await phone.start()
  expect(await phone.keyValueStorage.getAllKeys()).toEqual(expectedKeys)
})

it("removes a deleted table's content before the server acknowledges", async () => {
  await phone.saveTitle("orders", "edited")
  await phone.repository.deleteTable("orders")
  expect(await phone.keyValueStorage.getAllKeys()).toEqual(["tableManifest"])
})

it("replaces this phone's previous save when undo brings back an older base", async () => {
  const draft = await phone.openTable("orders")
  await phone.saveTitle("orders", "edited")
  await phone.repository.saveTable({ ...draft, title: "undone" })
  expect(await phone.loadTitles("orders")).toEqual(["undone"])
})

it("reads one record at start-up, whatever the number of tables", async () => {
  await phone.saveTitle("stock", "stock")
  const getItem = jest.spyOn(phone.keyValueStorage, "getItem")
  await phone.start()
  expect(getItem).toHaveBeenCalledTimes(1)
})
