import { checkDatabase } from "../services/health.ts"
import type { PublicContext } from "./context.ts"

export async function getHealth({ dependencies }: PublicContext) {
  await checkDatabase(dependencies.database)
  return { status: "ok" } as const
}
