import which from "which"

export const APP_PORT = 8181
export const API_PORT = process.env.E2E_API_PORT ?? "4100"
export const APP_URL = `http://localhost:${APP_PORT}`
export const API_URL = `http://localhost:${API_PORT}`

/** A database of the suite's own, on the server that DATABASE_URL names. */
export function getDatabaseUrl(): string {
  if (!process.env.DATABASE_URL) throw new Error("Set DATABASE_URL to a PostgreSQL address.")
  const url = new URL(process.env.DATABASE_URL)
  url.pathname += "_e2e"
  return url.href
}

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? which.sync("chromium")
}
