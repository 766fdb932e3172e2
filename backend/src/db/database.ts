import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres"
import type { PgTransactionConfig } from "drizzle-orm/pg-core"
import pg from "pg"
import type { Logger } from "pino"

const POOL_SIZE = 10
const CONNECTION_TIMEOUT_MS = 10_000
const STATEMENT_TIMEOUT_MS = 60_000
const KEEP_ALIVE_DELAY_MS = 10_000
const DRIZZLE_OPTIONS = { casing: "snake_case" } as const

export type Database = NodePgDatabase & { $client: pg.Pool }
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0]
/** Runs a query either on the pool or inside a transaction. */
export type Executor = Database | Transaction

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Frees the user lock of a process that vanished without closing its connection.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  })
  // Without both listeners, a dropped connection is an uncaught exception.
  const logLostConnection = (err: Error) => logger.warn({ err }, "PostgreSQL connection lost")
  pool.on("error", logLostConnection)
  pool.on("connect", (client) => client.on("error", logLostConnection))
  return drizzle(pool, DRIZZLE_OPTIONS)
}

/** Replaces `database.transaction`, which never releases a connection whose BEGIN failed. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect()
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(callback, config)
  } finally {
    client.release()
  }
}
