import { sql } from "drizzle-orm"
import type { Database } from "../db/database.ts"

export async function checkDatabase(database: Database): Promise<void> {
  await database.execute(sql`select 1`)
}
