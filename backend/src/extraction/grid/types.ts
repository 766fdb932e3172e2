import type { Box, Point, TextLine } from "../types.ts"

export type Interval = Pick<Box, "left" | "right">

/** A line of text, a part of one, or ink that the text detector missed. */
export interface Fragment {
  /** In page coordinates. The text is empty for ink that has not been read. */
  line: TextLine
  /** In flattened coordinates, where rows are level and columns are upright. */
  box: Box
  /** The ink of each word from left to right, in flattened coordinates. */
  words: Interval[]
  /** Flattened x minus page x. */
  xShift: number
  needsReading: boolean
  /** Whether the fragment runs across a column separator. */
  isSpanning: boolean
  /** Whether the fragment may belong to another row. */
  isUncertain?: boolean
}

/** For each column, its fragments in reading order. */
export type FragmentRow = Fragment[][]

export interface RulingPoint extends Point {
  /** Darkness relative to the paper, summed over the two darkest pixels across the line: 0 to 2. */
  contrast: number
}

/** A drawn or printed line in page coordinates, from left to right or from top to bottom. */
export type Ruling = RulingPoint[]

/** The boundary between two columns. */
export interface Separator {
  x: number
  /** The pieces of the ruling that draws it. Empty when it is only white space. */
  rulings: Box[]
}

export interface ByDirection<Value> {
  horizontal: Value
  vertical: Value
}

/** What the structure analysis knows about a page, in flattened coordinates. */
export interface Layout {
  /** The median line height. Every length threshold is a multiple of it. */
  textHeight: number
  fragments: Fragment[]
  /** Boxes of zero thickness. */
  rulings: ByDirection<Box[]>
  /** Whether the fill colour changes between two vertically adjacent boxes in page coordinates. */
  hasFillEdge(upper: Box, lower: Box): boolean
}

export interface GridCell {
  /** In reading order. A span with empty text is ink that is unread or illegible. */
  spans: TextLine[]
  /** Whether the text may belong to another cell, or leaves some of the cell's ink unread. */
  isUncertain: boolean
}

/** A box within one cell whose reading is to replace `spans`. */
export interface PendingRegion {
  box: Box
  spans: TextLine[]
}

export interface Grid {
  /** Rectangular. Includes the header row, if any. */
  rows: GridCell[][]
  /** How table-like the page is, 0 to 1. */
  score: number
  /** Text above and below the table: titles, notes and interface text. */
  outside: TextLine[]
  /** What `completeGrid` has yet to read. */
  pendingRegions: PendingRegion[]
}
