import type { AccountStore } from "./accountStore"
import { tableIndexStore } from "./tableIndexStore"
import { tableStore } from "./tableStore"

/** Opened at sign-in and closed at sign-out. */
export const accountStores: AccountStore[] = [tableStore, tableIndexStore]
