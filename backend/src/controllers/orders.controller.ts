import type { ParseOrdersBody } from "../schemas/extraction.schemas.ts"
import { parseOrderText } from "../services/scans/parseOrderText.ts"
import type { AuthenticatedContext } from "./context.ts"

export function parseOrders({
  dependencies,
  body,
}: AuthenticatedContext<{ body: ParseOrdersBody }>) {
  return parseOrderText(dependencies, body.text)
}
