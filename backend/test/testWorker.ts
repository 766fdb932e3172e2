import { once } from "node:events"
import { afterEach, vi } from "vitest"
import type { StorageDependencies, WorkerDependencies } from "../src/dependencies.ts"
import { startJobRunner, type JobRunner } from "../src/jobs/jobRunner.ts"
import { createExtractedTable } from "./factories.ts"
import type { TestServer } from "./testServer.ts"

/** The real job runner, in this process, with a mock engine that reads one row from any image. */
export function setUpTestWorker(server: TestServer) {
  const engine = {
    extractImage: vi.fn<WorkerDependencies["extractImage"]>(async () => createExtractedTable()),
    mergeExtractions: vi.fn<WorkerDependencies["mergeExtractions"]>((_mode, tables) => ({
      columns: tables[0].columns,
      rows: tables.flatMap(({ rows }) => rows),
    })),
  }
  const runners: JobRunner[] = []
  let pause = new AbortController()

  async function stop(): Promise<void> {
    pause.abort()
    await Promise.all(runners.splice(0).map((runner) => runner.stop()))
  }
  afterEach(stop)

  return {
    ...engine,
    dependencies: { ...server.dependencies, ...engine },
    start(storage: StorageDependencies = server.dependencies): void {
      runners.push(startJobRunner({ ...storage, ...engine }))
    },
    /** Resumes the engine and waits for the running job. */
    stop,
    /** Makes every extraction block until `resumeEngine`. */
    pauseEngine(): void {
      pause = new AbortController()
      engine.extractImage.mockImplementation(async () => {
        if (!pause.signal.aborted) await once(pause.signal, "abort")
        return createExtractedTable()
      })
    },
    resumeEngine: () => pause.abort(),
  }
}
