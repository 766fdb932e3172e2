import { resolve } from "node:path"

/** Resolves `path` against the directory in which the user ran npm, not the package's. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? ".", path)
}

export function exitWithUsage(usage: string): never {
  console.error(`Usage: ${usage}`)
  process.exit(2)
}
