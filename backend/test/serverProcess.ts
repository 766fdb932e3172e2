import { spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"
import { fileURLToPath } from "node:url"

const BACKEND_DIRECTORY = fileURLToPath(new URL("..", import.meta.url))

export type ServerProcess = ReturnType<typeof spawnServerProcess>

/** Runs an entry point, given relative to `directory`, and collects the lines that it prints. */
export function spawnServerProcess(
  command: string[],
  environment: NodeJS.ProcessEnv,
  directory = BACKEND_DIRECTORY,
) {
  const loader = command[0].endsWith(".ts") ? ["--import", "tsx"] : []
  const child = spawn(process.execPath, [...loader, ...command], {
    cwd: directory,
    env: { PATH: process.env.PATH, ...environment, LOG_LEVEL: "info" },
  })
  const outputLines: string[] = []
  const [stdout] = [child.stdout, child.stderr].map((input) =>
    createInterface({ input }).on("line", (line) => outputLines.push(line)),
  )
  const exitCode = once(child, "close").then(() => child.exitCode)
  const startEntry = new Promise<{ port?: number }>((resolve) => {
    stdout.on("line", (line) => /"(API|Worker) started"/.test(line) && resolve(JSON.parse(line)))
  })

  return {
    outputLines,
    exitCode,
    /** Resolves to the log entry that announces the start. */
    async waitUntilStarted() {
      const entry = await Promise.race([startEntry, exitCode.then(() => undefined)])
      if (!entry) throw new Error(`${command[0]} exited:\n${outputLines.join("\n")}`)
      return entry
    },
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal)
      return exitCode
    },
  }
}
