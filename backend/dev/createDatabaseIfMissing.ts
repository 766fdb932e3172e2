import pg from "pg"
import { getDatabaseName, withMaintenanceConnection } from "../scripts/databaseAdmin.ts"
import { OperatorError } from "../src/lib/operatorError.ts"

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl)
  return withMaintenanceConnection(databaseUrl, async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [name])
    if (rowCount) return
    await client.query(`create database ${pg.escapeIdentifier(name)}`).catch((error: Error) => {
      throw new OperatorError(
        `Cannot create database "${name}" of DATABASE_URL (${error.message}).`,
      )
    })
  })
}
