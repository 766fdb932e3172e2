import { measureUsage } from "../services/plans/usage.ts"
import type { AuthenticatedContext } from "./context.ts"

export function getUsage({ dependencies, user }: AuthenticatedContext) {
  return measureUsage(dependencies.database, user)
}
