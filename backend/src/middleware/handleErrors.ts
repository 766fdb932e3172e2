import type { ErrorRequestHandler, RequestHandler } from "express"
import type { Logger } from "pino"
import { isConnectionError } from "../db/connectionErrors.ts"
import { ApiError } from "../lib/apiError.ts"

/** Express and its body parsers mark the errors that a request caused with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & { status: number; limit?: number } {
  return error instanceof Error && "status" in error && Number(error.status) < 500
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (isRequestError(error)) {
    const { status, limit, message } = error
    return status === 413
      ? new ApiError("payload_too_large", "The request body is too large.", { limit })
      : new ApiError("invalid_request", message)
  }
  if (isConnectionError(error)) {
    return new ApiError("service_unavailable", "The database is unreachable. Retry the request.")
  }
  return new ApiError("internal_error", "The request failed unexpectedly.")
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError("not_found", `No route matches ${request.method} ${request.path}.`)
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, details } = toApiError(error)
    if (status >= 500) logger.error({ err: error, code }, "Request failed")
    if (response.headersSent) return void response.destroy()
    if (details?.retryAfterSeconds) response.set("Retry-After", String(details.retryAfterSeconds))
    response.status(status).type("json").json({ error: { code, message, details } })
  }
}
