// Starts the server's development entry, then Expo, which keeps the terminal for its QR code and keys.
import { spawn, type ChildProcess } from "node:child_process"
import { existsSync } from "node:fs"
import { createInterface } from "node:readline"

if (!existsSync("backend/node_modules")) {
  console.error("The server's packages are not installed. Run: npm ci --prefix backend")
  process.exit(1)
}

/** Ends every process when any one of them ends. */
function linkLifetime(child: ChildProcess): void {
  child.on("close", (exitCode) => process.exit(exitCode ?? 1))
  process.on("exit", () => child.kill())
}

function startExpo(): void {
  const expoArguments = ["start", "dev", ...process.argv.slice(2)]
  const expoPath = require.resolve("expo/bin/cli")
  linkLifetime(spawn(process.execPath, [expoPath, ...expoArguments], { stdio: "inherit" }))
}

const server = spawn(process.execPath, ["--import", "tsx", "dev/index.ts"], {
  cwd: "backend",
  stdio: ["ignore", "pipe", "inherit"],
})
linkLifetime(server)
createInterface({ input: server.stdout }).on("line", (line) => {
  console.log(line)
  if (line.startsWith("API ready")) startExpo()
})
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit())
