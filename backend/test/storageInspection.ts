import { existsSync, readdirSync } from "node:fs"
import { sql } from "drizzle-orm"
import type { TestServer } from "./testServer.ts"

/** Lists the files and directories under the media directory, relative to it. */
export function listMediaPaths({ environment }: TestServer): string[] {
  const directory = environment.MEDIA_DIRECTORY
  return existsSync(directory)
    ? readdirSync(directory, { recursive: true, encoding: "utf8" }).sort()
    : []
}

export async function countExtractionJobs({ database }: TestServer): Promise<number> {
  const { rows } = await database.execute(
    sql`select from graphile_worker.jobs where task_identifier = 'extract_image'`,
  )
  return rows.length
}

/** Reads the catalog, so that a table added by a later migration is covered too. */
export async function listNonEmptyTables({ database }: TestServer): Promise<string[]> {
  const { rows: tables } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by name`,
  )
  const names: string[] = []
  for (const { name } of tables) {
    const { rows } = await database.execute(sql`select from ${sql.identifier(name)} limit 1`)
    if (rows.length > 0) names.push(name)
  }
  return names
}
