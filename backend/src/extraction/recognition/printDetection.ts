import { decodeGreedily } from "../decoding/ctc.ts"
import { sliceFrames } from "../decoding/lattice.ts"
import { getMean } from "../statistics.ts"
import type { TextLine } from "../types.ts"

const MIN_PRINT_PROBABILITY = 0.955

/** A page is printed when the stock recognizer is sure of the lines that the first one doubts. */
export function isPrintedPage(lines: readonly TextLine[]): boolean {
  const probabilities = lines
    .flatMap((line) => line.frames?.otherViews ?? [])
    .flatMap((view) => decodeGreedily(sliceFrames(view)))
    .flatMap(({ text, probability }) => (text === " " ? [] : probability))
  return probabilities.length === 0 || getMean(probabilities) >= MIN_PRINT_PROBABILITY
}

export function markAsPrinted(line: TextLine): TextLine {
  return { ...line, frames: line.frames && { ...line.frames, isPrinted: true } }
}
