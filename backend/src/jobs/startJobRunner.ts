import { Logger as QueueLogger, parseCronItems, run, type Runner } from "graphile-worker"
import type { Logger } from "pino"
import type { WorkerDependencies } from "../dependencies.ts"
import { getRootCause } from "../lib/logger.ts"
import { schedule, tasks, type Task } from "./tasks.ts"

const LOG_LEVELS = { error: "error", warning: "warn", info: "info", debug: "debug" } as const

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
export function startJobRunner(dependencies: WorkerDependencies): Promise<Runner> {
  return run({
    pgPool: dependencies.database.$client,
    logger: createQueueLogger(dependencies.logger),
    concurrency: 1,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [name, bindTask(task, dependencies)]),
    ),
    parsedCronItems: parseCronItems(schedule),
    // Only batched acknowledgements are retried after a lost connection; others crash the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  })
}
