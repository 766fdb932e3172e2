import { installAdapters } from "@/services/adapters/registry"
import type { Adapters, KeyValueStorage } from "@/services/adapters/types"

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>()
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  }
}

type AdapterOverrides = { [Name in keyof Adapters]?: Partial<Adapters[Name]> }

/** Installs in-memory storage plus `overrides`. A test supplies every other method that it uses. */
export function installTestAdapters(overrides: AdapterOverrides = {}): Adapters {
  const adapters = {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    ...overrides,
  } as Adapters
  installAdapters(adapters)
  return adapters
}
