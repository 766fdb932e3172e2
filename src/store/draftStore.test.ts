import { MAX_CELL_LENGTH } from "@domain/limits"
import { onlineManager } from "@tanstack/react-query"
import { renderHook } from "@testing-library/react-native"
import { setCellText } from "@/lib/cellOperations"
import { updateRow } from "@/lib/rowOperations"
import { TableLimitError } from "@/lib/tableLimits"
import { getAdapters } from "@/services/adapters/registry"
import { getAccountStorage } from "@/services/recordStorage"
import { createOrderTable } from "@/test/tableFactory"
import { installTestAdapters } from "@/test/testAdapters"
import {
  appendToDraft,
  createDraft,
  discardDraft,
  draftStore,
  editDraft,
  loadDraft,
  redoDraftEdit,
  saveDraft,
  undoDraftEdit,
  useDraftTable,
  useUnsavedDrafts,
} from "./draftStore"
import { loadSavedTable, saveTable, tableStore } from "./tableStore"

const table = createOrderTable({ rowCount: 500 })

async function reopenStores(userId = "seller") {
  for (const store of [tableStore, draftStore]) {
    await store.close()
    await store.open(getAccountStorage(userId))
  }
}

function readHook<Value>(useValue: () => Value): Value {
  const { result, unmount } = renderHook(useValue)
  unmount()
  return result.current
}

const getDraftTable = () =>
  readHook(function useTable() {
    return useDraftTable(table.id)
  })
const getUnsavedDrafts = () => readHook(useUnsavedDrafts)
const setTitle = (title: string) => editDraft(table.id, () => ({ title }))

function setName(rowIndex: number, name: string) {
  editDraft(table.id, ({ columns, rows }) => ({
    rows: updateRow(rows, rows[rowIndex].id, (row) => setCellText(row, columns[0], name)),
  }))
}

function failNextWrite() {
  jest.spyOn(getAdapters().storage, "setItem").mockRejectedValueOnce(new Error("Disk full"))
}

beforeEach(async () => {
  onlineManager.setOnline(false)
  installTestAdapters()
  await reopenStores()
  await createDraft(table)
})

afterEach(async () => {
  await Promise.all([draftStore.close(), tableStore.close()])
})

it("restores cell edits and structural edits after a restart", async () => {
  setName(3, "Ana")
  editDraft(table.id, ({ rows }) => ({ rows: rows.slice(1) }))
  await reopenStores()
  setName(0, "Eva")
  const expected = getDraftTable()

  await reopenStores()

  expect(getUnsavedDrafts()).toEqual([expected])
  expect(expected?.rows.slice(0, 4).map((row) => row.cells.name)).toEqual([
    "Eva",
    table.rows[2].cells.name,
    "Ana",
    table.rows[4].cells.name,
  ])
})

it("stores only the changed row for a cell edit", async () => {
  const setItem = jest.spyOn(getAdapters().storage, "setItem")

  setName(250, "Ana")
  await reopenStores()

  expect(setItem).toHaveBeenCalledTimes(1)
  expect(setItem.mock.calls[0][1].length).toBeLessThan(2000)
})

it("hides a draft from another account", async () => {
  await reopenStores("another seller")
  expect(getUnsavedDrafts()).toEqual([])
})

it.each([
  ["saved", saveDraft],
  ["discarded", discardDraft],
])("does not restore a draft that was %s", async (_, finishDraft) => {
  setName(0, "Ana")
  await finishDraft(table.id)
  await reopenStores()
  expect(getUnsavedDrafts()).toEqual([])
})

it("is unsaved after undoing past a save, and saved again after redoing", async () => {
  setTitle("Lunes")
  await saveDraft(table.id)

  undoDraftEdit(table.id)
  expect(getUnsavedDrafts()).toHaveLength(1)
  redoDraftEdit(table.id)
  expect(getUnsavedDrafts()).toHaveLength(0)
})

it("keeps an edit made during a save unsaved", async () => {
  const saving = saveDraft(table.id)
  setTitle("Lunes")
  await saving

  expect((await loadSavedTable(table.id))?.title).toBe(table.title)
  expect(getUnsavedDrafts()).toMatchObject([{ title: "Lunes" }])
})

it("keeps the draft when a save fails", async () => {
  failNextWrite()
  await expect(saveDraft(table.id)).rejects.toThrow("Disk full")

  await reopenStores()
  expect(getUnsavedDrafts()).toEqual([table])
})

it("refuses to save a table over the byte limit", async () => {
  const orders = Array(3000).fill({ notes: "ñ".repeat(MAX_CELL_LENGTH) })
  editDraft(table.id, () => ({ rows: createOrderTable({ orders }).rows }))
  await expect(saveDraft(table.id)).rejects.toThrow(TableLimitError)
})

it("loads a newer saved version into a clean draft", async () => {
  await saveDraft(table.id)
  await saveTable({ ...table, title: "Otro teléfono" })

  await loadDraft(table.id)
  expect(getDraftTable()?.title).toBe("Otro teléfono")
})

it("keeps an edit made while a newer saved version is loading", async () => {
  await saveDraft(table.id)
  await saveTable({ ...table, title: "Otro teléfono" })

  const loading = loadDraft(table.id)
  setTitle("Lunes")
  await loading
  expect(getDraftTable()?.title).toBe("Lunes")
})

it("appends to a saved table that is not open", async () => {
  await saveDraft(table.id)
  await reopenStores()

  await appendToDraft(table.id, createOrderTable({ rowCount: 2 }))
  expect(getUnsavedDrafts()[0].rows).toHaveLength(502)
})

it("keeps appended rows when their target table no longer exists", async () => {
  await discardDraft(table.id)
  await appendToDraft(table.id, createOrderTable({ rowCount: 2 }))
  expect(getDraftTable()?.rows).toHaveLength(2)
})

it("appends nothing when the rows cannot be stored", async () => {
  failNextWrite()
  await expect(appendToDraft(table.id, createOrderTable())).rejects.toThrow("Disk full")
  expect(getDraftTable()).toBe(table)
})

it("shows a table as unsaved until its stored draft is removed", async () => {
  const removeItem = jest.spyOn(getAdapters().storage, "removeItem")
  let unsavedCountAtRemoval: number | undefined
  removeItem.mockImplementationOnce(async () => {
    unsavedCountAtRemoval = getUnsavedDrafts().length
  })

  await saveDraft(table.id)

  expect(unsavedCountAtRemoval).toBe(1)
})
