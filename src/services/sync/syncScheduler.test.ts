import { focusManager, onlineManager } from "@tanstack/react-query"
import { startSyncScheduler, type SyncScheduler } from "./syncScheduler"

const synchronize = jest.fn<Promise<void>, []>()
const onSettled = jest.fn()
let scheduler: SyncScheduler

async function countAttempts(durationMs: number): Promise<number> {
  synchronize.mockClear()
  await jest.advanceTimersByTimeAsync(durationMs)
  return synchronize.mock.calls.length
}

beforeEach(async () => {
  jest.useFakeTimers()
  synchronize.mockResolvedValue()
  onlineManager.setOnline(true)
  focusManager.setFocused(true)
  scheduler = startSyncScheduler(synchronize, onSettled)
  expect(await countAttempts(0)).toBe(1)
})

afterEach(() => scheduler.stop())

it("waits while offline and synchronizes on reconnect", async () => {
  onlineManager.setOnline(false)
  expect(await countAttempts(600_000)).toBe(0)
  onlineManager.setOnline(true)
  expect(await countAttempts(0)).toBe(1)
})

it("waits in the background and synchronizes on foreground", async () => {
  focusManager.setFocused(false)
  expect(await countAttempts(600_000)).toBe(0)
  focusManager.setFocused(true)
  expect(await countAttempts(0)).toBe(1)
})

it("polls once a minute", async () => {
  expect(await countAttempts(180_000)).toBe(3)
})

it("reports a failure and retries after 2, 4 and 8 seconds", async () => {
  const error = new Error("unreachable")
  synchronize.mockRejectedValue(error)
  await scheduler.requestSync()
  expect(onSettled).toHaveBeenLastCalledWith(error)
  expect(await countAttempts(14_000)).toBe(3)
})

it("serves simultaneous requests with one attempt", async () => {
  void scheduler.requestSync()
  void scheduler.requestSync()
  expect(await countAttempts(0)).toBe(1)
})

it("makes no attempt once stopped", async () => {
  void scheduler.requestSync()
  scheduler.stop()
  expect(await countAttempts(600_000)).toBe(0)
})
