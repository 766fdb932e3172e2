import type { Table } from "@domain/tables"
import { t } from "i18next"
import { create } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { appendTable } from "@/lib/appendTable"
import {
  applyEdit,
  createCleanDraft,
  createUnsavedDraft,
  isBasedOnVersion,
  isDraftDirty,
  markSaved,
  redoEdit,
  undoEdit,
  type Draft,
} from "@/lib/draft"
import type { TableEdit } from "@/lib/tableContent"
import { assertWithinLimit } from "@/lib/tableLimits"
import { createId } from "@/services/createId"
import { showToast } from "@/services/toast"
import type { AccountStore } from "./accountStore"
import { DraftStorage } from "./draftStorage"
import { loadSavedTable, saveTable } from "./tableStore"

/** Every table with unsaved changes, and each saved table that is open, by table id. */
const useDraftStore = create<Record<string, Draft>>(() => ({}))

let draftStorage: DraftStorage | undefined

export const draftStore: AccountStore = {
  async open(storage) {
    draftStorage = new DraftStorage(storage)
    for (const { table, editedAt } of await draftStorage.readAll()) {
      setDraft(createUnsavedDraft(table, editedAt))
    }
  },
  async close() {
    await draftStorage?.waitUntilIdle()
    draftStorage = undefined
    useDraftStore.setState({}, true)
  },
}

function getStorage(): DraftStorage {
  if (!draftStorage) throw new Error("draftStore is closed")
  return draftStorage
}

function getDraft(tableId: string): Draft | undefined {
  return useDraftStore.getState()[tableId]
}

function setDraft(draft: Draft): void {
  useDraftStore.setState({ [draft.table.id]: draft })
}

function removeDraft(tableId: string): void {
  useDraftStore.setState(({ [tableId]: _removed, ...drafts }) => drafts, true)
}

function reportStorageError(): void {
  showToast({ type: "error", message: t("editor.draftNotStored") })
}

/** Changes the draft in memory at once and stores it in the background. */
function updateDraft(tableId: string, update: (draft: Draft) => Draft): void {
  const previousDraft = getDraft(tableId)
  const draft = previousDraft && update(previousDraft)
  if (!draft || draft === previousDraft) return
  setDraft(draft)
  const operation = isDraftDirty(draft) ? getStorage().write(draft) : getStorage().remove(tableId)
  operation.catch(reportStorageError)
}

/** Stores the draft before it appears, so that a rejection leaves everything unchanged. */
async function commitDraft(draft: Draft): Promise<void> {
  await getStorage().write(draft)
  setDraft(draft)
}

export function createDraft(table: Table): Promise<void> {
  return commitDraft(createUnsavedDraft(table))
}

/** Loads the saved version of a table, unless the table has unsaved changes. */
export async function loadDraft(tableId: string): Promise<void> {
  const storage = getStorage()
  const draft = getDraft(tableId)
  if (draft && isDraftDirty(draft)) return
  const savedTable = await loadSavedTable(tableId)
  const isSuperseded = storage !== draftStorage || draft !== getDraft(tableId)
  if (isSuperseded) return
  if (!savedTable) return removeDraft(tableId)
  const isCurrent = draft && isBasedOnVersion(draft, savedTable.baseVersionIds?.[0])
  if (!isCurrent) setDraft(createCleanDraft(savedTable))
}

/** Adds the rows of `table` as one undoable edit. Rejects with a `TableLimitError` if they do not fit. */
export async function appendToDraft(tableId: string, table: Table): Promise<void> {
  await loadDraft(tableId)
  const draft = getDraft(tableId)
  // The target was deleted during the scan, whose rows must not be lost.
  if (!draft) return createDraft({ ...table, id: tableId })
  await commitDraft(applyEdit(draft, (content) => appendTable(content, table, createId)))
}

/** Throws a `TableLimitError`, and changes nothing, when `edit` exceeds a size limit. */
export function editDraft(tableId: string, edit: TableEdit): void {
  updateDraft(tableId, (draft) => applyEdit(draft, edit))
}

export function undoDraftEdit(tableId: string): void {
  updateDraft(tableId, undoEdit)
}

export function redoDraftEdit(tableId: string): void {
  updateDraft(tableId, redoEdit)
}

/** On rejection the draft stays stored and unsaved. */
export async function saveDraft(tableId: string): Promise<void> {
  const table = getDraft(tableId)?.table
  if (!table) throw new Error(`Table ${tableId} has no draft`)
  assertWithinLimit("byteCount", new TextEncoder().encode(JSON.stringify(table)).length)
  const savedTable = await saveTable(table)
  // The stored draft goes before the editor shows "Saved", so that a restart cannot offer it again.
  const isUnchanged = getDraft(tableId)?.table === table
  if (isUnchanged) await getStorage().remove(tableId).catch(reportStorageError)
  updateDraft(tableId, (draft) => markSaved(draft, table, savedTable))
  await draftStorage?.waitUntilIdle()
}

export async function discardDraft(tableId: string): Promise<void> {
  removeDraft(tableId)
  await getStorage().remove(tableId)
}

/** Frees the memory of a table that has no unsaved changes. */
export function releaseDraft(tableId: string): void {
  const draft = getDraft(tableId)
  if (draft && !isDraftDirty(draft)) removeDraft(tableId)
}

export function useDraft(tableId: string): Draft | undefined {
  return useDraftStore((drafts) => drafts[tableId])
}

export function useDraftTable(tableId: string): Table | undefined {
  return useDraft(tableId)?.table
}

/** Most recently edited first. */
export function useUnsavedDrafts(): Table[] {
  return useDraftStore(
    useShallow((drafts) =>
      Object.values(drafts)
        .filter(isDraftDirty)
        .sort((left, right) => right.editedAt - left.editedAt)
        .map((draft) => draft.table),
    ),
  )
}
