import type { TestProject } from "vitest/node"
import { getDatabaseName } from "../scripts/databaseAdmin.ts"
import { migrateDatabase } from "../src/db/migrate.ts"
import { createTestDatabase, dropTestDatabase, getTestDatabaseUrl } from "./testDatabase.ts"

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseName: string
  }
}

/** Migrates one template database, of which each test file gets its own copy. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = getTestDatabaseUrl(`template_${process.pid}`)
  await createTestDatabase(templateUrl)
  await migrateDatabase(templateUrl)
  project.provide("templateDatabaseName", getDatabaseName(templateUrl))
  return () => dropTestDatabase(templateUrl)
}
