import { parseOrders } from "../controllers/orders.controller.ts"
import { throttleByUser } from "../middleware/throttles.ts"
import { parseOrdersBodySchema, scanResultSchema } from "../schemas/extraction.schemas.ts"
import { defineRoute } from "./defineRoute.ts"

export const orderRoutes = [
  defineRoute({
    method: "post",
    path: "/orders/parse",
    operationId: "parseOrders",
    summary: "Extract orders from pasted text; uses no scan",
    body: parseOrdersBodySchema,
    response: scanResultSchema,
    errors: ["no_text_found", "too_many_requests"],
    throttle: throttleByUser({ name: "parse_user", points: 20, durationSeconds: 60 }),
    handler: parseOrders,
  }),
]
