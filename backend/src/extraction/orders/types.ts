import { COLUMN_ROLES } from "../../domain/tables.ts"
import type { ExtractedCell, ExtractedTable, TextLine } from "../types.ts"

/** The tagger's weights are indexed in this order: retrain it after any change. */
export const ORDER_FIELDS = COLUMN_ROLES

export type OrderField = (typeof ORDER_FIELDS)[number]

/**
 * What separates two pieces of text, weakest first. "wrap" is a line break where the next word
 * would not have fitted; "block" is a blank line or a new chat bubble.
 */
export const BOUNDARIES = [
  "joined",
  "space",
  "punctuation",
  "gap",
  "wrap",
  "line",
  "block",
] as const

export type Boundary = (typeof BOUNDARIES)[number]

/** "text" is pasted text, which may be either of the others. */
export type TextSource = "page" | "chat" | "text"

/** One line in reading order. Layout analysis turns an image into a list of these. */
export interface TextRun {
  line: TextLine
  /** The boundary before `line`. */
  boundary: Boundary
  /** Set for a grid cell: the only fields that its column can hold. */
  allowedFields?: readonly OrderField[]
}

/** Consecutive words that were assigned to one field. */
export interface Segment {
  field: OrderField
  spans: TextLine[]
  /** The probability, 0 to 1, that the field and both ends are correct. */
  confidence: number
  /** The strongest boundary since the previous segment. A list number counts as "block". */
  boundary: Boundary
  hasLabel?: boolean
  /** True for text that is in Notes only because it fits no field. */
  isUnassigned: boolean
  isCorrection?: boolean
  isQuestion?: boolean
}

/** A decoded value. A "products" entry is one item. */
export interface Entry {
  field: OrderField
  cell: ExtractedCell
  quantity?: ExtractedCell
  hasLabel?: boolean
  isCorrection?: boolean
  isQuestion?: boolean
}

export interface Order {
  /** In reading order. A field may occur several times. */
  entries: Entry[]
  isChat: boolean
  /** The name or phone in the chat header, used where the messages give none. */
  contact?: Entry
}

/** The table of one image, with the orders that `mergeOrders` needs to join a batch. */
export interface OrderTable extends ExtractedTable {
  orders: Order[]
}
