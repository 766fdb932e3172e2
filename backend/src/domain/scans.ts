export const SCAN_MODES = ["orders", "free"] as const

/** A scan is `uploading` from its upload until its extraction is requested. */
export const SCAN_STATUSES = ["uploading", "extracting", "done", "failed", "cancelled"] as const

export const IMAGE_STATUSES = ["pending", "extracting", "done", "failed"] as const
