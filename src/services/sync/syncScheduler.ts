import { focusManager, onlineManager } from "@tanstack/react-query"

const POLL_INTERVAL_MS = 60_000
const FIRST_RETRY_DELAY_MS = 2000

export interface SyncScheduler {
  /** Does nothing offline. Resolves when the attempt has ended, and never rejects. */
  requestSync(): Promise<void>
  stop(): void
}

/**
 * Calls `synchronize` now, on reconnect, on foreground and periodically while in the foreground,
 * with exponential backoff after a failure. `onSettled` receives the error, or null on success.
 */
export function startSyncScheduler(
  synchronize: () => Promise<void>,
  onSettled: (error: unknown) => void,
): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isStopped = false
  let lastAttempt = Promise.resolve()
  let isAttemptQueued = false

  async function attemptSync(): Promise<void> {
    isAttemptQueued = false
    clearTimeout(timer)
    if (isStopped || !onlineManager.isOnline()) return
    const error = await synchronize().then(
      () => null,
      (reason: unknown) => reason,
    )
    if (isStopped) return
    const retryDelay = error ? FIRST_RETRY_DELAY_MS * 2 ** failureCount : Infinity
    failureCount = error ? failureCount + 1 : 0
    timer = setTimeout(requestSyncIfFocused, Math.min(retryDelay, POLL_INTERVAL_MS))
    onSettled(error)
  }

  /** Requests made during an attempt share one further attempt. */
  function requestSync(): Promise<void> {
    if (!isAttemptQueued) lastAttempt = lastAttempt.then(attemptSync)
    isAttemptQueued = true
    return lastAttempt
  }

  function requestSyncIfFocused(): void {
    if (focusManager.isFocused()) void requestSync()
  }

  const unsubscribers = [
    onlineManager.subscribe(requestSync),
    focusManager.subscribe(requestSyncIfFocused),
  ]
  void requestSync()

  return {
    requestSync,
    stop() {
      isStopped = true
      clearTimeout(timer)
      unsubscribers.forEach((unsubscribe) => unsubscribe())
    },
  }
}
