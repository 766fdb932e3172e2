import { getStrongerBoundary, splitBefore } from "../boundaries.ts"
import type { Boundary, OrderField, Segment, TextRun, TextSource } from "../types.ts"
import { findCorrectionTokens } from "./corrections.ts"
import { canDrop, isClearLabel } from "./droppedText.ts"
import { REMARK_LIST } from "./lexicon.ts"
import { getSpans } from "./spans.ts"
import { getFieldProbability, tagTokens, type TaggedToken } from "./tagTokens.ts"

type Tokens = readonly TaggedToken[]

const TEXT_FIELDS: readonly OrderField[] = ["name", "address", "products", "notes"]
/** Text is labelled when this share of its word groups are cues. */
const MIN_CUE_SHARE = 0.2
const COUNTRY_CODE = /^569?$/
const SURNAME_LABEL = /^apellidos?$/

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

/** An "y" between an item and the next quantity belongs to neither. */
function releaseConjunction(token: TaggedToken, index: number, tokens: Tokens): TaggedToken {
  const isConjunction =
    token.field === "products" && token.folded === "y" && tokens[index + 1]?.field === "quantity"
  return isConjunction ? { ...token, field: undefined, role: "filler" } : token
}

function isSegmentStart(token: TaggedToken, previous: TaggedToken): boolean {
  if (token.field !== previous.field || token.boundary === "block") return true
  if (token.field === "phone" && COUNTRY_CODE.test(previous.text) && previous.role === "start")
    return false
  return token.field
    ? token.role === "start"
    : token.role !== previous.role || token.boundary === "line"
}

function createSegment(
  group: Tokens,
  previousGroup: Tokens | undefined,
  tokens: Tokens,
  expectsCues: boolean,
) {
  const { field = "notes" } = group[0]
  const hasLabel = previousGroup?.[0].role === "cue"
  const isRemark =
    hasLabel || group.some(({ classes, type }) => classes.includes(REMARK_LIST) || type === "price")
  // Where labels are rare, an unknown word that was taken for a label may be the start of the value.
  const mayBeCut =
    hasLabel && !expectsCues && TEXT_FIELDS.includes(field) && !isClearLabel(previousGroup)
  return {
    field,
    spans: getSpans(group, field),
    confidence: mayBeCut ? 0 : getConfidence(group, field, tokens),
    hasLabel,
    isUnassigned: !group[0].field || (field === "notes" && !isRemark),
    isQuestion: group[group.length - 1].nextPunctuation.includes("?"),
  }
}

/** Splits `runs` into field values. Labels, greetings and titles are left out. */
export function findSegments(runs: readonly TextRun[], source: TextSource): Segment[] {
  const tokens = tagTokens(runs, source).map(releaseConjunction)
  const correctionTokens = findCorrectionTokens(tokens, source)
  const groups = splitBefore(tokens, isSegmentStart)
  const cueCount = groups.filter(([{ role }]) => role === "cue").length
  const expectsCues = source === "chat" || cueCount >= MIN_CUE_SHARE * groups.length
  const segments: Segment[] = []
  let boundary: Boundary = "block"
  for (const [index, group] of groups.entries()) {
    const [first] = group
    boundary = getStrongerBoundary(boundary, first.role === "marker" ? "block" : first.boundary)
    if (!first.field && canDrop(group, tokens, source)) {
      boundary = getStrongerBoundary(boundary, "punctuation")
      continue
    }
    const segment = createSegment(group, groups[index - 1], tokens, expectsCues)
    const previous = segments.at(-1)
    const isSurname =
      previous?.field === "name" && SURNAME_LABEL.test(tokens[first.index - 1].keyword)
    if (isSurname) previous.spans.push(...segment.spans)
    else segments.push({ ...segment, boundary, isCorrection: correctionTokens.has(first) })
    boundary = "joined"
  }
  return segments
}
