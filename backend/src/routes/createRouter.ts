import { Router } from "express"
import type { AppDependencies } from "../dependencies.ts"
import type { Route } from "./defineRoute.ts"

export function createRouter(routes: Route[], dependencies: AppDependencies): Router {
  const router = Router()
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      response.set("Cache-Control", "no-store")
      const result = await route.handleRequest({ dependencies, request, response })
      if (!response.headersSent) response.status(route.status).json(result)
    })
  }
  return router
}
