import { createStore, del, get, keys, set } from "idb-keyval"
import type { Adapters, Connectivity, KeyValueStorage, Sharing } from "@/services/adapters/types"
import type { DevSettings } from "../settings"
import { browserImageFiles, createBrowserPhotoPicker } from "./browserImages"

function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, "records")
  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys(store),
  }
}

const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController()
    const reportState = () => listener(navigator.onLine)
    addEventListener("online", reportState, { signal: subscription.signal })
    addEventListener("offline", reportState, { signal: subscription.signal })
    reportState()
    return () => subscription.abort()
  },
}

/** Logs what a phone would hand to another app. The end-to-end suite reads these lines. */
async function logSystemCall(name: string, argument = ""): Promise<void> {
  console.info(`[${name}] ${argument}`)
}

const sharing: Sharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement("a")
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
    link.download = fileName
    link.click()
  },
  shareText: (text) => logSystemCall("shareText", text),
}

/** Stand-ins for the device adapters that do not work in a browser. */
export function createBrowserAdapters(settings: DevSettings): Partial<Adapters> {
  return {
    connectivity,
    imageFiles: browserImageFiles,
    links: {
      openUrl: (url) => logSystemCall("openUrl", url),
      openSettings: () => logSystemCall("openSettings"),
    },
    photoPicker: createBrowserPhotoPicker(settings.permission !== "denied"),
    secureStorage: createIndexedDbStorage("anotao-secure"),
    sharing,
    storage: createIndexedDbStorage("anotao"),
  }
}
