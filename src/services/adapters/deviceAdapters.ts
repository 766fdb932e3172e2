import { Storage } from "expo-sqlite/kv-store"
import { serverAccounts } from "../accounts"
import { unavailableBilling } from "../billing"
import { serverExtractor } from "../extractor"
import { connectivity } from "./connectivity"
import { imageFiles } from "./imageFiles"
import { links } from "./links"
import { photoPicker } from "./photoPicker"
import { secureStorage } from "./secureStorage"
import { sharing } from "./sharing"
import type { Adapters } from "./types"

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    accounts: serverAccounts,
    billing: unavailableBilling,
    connectivity,
    extractor: serverExtractor,
    imageFiles,
    links,
    photoPicker,
    secureStorage,
    sharing,
    // Unlike AsyncStorage on Android, this store has no 2 MB record limit and no 6 MB total limit.
    storage: Storage,
  }
}
