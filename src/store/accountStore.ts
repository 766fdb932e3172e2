import type { RecordStorage } from "@/services/recordStorage"

/** State that belongs to the signed-in account. */
export interface AccountStore {
  /** Loads the account's records. Its screens appear once this resolves. */
  open(storage: RecordStorage): Promise<void>
  /** Finishes pending writes, stops background work and empties memory. Records stay stored. */
  close(): Promise<void>
  /** Removes what a deleted account keeps outside its `RecordStorage`. Runs before `close`. */
  erase?(): Promise<void>
}
