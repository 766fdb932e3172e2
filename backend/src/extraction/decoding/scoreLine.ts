import { meanBy } from "es-toolkit"
import type { FieldKind, TextLine } from "../types.ts"
import { searchBeam } from "./beamSearch.ts"
import { getGreedyLogLikelihood, getLogLikelihood } from "./ctc.ts"
import { createTextState } from "./language/textModel.ts"
import {
  createLattice,
  createViewLattices,
  isRecognizedLine,
  type Lattice,
  mergeSymbols,
} from "./lattice.ts"
import { foldLetters, getComparisonKey } from "./normalization.ts"
import { mapAlphanumericSymbols, mapTextSymbols } from "./symbolMaps.ts"

/**
 * The log-likelihood that `line` shows `text`, relative to the recognizer's best reading: 0 for
 * that reading, and above -6 for a plausible one. Ignores case, accents, spaces and punctuation.
 */
export function getReadingScore(line: TextLine, text: string): number {
  const [expected, actual] = [text, line.text].map((value) =>
    getComparisonKey(value).replaceAll(" ", ""),
  )
  if (!isRecognizedLine(line)) return expected === actual ? 0 : -Infinity
  const getLikelihoodRatio = (frames: Lattice) => {
    const lattice = mergeSymbols(frames, mapAlphanumericSymbols)
    return Math.exp(
      Math.min(0, getLogLikelihood(lattice, expected) - getGreedyLogLikelihood(lattice)),
    )
  }
  return Math.log(meanBy(createViewLattices([line]), getLikelihoodRatio))
}

/** The log-likelihood of `line` as a value of `kind`. Comparable across kinds for one line. */
export function getFieldScore(line: TextLine, kind: FieldKind): number {
  const start = createTextState(kind, 1)
  if (isRecognizedLine(line)) {
    return searchBeam(mergeSymbols(createLattice([line]), mapTextSymbols), start)[0].score
  }
  return [...foldLetters(line.text)]
    .reduce((state, symbol) => state.advance(symbol), start)
    .getFinalScore()
}
