import { decodeGreedily, getEmittedText } from "../../src/extraction/decoding/ctc.ts"
import { sliceFrames } from "../../src/extraction/decoding/lattice.ts"
import { locateCharacters } from "../../src/extraction/recognition/locateCharacters.ts"
import type { FrameProbabilities, TextLine } from "../../src/extraction/types.ts"

const ALPHABET = [
  "",
  ..." 0123456789+-./@$abcdefghijklmnñopqrstuvwxyzáéíóúABCDEFGHIJKLMNÑOPQRSTUVWXYZ",
]
const NOISE_PROBABILITY = 1e-8
const FRAME_WIDTH = 5

/** Certain characters, or one unclear character as its probabilities. "" is the CTC blank. */
type Part = string | Record<string, number>

/** Recognizer output with one frame for each character of `parts`, each followed by a blank. */
export function createFrames(...parts: Part[]): FrameProbabilities {
  const frames = parts
    .flatMap((part) =>
      typeof part === "string" ? [...part].map((text) => ({ [text]: 1 })) : [part],
    )
    .flatMap((frame): Record<string, number>[] => [frame, { "": 1 }])
  const probabilities = frames.flatMap((frame) =>
    ALPHABET.map((text) => frame[text] ?? NOISE_PROBABILITY),
  )
  return {
    probabilities: Float32Array.from(probabilities),
    frameCount: frames.length,
    alphabet: ALPHABET,
  }
}

/** A line of 10 by 20 characters, recognized once for each of `views`. */
export function createLineFromViews(
  view: FrameProbabilities,
  ...otherViews: FrameProbabilities[]
): TextLine {
  const box = { left: 0, top: 0, right: view.frameCount * FRAME_WIDTH, bottom: 20 }
  const emissions = decodeGreedily(sliceFrames(view))
  const characters = locateCharacters(emissions, { ...view, cropBox: box, inkBox: box })
  return { box, text: getEmittedText(emissions), characters, frames: { ...view, otherViews } }
}

export function createRecognizedLine(...parts: Part[]): TextLine {
  return createLineFromViews(createFrames(...parts))
}
