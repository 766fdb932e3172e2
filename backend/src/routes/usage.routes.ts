import { getUsage } from "../controllers/usage.controller.ts"
import { usageSchema } from "../schemas/usage.schemas.ts"
import { defineRoute } from "./defineRoute.ts"

export const usageRoutes = [
  defineRoute({
    method: "get",
    path: "/usage",
    operationId: "getUsage",
    summary: "Get the plan and the use of its three limits",
    response: usageSchema,
    handler: getUsage,
  }),
]
