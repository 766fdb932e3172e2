import { isAtLeast } from "../boundaries.ts"
import type { TextSource } from "../types.ts"
import type { TaggedToken } from "./tagTokens.ts"
import { TAG_INDEXES } from "./tags.ts"
import { isNumeric } from "./tokens.ts"

type Tokens = readonly TaggedToken[]

/** Dropping a number this long could lose a phone, a street number or an amount. */
const MIN_SIGNIFICANT_DIGIT_COUNT = 3
const YEAR = /^20[2-4]\d$/
/** The words before a slip's serial number, or before a number that a correction withdraws. */
const VOID_NUMBER_PREFIX = /\b(?:n|nº|nro|folio|pedido|orden|no(?: es| era| el)?|vez del?)$/
/** A row directly below a value belongs to its order, unless it is this certain to be filler. */
const MIN_ROW_FILLER_PROBABILITY = 0.9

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
  const isRowBelowValue =
    first.boundary !== "block" &&
    isAtLeast(first.boundary, "wrap") &&
    tokens[first.index - 1].field &&
    isAtLeast(group[group.length - 1].nextBoundary, "wrap")
  return (
    source !== "page" ||
    !isRowBelowValue ||
    first.marginals[TAG_INDEXES.filler] >= MIN_ROW_FILLER_PROBABILITY
  )
}
