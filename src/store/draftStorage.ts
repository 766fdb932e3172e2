import type { Row, Table } from "@domain/tables"
import pLimit from "p-limit"
import { createId } from "@/services/createId"
import type { RecordStorage } from "@/services/recordStorage"

const SNAPSHOT_PREFIX = "drafts/"
const PATCH_PREFIX = "draftPatches/"
const MAX_PATCH_ROW_COUNT = 100

interface StoredDraft {
  table: Table
  /** Milliseconds since the epoch. */
  editedAt: number
}

interface Snapshot extends StoredDraft {
  id: string
}

/** The draft relative to a snapshot, so that a cell edit does not rewrite the whole table. */
interface Patch {
  snapshotId: string
  table: Omit<Table, "rows">
  rowsByIndex: Record<number, Row>
  editedAt: number
}

function createPatch(snapshot: Snapshot, draft: StoredDraft): Patch | undefined {
  const { rows, ...table } = draft.table
  const snapshotRows = snapshot.table.rows
  if (rows.length !== snapshotRows.length) return undefined
  const changes: [number, Row][] = []
  rows.forEach((row, index) => {
    if (row !== snapshotRows[index]) changes.push([index, row])
  })
  if (changes.length > MAX_PATCH_ROW_COUNT) return undefined
  const rowsByIndex = Object.fromEntries(changes)
  return { snapshotId: snapshot.id, table, rowsByIndex, editedAt: draft.editedAt }
}

function applyPatch(snapshot: Snapshot, patch: Patch | undefined): StoredDraft {
  if (patch?.snapshotId !== snapshot.id) return snapshot
  const rows = snapshot.table.rows.map((row, index) => patch.rowsByIndex[index] ?? row)
  return { table: { ...patch.table, rows }, editedAt: patch.editedAt }
}

/** Stores unsaved drafts. Operations run in call order, and a write changes a single record. */
export class DraftStorage {
  private readonly snapshots = new Map<string, Snapshot>()
  private readonly enqueue = pLimit(1)

  constructor(private readonly storage: RecordStorage) {}

  async readAll(): Promise<StoredDraft[]> {
    const drafts: StoredDraft[] = []
    for (const key of await this.storage.listKeys(SNAPSHOT_PREFIX)) {
      const snapshot = await this.storage.read<Snapshot>(key)
      if (!snapshot) continue
      const tableId = snapshot.table.id
      this.snapshots.set(tableId, snapshot)
      drafts.push(applyPatch(snapshot, await this.storage.read<Patch>(PATCH_PREFIX + tableId)))
    }
    return drafts
  }

  write({ table, editedAt }: StoredDraft): Promise<void> {
    return this.enqueue(async () => {
      const previousSnapshot = this.snapshots.get(table.id)
      const patch = previousSnapshot && createPatch(previousSnapshot, { table, editedAt })
      if (patch) return this.storage.write(PATCH_PREFIX + table.id, patch)
      const snapshot = { id: createId(), table, editedAt }
      await this.storage.write(SNAPSHOT_PREFIX + table.id, snapshot)
      this.snapshots.set(table.id, snapshot)
    })
  }

  remove(tableId: string): Promise<void> {
    return this.enqueue(async () => {
      this.snapshots.delete(tableId)
      await this.storage.remove(SNAPSHOT_PREFIX + tableId)
      await this.storage.remove(PATCH_PREFIX + tableId)
    })
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueue(() => undefined)
  }
}
