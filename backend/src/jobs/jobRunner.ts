import { once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"
import { Logger as QueueLogger, parseCronItems, run, type Runner } from "graphile-worker"
import type { Logger } from "pino"
import type { WorkerDependencies } from "../dependencies.ts"
import { getRootCause } from "../lib/logger.ts"
import { schedule, tasks, type Task } from "./tasks.ts"

const RESTART_DELAY_MS = 1_000
const LOG_LEVELS = { error: "error", warning: "warn", info: "info", debug: "debug" } as const

export interface JobRunner {
  /** Waits for the running job. */
  stop(): Promise<void>
}

function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level, message) => logger[LOG_LEVELS[level]](message))
}

function bindTask(task: Task, dependencies: WorkerDependencies) {
  return (payload: unknown) =>
    task(dependencies, payload).catch((error: unknown) => {
      // The queue logs and stores the message, which must not quote query parameters.
      throw getRootCause(error)
    })
}

/** Runs one job at a time, because an extraction already uses all of the process's threads. */
function startQueueRunner(dependencies: WorkerDependencies): Promise<Runner> {
  return run({
    pgPool: dependencies.database.$client,
    logger: createQueueLogger(dependencies.logger),
    concurrency: 1,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [name, bindTask(task, dependencies)]),
    ),
    parsedCronItems: parseCronItems(schedule),
    // A batched acknowledgement that fails stops the runner; an unbatched one crashes the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  })
}

/** Processes jobs until stopped, restarting the runner whenever a database outage ends it. */
export function startJobRunner(dependencies: WorkerDependencies): JobRunner {
  const controller = new AbortController()
  const stopRequest = once(controller.signal, "abort")

  async function superviseRunner(): Promise<void> {
    while (!controller.signal.aborted) {
      try {
        const runner = await startQueueRunner(dependencies)
        await Promise.race([runner.promise, stopRequest.then(() => runner.stop())])
      } catch (err) {
        dependencies.logger.error({ err }, "Job runner failed")
      }
      if (!controller.signal.aborted) await sleep(RESTART_DELAY_MS)
    }
  }

  const supervision = superviseRunner()
  return {
    stop() {
      controller.abort()
      return supervision
    },
  }
}
