import { ERROR_STATUSES, type ErrorCode } from "../domain/errorCodes.ts"
import type { ErrorDetails } from "../schemas/common.schemas.ts"

/** An error that the client receives as `{ error: { code, message, details } }`. */
export class ApiError extends Error {
  override readonly name = "ApiError"
  readonly code: ErrorCode
  readonly status: number
  readonly details?: ErrorDetails

  constructor(code: ErrorCode, message: string, details?: ErrorDetails, options?: ErrorOptions) {
    super(message, options)
    this.code = code
    this.status = ERROR_STATUSES[code]
    this.details = details
  }
}
