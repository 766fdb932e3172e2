import { randomUUID } from "expo-crypto"

/** Returns a UUID. Hermes has no global `crypto`. */
export function createId(): string {
  return randomUUID()
}
