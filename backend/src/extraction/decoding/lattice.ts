import { range } from "es-toolkit"
import type { FrameProbabilities, TextLine } from "../types.ts"
import type { SymbolMapper } from "./symbolMaps.ts"

/** For each frame of a value, the probability of each symbol. Symbol 0 is the CTC blank. */
export interface Lattice {
  symbols: readonly string[]
  rows: Float32Array[]
}

export type RecognizedLine = TextLine & { frames: NonNullable<TextLine["frames"]> }

export function isRecognizedLine(line: TextLine): line is RecognizedLine {
  return line.frames !== null && line.characters.length > 0
}

function getFrameRange({ characters }: TextLine) {
  const { frameEnd } = characters[characters.length - 1]
  return { frameStart: characters[0].frameStart, frameEnd }
}

export function sliceFrames(
  { probabilities, alphabet, frameCount }: FrameProbabilities,
  { frameStart = 0, frameEnd = frameCount } = {},
): Lattice {
  const rows = range(frameStart, frameEnd).map((frame) =>
    probabilities.subarray(frame * alphabet.length, (frame + 1) * alphabet.length),
  )
  return { symbols: alphabet, rows }
}

/** The part of the recognizer's output number `viewIndex` that covers `span`. */
function sliceView(span: RecognizedLine, viewIndex: number): Lattice {
  const view = span.frames.otherViews?.[viewIndex - 1] ?? span.frames
  const convertFrame = (frame: number) =>
    Math.round((frame * view.frameCount) / span.frames.frameCount)
  const { frameStart, frameEnd } = getFrameRange(span)
  return sliceFrames(view, {
    frameStart: convertFrame(frameStart),
    frameEnd: convertFrame(frameEnd),
  })
}

/** The frames of `spans` in the recognizer's alphabet, with a certain space between two spans. */
export function createLattice(spans: readonly RecognizedLine[], viewIndex = 0): Lattice {
  const symbols = spans[0].frames.alphabet
  const spaceRow = Float32Array.from(symbols, (symbol) => (symbol === " " ? 1 : 0))
  const rows = spans.flatMap((span) => [spaceRow, ...sliceView(span, viewIndex).rows])
  return { symbols, rows: rows.slice(1) }
}

/** One lattice for each time that `spans` were recognized. */
export function createViewLattices(spans: readonly RecognizedLine[]): Lattice[] {
  const viewCount = 1 + Math.max(...spans.map((span) => span.frames.otherViews?.length ?? 0))
  return range(viewCount).map((viewIndex) => createLattice(spans, viewIndex))
}

export function mergeSymbols(lattice: Lattice, mapSymbols: SymbolMapper): Lattice {
  const { symbols, symbolIndexes, weights } = mapSymbols(lattice.symbols)
  const frameCount = lattice.rows.length
  const probabilities = new Float32Array(frameCount * symbols.length)
  lattice.rows.forEach((row, frame) => {
    const offset = frame * symbols.length
    for (let index = 0; index < row.length; index++) {
      probabilities[offset + symbolIndexes[index]] += weights[index] * row[index]
    }
  })
  return sliceFrames({ probabilities, frameCount, alphabet: symbols })
}
