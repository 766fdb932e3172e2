import type { Table } from "@domain/tables"
import { describeVersion } from "@domain/tableVersions"
import pLimit from "p-limit"
import type { RecordStorage } from "../recordStorage"
import {
  EMPTY_MANIFEST,
  enqueueChange,
  enqueueDeletion,
  enqueueSave,
  getVersions,
  listTableIds,
  type Manifest,
} from "./manifest"

const MANIFEST_KEY = "tableManifest"
const CONTENT_PREFIX = "table/"

interface RepositoryDependencies {
  storage: RecordStorage
  getNow: () => Date
  createId: () => string
  onChange?: (manifest: Manifest) => void
}

function getContentKey(tableId: string, versionId: string): string {
  return `${CONTENT_PREFIX}${tableId}/${versionId}`
}

function listContentKeys(manifest: Manifest): string[] {
  return listTableIds(manifest).flatMap((tableId) =>
    getVersions(manifest, tableId).map(({ versionId }) => getContentKey(tableId, versionId)),
  )
}

/**
 * One account's tables on this phone. Content is written before the manifest that refers to it and
 * removed after, so the app can be killed between any two writes.
 */
export class TableRepository {
  private readonly runExclusively = pLimit(1)

  private constructor(
    private readonly dependencies: RepositoryDependencies,
    public manifest: Manifest,
    private readonly storedKeys: Set<string>,
  ) {}

  static async open(dependencies: RepositoryDependencies): Promise<TableRepository> {
    const [manifest = EMPTY_MANIFEST, keys] = await Promise.all([
      dependencies.storage.read<Manifest>(MANIFEST_KEY),
      dependencies.storage.listKeys(CONTENT_PREFIX),
    ])
    const repository = new TableRepository(dependencies, manifest, new Set(keys))
    await repository.removeUnreferencedContent(keys)
    return repository
  }

  /** Loads the current version, or the one with `versionId`. */
  loadTable(tableId: string, versionId?: string): Promise<Table | undefined> {
    return this.runExclusively(async () => {
      const version = getVersions(this.manifest, tableId).find(
        (candidate) => !versionId || candidate.versionId === versionId,
      )
      if (!version) return undefined
      const key = getContentKey(tableId, version.versionId)
      const content = await this.dependencies.storage.read<Table>(key)
      if (!content) throw new Error(`The manifest refers to the missing record ${key}.`)
      return { ...content, updatedAt: version.updatedAt, baseVersionIds: [version.versionId] }
    })
  }

  async saveTable({ baseVersionIds = [], ...draft }: Table): Promise<Table> {
    const savedAt = this.dependencies.getNow().toISOString()
    const table = { ...draft, savedAt, updatedAt: savedAt }
    const version = describeVersion(table, this.dependencies.createId())
    await this.runExclusively(async () => {
      await this.writeContent(table, version.versionId)
      await this.writeManifest(enqueueSave(this.manifest, table.id, version, baseVersionIds))
    })
    return { ...table, baseVersionIds: [version.versionId] }
  }

  deleteTable(tableId: string): Promise<void> {
    return this.updateManifest((manifest) => enqueueDeletion(manifest, tableId))
  }

  discardVersion(tableId: string, versionId: string): Promise<void> {
    return this.updateManifest((manifest) => enqueueChange(manifest, tableId, [versionId]))
  }

  hasContent(tableId: string, versionId: string): boolean {
    return this.storedKeys.has(getContentKey(tableId, versionId))
  }

  addContent(table: Table, versionId: string): Promise<void> {
    return this.runExclusively(() => this.writeContent(table, versionId))
  }

  updateManifest(update: (manifest: Manifest) => Manifest): Promise<void> {
    return this.runExclusively(() => this.writeManifest(update(this.manifest)))
  }

  waitForWrites(): Promise<void> {
    return this.runExclusively(() => undefined)
  }

  private async writeContent(table: Table, versionId: string): Promise<void> {
    const key = getContentKey(table.id, versionId)
    await this.dependencies.storage.write(key, table)
    this.storedKeys.add(key)
  }

  private async writeManifest(manifest: Manifest): Promise<void> {
    const previousKeys = listContentKeys(this.manifest)
    await this.dependencies.storage.write(MANIFEST_KEY, manifest)
    this.manifest = manifest
    this.dependencies.onChange?.(manifest)
    await this.removeUnreferencedContent(previousKeys)
  }

  private async removeUnreferencedContent(keys: string[]): Promise<void> {
    const referencedKeys = new Set(listContentKeys(this.manifest))
    const removals = keys
      .filter((key) => !referencedKeys.has(key))
      .map((key) => {
        this.storedKeys.delete(key)
        return this.dependencies.storage.remove(key)
      })
    // The change is already committed, and the next `open` repeats a removal that failed.
    await Promise.allSettled(removals)
  }
}
