import { memoize } from "es-toolkit"
import { foldLetters } from "./normalization.ts"

/** Merges the recognizer's classes into the symbols that a decoder tells apart. */
interface SymbolMap {
  /** Symbol 0 is the CTC blank, "". */
  symbols: string[]
  /** For each class, its symbol and the share of its probability that counts. */
  symbolIndexes: number[]
  weights: number[]
}

export type SymbolMapper = (alphabet: readonly string[]) => SymbolMap

/** The characters that can be mistaken for each digit, in the order 0 to 9. */
const DIGIT_LOOKALIKES = ["OoDQ", "lIi|/", "Zz", "", "yYhuA", "Ss", "Gb", "TFft", "B&", "gq"]
const LOOKALIKE_WEIGHT = 0.1
const STRAY_LETTER_WEIGHT = 0.002

function createMapper(getSymbol: (character: string) => [string, number]): SymbolMapper {
  return memoize((alphabet: readonly string[]) => {
    const targets = alphabet.map(getSymbol)
    const symbols = [...new Set(["", ...targets.map(([symbol]) => symbol)])]
    return {
      symbols,
      symbolIndexes: targets.map(([symbol]) => symbols.indexOf(symbol)),
      weights: targets.map(([, weight]) => weight),
    }
  })
}

function getDigitSymbol(character: string): [string, number] {
  if (/^\d?$/.test(character)) return [character, 1]
  const digit = DIGIT_LOOKALIKES.findIndex((lookalikes) => lookalikes.includes(character))
  if (digit !== -1) return [String(digit), LOOKALIKE_WEIGHT]
  return ["", /\p{L}/u.test(character) ? STRAY_LETTER_WEIGHT : 1]
}

/** Ignores case and accents. */
export const mapTextSymbols = createMapper((character) => [foldLetters(character), 1])

/** Also ignores spaces and punctuation. */
export const mapAlphanumericSymbols = createMapper((character) => [
  /[\p{L}\p{N}]/u.test(character) ? foldLetters(character) : "",
  1,
])

export const mapDigitSymbols = createMapper(getDigitSymbol)

export const mapRutSymbols = createMapper((character) =>
  character.toLowerCase() === "k" ? ["k", 1] : getDigitSymbol(character),
)
