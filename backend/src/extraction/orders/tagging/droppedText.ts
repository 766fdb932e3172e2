import { meanBy, sumBy } from "es-toolkit"
import { isAtLeast } from "../boundaries.ts"
import { ORDER_FIELDS, type TextSource } from "../types.ts"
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

/** Whether `group`, which was assigned to no field, can be left out without losing order text. */
export function canDrop(group: Tokens, tokens: Tokens, source: TextSource): boolean {
  const [first] = group
  if (first.role !== "filler") return true
  if (group.some((token) => isSignificantNumber(token, tokens))) return false
  const isWholeRow =
    isAtLeast(first.boundary, "wrap") && isAtLeast(group[group.length - 1].nextBoundary, "wrap")
  const isTitle =
    source !== "chat" && (first.boundary === "block" || !tokens[first.index - 1].field)
  if (!isWholeRow || isTitle) return true
  return (
    meanBy(
      group,
      ({ marginals }) => 1 - sumBy(ORDER_FIELDS, (field) => getFieldProbability(marginals, field)),
    ) >= MIN_FILLER_PROBABILITY
  )
}
