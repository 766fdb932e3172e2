import { pino, type DestinationStream, type Logger } from "pino"

/** Unwraps `error`. Wrappers such as Drizzle's quote query parameters, which are customer data. */
export function getRootCause(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) return new Error(String(error))
  return error.cause ? getRootCause(error.cause) : error
}

function serializeError(error: unknown) {
  const { name, code, message, stack } = getRootCause(error)
  return { type: name, code, message, stack }
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination)
}
