import { MAX_TABLE_VERSIONS } from "./limits.ts"
import type { Table, TableSource } from "./tables.ts"

const REPLAY_WINDOW_SIZE = 1000

/** Describes one save of a table. The content behind a `versionId` never changes. */
export interface TableVersion {
  versionId: string
  title: string
  source: TableSource
  rowCount: number
  flaggedCount: number
  updatedAt: string
}

export interface VersionContent {
  versionId: string
  table: Table
}

export interface VersionHistory {
  /** The current version, then those that lost a conflict. Empty for a deleted table. */
  versions: TableVersion[]
  /** The latest versions that were replaced or deleted, oldest first. */
  removedVersionIds: string[]
}

export function describeVersion(table: Table, versionId: string): TableVersion {
  const { title, source, rows, updatedAt } = table
  const flaggedCount = rows.reduce((count, row) => count + row.lowConfidence.length, 0)
  return { versionId, title, source, rowCount: rows.length, flaggedCount, updatedAt }
}

export function getVersionIds(versions: TableVersion[]): string[] {
  return versions.map(({ versionId }) => versionId)
}

/** Removes only `versionIds`, so a device never removes a save that it has not received. */
export function removeVersions(
  history: VersionHistory | undefined,
  versionIds: string[],
): VersionHistory {
  const { versions = [], removedVersionIds = [] } = history ?? {}
  return {
    versions: versions.filter(({ versionId }) => !versionIds.includes(versionId)),
    removedVersionIds: [...new Set([...removedVersionIds, ...versionIds])].slice(
      -REPLAY_WINDOW_SIZE,
    ),
  }
}

function isReplay(history: VersionHistory, { versionId }: TableVersion): boolean {
  return [...getVersionIds(history.versions), ...history.removedVersionIds].includes(versionId)
}

/**
 * The conflict rule. A save that replaces the current version becomes current, whatever its clock
 * says. Otherwise two devices diverged: the later `updatedAt`, clamped to `now`, is current and the
 * other version is kept. `history` is undefined for a new table. Returns an error code to refuse.
 */
export function addVersion(
  history: VersionHistory | undefined,
  version: TableVersion,
  replacedVersionIds: string[],
  now: Date,
): VersionHistory | "table_deleted" | "too_many_versions" {
  const remaining = removeVersions(history, replacedVersionIds)
  if (history && isReplay(history, version)) return remaining
  if (history?.versions.length === 0) return "table_deleted"
  if (remaining.versions.length >= MAX_TABLE_VERSIONS) return "too_many_versions"

  const updateTime = Math.min(Date.parse(version.updatedAt), now.getTime())
  const current = history?.versions[0]
  const isLosing =
    current !== undefined &&
    !replacedVersionIds.includes(current.versionId) &&
    updateTime < Date.parse(current.updatedAt)
  const versions = [...remaining.versions]
  versions.splice(isLosing ? 1 : 0, 0, {
    ...version,
    updatedAt: new Date(updateTime).toISOString(),
  })
  return { ...remaining, versions }
}
