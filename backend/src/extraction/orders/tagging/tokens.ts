import { foldText } from "../../../domain/text.ts"
import { isAtLeast } from "../boundaries.ts"
import type { Boundary, TextRun } from "../types.ts"

/** A run of letters or of digits: `run.line.text.slice(start, end)`. */
export interface Token {
  run: TextRun
  start: number
  end: number
  text: string
  folded: string
  /** The punctuation and spaces since the previous token, with "\n" for a line break. */
  separator: string
  /** The boundary before the token. */
  boundary: Boundary
}

/** The first of two words whose space was lost, as in "SoyAna". */
const JOINED_WORD = String.raw`\p{Lu}?\p{Ll}{2,20}(?=\p{Lu}\p{Ll}{2})`
/** A symbol where a quantity would stand may be a misread 1 or 4. */
const DIGIT_LIKE_SYMBOL = String.raw`(?<=^|[:,] ?)[+(|/!](?= \p{L})`
const TOKEN_PATTERN = new RegExp(
  String.raw`${JOINED_WORD}|[\p{Lu}\p{Ll}\p{Lo}]+|\d+|${DIGIT_LIKE_SYMBOL}`,
  "gu",
)
const CLAUSE_PUNCTUATION = /[,;:!?|•=>]|\s[-–—/+]\s|[-–—/]\s|\s[-–—/]/
/** A period after a word this short marks an abbreviation ("Av.", "dpto."), not a sentence end. */
const MAX_ABBREVIATION_LENGTH = 4

function getInlineBoundary(separator: string, previousText: string): Boundary {
  if (separator.includes("\t")) return "gap"
  const isSentenceEnd = separator.includes(". ") && previousText.length > MAX_ABBREVIATION_LENGTH
  if (isSentenceEnd || CLAUSE_PUNCTUATION.test(separator)) return "punctuation"
  return separator.includes(" ") ? "space" : "joined"
}

export function tokenizeRuns(runs: readonly TextRun[]): Token[] {
  const tokens: Token[] = []
  let separator = ""
  let runBoundary: Boundary = "block"
  for (const run of runs) {
    if (isAtLeast(run.boundary, runBoundary)) runBoundary = run.boundary
    separator += isAtLeast(run.boundary, "wrap") ? "\n" : " "
    let end = 0
    for (const { 0: text, index: start } of run.line.text.matchAll(TOKEN_PATTERN)) {
      separator += run.line.text.slice(end, start)
      end = start + text.length
      const boundary = isAtLeast(runBoundary, "gap")
        ? runBoundary
        : getInlineBoundary(separator, tokens[tokens.length - 1].text)
      tokens.push({ run, start, end, text, folded: foldText(text), separator, boundary })
      separator = ""
      runBoundary = "joined"
    }
    separator += run.line.text.slice(end)
  }
  return tokens
}

export function isNumeric(token: Pick<Token, "text">): boolean {
  return token.text[0] >= "0" && token.text[0] <= "9"
}
