import { getAdapters } from "./adapters/registry"

/** The version of the on-phone format, stored with every record. */
const FORMAT_VERSION = 1

/** JSON records under one key prefix. */
export interface RecordStorage {
  read<Value>(key: string): Promise<Value | undefined>
  write(key: string, value: unknown): Promise<void>
  remove(key: string): Promise<void>
  listKeys(prefix?: string): Promise<string[]>
}

function createRecordStorage(scope: string): RecordStorage {
  const { storage } = getAdapters()
  return {
    async read(key) {
      const json = await storage.getItem(scope + key)
      return json === null ? undefined : JSON.parse(json).data
    },
    write: (key, data) =>
      storage.setItem(scope + key, JSON.stringify({ version: FORMAT_VERSION, data })),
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
