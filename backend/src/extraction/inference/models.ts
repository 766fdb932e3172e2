import type { Bitmap } from "../image/bitmap.ts"
import type { FrameProbabilities } from "../types.ts"

export const DETECTOR_SIZE_MULTIPLE = 32
export const RECOGNIZER_HEIGHT = 48

/**
 * Maps an RGB bitmap, with sides that are multiples of DETECTOR_SIZE_MULTIPLE, to a gray bitmap of
 * the same size: the probability (0 to 255) that a pixel lies in the core of a text line.
 */
export type Detector = (image: Bitmap) => Promise<Bitmap>

/** Maps a gray crop of dark text, RECOGNIZER_HEIGHT pixels high, to character probabilities. */
export type Recognizer = (crop: Bitmap) => Promise<FrameProbabilities>

export interface Models {
  detect: Detector
  /** Trained on Spanish handwriting and print. */
  recognize: Recognizer
  /** PP-OCRv4's own recognizer. It gives a second reading of tiny print. */
  recognizeWithStock: Recognizer
}
