import { z } from "zod"
import { getHealth } from "../controllers/health.controller.ts"
import { definePublicRoute } from "./defineRoute.ts"

export const healthRoutes = [
  definePublicRoute({
    method: "get",
    path: "/health",
    operationId: "getHealth",
    summary: "Check that the API is up and reaches its database",
    response: z.object({ status: z.literal("ok") }).meta({ id: "Health" }),
    errors: ["service_unavailable"],
    handler: getHealth,
  }),
]
