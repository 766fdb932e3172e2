import { sliceLine } from "../../textLine.ts"
import type { TextLine } from "../../types.ts"
import { isAtLeast, splitBefore } from "../boundaries.ts"
import type { Boundary, OrderField, Segment, TextRun, TextSource } from "../types.ts"
import { findCorrectionTokens } from "./corrections.ts"
import { canDrop } from "./droppedText.ts"
import { REMARK_LIST } from "./lexicon.ts"
import { getFieldProbability, tagTokens, type TaggedToken } from "./tagTokens.ts"
import { isNumeric } from "./tokens.ts"

type Tokens = readonly TaggedToken[]

const OPENING_SYMBOLS = /[(+#$]{1,2} ?$/
const CLOSING_SYMBOLS = /^[)%"]/
const MAX_OPENING_LENGTH = 3
const COUNTRY_CODE = /^569?$/
const SURNAME_LABEL = /^apellidos?$/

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

function isSegmentStart(token: TaggedToken, previous: TaggedToken): boolean {
  if (token.field !== previous.field || token.boundary === "block") return true
  if (token.field === "phone" && COUNTRY_CODE.test(previous.text) && previous.role === "start")
    return false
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
    if (!first.field && canDrop(group, tokens, source)) {
      if (!isAtLeast(boundary, "punctuation")) boundary = "punctuation"
      continue
    }
    const field = first.field ?? "notes"
    const previous = segments.at(-1)
    if (previous?.field === "name" && SURNAME_LABEL.test(tokens[first.index - 1].keyword)) {
      previous.spans.push(...getSpans(group, field))
      continue
    }
    const hasLabel = tokens[first.index - 1]?.role === "cue"
    const isRemark =
      hasLabel ||
      group.some(({ classes, type }) => classes.includes(REMARK_LIST) || type === "price")
    segments.push({
      field,
      spans: getSpans(group, field),
      confidence: getConfidence(group, field, tokens),
      boundary,
      hasLabel,
      isUnassigned: !first.field || (field === "notes" && !isRemark),
      isCorrection: correctionTokens.has(first),
      isQuestion: group[group.length - 1].nextPunctuation.includes("?"),
    })
    boundary = "joined"
  }
  return segments
}
