// Runs in the child processes of `createExtractionPool`. A Buffer arrives as a Uint8Array.
import { memoize, noop } from "es-toolkit"
import * as extraction from "../extraction/index.ts"

// A process manager may signal the whole process group. The parent decides when a task ends.
process.on("SIGTERM", noop).on("SIGINT", noop)

interface ExtractImageInput {
  image: Uint8Array
  mode: extraction.ExtractionMode
  imageIndex: number
  threadCount?: number
}

const getEngine = memoize((threadCount?: number) =>
  extraction.createExtractionEngine({ threadCount }),
)

export async function loadEngine(threadCount?: number): Promise<void> {
  await getEngine(threadCount)
}

export async function extractImage({ image, mode, imageIndex, threadCount }: ExtractImageInput) {
  const engine = await getEngine(threadCount)
  return engine.extractImage(Buffer.from(image), mode, imageIndex)
}

export function sanitizeImage(image: Uint8Array) {
  return extraction.sanitizeImage(Buffer.from(image))
}

export { extractOrdersFromText } from "../extraction/index.ts"
