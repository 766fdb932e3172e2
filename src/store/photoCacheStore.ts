import { Image } from "expo-image"
import type { AccountStore } from "./accountStore"

/** The scanned photos that the editor has shown leave the phone's image cache with the session. */
export const photoCacheStore: AccountStore = {
  open: async () => undefined,
  async close() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
  },
}
