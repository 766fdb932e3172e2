import { beforeEach, expect, it, vi } from "vitest"
import { createProcessPool } from "../../src/subprocess/processPool.ts"
import { expectError } from "../expectError.ts"
import { getScansUsed, uploadAndExtract } from "../scanRequests.ts"
import { setUpTestServer } from "../testServer.ts"
import { setUpTestWorker } from "../testWorker.ts"
import type * as tasks from "./faultyTasks.ts"

const server = setUpTestServer()
const worker = setUpTestWorker(server)
const runTask = createProcessPool<typeof tasks>({
  moduleUrl: new URL("faultyTasks.ts", import.meta.url),
  maxProcessCount: 1,
  timeoutMs: 60_000,
  logger: server.dependencies.logger,
})

const getProcessId = () => runTask("getProcessId", undefined)

function isRunning(processId: number): boolean {
  try {
    return process.kill(processId, 0)
  } catch {
    return false
  }
}

/** Shortens the timeout of this task only, since starting a process can be slow. */
function blockUntilTimeout() {
  const signal = AbortSignal.timeout(200)
  vi.spyOn(AbortSignal, "timeout").mockReturnValueOnce(signal)
  return runTask("blockEventLoop", undefined)
}

beforeEach(() => worker.start())

it("fails an extraction that hangs, without retry or charge", async () => {
  const seller = await server.createSeller()
  worker.extractImage.mockImplementation(blockUntilTimeout)

  expectError(await uploadAndExtract(seller), 502, "extraction_failed")
  expect(worker.extractImage).toHaveBeenCalledOnce()
  expect(await getScansUsed(seller)).toBe(0)
})

it("kills and replaces a process that hangs", async () => {
  const processId = await getProcessId()
  await expect(blockUntilTimeout()).rejects.toThrow("exceeded")

  await expect.poll(() => isRunning(processId)).toBe(false)
  expect(await getProcessId()).not.toBe(processId)
})

it("retries an extraction whose process crashes, and charges it once", async () => {
  const seller = await server.createSeller()
  worker.extractImage.mockImplementationOnce(() => runTask("killProcess", undefined))

  expect((await uploadAndExtract(seller)).status).toBe(200)
  expect(await getScansUsed(seller)).toBe(1)
})
