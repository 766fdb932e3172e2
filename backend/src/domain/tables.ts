export const TABLE_SOURCES = ["orders", "free", "form"] as const
export const COLUMN_KINDS = ["text", "phone", "number", "address", "district"] as const
export const COLUMN_ROLES = [
  "name",
  "phone",
  "address",
  "district",
  "products",
  "quantity",
  "notes",
  "rut",
  "email",
] as const
export const FLAG_REASONS = [
  "unclearText",
  "unclearDigit",
  "corrected",
  "invalidPhone",
  "invalidRut",
  "unknownDistrict",
  "unassignedText",
  "uncertainLayout",
  "differsFromCustomer",
] as const

export type TableSource = (typeof TABLE_SOURCES)[number]
export type ColumnKind = (typeof COLUMN_KINDS)[number]
export type ColumnRole = (typeof COLUMN_ROLES)[number]
export type FlagReason = (typeof FLAG_REASONS)[number]

export interface Column {
  id: string
  name: string
  kind: ColumnKind
  /** Equals the column's index in `Table.columns`. */
  order: number
  /** The order field that the column holds. It survives renaming and a change of language. */
  role?: ColumnRole
}

/** The region of a scanned image that a cell was read from, in fractions of the image size. */
export interface CellSource {
  scanId: string
  imageIndex: number
  x: number
  y: number
  width: number
  height: number
  /** The clockwise turn, in degrees, that makes the image's text upright. */
  rotation: 0 | 90 | 180 | 270
}

export interface CellDetails {
  flagReason?: FlagReason
  alternatives?: string[]
  source?: CellSource
}

export interface Row {
  id: string
  /** Cell text by column id. A missing key is an empty cell. */
  cells: Record<string, string>
  /** The ids of the columns whose cell is flagged. */
  lowConfidence: string[]
  details?: Record<string, CellDetails>
  /** Set when the seller chose to keep the row apart from its possible duplicates. */
  isKeptDuplicate?: boolean
}

export interface Table {
  id: string
  title: string
  source: TableSource
  sourceJobId: string | null
  formId: string | null
  columns: Column[]
  rows: Row[]
  /** ISO 8601. Null until the first save. */
  savedAt: string | null
  /** ISO 8601. */
  updatedAt: string
  /** On the phone only: the saved versions that this content derives from. Saving replaces them. */
  baseVersionIds?: string[]
}
