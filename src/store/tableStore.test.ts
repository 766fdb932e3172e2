import { onlineManager } from "@tanstack/react-query"
import { CanceledError, type AxiosAdapter } from "axios"
import { apiClient } from "@/services/apiClient"
import { getAccountStorage } from "@/services/recordStorage"
import { createOrderTable } from "@/test/tableFactory"
import { installTestAdapters } from "@/test/testAdapters"
import { suggestKnownValues } from "./customerStore"
import { refreshTableIndex, tableIndexStore, useTableIndexStore } from "./tableIndexStore"
import { deleteTable, saveTable, tableStore, useTableStore } from "./tableStore"

const ANA = { name: "Ana Sandoval", phone: "+56961187131" }
const misreadScan = createOrderTable({ orders: [{ ...ANA, phone: "+56961187137" }] })
let adapters: ReturnType<typeof installTestAdapters>

const closeAccount = () => Promise.all([tableStore.close(), tableIndexStore.close()])

beforeEach(async () => {
  adapters = installTestAdapters()
  onlineManager.setOnline(false)
  await tableStore.open(getAccountStorage("first"))
  await saveTable(createOrderTable({ id: "orders", orders: [ANA] }))
})

afterEach(closeAccount)

it("cancels the request in flight on closing, and sends none of the queue behind it", async () => {
  await saveTable(createOrderTable())
  const adapter = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>()
  await new Promise((onRequest) => {
    apiClient.defaults.adapter = adapter.mockImplementation((config) => {
      onRequest(config)
      return new Promise((_resolve, reject) =>
        config.signal?.addEventListener?.("abort", () => reject(new CanceledError())),
      )
    })
    onlineManager.setOnline(true)
  })
  await closeAccount()
  expect(adapter).toHaveBeenCalledTimes(1)
})

it("shows the next account nothing of the previous one, although it closed while indexing", async () => {
  void refreshTableIndex()
  await closeAccount()
  await tableStore.open(getAccountStorage("second"))
  expect(useTableStore.getState().summaries).toEqual([])
  expect(useTableIndexStore.getState().tables).toBeUndefined()
  expect(await suggestKnownValues(misreadScan)).toEqual(misreadScan)
})

it("stops suggesting the customers of a deleted table", async () => {
  expect((await suggestKnownValues(misreadScan)).rows[0].lowConfidence).toEqual(["phone"])
  await deleteTable("orders")
  expect(await suggestKnownValues(misreadScan)).toEqual(misreadScan)
})

it("indexes again only the table that changed", async () => {
  await refreshTableIndex()
  await saveTable(createOrderTable())
  const getItem = jest.spyOn(adapters.storage, "getItem")
  await refreshTableIndex()
  expect(getItem).toHaveBeenCalledTimes(1)
})

it("delivers a scan unchanged when saved tables cannot be read", async () => {
  jest.spyOn(adapters.storage, "getItem").mockRejectedValue(new Error("disk I/O error"))
  expect(await suggestKnownValues(misreadScan)).toBe(misreadScan)
})
