import { COMUNA_SPELLINGS, getComunaKey } from "../../../domain/comunas.ts"
import { isAtLeast } from "../boundaries.ts"
import { createFuzzyLookup, getEditTolerance } from "./fuzzyIndex.ts"
import { matchLabel } from "./labels.ts"
import { isNumeric, type Token } from "./tokens.ts"

/** The tokens [start, end) look like a `kind`. The tagger decides whether they are one. */
export interface PatternMatch {
  kind: string
  start: number
  end: number
}

/** For each token, the match that covers it. */
type TokenMatches = (PatternMatch | undefined)[]

/** Matches `text`, the folded words of the tokens [start, end). */
type PhraseMatcher = (
  text: string,
  start: number,
  end: number,
) => { kind: string; distance: number } | undefined

/** In order of precedence. Every repetition is bounded, so matching takes linear time. */
const TEXT_PATTERNS = Object.entries({
  email: /[\w.+-]{1,64} ?@ ?[a-z\d-]{1,40}(?:\.[a-z]{2,10}){0,3}/g,
  rut: /(?<![\d+])\d{1,2}[., ]{0,2}\d{3}[., ]{0,2}\d{3} ?- ?[\dk](?![\da-z])/g,
  mobile: /(?<!\d)(?:56[ )-]{0,2}\(?)?9[ ).-]{0,3}(?:\d[ .-]?){7}\d(?!\d)/g,
  phone: /(?<=\+)(?:\d[ )-]{0,2}){8,12}\d(?!\d)|(?<!\d)\d{1,2}[ -]?\d{3,4}[ -]?\d{4,6}(?!\d)/g,
  price: /(?<=\$ ?)\d[\d.]{0,10}|(?<![\d.])\d{1,3}\.\d\d0(?![\d.-])/g,
  time: /(?<!\d)[0-2]?\d:[0-5]\d(?!\d)/g,
  date: /(?<!\d)[0-3]?\d[/-][01]?\d(?:[/-]\d{2,4})?(?!\d)/g,
})
const MAX_PHRASE_TOKEN_COUNT = 5
/** One edit costs as much as this many matched characters when phrases compete. */
const EDIT_PENALTY = 2.5

const findComunaKey = createFuzzyLookup(
  COMUNA_SPELLINGS.map(({ spelling }) => getComunaKey(spelling)),
)

/** Finds e-mail addresses, RUTs, phones, prices, times and dates. */
export function matchTextPatterns(tokens: readonly Token[]): TokenMatches {
  const pieces = tokens.map(
    ({ boundary, separator, folded }) =>
      (boundary === "wrap" ? separator.replaceAll("\n", " ") : separator) + folded,
  )
  const tokenIndexes = pieces.flatMap((piece, index) => Array<number>(piece.length).fill(index))
  const text = pieces.join("")
  const matches: TokenMatches = tokens.map(() => undefined)
  for (const [kind, pattern] of TEXT_PATTERNS) {
    for (const { 0: matchedText, index } of text.matchAll(pattern)) {
      const start = tokenIndexes[index]
      const end = tokenIndexes[index + matchedText.trimEnd().replace(/\.$/, "").length - 1] + 1
      if (!matches.slice(start, end).some(Boolean)) matches.fill({ kind, start, end }, start, end)
    }
  }
  return matches
}

function findBestPhrase(tokens: readonly Token[], start: number, matchPhrase: PhraseMatcher) {
  let best: (PatternMatch & { score: number }) | undefined
  let text = ""
  for (const [offset, token] of tokens.slice(start, start + MAX_PHRASE_TOKEN_COUNT).entries()) {
    const isSeparated = token.boundary !== "wrap" && isAtLeast(token.boundary, "punctuation")
    if ((offset > 0 && isSeparated) || (isNumeric(token) && token.text.length > 1)) break
    text += (offset > 0 ? " " : "") + token.folded
    const match = matchPhrase(text, start, start + offset + 1)
    if (!match) continue
    const score = text.length - offset - EDIT_PENALTY * match.distance
    if (!best || score > best.score)
      best = { kind: match.kind, start, end: start + offset + 1, score }
  }
  return best
}

/** Keeps the best-scoring phrases that do not overlap. */
function matchPhrases(tokens: readonly Token[], matchPhrase: PhraseMatcher): TokenMatches {
  const candidates = tokens.flatMap((_, start) => findBestPhrase(tokens, start, matchPhrase) ?? [])
  const matches: TokenMatches = tokens.map(() => undefined)
  for (const match of candidates.sort((left, right) => right.score - left.score)) {
    if (!matches.slice(match.start, match.end).some(Boolean))
      matches.fill(match, match.start, match.end)
  }
  return matches
}

/** Finds comuna names. `kind` is "exact", "near" or, at the limit of the tolerance, "far". */
export function matchComunas(tokens: readonly Token[]): TokenMatches {
  return matchPhrases(tokens, (text) => {
    const key = getComunaKey(text)
    const tolerance = getEditTolerance(key)
    const distance = findComunaKey(key, tolerance)?.distance
    if (distance === undefined) return undefined
    if (distance === 0) return { kind: "exact", distance }
    return { kind: distance < tolerance ? "near" : "far", distance }
  })
}

/**
 * Finds field labels at the start of a clause or before a colon. `kind` is the field, followed by
 * "~" for an inexact match.
 */
export function matchLabels(tokens: readonly Token[]): TokenMatches {
  return matchPhrases(tokens, (text, start, end) => {
    const canBeLabel =
      isAtLeast(tokens[start].boundary, "punctuation") || tokens.at(end)?.separator.includes(":")
    const match = canBeLabel ? matchLabel(text) : undefined
    return (
      match && { kind: match.field + (match.distance > 0 ? "~" : ""), distance: match.distance }
    )
  })
}
