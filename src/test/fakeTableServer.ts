import type { Table } from "@domain/tables"
import {
  addVersion,
  describeVersion,
  getVersionIds,
  removeVersions,
  type TableVersion,
  type VersionHistory,
} from "@domain/tableVersions"
import { ApiError } from "@/services/apiError"
import type { TableApi } from "@/services/sync/syncEngine"

const PAGE_SIZE = 2

/** The tables API in memory, on the server's own conflict rule. */
export class FakeTableServer implements TableApi {
  tableLimit = Infinity
  private readonly tables = new Map<string, VersionHistory & { revision: number }>()
  private readonly contentsByVersionId = new Map<string, Table>()
  private revision = 0
  private time = Date.parse("2026-03-12T12:00:00Z")

  /** Advances a second with each call. */
  getNow(): Date {
    this.time += 1000
    return new Date(this.time)
  }

  getVersions(tableId: string): TableVersion[] {
    return this.tables.get(tableId)?.versions ?? []
  }

  async listChanges(cursor: number) {
    const changes = Array.from(this.tables, ([id, table]) => ({ id, ...table }))
      .filter(({ revision }) => revision > cursor)
      .sort((left, right) => left.revision - right.revision)
    const tables = changes.slice(0, PAGE_SIZE)
    return {
      tables,
      cursor: tables.at(-1)?.revision ?? cursor,
      hasMore: changes.length > PAGE_SIZE,
      canAddTable: this.canAddTable(),
    }
  }

  async getContents(versions: TableVersion[]) {
    return Array.from(this.contentsByVersionId, ([versionId, table]) => ({ versionId, table }))
      .filter(({ versionId }) => getVersionIds(versions).includes(versionId))
      .filter(({ versionId, table }) =>
        getVersionIds(this.getVersions(table.id)).includes(versionId),
      )
      .slice(0, PAGE_SIZE)
  }

  async putTable(table: Table, versionId: string, replacedVersionIds: string[]) {
    const previous = this.tables.get(table.id)
    if (!previous && !this.canAddTable()) throw new ApiError("table_limit_reached")
    const history = addVersion(
      previous,
      describeVersion(table, versionId),
      replacedVersionIds,
      this.getNow(),
    )
    if (typeof history === "string") throw new ApiError(history)
    this.contentsByVersionId.set(versionId, table)
    return this.writeHistory(table.id, history)
  }

  async deleteVersions(tableId: string, versionIds: string[]) {
    return this.writeHistory(tableId, removeVersions(this.tables.get(tableId), versionIds))
  }

  private canAddTable(): boolean {
    const savedTables = [...this.tables.values()].filter(({ versions }) => versions.length > 0)
    return savedTables.length < this.tableLimit
  }

  private writeHistory(id: string, history: VersionHistory) {
    this.tables.set(id, { ...history, revision: ++this.revision })
    return { id, versions: history.versions }
  }
}
