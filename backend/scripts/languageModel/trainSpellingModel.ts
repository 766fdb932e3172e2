import { range, sum } from "es-toolkit"
import {
  appendToContext,
  CONTEXT_LENGTH,
  COST_SCALE,
  SPELLING_SYMBOLS,
} from "../../src/extraction/decoding/language/spellingModel.ts"

const SYMBOL_COUNT = SPELLING_SYMBOLS.length
/** Above 1, it smooths more than Witten-Bell does: unknown words are odder than listed ones. */
const SMOOTHING = 3

function countNgrams(words: readonly string[], contextCount: number): number[] {
  const counts = new Array<number>(contextCount * SYMBOL_COUNT).fill(0)
  for (const word of words) {
    let context = 0
    for (const symbol of `${word} `) {
      counts[(context % contextCount) * SYMBOL_COUNT + SPELLING_SYMBOLS.indexOf(symbol)]++
      context = appendToContext(context, symbol)
    }
  }
  return counts
}

/** Trains an interpolated letter n-gram model and returns its table of costs. */
export function trainSpellingModel(words: readonly string[]): Uint8ClampedArray {
  let probabilities = [1 / SYMBOL_COUNT]
  for (let contextLength = 0; contextLength <= CONTEXT_LENGTH; contextLength++) {
    const contextCount = SYMBOL_COUNT ** contextLength
    const counts = countNgrams(words, contextCount)
    const backoff = probabilities
    probabilities = range(0, counts.length, SYMBOL_COUNT).flatMap((start) => {
      const row = counts.slice(start, start + SYMBOL_COUNT)
      const backoffWeight = SMOOTHING * Math.max(1, row.filter(Boolean).length)
      const total = sum(row) + backoffWeight
      return row.map(
        (count, index) =>
          (count + backoffWeight * backoff[(start + index) % backoff.length]) / total,
      )
    })
  }
  return Uint8ClampedArray.from(probabilities, (value) => -Math.log(value) * COST_SCALE)
}
