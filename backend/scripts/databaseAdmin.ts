import type pg from "pg"
import { withConnection } from "../src/db/migrate.ts"

const MAINTENANCE_DATABASE = "postgres"
const DEFAULT_DATABASE = "anotao"

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1)) || DEFAULT_DATABASE
}

export function withDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl)
  url.pathname = `/${name}`
  return url.toString()
}

/** Connects to the server of `databaseUrl`, whether or not its database exists. */
export function withMaintenanceConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return withConnection(withDatabaseName(databaseUrl, MAINTENANCE_DATABASE), callback)
}
