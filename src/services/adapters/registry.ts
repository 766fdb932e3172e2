import type { Adapters } from "./types"

let installedAdapters: Adapters | undefined

export function installAdapters(adapters: Adapters): void {
  installedAdapters = adapters
}

export function getAdapters(): Adapters {
  if (!installedAdapters) throw new Error("getAdapters() was called before installAdapters()")
  return installedAdapters
}
