import type { TableVersion } from "@domain/tableVersions"
import { findChange, getVersions, listTableIds, type Manifest, type Refusal } from "./manifest"

export interface TableSummary extends TableVersion {
  id: string
  syncState: "synced" | "pending" | "refused"
  refusal?: Refusal
  /** Whether this phone saved the current version. */
  isOwnVersion: boolean
  /** The versions that lost a conflict and can be restored. */
  losingVersions: TableVersion[]
}

function summarizeTable(manifest: Manifest, id: string): TableSummary | undefined {
  const [current, ...losingVersions] = getVersions(manifest, id)
  if (!current) return undefined
  const change = findChange(manifest, id)
  const unacknowledgedState = change?.refusal ? "refused" : "pending"
  const syncState = change ? unacknowledgedState : "synced"
  const isOwnVersion = manifest.ownVersionIds[id] === current.versionId
  return { ...current, id, syncState, refusal: change?.refusal, isOwnVersion, losingVersions }
}

/** Newest first. */
export function listTableSummaries(manifest: Manifest): TableSummary[] {
  return listTableIds(manifest)
    .flatMap((id) => summarizeTable(manifest, id) ?? [])
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt))
}
