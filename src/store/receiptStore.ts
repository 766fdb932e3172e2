import { focusManager, onlineManager } from "@tanstack/react-query"
import type { User } from "@/services/accounts"
import { apiClient, type ApiSchemas } from "@/services/apiClient"
import { hasErrorCode } from "@/services/apiError"
import { createId } from "@/services/createId"
import type { RecordStorage } from "@/services/recordStorage"
import { refreshUsage } from "@/services/usage"
import type { AccountStore } from "./accountStore"

const KEY_PREFIX = "receipts/"

let storage: RecordStorage | undefined
let unsubscribers: (() => void)[] = []

/** Returns undefined when the server gave no verdict, in which case the receipt stays stored. */
async function sendReceipt(receipts: RecordStorage, key: string): Promise<User | undefined> {
  const request = await receipts.read<ApiSchemas["PurchaseRequest"]>(key)
  if (!request || receipts !== storage) return undefined
  try {
    const { data: user } = await apiClient.post<User>("/purchases", request)
    await receipts.remove(key)
    refreshUsage()
    return user
  } catch (error) {
    const isRefused = hasErrorCode(
      error,
      "invalid_receipt",
      "expired_receipt",
      "purchase_belongs_to_another_account",
    )
    if (!isRefused) return undefined
    await receipts.remove(key)
    throw error
  }
}

async function resendReceipts(receipts: RecordStorage): Promise<void> {
  if (!onlineManager.isOnline()) return
  const keys = await receipts.listKeys(KEY_PREFIX)
  await Promise.allSettled(keys.map((key) => sendReceipt(receipts, key)))
}

/**
 * Returns the user with the purchased plan, and rejects if the server refuses the receipt. Returns
 * undefined if the server was unreachable: the receipt is then sent again on reconnect, on
 * foreground and at start-up.
 */
export async function submitReceipt(receipt: string): Promise<User | undefined> {
  if (!storage) throw new Error("Cannot submit a receipt: no account is open")
  const receipts = storage
  const key = KEY_PREFIX + createId()
  await receipts.write(key, { receipt })
  return sendReceipt(receipts, key)
}

export const receiptAccountStore: AccountStore = {
  async open(accountStorage) {
    storage = accountStorage
    const resend = () => void resendReceipts(accountStorage)
    unsubscribers = [onlineManager.subscribe(resend), focusManager.subscribe(resend)]
    resend()
  },
  async close() {
    unsubscribers.forEach((unsubscribe) => unsubscribe())
    storage = undefined
  },
}
