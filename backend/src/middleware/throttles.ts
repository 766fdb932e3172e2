import type { AuthenticatedContext, PublicContext } from "../controllers/context.ts"
import { consumeIpRateLimit, consumeRateLimit, type RateLimit } from "../services/rateLimits.ts"

/** Rejects with `too_many_requests` once its limit is used up. */
export type Throttle<Context> = (context: Context) => Promise<void>

export function throttleByIp(limit: RateLimit): Throttle<PublicContext> {
  return ({ dependencies, request }) => consumeIpRateLimit(dependencies, limit, request.ip)
}

export function throttleByUser(limit: RateLimit): Throttle<AuthenticatedContext> {
  return ({ dependencies, user }) => consumeRateLimit(dependencies, limit, user.id)
}
