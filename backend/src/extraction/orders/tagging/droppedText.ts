import { meanBy, sumBy } from "es-toolkit"
import { isAtLeast } from "../boundaries.ts"
import { ORDER_FIELDS, type TextSource } from "../types.ts"
import { CUE_LIST, FUNCTION_WORD_LIST, REMARK_LIST, SMALL_TALK_LIST } from "./lexicon.ts"
import { getFieldProbability, type TaggedToken } from "./tagTokens.ts"
import { isNumeric } from "./tokens.ts"

type Tokens = readonly TaggedToken[]

/** Dropping a number this long could lose a phone, a street number or an amount. */
const MIN_SIGNIFICANT_DIGIT_COUNT = 3
const YEAR = /^20[2-4]\d$/
/** The words before a slip's serial number, or before a number that a correction withdraws. */
const VOID_NUMBER_PREFIX = /\b(?:n|nº|nro|folio|pedidos?|orden|no(?: es| era| el)?|vez del?)$/
/** A message, or a row directly below a value, is dropped only when this certain to be filler. */
const MIN_FILLER_PROBABILITY = 0.8

function isSignificantNumber(token: TaggedToken, tokens: Tokens): boolean {
  if (!isNumeric(token) || token.text.length < MIN_SIGNIFICANT_DIGIT_COUNT) return false
  const prefix = tokens.slice(Math.max(0, token.index - 2), token.index).map(({ folded }) => folded)
  return (
    token.pattern?.kind !== "date" &&
    !YEAR.test(token.text) &&
    !VOID_NUMBER_PREFIX.test(prefix.join(" "))
  )
}

function getFillerProbability({ marginals }: TaggedToken): number {
  return 1 - sumBy(ORDER_FIELDS, (field) => getFieldProbability(marginals, field))
}

/** A statement in unfamiliar wording with a remark's word, and no greeting or thanks. */
function mayBeRemark(group: Tokens): boolean {
  const isSmallTalk = group.some(
    ({ classes, nextPunctuation }) =>
      classes.includes(SMALL_TALK_LIST) || nextPunctuation.includes("?"),
  )
  const hasUnseenWord = group.some((token) => !isNumeric(token) && token.keyword !== token.folded)
  return !isSmallTalk && hasUnseenWord && group.some(({ type }) => type === REMARK_LIST)
}

/** A listed label, familiar wording, or any words before a colon. */
export function isClearLabel(cue: Tokens): boolean {
  return (
    cue.some(({ label, nextPunctuation }) => label || nextPunctuation.includes(":")) ||
    cue.every(({ classes }) => classes.includes(CUE_LIST) || classes.includes(FUNCTION_WORD_LIST))
  )
}

/** Whether `group`, which was assigned to no field, can be left out without losing order text. */
export function canDrop(group: Tokens, tokens: Tokens, source: TextSource): boolean {
  const [first, last] = [group[0], group[group.length - 1]]
  if (first.role === "marker") return true
  if (first.role === "filler" && group.some((token) => isSignificantNumber(token, tokens)))
    return false
  const isWholeRow = isAtLeast(first.boundary, "wrap") && isAtLeast(last.nextBoundary, "wrap")
  const isTitle =
    source !== "chat" && (first.boundary === "block" || !tokens[first.index - 1].field)
  if (!isWholeRow || isTitle) return true
  if (first.role === "cue")
    return isClearLabel(group) || (source === "chat" && last.nextBoundary !== "block")
  return (
    meanBy(group, getFillerProbability) >= MIN_FILLER_PROBABILITY &&
    !(source === "chat" && mayBeRemark(group))
  )
}
