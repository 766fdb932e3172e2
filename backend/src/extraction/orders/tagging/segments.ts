import { sliceLine } from "../../textLine.ts"
import type { TextLine } from "../../types.ts"
import { isAtLeast, splitAtBoundary, splitBefore } from "../boundaries.ts"
import type { Boundary, OrderField, Segment, TextRun, TextSource } from "../types.ts"
import { REMARK_LIST } from "./lexicon.ts"
import { getFieldProbability, tagTokens, type TaggedToken } from "./tagTokens.ts"
import { isNumeric } from "./tokens.ts"

type Tokens = readonly TaggedToken[]

const CORRECTION_CUE =
  /\b(?:perdon\w*|disculp\w+|equivoq\w+|equivoc\w+|corri[jg]\w+|correc\w+|error|mejor|cambi\w+|en (?:vez|lugar|realidad|verdad)|al final|finalmente|que sean?|(?:ah|ay) no|no es|no era|quise decir|digo|nuev[ao] (?:direccion|numero)|mal|confundi|ups|uy|sorry|actually|correction|instead|make (?:it|that)|wrong)\b/
const OPENING_SYMBOLS = /[(+#$]{1,2} ?$/
const CLOSING_SYMBOLS = /^[)%"]/
const MAX_OPENING_LENGTH = 3
/** Dropping a number this long could lose a phone, a street number or an amount. */
const MIN_SIGNIFICANT_DIGIT_COUNT = 3
const YEAR = /^20[2-4]\d$/

/** Slices the text of `tokens` from their lines, with the symbols that belong to the value. */
function getSpans(tokens: Tokens, field: OrderField): TextLine[] {
  const groups = splitBefore(tokens, (token, previous) => token.run !== previous.run)
  const canHaveSymbols = field === "phone" || field === "notes" || field === "address"
  return groups.map((group, index) => {
    const {
      run: { line },
      start,
    } = group[0]
    const { end } = group[group.length - 1]
    const opening = OPENING_SYMBOLS.exec(
      line.text.slice(Math.max(0, start - MAX_OPENING_LENGTH), start),
    )
    const spanStart =
      index > 0
        ? 0
        : start - (opening && canHaveSymbols && isNumeric(group[0]) ? opening[0].length : 0)
    const isUnopened = line.text[end] === ")" && !line.text.slice(spanStart, end).includes("(")
    const closingLength = CLOSING_SYMBOLS.test(line.text.charAt(end)) && !isUnopened ? 1 : 0
    return sliceLine(line, spanStart, index < groups.length - 1 ? undefined : end + closingLength)
  })
}

/** The least certain word decides, including the word on either side that was left out. */
function getConfidence(group: Tokens, field: OrderField, tokens: Tokens): number {
  const neighbours = [tokens[group[0].index - 1], tokens[group[group.length - 1].index + 1]]
  return [
    ...group.map((token) => getFieldProbability(token.marginals, field)),
    ...neighbours
      .filter((token) => token && token.field !== field)
      .map((token) => 1 - getFieldProbability(token.marginals, field)),
  ].reduce((left, right) => Math.min(left, right))
}

/** The tokens of each message that announces a correction, or follows a bare announcement. */
function findCorrectionTokens(tokens: Tokens): Set<TaggedToken> {
  let isPending = false
  const messages = splitAtBoundary(tokens, "block").filter((message) => {
    const words = message.filter(({ field }) => !field).map(({ folded }) => folded)
    const isCorrection = isPending || CORRECTION_CUE.test(words.join(" "))
    isPending = isCorrection && words.length === message.length
    return isCorrection
  })
  return new Set(messages.flat())
}

function isSignificantNumber(token: TaggedToken): boolean {
  const isDate = token.pattern?.kind === "date" || YEAR.test(token.text)
  return (
    token.role === "filler" &&
    isNumeric(token) &&
    token.text.length >= MIN_SIGNIFICANT_DIGIT_COUNT &&
    !isDate
  )
}

function isSegmentStart(token: TaggedToken, previous: TaggedToken): boolean {
  if (token.field !== previous.field || token.boundary === "block") return true
  return token.field
    ? token.role === "start"
    : token.role !== previous.role || token.boundary === "line"
}

/** Splits `runs` into field values. Labels, greetings and titles are left out. */
export function findSegments(runs: readonly TextRun[], source: TextSource): Segment[] {
  const tokens = tagTokens(runs, source)
  const correctionTokens = findCorrectionTokens(tokens)
  const segments: Segment[] = []
  let boundary: Boundary = "block"
  for (const group of splitBefore(tokens, isSegmentStart)) {
    const [first] = group
    const groupBoundary = first.role === "marker" ? "block" : first.boundary
    if (isAtLeast(groupBoundary, boundary)) boundary = groupBoundary
    if (!first.field && !group.some(isSignificantNumber)) {
      if (!isAtLeast(boundary, "punctuation")) boundary = "punctuation"
      continue
    }
    const field = first.field ?? "notes"
    const hasLabel = tokens[first.index - 1]?.role === "cue"
    const isRemark =
      hasLabel ||
      group.some(({ classes, type }) => classes.includes(REMARK_LIST) || type === "price")
    segments.push({
      field,
      spans: getSpans(group, field),
      confidence: getConfidence(group, field, tokens),
      boundary,
      isUnassigned: !first.field || (field === "notes" && !isRemark),
      isCorrection: correctionTokens.has(first),
      isQuestion: group[group.length - 1].nextPunctuation.includes("?"),
    })
    boundary = "joined"
  }
  return segments
}
