import pLimit from "p-limit"
import { create } from "zustand"
import { shallow } from "zustand/shallow"
import { indexTable, type IndexedTable } from "@/lib/tableIndex"
import type { AccountStore } from "./accountStore"
import { loadSavedTable, useTableStore } from "./tableStore"

interface TableIndexState {
  /** Newest first. Undefined until the first refresh succeeds. */
  tables?: IndexedTable[]
  /** Why the last refresh failed. */
  error?: unknown
}

export const useTableIndexStore = create<TableIndexState>(() => ({}))

const runExclusively = pLimit(1)
let tablesByVersionId = new Map<string, IndexedTable>()

export const tableIndexStore: AccountStore = {
  // The index is built on first use, so start-up reads no rows.
  open: () => Promise.resolve(),
  close: () =>
    runExclusively(() => {
      tablesByVersionId.clear()
      useTableIndexStore.setState({}, true)
    }),
}

async function indexSavedTables(): Promise<IndexedTable[]> {
  const indexedTables = new Map<string, IndexedTable>()
  for (const { id, versionId } of useTableStore.getState().summaries) {
    const indexedTable =
      tablesByVersionId.get(versionId) ??
      (await loadSavedTable(id).then((table) => table && indexTable(table)))
    if (indexedTable) indexedTables.set(versionId, indexedTable)
  }
  tablesByVersionId = indexedTables
  return [...indexedTables.values()]
}

/** Reads the tables that changed since the last call. Never rejects: a failure becomes `error`. */
export function refreshTableIndex(): Promise<void> {
  return runExclusively(async () => {
    try {
      const tables = await indexSavedTables()
      const previous = useTableIndexStore.getState().tables
      useTableIndexStore.setState({ tables: shallow(previous, tables) ? previous : tables }, true)
    } catch (error) {
      useTableIndexStore.setState({ error }, true)
    }
  })
}
