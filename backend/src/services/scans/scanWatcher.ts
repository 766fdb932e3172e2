import { setTimeout as sleep } from "node:timers/promises"
import { and, eq, inArray } from "drizzle-orm"
import type { Database } from "../../db/database.ts"
import { scans } from "../../db/schema/scans.ts"
import { ApiError } from "../../lib/apiError.ts"

const POLL_INTERVAL_MS = 25
/** Below the 60 s after which iOS and most reverse proxies drop a silent connection. */
const DEFAULT_TIMEOUT_MS = 50_000

interface Waiter {
  scanId: string
  deadline: number
  resolve: () => void
  reject: (error: unknown) => void
}

/** Waits for scans to finish, with one query per interval however many requests are waiting. */
export class ScanWatcher {
  readonly #database: Database
  readonly #timeoutMs: number
  readonly #waiters = new Set<Waiter>()
  #isPolling = false
  #shutdownDeadline = Infinity

  constructor(database: Database, timeoutMs = DEFAULT_TIMEOUT_MS) {
    this.#database = database
    this.#timeoutMs = timeoutMs
  }

  /** Resolves once the scan is not extracting. A timeout ends the wait, but not the extraction. */
  waitUntilSettled(scanId: string): Promise<void> {
    return new Promise((resolve, reject) => {
      this.#waiters.add({ scanId, deadline: performance.now() + this.#timeoutMs, resolve, reject })
      if (!this.#isPolling) void this.#pollWhileAwaited()
    })
  }

  /** Times out every present and future wait within `graceMs`. */
  beginShutdown(graceMs: number): void {
    this.#shutdownDeadline = performance.now() + graceMs
  }

  async #pollWhileAwaited(): Promise<void> {
    this.#isPolling = true
    while (this.#waiters.size > 0) {
      const waiters = [...this.#waiters]
      this.#waiters.clear()
      try {
        await this.#checkWaiters(waiters)
      } catch (error) {
        for (const waiter of waiters) waiter.reject(error)
      }
      await sleep(POLL_INTERVAL_MS)
    }
    this.#isPolling = false
  }

  async #checkWaiters(waiters: Waiter[]): Promise<void> {
    const scanIds = waiters.map(({ scanId }) => scanId)
    const runningScans = await this.#database
      .select({ id: scans.id })
      .from(scans)
      .where(and(inArray(scans.id, scanIds), eq(scans.status, "extracting")))
    const runningIds = new Set(runningScans.map(({ id }) => id))
    for (const waiter of waiters) {
      if (!runningIds.has(waiter.scanId)) {
        waiter.resolve()
      } else if (performance.now() >= Math.min(waiter.deadline, this.#shutdownDeadline)) {
        const message = `Scan ${waiter.scanId} is still extracting. Repeat the request.`
        waiter.reject(new ApiError("extraction_timeout", message))
      } else {
        this.#waiters.add(waiter)
      }
    }
  }
}
