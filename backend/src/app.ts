import express, { type Express } from "express"
import helmet from "helmet"
import type { AppDependencies } from "./dependencies.ts"
import { handleErrors, rejectUnknownRoute } from "./middleware/handleErrors.ts"
import { logRequests } from "./middleware/logRequests.ts"
import { createRouter } from "./routes/createRouter.ts"
import { apiRoutes } from "./routes/index.ts"
import { createPublicFormRouter } from "./routes/publicForm.routes.ts"

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger } = dependencies
  const app = express()
  app.set("trust proxy", config.TRUSTED_PROXY_COUNT)
  app.set("etag", false)
  app.use(logRequests(logger))
  // upgrade-insecure-requests would break the public form wherever it is served over plain HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }))
  app.use(createRouter(apiRoutes, dependencies))
  app.use("/f", createPublicFormRouter(dependencies))
  app.use(rejectUnknownRoute)
  app.use(handleErrors(logger))
  return app
}
