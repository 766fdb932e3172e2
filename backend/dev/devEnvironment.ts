import { networkInterfaces } from "node:os"
import { fileURLToPath } from "node:url"
import { getDatabaseName, withDatabaseName } from "../scripts/databaseAdmin.ts"
import { DEFAULT_PORT, loadDatabaseConfig } from "../src/config.ts"
import { OperatorError } from "../src/lib/operatorError.ts"

/** The address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? [])
  return (
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "localhost"
  )
}

/** Gives every setting except DATABASE_URL a development default. */
export function createDevEnvironment(): NodeJS.ProcessEnv {
  if (!process.env.DATABASE_URL) {
    throw new OperatorError(
      "DATABASE_URL is not set. Example: export DATABASE_URL=postgres://postgres:postgres@localhost:5432/anotao",
    )
  }
  const { DATABASE_URL } = loadDatabaseConfig()
  const databaseName = getDatabaseName(DATABASE_URL)
  return {
    PUBLIC_URL: `http://${getLanAddress()}:${process.env.PORT ?? DEFAULT_PORT}`,
    // One directory per database, because the cleanup removes images that its database lacks.
    MEDIA_DIRECTORY: fileURLToPath(new URL(`../.data/${databaseName}`, import.meta.url)),
    JWT_SECRET: "development-secret-never-used-in-production",
    SMTP_URL: "smtp://smtp.invalid",
    MAIL_FROM: "codes@anotao.test",
    LOG_LEVEL: "warn",
    // A whole end-to-end run comes from one address.
    IP_RATE_LIMIT_MULTIPLIER: "1000",
    ...process.env,
    DATABASE_URL: withDatabaseName(DATABASE_URL, databaseName),
  }
}
