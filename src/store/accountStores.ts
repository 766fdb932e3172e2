import type { AccountStore } from "./accountStore"

/** Opened at sign-in and closed at sign-out. */
export const accountStores: AccountStore[] = []
