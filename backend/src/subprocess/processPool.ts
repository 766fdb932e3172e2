import { once } from "es-toolkit"
import type { Logger } from "pino"
import { Tinypool } from "tinypool"

interface PoolOptions {
  /** The module whose exported functions are the tasks. */
  moduleUrl: URL
  maxProcessCount: number
  /** Includes the wait for a free process. */
  timeoutMs: number
  logger: Logger
}

const IDLE_TIMEOUT_MS = 10 * 60_000

export class TaskTimeoutError extends Error {
  override readonly name = "TaskTimeoutError"
}

/**
 * Returns a function that runs a task in a child process, and kills the process if the task exceeds
 * `timeoutMs`. The processes start on first use and exit with their parent.
 */
export function createProcessPool<Tasks extends Record<string, (input: never) => unknown>>({
  moduleUrl,
  maxProcessCount,
  timeoutMs,
  logger,
}: PoolOptions) {
  const getPool = once(() =>
    new Tinypool({
      filename: moduleUrl.href,
      // Unlike a thread, a process can be killed while it is in native code.
      runtime: "child_process",
      serialization: "advanced",
      env: process.env as Record<string, string>,
      minThreads: 1,
      maxThreads: maxProcessCount,
      idleTimeout: IDLE_TIMEOUT_MS,
    }).on("error", (err) => logger.error({ err }, "Idle child process failed")),
  )

  return async function runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const signal = AbortSignal.timeout(timeoutMs)
    try {
      return await getPool().run(input, { name, signal })
    } catch (error) {
      if (signal.aborted) throw new TaskTimeoutError(`Task ${name} exceeded ${timeoutMs} ms.`)
      // What a task throws arrives as a plain object.
      throw error instanceof Error ? error : Object.assign(new Error(), error)
    }
  }
}
