import { once } from "node:events"
import { createServer, type RequestListener, type Server } from "node:http"
import type { AddressInfo } from "node:net"
import { OperatorError } from "./operatorError.ts"

/** Longer than the idle timeout of common reverse proxies, which must be the side that closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000
const IDLE_CHECK_INTERVAL_MS = 50

interface HttpServer {
  port: number
  /** Stops accepting connections and gives the requests in flight `graceMs` to finish. */
  close(graceMs: number): Promise<void>
}

async function closeServer(server: Server, graceMs: number): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS)
  const graceTimer = setTimeout(() => server.closeAllConnections(), graceMs)
  await once(server.close(), "close")
  clearInterval(idleTimer)
  clearTimeout(graceTimer)
}

export async function startHttpServer(
  listener: RequestListener,
  port: number,
  host?: string,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener)
  await once(server.listen(port, host), "listening").catch((error: Error) => {
    throw new OperatorError(`Cannot listen on PORT ${port} (${error.message}).`)
  })
  return {
    port: (server.address() as AddressInfo).port,
    close: (graceMs) => closeServer(server, graceMs),
  }
}
