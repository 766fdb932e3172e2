import { fileURLToPath } from "node:url"
import { readMigrationFiles } from "drizzle-orm/migrator"
import { drizzle } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import { runMigrations as migrateJobQueue } from "graphile-worker"
import pg from "pg"
import { OperatorError } from "../lib/operatorError.ts"
import { throwUnreachableDatabase } from "./connectionErrors.ts"

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL("../../migrations", import.meta.url)),
}
const UNDEFINED_TABLE = "42P01"

/** Runs `callback` on a connection of its own, outside the pool and its statement timeout. */
export async function withConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
  await client.connect().catch(throwUnreachableDatabase)
  try {
    return await callback(client)
  } finally {
    await client.end()
  }
}

/** Applies the pending migrations. An advisory lock makes concurrent calls safe. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withConnection(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('anotao_migrations'))")
    await migrateJobQueue({ connectionString: databaseUrl })
    await migrate(drizzle(client), MIGRATION_CONFIG)
  })
}

async function countAppliedMigrations(client: pg.Client): Promise<number> {
  try {
    return (await client.query("select from drizzle.__drizzle_migrations")).rows.length
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE) return 0
    throw error
  }
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedCount = await withConnection(databaseUrl, countAppliedMigrations)
  const pendingCount = readMigrationFiles(MIGRATION_CONFIG).length - appliedCount
  if (pendingCount > 0) {
    throw new OperatorError(`Pending database migrations: ${pendingCount}. Run "npm run migrate".`)
  }
}
