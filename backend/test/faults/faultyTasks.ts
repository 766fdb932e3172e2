// Tasks for a process pool. Like the real ones, they run in a process that ignores SIGTERM.
process.on("SIGTERM", () => {})

export function getProcessId(): number {
  return process.pid
}

export function blockEventLoop(): void {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0)
}

export function killProcess(): void {
  process.kill(process.pid, "SIGKILL")
}
