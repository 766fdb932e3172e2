import type { FlagReason } from "../domain/tables.ts"

export type ExtractionMode = "orders" | "free"

export interface Point {
  x: number
  y: number
}

/** An axis-aligned rectangle. `y` grows downwards. */
export interface Box {
  left: number
  top: number
  right: number
  bottom: number
}

/** The clockwise turn, in degrees, that makes the text of the stored image upright. */
export type Rotation = 0 | 90 | 180 | 270

/** A region of the stored, EXIF-oriented image, in fractions of its width and height. */
export interface SourceBox {
  imageIndex: number
  x: number
  y: number
  width: number
  height: number
  rotation: Rotation
}

/** Recognizer output: a row-major [frameCount, alphabet.length] matrix of probabilities. */
export interface FrameProbabilities {
  probabilities: Float32Array
  frameCount: number
  /** The character of each class. Class 0 is the CTC blank, "". */
  alphabet: readonly string[]
}

interface LineFrames extends FrameProbabilities {
  /** For tiny text, the stock recognizer's output for the same area. */
  otherViews?: FrameProbabilities[]
}

export interface LineCharacter {
  text: string
  /** Horizontal extent in page coordinates, accurate to about half a character. */
  left: number
  right: number
  /** The frames [frameStart, frameEnd), including half of the blanks on either side. */
  frameStart: number
  frameEnd: number
  probability: number
}

/** One run of text on one baseline, or a slice of it. A wide gap usually starts another line. */
export interface TextLine {
  /** Fits the ink, from ascenders to descenders, in page coordinates. */
  box: Box
  /** The baseline's remaining dy/dx. `box` gives the line's height at its horizontal centre. */
  slope?: number
  /** Has no leading or trailing space. `characters[index]` describes `text[index]`. */
  text: string
  characters: LineCharacter[]
  /** Shared by all slices of a line. Null for text that did not come from an image. */
  frames: LineFrames | null
}

/** Row-major RGB pixels of the whole page. Page point (x, y) is pixel (x * scale, y * scale). */
export interface PageRaster {
  data: Uint8Array
  width: number
  height: number
  scale: number
}

/** An image after recognition, in upright, deskewed, perspective-corrected coordinates. */
export interface Page {
  width: number
  height: number
  /** Non-empty lines, sorted by vertical centre. */
  lines: TextLine[]
  raster: PageRaster
  /** Recognizes each box, drawn tightly around one line of ink. A result's text may be empty. */
  readRegions(boxes: readonly Box[]): Promise<TextLine[]>
  getSourceBox(box: Box): SourceBox
}

export type FieldKind =
  | "name"
  | "phone"
  | "address"
  | "district"
  | "products"
  | "quantity"
  | "notes"
  | "rut"
  | "email"
  | "number"
  | "text"

export type { FlagReason }

export interface ExtractedCell {
  text: string
  /** The estimated probability, 0 to 1, that `text` is correct. */
  confidence: number
  isFlagged: boolean
  flagReason?: FlagReason
  /** Other plausible readings, most likely first. */
  alternatives: string[]
  source?: SourceBox
}

export interface ExtractedTable {
  columns: ExtractedCell[]
  rows: ExtractedCell[][]
}
