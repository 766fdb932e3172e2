import type { ParseOrdersBody } from "../schemas/extraction.schemas.ts"
import { consumeRateLimit, type RateLimit } from "../services/rateLimits.ts"
import { parseOrderText } from "../services/scans/parseOrderText.ts"
import type { AuthenticatedContext } from "./context.ts"

const PARSES_PER_USER: RateLimit = { name: "parse_user", points: 60, durationSeconds: 60 }

export async function parseOrders({
  dependencies,
  user,
  body,
}: AuthenticatedContext<{ body: ParseOrdersBody }>) {
  await consumeRateLimit(dependencies, PARSES_PER_USER, user.id)
  return parseOrderText(dependencies, body.text)
}
