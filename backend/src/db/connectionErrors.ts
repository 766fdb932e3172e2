import { getRootCause } from "../lib/logger.ts"
import { OperatorError } from "../lib/operatorError.ts"

/** Socket errors, and the SQLSTATEs of a failed connection, a shutdown and too many clients. */
const CONNECTION_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300)$/
/** node-postgres gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/

export function isConnectionError(error: unknown): boolean {
  const { code = "", message } = getRootCause(error)
  return CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message)
}

/** Rethrows the failure of a process's first connection as a one-line explanation. */
export function throwUnreachableDatabase(error: unknown): never {
  const { code, message } = getRootCause(error)
  throw new OperatorError(
    `Cannot connect to PostgreSQL (${message || code}). Check that it is running and that DATABASE_URL is correct.`,
  )
}
