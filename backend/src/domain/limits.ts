const MEGABYTE = 1024 * 1024

export const MAX_IMAGES_PER_SCAN = 5
export const MAX_IMAGE_BYTES = 20 * MEGABYTE
export const MAX_IMAGE_PIXELS = 60_000_000
export const MAX_PASTED_TEXT_LENGTH = 10_000

export const MAX_TABLE_ROWS = 10_000
export const MAX_TABLE_COLUMNS = 50
export const MAX_CELL_LENGTH = 2_000
export const MAX_TABLE_BYTES = 10 * MEGABYTE
export const MAX_TABLE_VERSIONS = 10
export const MAX_VERSIONS_PER_DOWNLOAD = 25
export const MAX_REMOVED_VERSION_IDS = 100

export const MAX_FORM_FIELDS = 50
export const MAX_FORM_OPTIONS = 400
