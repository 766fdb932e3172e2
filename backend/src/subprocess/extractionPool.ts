import { extname } from "node:path"
import type { Logger } from "pino"
import { ExtractionError, type ExtractionMode } from "../extraction/index.ts"
import type * as tasks from "./extractionTasks.ts"
import { createProcessPool } from "./processPool.ts"

/** TypeScript in development, JavaScript in a build. */
const TASKS_URL = new URL(`extractionTasks${extname(import.meta.url)}`, import.meta.url)
const TASK_TIMEOUT_MS = 120_000

interface ExtractionPoolOptions {
  logger: Logger
  maxProcessCount: number
  /** Inference threads per process. */
  threadCount?: number
}

/** Restores the class that an `ExtractionError` loses between processes. */
function rethrowTaskError(error: ExtractionError): never {
  throw error.name === ExtractionError.name ? new ExtractionError(error.code, error.message) : error
}

/** Runs the CPU-bound functions of extraction/ off the caller's event loop, with a timeout. */
export function createExtractionPool({ threadCount, ...options }: ExtractionPoolOptions) {
  const runTask = createProcessPool<typeof tasks>({
    ...options,
    moduleUrl: TASKS_URL,
    timeoutMs: TASK_TIMEOUT_MS,
  })
  return {
    loadEngine: () => runTask("loadEngine", threadCount),
    extractImage: (image: Buffer, mode: ExtractionMode, imageIndex: number) =>
      runTask("extractImage", { image, mode, imageIndex, threadCount }).catch(rethrowTaskError),
    extractOrdersFromText: (text: string) => runTask("extractOrdersFromText", text),
    async sanitizeImage(image: Buffer) {
      const sanitizedImage = await runTask("sanitizeImage", image).catch(rethrowTaskError)
      return { ...sanitizedImage, data: Buffer.from(sanitizedImage.data) }
    },
  }
}
