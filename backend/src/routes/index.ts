import { accountRoutes } from "./account.routes.ts"
import { authRoutes } from "./auth.routes.ts"
import type { Route } from "./defineRoute.ts"
import { formRoutes } from "./forms.routes.ts"
import { healthRoutes } from "./health.routes.ts"
import { orderRoutes } from "./orders.routes.ts"
import { purchaseRoutes } from "./purchases.routes.ts"
import { scanRoutes } from "./scans.routes.ts"
import { tableRoutes } from "./tables.routes.ts"
import { usageRoutes } from "./usage.routes.ts"

export const apiRoutes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...usageRoutes,
  ...purchaseRoutes,
  ...scanRoutes,
  ...orderRoutes,
  ...tableRoutes,
  ...formRoutes,
]
