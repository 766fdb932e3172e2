import { ERROR_CODES, type ErrorCode } from "@domain/errorCodes"
import { AxiosError, isCancel } from "axios"
import { t } from "i18next"
import { TableLimitError } from "@/lib/tableLimits"

/** Codes for a request that received no reply. */
type TransportErrorCode = "network_error" | "timeout" | "request_cancelled"

export type ApiErrorCode = ErrorCode | TransportErrorCode

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string = code,
    /** Undefined when the request received no reply. */
    readonly status?: number,
  ) {
    super(message)
    this.name = "ApiError"
  }
}

export function convertAxiosError(
  error: AxiosError<{ error?: { code: ErrorCode; message: string } }>,
): ApiError {
  const { response, code, message } = error
  if (isCancel(error)) return new ApiError("request_cancelled")
  if (!response) {
    const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT
    return new ApiError(isTimeout ? "timeout" : "network_error", message)
  }
  const body = response.data?.error
  // A proxy's error page has no code, and a newer server can send one that this release lacks.
  if (!body || !ERROR_CODES.includes(body.code)) {
    return new ApiError("service_unavailable", message, response.status)
  }
  return new ApiError(body.code, body.message, response.status)
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code)
}

/** Returns the sentence that the seller sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof TableLimitError) {
    return t(`tableLimits.${error.limit}`, { maximum: error.maximum })
  }
  return t(error instanceof ApiError ? `errors.${error.code}` : "errors.unknown")
}
