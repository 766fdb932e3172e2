import { memoize, uniq } from "es-toolkit"
import type { FieldKind } from "../../types.ts"
import { getWords } from "../normalization.ts"
import { FIELD_PROFILES, type FieldProfile } from "./fieldProfiles.ts"
import { getInsertionBonus } from "./insertionBonus.ts"
import type { LanguageState } from "./languageState.ts"
import { loadPhraseCursor, loadSpellingCosts, PHRASE_SOURCES } from "./modelFiles.ts"
import {
  advanceCursors,
  createPhraseCursor,
  getContinuationProbability,
  getCursorProbability,
  type PhraseCursor,
  scaleCursors,
} from "./phraseModel.ts"
import { appendToContext, getSpellingProbability, SPELLING_SYMBOLS } from "./spellingModel.ts"

/** How often, relative to unlisted words, a word is a code, which no spelling rule governs. */
const CODE_SHARE = 0.7
const CODE_END_PROBABILITY = 0.45
const CODE_LETTER_PROBABILITY = (1 - CODE_END_PROBABILITY) / (SPELLING_SYMBOLS.length - 1)
const DIGIT_PROBABILITY = 0.1
const NUMBER_END_PROBABILITY = 0.26
/** Of a letter and a digit with nothing between them, as in "x2". */
const JUNCTION_PROBABILITY = 0.12
const SPACE_PROBABILITY = 0.6
const PUNCTUATION = ".,:-/#$+%()@"
const PUNCTUATION_PROBABILITY = 0.04
const NUMBER_PUNCTUATION_PROBABILITY = 0.4
const SYMBOL_PROBABILITY = 0.004
/** Even after "Vicuña", another word than "Mackenna" may follow. */
const MAX_CONTINUATION_SHARE = 0.9
const EXPECTED_TEXT_WEIGHT = 0.4

type TokenType = "word" | "number" | "separator"

interface TextModel {
  profile: FieldProfile
  rootCursors: PhraseCursor[]
  weight: number
}

/** Text is a sequence of tokens. A word is drawn from a phrase model or spelled letter by letter. */
interface Prefix {
  tokenType: TokenType
  /** Of the whole prefix, except for the word in progress. */
  logProbability: number
  /** The phrases that match the word in progress; between words, those that may continue. */
  cursors: PhraseCursor[]
  unlistedProbability: number
  spellingContext: number
  codeProbability: number
}

function createPrefix(
  tokenType: TokenType,
  logProbability: number,
  cursors: PhraseCursor[],
  unlistedProbability = 0,
): Prefix {
  return {
    tokenType,
    logProbability,
    cursors,
    unlistedProbability,
    spellingContext: 0,
    codeProbability: CODE_SHARE * unlistedProbability,
  }
}

function getWordProbability(prefix: Prefix): number {
  if (prefix.tokenType !== "word") return 1
  return getCursorProbability(prefix.cursors) + prefix.unlistedProbability + prefix.codeProbability
}

function extendWord(word: Prefix, symbol: string): Prefix {
  const probability = getSpellingProbability(loadSpellingCosts(), word.spellingContext, symbol)
  return {
    tokenType: "word",
    logProbability: word.logProbability,
    cursors: advanceCursors(word.cursors, symbol),
    unlistedProbability: Math.max(Number.MIN_VALUE, word.unlistedProbability * probability),
    spellingContext: appendToContext(word.spellingContext, symbol),
    codeProbability:
      word.codeProbability * (symbol === " " ? CODE_END_PROBABILITY : CODE_LETTER_PROBABILITY),
  }
}

/** Completes the token in progress, and multiplies by the `probability` of what ends it. */
function endToken(prefix: Prefix, probability: number): Prefix {
  const logProbability = prefix.logProbability + Math.log(probability)
  if (prefix.tokenType === "separator")
    return createPrefix("separator", logProbability, prefix.cursors)
  if (prefix.tokenType === "number") {
    return createPrefix("separator", logProbability + Math.log(NUMBER_END_PROBABILITY), [])
  }
  const word = extendWord(prefix, " ")
  const wordProbability = getWordProbability(word)
  const cursors = scaleCursors(word.cursors, MAX_CONTINUATION_SHARE / wordProbability)
  return createPrefix("separator", logProbability + Math.log(wordProbability), cursors)
}

function startToken(prefix: Prefix): Prefix {
  return prefix.tokenType === "separator" ? prefix : endToken(prefix, JUNCTION_PROBABILITY)
}

function appendLetter({ profile, rootCursors }: TextModel, prefix: Prefix, letter: string): Prefix {
  if (prefix.tokenType === "word") return extendWord(prefix, letter)
  const { logProbability, cursors: continuing } = startToken(prefix)
  const newPhraseShare = 1 - getContinuationProbability(continuing)
  const cursors =
    newPhraseShare === 1
      ? rootCursors
      : continuing.concat(scaleCursors(rootCursors, newPhraseShare))
  const word = createPrefix("word", logProbability, cursors, profile.unlisted * newPhraseShare)
  return extendWord(word, letter)
}

function appendDigit({ profile }: TextModel, prefix: Prefix): Prefix {
  const logProbability =
    prefix.tokenType === "number"
      ? prefix.logProbability + Math.log(1 - NUMBER_END_PROBABILITY)
      : startToken(prefix).logProbability + Math.log(profile.numbers)
  return createPrefix("number", logProbability + Math.log(DIGIT_PROBABILITY), [])
}

function appendSymbol(model: TextModel, prefix: Prefix, symbol: string): Prefix {
  if (symbol === " ") return endToken(prefix, SPACE_PROBABILITY)
  if (SPELLING_SYMBOLS.includes(symbol)) return appendLetter(model, prefix, symbol)
  if (symbol >= "0" && symbol <= "9") return appendDigit(model, prefix)
  if (!PUNCTUATION.includes(symbol)) return endToken(prefix, SYMBOL_PROBABILITY)
  const isInNumber = prefix.tokenType === "number"
  return endToken(prefix, isInNumber ? NUMBER_PUNCTUATION_PROBABILITY : PUNCTUATION_PROBABILITY)
}

class TextState implements LanguageState {
  readonly score: number

  constructor(
    private readonly model: TextModel,
    private readonly prefix: Prefix,
    private readonly bonus: number,
    private readonly lastSymbols = "",
  ) {
    const logProbability = prefix.logProbability + Math.log(getWordProbability(prefix))
    this.score = model.weight * (logProbability + bonus)
  }

  advance(symbol: string): TextState {
    const prefix = appendSymbol(this.model, this.prefix, symbol)
    const symbols = this.lastSymbols.slice(-2) + symbol
    return new TextState(this.model, prefix, this.bonus + getInsertionBonus(symbols), symbols)
  }

  getFinalScore(): number {
    return this.model.weight * (endToken(this.prefix, 1).logProbability + this.bonus)
  }
}

const getRootCursors = memoize((profile: FieldProfile) =>
  PHRASE_SOURCES.flatMap((source) => {
    const share = profile[source]
    return share ? scaleCursors([loadPhraseCursor(source)], share) : []
  }),
)

function createExpectedCursor(texts: readonly string[]): PhraseCursor {
  const phrases = uniq(texts.map((text) => getWords(text).join(" "))).sort()
  return createPhraseCursor(
    phrases,
    phrases.map(() => EXPECTED_TEXT_WEIGHT / phrases.length),
  )
}

/** The language model of `kind` at the start of a value. Its scores are multiplied by `weight`. */
export function createTextState(
  kind: FieldKind,
  weight: number,
  expectedTexts: readonly string[] = [],
): LanguageState {
  const profile = FIELD_PROFILES[kind]
  const rootCursors = [...getRootCursors(profile), createExpectedCursor(expectedTexts)]
  return new TextState({ profile, rootCursors, weight }, createPrefix("separator", 0, []), 0)
}

/** Whether a phrase model of `kind` lists the folded `word`. */
export function isListedWord(word: string, kind: FieldKind): boolean {
  return [...word, " "].reduce(advanceCursors, getRootCursors(FIELD_PROFILES[kind])).length > 0
}
