import { median, sum } from "es-toolkit"
import { getLogLikelihood } from "../../decoding/ctc.ts"
import { createViewLattices, isRecognizedLine, mergeSymbols } from "../../decoding/lattice.ts"
import { foldLetters } from "../../decoding/normalization.ts"
import { mapTextSymbols } from "../../decoding/symbolMaps.ts"
import { getCellText } from "../gridCells.ts"
import type { GridCell } from "../types.ts"

/** Symbols that one writer can make look like a digit in every row: "$" and the "/" of a date. */
const SYMBOL_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/^[\dS#$] ?(\d{1,3}(?:\.\d{3})*)$/, "$$$1"],
  [/^([0-3]\d)[17/](0\d|1[0-2])$/, "$1/$2"],
  [/^([0-3]\d)[17/](0\d|1[0-2])[17/]((?:20)?\d\d)$/, "$1/$2/$3"],
]
const MIN_MATCH_SHARE = 0.7
/** A fixed symbol explains a character ten times better than an arbitrary digit does. */
const FIXED_SYMBOL_SCORE = Math.log(10)
/** The log-odds against a column having the symbol, before its cells are considered. */
const MIN_COLUMN_SCORE = 1
const MIN_PLAUSIBLE_SCORE = -3
/** Keeps one badly read cell from outweighing its column. */
const MIN_CELL_SCORE = -8

function getRewriteScore(cell: GridCell, rewrittenText: string): number {
  const text = foldLetters(getCellText(cell))
  if (text.replaceAll(" ", "") === rewrittenText) return FIXED_SYMBOL_SCORE
  const views = cell.spans.every(isRecognizedLine) ? createViewLattices(cell.spans) : []
  const scores = views
    .map((view) => mergeSymbols(view, mapTextSymbols))
    .map((lattice) => getLogLikelihood(lattice, rewrittenText) - getLogLikelihood(lattice, text))
  return FIXED_SYMBOL_SCORE + Math.max(MIN_CELL_SCORE, ...scores.filter(Number.isFinite))
}

function rewriteColumn(cells: GridCell[], isAccepted: (scores: number[]) => boolean): string[] {
  const texts = cells.map(getCellText)
  const rewrite = SYMBOL_REWRITES.find(([pattern, replacement]) => {
    const matches = cells.filter((_, index) => pattern.test(texts[index]))
    const getScore = (cell: GridCell) =>
      getRewriteScore(cell, getCellText(cell).replace(pattern, replacement))
    return (
      matches.length >= MIN_MATCH_SHARE * texts.filter(Boolean).length &&
      isAccepted(matches.map(getScore))
    )
  })
  return rewrite ? texts.map((text) => text.replace(...rewrite)) : texts
}

/**
 * The first readings of a column, with a symbol restored if that explains the whole column better.
 * Otherwise prices that all read "$" as "8" would confirm each other's format.
 */
export function restoreSymbols(cells: GridCell[]): string[] {
  return rewriteColumn(cells, (scores) => sum(scores) > MIN_COLUMN_SCORE)
}

/** Like `restoreSymbols`, but also restores a symbol that is only plausible. */
export function suggestSymbols(cells: GridCell[]): string[] {
  return rewriteColumn(cells, (scores) => median(scores) > MIN_PLAUSIBLE_SCORE)
}
