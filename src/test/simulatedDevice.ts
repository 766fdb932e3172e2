import { randomUUID } from "node:crypto"
import type { Table } from "@domain/tables"
import { ApiError } from "@/services/apiError"
import { createRecordStorage } from "@/services/recordStorage"
import { findChange, getVersions } from "@/services/sync/manifest"
import { SyncEngine, type TableApi } from "@/services/sync/syncEngine"
import { TableRepository } from "@/services/sync/tableRepository"
import type { FakeTableServer } from "./fakeTableServer"
import { createOrderTable } from "./tableFactory"
import { createMemoryStorage } from "./testAdapters"

export type NetworkState = "online" | "offline" | "losingReplies" | "delayingRequests"

export class StorageFailure extends Error {}

/** The real repository and engine over a storage, a network and a clock that a test can impair. */
export class SimulatedDevice {
  network: NetworkState = "online"
  clockOffsetMs = 0
  /** Storage fails after this many more writes, as it does for an app that is killed. */
  remainingWriteCount = Infinity
  /** Runs once, after the server handles the next request and before its reply arrives. */
  onRequestInFlight?: () => Promise<unknown>
  repository!: TableRepository
  readonly keyValueStorage = createMemoryStorage()
  readonly listeners = { onRefused: jest.fn(), onDeletionOverridden: jest.fn() }
  private engine!: SyncEngine
  private readonly delayedRequests: (() => Promise<unknown>)[] = []

  constructor(private readonly server: FakeTableServer) {}

  /** Also simulates a restart: only stored records carry over. */
  async start(): Promise<this> {
    const { keyValueStorage } = this
    const failingStorage: typeof keyValueStorage = {
      ...keyValueStorage,
      setItem: (key, value) => this.runWrite(() => keyValueStorage.setItem(key, value)),
      removeItem: (key) => this.runWrite(() => keyValueStorage.removeItem(key)),
    }
    this.remainingWriteCount = Infinity
    this.repository = await TableRepository.open({
      storage: createRecordStorage("", failingStorage),
      createId: randomUUID,
      getNow: () => new Date(this.server.getNow().getTime() + this.clockOffsetMs),
    })
    this.engine = new SyncEngine(this.repository, this.createApi(), this.listeners)
    return this
  }

  /** Resolves to whether the attempt completed. */
  async synchronize(): Promise<boolean> {
    try {
      await this.engine.synchronize()
      return true
    } catch (error) {
      if (error instanceof ApiError || error instanceof StorageFailure) return false
      throw error
    }
  }

  /** Delivers the requests that timed out on their way. Nothing receives their replies. */
  async deliverDelayedRequests(): Promise<void> {
    await Promise.allSettled(this.delayedRequests.splice(0).map((request) => request()))
  }

  /** Returns the saved table, or a new one with `tableId`. */
  async openTable(tableId: string): Promise<Table> {
    return (await this.repository.loadTable(tableId)) ?? createOrderTable({ id: tableId, rows: [] })
  }

  async saveTitle(tableId: string, title: string): Promise<Table> {
    return this.repository.saveTable({ ...(await this.openTable(tableId)), title })
  }

  getVersions(tableId: string) {
    return getVersions(this.repository.manifest, tableId)
  }

  getRefusal(tableId: string) {
    return findChange(this.repository.manifest, tableId)?.refusal
  }

  /** Reads the title of each stored version, current first. */
  async loadTitles(tableId: string): Promise<(string | undefined)[]> {
    const tables = await Promise.all(
      this.getVersions(tableId).map(({ versionId }) =>
        this.repository.loadTable(tableId, versionId),
      ),
    )
    return tables.map((table) => table?.title)
  }

  private async runWrite(write: () => Promise<void>): Promise<void> {
    if (this.remainingWriteCount-- <= 0) throw new StorageFailure()
    await write()
  }

  private async sendRequest<Reply>(request: () => Promise<Reply>): Promise<Reply> {
    const { network, onRequestInFlight } = this
    if (network === "delayingRequests") this.delayedRequests.push(request)
    if (network === "offline" || network === "delayingRequests") throw new ApiError("network_error")
    this.onRequestInFlight = undefined
    return request().finally(async () => {
      await onRequestInFlight?.()
      if (network === "losingReplies") throw new ApiError("timeout")
    })
  }

  private createApi(): TableApi {
    const { server } = this
    return {
      listChanges: (...input) => this.sendRequest(() => server.listChanges(...input)),
      getContents: (...input) => this.sendRequest(() => server.getContents(...input)),
      putTable: (...input) => this.sendRequest(() => server.putTable(...input)),
      deleteVersions: (...input) => this.sendRequest(() => server.deleteVersions(...input)),
    }
  }
}
