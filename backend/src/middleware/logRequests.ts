import type { RequestHandler } from "express"
import type { Logger } from "pino"

/** Logs the route's pattern and never the URL, headers or body, which can hold customer data. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now()
    response.on("finish", () => {
      const route = (request.route as { path: string } | undefined)?.path
      const durationMs = Math.round(performance.now() - startTime)
      logger.info(
        { method: request.method, route, status: response.statusCode, durationMs },
        "Request completed",
      )
    })
    next()
  }
}
