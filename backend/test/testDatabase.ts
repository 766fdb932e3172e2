import pg from "pg"
import { loadDatabaseConfig } from "../src/config.ts"
import type { Database } from "../src/db/database.ts"
import {
  getDatabaseName,
  withDatabaseName,
  withMaintenanceConnection,
} from "../scripts/databaseAdmin.ts"

const TEST_SUFFIX = "_test"

/** Derives `<name>_<label>_test` from DATABASE_URL, whose own database is never touched. */
export function getTestDatabaseUrl(label: string): string {
  const { DATABASE_URL } = loadDatabaseConfig()
  return withDatabaseName(DATABASE_URL, `${getDatabaseName(DATABASE_URL)}_${label}${TEST_SUFFIX}`)
}

function assertTestDatabaseName(name: string): void {
  if (!name.endsWith(TEST_SUFFIX)) {
    throw new Error(`Refusing to wipe database "${name}": its name must end in "${TEST_SUFFIX}".`)
  }
}

export async function dropTestDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl)
  assertTestDatabaseName(name)
  await withMaintenanceConnection(databaseUrl, (client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  )
}

export async function createTestDatabase(
  databaseUrl: string,
  templateName = "template1",
): Promise<void> {
  await dropTestDatabase(databaseUrl)
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl))
  await withMaintenanceConnection(databaseUrl, (client) =>
    client.query(`create database ${name} template ${pg.escapeIdentifier(templateName)}`),
  )
}

/** Deleting the users cascades to everything that they own. */
export async function clearTestDatabase({ $client: pool }: Database): Promise<void> {
  const { rows } = await pool.query<{ name: string }>("select current_database() as name")
  assertTestDatabaseName(rows[0].name)
  await pool.query(`
    delete from users;
    delete from sign_in_codes;
    delete from rate_limits;
    select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs));
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));`)
}
