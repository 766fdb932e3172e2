import { MAX_VERSIONS_PER_DOWNLOAD } from "@domain/limits"
import type { Table } from "@domain/tables"
import type { TableVersion, VersionContent } from "@domain/tableVersions"
import pLimit from "p-limit"
import { ApiError, type ApiErrorCode } from "../apiError"
import {
  applyRemoteTables,
  dequeueChange,
  getVersions,
  setRefusal,
  type PendingChange,
  type Refusal,
  type RemoteTable,
} from "./manifest"
import type { TableRepository } from "./tableRepository"

const HTTP_CONTENT_TOO_LARGE = 413

const REFUSALS_BY_CODE: Partial<Record<ApiErrorCode, Refusal>> = {
  table_limit_reached: "limitReached",
  table_deleted: "deleted",
  too_many_versions: "tooManyVersions",
  invalid_request: "invalid",
}

export interface ChangePage {
  tables: RemoteTable[]
  cursor: number
  hasMore: boolean
  canAddTable: boolean
}

/** Each method rejects with an `ApiError`. */
export interface TableApi {
  listChanges(cursor: number): Promise<ChangePage>
  /** Omits the versions that no longer exist or do not fit in one reply. */
  getContents(versions: TableVersion[]): Promise<VersionContent[]>
  putTable(table: Table, versionId: string, replacedVersionIds: string[]): Promise<RemoteTable>
  deleteVersions(tableId: string, versionIds: string[]): Promise<RemoteTable>
}

export interface SyncListeners {
  onAcknowledged?: () => void
  onRefused?: (refusal: Refusal, title: string) => void
  /** A deletion did not cover a save from another device, so the table is back with that save. */
  onDeletionOverridden?: (title: string) => void
}

/** Returns undefined for a failure that a later attempt can overcome. */
function getRefusal(error: unknown): Refusal | undefined {
  if (!(error instanceof ApiError)) return undefined
  // By status, since a proxy's refusal carries no error code.
  return error.status === HTTP_CONTENT_TOO_LARGE ? "tooLarge" : REFUSALS_BY_CODE[error.code]
}

export class SyncEngine {
  private readonly runExclusively = pLimit(1)

  constructor(
    private readonly repository: TableRepository,
    private readonly api: TableApi,
    private readonly listeners: SyncListeners = {},
  ) {}

  /** Replays the queue in order, then pulls. Rejects at the first transient failure. */
  synchronize(): Promise<void> {
    return this.runExclusively(async () => {
      do {
        await this.pushQueue()
        const { canAddTable } = await this.pullChanges()
        if (canAddTable) await this.retryLimitRefusal()
      } while (this.findNextChange())
    })
  }

  waitUntilIdle(): Promise<void> {
    return this.runExclusively(() => this.repository.waitForWrites())
  }

  private findNextChange(): PendingChange | undefined {
    return this.repository.manifest.queue.find(({ refusal }) => !refusal)
  }

  private async pushQueue(): Promise<void> {
    for (let change = this.findNextChange(); change; change = this.findNextChange()) {
      const remoteTable = await this.sendChange(change)
      if (remoteTable) await this.acknowledgeChange(change, remoteTable)
    }
  }

  /** Returns undefined if the save was refused, or replaced on this phone before it was sent. */
  private async sendChange(change: PendingChange): Promise<RemoteTable | undefined> {
    const { tableId, version, removedVersionIds } = change
    if (!version) return this.api.deleteVersions(tableId, removedVersionIds)
    const table = await this.repository.loadTable(tableId, version.versionId)
    try {
      return table && (await this.api.putTable(table, version.versionId, removedVersionIds))
    } catch (error) {
      const refusal = getRefusal(error)
      if (!refusal) throw error
      await this.repository.updateManifest((manifest) => setRefusal(manifest, change, refusal))
      this.listeners.onRefused?.(refusal, version.title)
      return undefined
    }
  }

  private async acknowledgeChange(change: PendingChange, table: RemoteTable): Promise<void> {
    await this.downloadMissingContent([table])
    const wasDeleted = getVersions(this.repository.manifest, table.id).length === 0
    await this.repository.updateManifest((manifest) =>
      applyRemoteTables(dequeueChange(manifest, change), [table]),
    )
    const [current] = getVersions(this.repository.manifest, table.id)
    if (wasDeleted && current) this.listeners.onDeletionOverridden?.(current.title)
    this.listeners.onAcknowledged?.()
  }

  /** Returns the last page. */
  private async pullChanges(): Promise<ChangePage> {
    const page = await this.api.listChanges(this.repository.manifest.cursor ?? 0)
    if (page.cursor !== this.repository.manifest.cursor) {
      await this.downloadMissingContent(page.tables)
      await this.repository.updateManifest((manifest) => ({
        ...applyRemoteTables(manifest, page.tables),
        cursor: page.cursor,
      }))
    }
    return page.hasMore ? this.pullChanges() : page
  }

  private async downloadMissingContent(tables: RemoteTable[]): Promise<void> {
    const missingVersions = tables.flatMap(({ id, versions }) =>
      versions.filter(({ versionId }) => !this.repository.hasContent(id, versionId)),
    )
    if (missingVersions.length === 0) return
    const contents = await this.api.getContents(missingVersions.slice(0, MAX_VERSIONS_PER_DOWNLOAD))
    // The next attempt reads the change that removed them.
    if (contents.length === 0)
      throw new ApiError("not_found", "The listed versions were since removed.")
    for (const { table, versionId } of contents) await this.repository.addContent(table, versionId)
    return this.downloadMissingContent(tables)
  }

  /** Retries one save, since the plan may have room for only one. */
  private async retryLimitRefusal(): Promise<void> {
    const change = this.repository.manifest.queue.find(({ refusal }) => refusal === "limitReached")
    if (!change) return
    await this.repository.updateManifest((manifest) => setRefusal(manifest, change, undefined))
  }
}
