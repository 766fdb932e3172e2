import type { AccountStore } from "./accountStore"
import { captureAccountStore } from "./captureStore"
import { receiptAccountStore } from "./receiptStore"
import { draftStore } from "./draftStore"
import { formDraftStore } from "./formDraftStore"
import { photoCacheStore } from "./photoCacheStore"
import { tableIndexStore } from "./tableIndexStore"
import { tableStore } from "./tableStore"

/** Opened at sign-in and closed at sign-out. */
export const accountStores: AccountStore[] = [
  captureAccountStore,
  receiptAccountStore,
  draftStore,
  formDraftStore,
  photoCacheStore,
  tableStore,
  tableIndexStore,
]
