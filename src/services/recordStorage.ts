import { getAdapters } from "./adapters/registry"
import type { KeyValueStorage } from "./adapters/types"

/** Converts the record at `key`, which excludes the scope, to the next format version. */
type RecordMigration = (key: string, data: unknown) => unknown

/** The entry at index N converts format version N + 1. Appending one raises the version. */
const RECORD_MIGRATIONS: RecordMigration[] = []

/** JSON records under one key prefix. */
export interface RecordStorage {
  read<Value>(key: string): Promise<Value | undefined>
  write(key: string, value: unknown): Promise<void>
  remove(key: string): Promise<void>
  listKeys(prefix?: string): Promise<string[]>
}

/** Each record carries its format version and is migrated as it is read, so no upgrade is partial. */
export function createRecordStorage(
  scope: string,
  storage: KeyValueStorage = getAdapters().storage,
  migrations = RECORD_MIGRATIONS,
): RecordStorage {
  const formatVersion = migrations.length + 1
  return {
    async read(key) {
      const json = await storage.getItem(scope + key)
      if (json === null) return undefined
      const { version, data } = JSON.parse(json)
      if (version > formatVersion) {
        throw new Error(
          `Record ${key} has format version ${version}; this release reads up to ${formatVersion}.`,
        )
      }
      return migrations.slice(version - 1).reduce((value, migrate) => migrate(key, value), data)
    },
    write: (key, data) =>
      storage.setItem(scope + key, JSON.stringify({ version: formatVersion, data })),
    remove: (key) => storage.removeItem(scope + key),
    async listKeys(prefix = "") {
      const keys = await storage.getAllKeys()
      return keys
        .filter((key) => key.startsWith(scope + prefix))
        .map((key) => key.slice(scope.length))
    },
  }
}

export function getDeviceStorage(): RecordStorage {
  return createRecordStorage("device/")
}

export function getAccountStorage(userId: string): RecordStorage {
  return createRecordStorage(`account/${userId}/`)
}
