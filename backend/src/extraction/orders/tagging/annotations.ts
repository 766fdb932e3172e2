import type { Boundary } from "../types.ts"
import type { Lexicon, WordInfo } from "./lexicon.ts"
import { matchComunas, matchLabels, matchTextPatterns, type PatternMatch } from "./patterns.ts"
import { isNumeric, type Token } from "./tokens.ts"

/** Everything that is known about a token before tagging. */
export interface AnnotatedToken extends Token, WordInfo {
  index: number
  /** The most telling single description: a pattern, "comuna", a number's length or a word class. */
  type: string
  letterCase: string
  /** `separator` without repeats and with rare symbols as "*". */
  punctuation: string
  nextPunctuation: string
  nextBoundary: Boundary
  pattern?: PatternMatch
  comuna?: PatternMatch
  label?: PatternMatch
}

const MAX_DIGIT_COUNT = 12
const MAX_PUNCTUATION_LENGTH = 3
const SIGNIFICANT_NUMBERS = new Set(["0", "1", "9", "56", "569"])

function getNumberInfo(digits: string): WordInfo {
  const numberClass = `digits${Math.min(digits.length, MAX_DIGIT_COUNT)}`
  return {
    keyword: SIGNIFICANT_NUMBERS.has(digits) ? digits : numberClass,
    classes: [numberClass],
    isExact: true,
  }
}

function getLetterCase(text: string): string {
  if (text === text.toLowerCase()) return "lower"
  return text === text.toUpperCase() ? "upper" : "title"
}

function getPunctuation(separator: string): string {
  if (separator === " ") return ""
  return separator
    .replace(/[ \t]/g, "")
    .replace(/[–—]/g, "-")
    .replace(/[^\n,.:;!?¿#$@+()/|°'-]/g, "*")
    .replace(/(.)\1+/gs, "$1")
    .slice(0, MAX_PUNCTUATION_LENGTH)
}

export function annotateTokens(tokens: readonly Token[], lexicon: Lexicon): AnnotatedToken[] {
  const patterns = matchTextPatterns(tokens)
  const comunas = matchComunas(tokens)
  const labels = matchLabels(tokens)
  return tokens.map((token, index) => {
    const { run, start, end, text, folded, separator, boundary } = token
    const { keyword, classes, isExact } = isNumeric(token) ? getNumberInfo(text) : lexicon(folded)
    const [pattern, comuna, label] = [patterns[index], comunas[index], labels[index]]
    const isComuna = comuna && (comuna.kind !== "far" || !isExact)
    const next = tokens.at(index + 1)
    return {
      run,
      start,
      end,
      text,
      folded,
      separator,
      boundary,
      keyword,
      classes,
      isExact,
      index,
      type: pattern?.kind ?? (isComuna ? "comuna" : (classes.at(0) ?? "unknown")),
      letterCase: getLetterCase(text),
      punctuation: getPunctuation(separator),
      nextPunctuation: getPunctuation(next?.separator ?? `${run.line.text.slice(end)}\n`),
      nextBoundary: next?.boundary ?? "block",
      pattern,
      comuna,
      label,
    }
  })
}
