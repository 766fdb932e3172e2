import type { RequestListener } from "node:http"
import type { AppDependencies } from "./dependencies.ts"
import { startHttpServer } from "./lib/httpServer.ts"

// Both fit in the 30 s that process managers commonly allow between SIGTERM and SIGKILL.
const EXTRACTION_GRACE_MS = 5_000
const REQUEST_GRACE_MS = 25_000

export async function serveApi(
  app: RequestListener,
  { config, database, scanWatcher }: AppDependencies,
) {
  const server = await startHttpServer(app, config.PORT, config.HOST)
  return {
    port: server.port,
    async stop(): Promise<void> {
      scanWatcher.beginShutdown(EXTRACTION_GRACE_MS)
      await server.close(REQUEST_GRACE_MS)
      await database.$client.end()
    },
  }
}
