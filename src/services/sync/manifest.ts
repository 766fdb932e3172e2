import { MAX_REMOVED_VERSION_IDS } from "@domain/limits"
import { getVersionIds, type TableVersion } from "@domain/tableVersions"

export type Refusal = "limitReached" | "deleted" | "tooLarge" | "tooManyVersions" | "invalid"

/** Everything that this phone did to one table and the server has not acknowledged. */
export interface PendingChange {
  tableId: string
  /** The save to send. Without one, the change only removes versions. */
  version?: TableVersion
  removedVersionIds: string[]
  /** Why the server refused the save. The queue skips a refused change. */
  refusal?: Refusal
}

export interface RemoteTable {
  id: string
  /** Current version first. Empty for a deleted table. */
  versions: TableVersion[]
}

/** The index of an account's tables. It is one record, so each transition is atomic. */
export interface Manifest {
  /** The position reached in the server's change feed. Null until the first pull. */
  cursor: number | null
  /** By table id, the versions that the server last reported. */
  remoteVersions: Record<string, TableVersion[] | undefined>
  /** Oldest first, at most one change a table. */
  queue: PendingChange[]
  /** By table id, the last save of this phone, for as long as it remains the current version. */
  ownVersionIds: Record<string, string | undefined>
}

export const EMPTY_MANIFEST: Manifest = {
  cursor: null,
  remoteVersions: {},
  queue: [],
  ownVersionIds: {},
}

export function findChange({ queue }: Manifest, tableId: string): PendingChange | undefined {
  return queue.find((change) => change.tableId === tableId)
}

export function listTableIds({ remoteVersions, queue }: Manifest): string[] {
  return [...new Set([...Object.keys(remoteVersions), ...queue.map(({ tableId }) => tableId)])]
}

/** Returns the versions that the seller sees, current first: the server's, then the pending change applied. */
export function getVersions(manifest: Manifest, tableId: string): TableVersion[] {
  const remoteVersions = manifest.remoteVersions[tableId] ?? []
  const change = findChange(manifest, tableId)
  if (!change) return remoteVersions
  const { version, removedVersionIds } = change
  const otherVersions = remoteVersions.filter(
    ({ versionId }) => versionId !== version?.versionId && !removedVersionIds.includes(versionId),
  )
  return version ? [version, ...otherVersions] : otherVersions
}

/**
 * Drops the middle of a long run of unacknowledged saves. Should one of those have reached the
 * server, it comes back as a restorable version.
 */
function limitVersionIds(versionIds: string[]): string[] {
  const endCount = MAX_REMOVED_VERSION_IDS / 2
  return [...new Set(versionIds)].filter(
    (_, index, { length }) => index < endCount || index >= length - endCount,
  )
}

/** Merges a removal, and optionally a save, into the table's change and moves that to the queue's end. */
export function enqueueChange(
  manifest: Manifest,
  tableId: string,
  removedVersionIds: string[],
  version?: TableVersion,
): Manifest {
  const previous = findChange(manifest, tableId)
  const keepsPreviousSave =
    previous?.version && !removedVersionIds.includes(previous.version.versionId)
  const change: PendingChange = {
    tableId,
    version: version ?? (keepsPreviousSave ? previous.version : undefined),
    removedVersionIds: limitVersionIds([
      ...(previous?.removedVersionIds ?? []),
      ...removedVersionIds,
    ]),
  }
  return { ...manifest, queue: [...manifest.queue.filter((other) => other !== previous), change] }
}

/**
 * A save replaces the versions that its draft derives from and this phone's previous save. A
 * version that arrived while the draft was open is neither, so it stays restorable.
 */
export function enqueueSave(
  manifest: Manifest,
  tableId: string,
  version: TableVersion,
  baseVersionIds: string[],
): Manifest {
  const ownVersionId = manifest.ownVersionIds[tableId]
  const replacedIds = ownVersionId ? [...baseVersionIds, ownVersionId] : baseVersionIds
  return {
    ...enqueueChange(manifest, tableId, replacedIds, version),
    ownVersionIds: { ...manifest.ownVersionIds, [tableId]: version.versionId },
  }
}

export function enqueueDeletion(manifest: Manifest, tableId: string): Manifest {
  const versionIds = getVersionIds(getVersions(manifest, tableId))
  return versionIds.length > 0 ? enqueueChange(manifest, tableId, versionIds) : manifest
}

/** Has no effect if the seller changed the table again after `change` was read. */
export function dequeueChange(manifest: Manifest, change: PendingChange): Manifest {
  return { ...manifest, queue: manifest.queue.filter((other) => other !== change) }
}

/** Has no effect if the seller changed the table again after `change` was read. */
export function setRefusal(
  manifest: Manifest,
  change: PendingChange,
  refusal: Refusal | undefined,
): Manifest {
  const queue = manifest.queue.map((other) => (other === change ? { ...change, refusal } : other))
  return { ...manifest, queue }
}

export function applyRemoteTables(manifest: Manifest, tables: RemoteTable[]): Manifest {
  const next = {
    ...manifest,
    remoteVersions: { ...manifest.remoteVersions },
    ownVersionIds: { ...manifest.ownVersionIds },
  }
  for (const { id, versions } of tables) {
    if (versions.length > 0) next.remoteVersions[id] = versions
    else delete next.remoteVersions[id]
    if (getVersions(next, id)[0]?.versionId !== next.ownVersionIds[id])
      delete next.ownVersionIds[id]
  }
  return next
}
