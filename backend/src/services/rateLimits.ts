import { createHash } from "node:crypto"
import { like, lt } from "drizzle-orm"
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible"
import type { Database, Executor } from "../db/database.ts"
import { rateLimits } from "../db/schema/rateLimits.ts"
import type { AppDependencies } from "../dependencies.ts"
import { ApiError } from "../lib/apiError.ts"

/** Allows `points` requests per subject in a window of `durationSeconds`, across all processes. */
export interface RateLimit {
  name: string
  points: number
  durationSeconds: number
}

function hashSubject(subject: string): string {
  return createHash("sha256").update(subject).digest("hex")
}

function createLimiter(database: Database, { name, points, durationSeconds }: RateLimit) {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: durationSeconds,
  })
}

/** Counts one request. Uses its own connection, so it must not run inside a transaction. */
export async function consumeRateLimit(
  { database }: AppDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(database, limit).consume(hashSubject(subject))
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000)
    throw new ApiError("too_many_requests", `Rate limit ${limit.name} exceeded.`, {
      retryAfterSeconds,
    })
  }
}

export function consumeIpRateLimit(
  dependencies: AppDependencies,
  limit: RateLimit,
  ipAddress = "",
): Promise<void> {
  const points = limit.points * dependencies.config.IP_RATE_LIMIT_MULTIPLIER
  return consumeRateLimit(dependencies, { ...limit, points }, ipAddress)
}

/** Takes back the count of one request. */
export async function refundRateLimit(
  { database }: AppDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(database, limit).reward(hashSubject(subject))
}

export async function deleteRateLimits(executor: Executor, subject: string): Promise<void> {
  await executor.delete(rateLimits).where(like(rateLimits.key, `%:${hashSubject(subject)}`))
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()))
}
