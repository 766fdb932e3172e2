import { getHeight } from "../geometry.ts"
import { locateCharacters } from "../recognition/locateCharacters.ts"
import { replaceCharacters } from "../textLine.ts"
import type { FieldKind, TextLine } from "../types.ts"
import { searchBeam } from "./beamSearch.ts"
import { alignText, getGreedyLogLikelihood, getLogLikelihood } from "./ctc.ts"
import { createTextState } from "./language/textModel.ts"
import { createLattice, getFrameRange, isRecognizedLine, mergeSymbols } from "./lattice.ts"
import { foldLetters, getComparisonKey } from "./normalization.ts"
import { restoreCharacters } from "./restoreCharacters.ts"
import { mapAlphanumericSymbols, mapTextSymbols } from "./symbolMaps.ts"

/** The most likely reading of `line` as a value of `kind`, as written, with its characters. */
export function decodeLine(line: TextLine, kind: FieldKind): TextLine {
  if (!isRecognizedLine(line)) return line
  const frames = createLattice([line])
  const lattice = mergeSymbols(frames, mapTextSymbols)
  const [{ text }] = searchBeam(lattice, createTextState(kind))
  if (text === "") return line
  const emissions = restoreCharacters(frames, alignText(lattice, text))
  const layout = { ...line.box, ...getFrameRange(line), height: getHeight(line.box) }
  return replaceCharacters(line, locateCharacters(emissions, line.frames, layout))
}

/**
 * The log-likelihood that `line` shows `text`, relative to the recognizer's best reading: 0 for
 * that reading, and above -6 for a plausible one. Ignores case, accents, spaces and punctuation.
 */
export function getReadingScore(line: TextLine, text: string): number {
  const [expected, actual] = [text, line.text].map((value) =>
    getComparisonKey(value).replaceAll(" ", ""),
  )
  if (!isRecognizedLine(line)) return expected === actual ? 0 : -Infinity
  const lattice = mergeSymbols(createLattice([line]), mapAlphanumericSymbols)
  return Math.min(0, getLogLikelihood(lattice, expected) - getGreedyLogLikelihood(lattice))
}

/** The log-likelihood of `line` as a value of `kind`. Comparable across kinds for one line. */
export function getFieldScore(line: TextLine, kind: FieldKind): number {
  const start = createTextState(kind)
  if (isRecognizedLine(line)) {
    return searchBeam(mergeSymbols(createLattice([line]), mapTextSymbols), start)[0].score
  }
  return [...foldLetters(line.text)]
    .reduce((state, symbol) => state.advance(symbol), start)
    .getFinalScore()
}
