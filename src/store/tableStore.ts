import type { Table } from "@domain/tables"
import { replaceEqualDeep } from "@tanstack/react-query"
import { create } from "zustand"
import { createId } from "@/services/createId"
import { EMPTY_MANIFEST, type Manifest } from "@/services/sync/manifest"
import { SyncEngine } from "@/services/sync/syncEngine"
import { startSyncScheduler, type SyncScheduler } from "@/services/sync/syncScheduler"
import { createTableApi } from "@/services/sync/tableApi"
import { TableRepository } from "@/services/sync/tableRepository"
import { listTableSummaries, type TableSummary } from "@/services/sync/tableSummaries"
import { subscribeToPlan } from "@/services/usage"
import type { AccountStore } from "./accountStore"
import { syncNotifications } from "./syncNotifications"

export type { TableSummary }

interface TableState {
  manifest: Manifest
  summaries: TableSummary[]
  /** Why the last sync attempt failed. Null after a successful one. */
  syncError: unknown
}

interface OpenAccount {
  repository: TableRepository
  scheduler: SyncScheduler
  close: () => Promise<void>
}

const INITIAL_STATE: TableState = { manifest: EMPTY_MANIFEST, summaries: [], syncError: null }

export const useTableStore = create(() => INITIAL_STATE)

let account: OpenAccount | undefined

function getRepository(): TableRepository {
  if (!account) throw new Error("The table store is closed: no account is signed in.")
  return account.repository
}

/** Keeps the identity of unchanged summaries, so that their rows do not render again. */
function publishManifest(manifest: Manifest): void {
  const previous = new Map(
    useTableStore.getState().summaries.map((summary) => [summary.id, summary]),
  )
  const summaries = listTableSummaries(manifest).map((summary) =>
    replaceEqualDeep(previous.get(summary.id), summary),
  )
  useTableStore.setState({ manifest, summaries })
}

export const tableStore: AccountStore = {
  async open(storage) {
    const repository = await TableRepository.open({
      storage,
      createId,
      getNow: () => new Date(),
      onChange: publishManifest,
    })
    publishManifest(repository.manifest)
    const requests = new AbortController()
    const engine = new SyncEngine(repository, createTableApi(requests.signal), syncNotifications)
    const scheduler = startSyncScheduler(
      () => engine.synchronize(),
      (syncError) => useTableStore.setState({ syncError }),
    )
    // A new plan may have room for a save that the previous one refused.
    const unsubscribeFromPlan = subscribeToPlan(scheduler.requestSync)
    const close = () => {
      unsubscribeFromPlan()
      scheduler.stop()
      requests.abort()
      return engine.waitUntilIdle()
    }
    account = { repository, scheduler, close }
  },
  async close() {
    await account?.close()
    account = undefined
    useTableStore.setState(INITIAL_STATE)
  },
}

/** Newest first. */
export function useTableSummaries(): TableSummary[] {
  return useTableStore((state) => state.summaries)
}

export function useTableSummary(tableId: string): TableSummary | undefined {
  return useTableStore((state) => state.summaries.find(({ id }) => id === tableId))
}

/** Counts the tables with a save or deletion that the server lacks, refused saves included. */
export function usePendingChangeCount(): number {
  return useTableStore((state) => state.manifest.queue.length)
}

/** Until this is true, an empty list of summaries does not mean that the account has no tables. */
export function useHasPulledTables(): boolean {
  return useTableStore((state) => state.manifest.cursor !== null)
}

export function useSyncError(): unknown {
  return useTableStore((state) => state.syncError)
}

/** Never rejects: a failure becomes `syncError`. */
export async function syncTables(): Promise<void> {
  await account?.scheduler.requestSync()
}

/** Loads the current version, or the one with `versionId`. */
export async function loadSavedTable(
  tableId: string,
  versionId?: string,
): Promise<Table | undefined> {
  return account?.repository.loadTable(tableId, versionId)
}

/** Resolves once the table is stored on the phone. The upload follows in the background. */
export async function saveTable(table: Table): Promise<Table> {
  const savedTable = await getRepository().saveTable(table)
  void syncTables()
  return savedTable
}

export async function deleteTable(tableId: string): Promise<void> {
  await getRepository().deleteTable(tableId)
  void syncTables()
}

export async function discardTableVersion(tableId: string, versionId: string): Promise<void> {
  await getRepository().discardVersion(tableId, versionId)
  void syncTables()
}
