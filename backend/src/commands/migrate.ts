import { loadDatabaseConfig } from "../config.ts"
import { migrateDatabase } from "../db/migrate.ts"
import { runMain } from "../lib/operatorError.ts"

await runMain(async () => {
  await migrateDatabase(loadDatabaseConfig().DATABASE_URL)
  console.log("The database is up to date.")
})
