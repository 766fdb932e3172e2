import { resolve } from "node:path"
import { pickBy } from "es-toolkit"
import { z } from "zod"
import { OperatorError } from "./lib/operatorError.ts"

export const DEFAULT_PORT = 4000
const MIN_SECRET_LENGTH = 32

const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "expected a postgres:// URL" }),
})

const workerConfigSchema = databaseConfigSchema.extend({
  MEDIA_DIRECTORY: z
    .string()
    .min(1)
    .transform((directory) => resolve(directory)),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  EXTRACTION_THREAD_COUNT: z.coerce.number().int().positive().optional(),
})

const apiConfigSchema = workerConfigSchema.omit({ EXTRACTION_THREAD_COUNT: true }).extend({
  HOST: z.string().min(1).optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, "")),
  JWT_SECRET: z.string().min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  IP_RATE_LIMIT_MULTIPLIER: z.coerce.number().int().positive().default(1),
})

export type WorkerConfig = z.infer<typeof workerConfigSchema>
export type ApiConfig = z.infer<typeof apiConfigSchema>

type Environment = Record<string, string | undefined>

function createConfigLoader<Config>(schema: z.ZodType<Config>) {
  return (environment: Environment = process.env): Config => {
    // An empty variable, such as `PORT=` in an environment file, counts as not set.
    const result = schema.safeParse(pickBy(environment, Boolean))
    if (result.success) return result.data
    const problems = result.error.issues.map(({ path, message }) => {
      const name = String(path[0])
      return environment[name] ? `${name} is invalid (${message})` : `${name} is not set`
    })
    throw new OperatorError(`Invalid configuration: ${problems.join("; ")}.`)
  }
}

export const loadDatabaseConfig = createConfigLoader(databaseConfigSchema)
export const loadWorkerConfig = createConfigLoader(workerConfigSchema)
export const loadApiConfig = createConfigLoader(apiConfigSchema)
