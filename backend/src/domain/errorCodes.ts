/** Every `error.code` that the API returns, with its HTTP status. Released codes never change. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  too_many_requests: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Accounts
  wrong_password: 401,
  wrong_code: 401,
  wrong_current_password: 403,
  email_unavailable: 503,

  // Plans and purchases
  scan_limit_reached: 403,
  form_limit_reached: 403,
  table_limit_reached: 403,
  purchase_belongs_to_another_account: 409,
  invalid_receipt: 422,
  expired_receipt: 422,

  // Scans
  too_many_images: 400,
  scan_id_conflict: 409,
  scan_cancelled: 409,
  image_too_large: 413,
  unsupported_image: 415,
  corrupt_image: 422,
  no_text_found: 422,
  extraction_failed: 502,
  storage_unavailable: 503,
  extraction_timeout: 504,

  // Tables
  table_deleted: 410,
  too_many_versions: 409,
} as const

export type ErrorCode = keyof typeof ERROR_STATUSES

export const ERROR_CODES = Object.keys(ERROR_STATUSES) as ErrorCode[]
