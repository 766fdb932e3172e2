import { sliceLine } from "../../textLine.ts"
import type { TextLine } from "../../types.ts"
import { splitBefore } from "../boundaries.ts"
import type { OrderField } from "../types.ts"
import { isNumeric, type Token } from "./tokens.ts"

/** The fields whose first number keeps the symbols before it: "(+56)", "#120", "$5.000". */
const PREFIXED_FIELDS: readonly OrderField[] = ["phone", "address", "notes"]
const NUMBER_PREFIX = /[(+#$]{1,2} ?$/
const MAX_PREFIX_LENGTH = 3
/**
 * A cut between a value and the comma that touches it can lose the value's last character, so the
 * spans of these fields include that punctuation. It is removed after decoding.
 */
const PUNCTUATED_FIELDS: readonly OrderField[] = [
  "name",
  "phone",
  "address",
  "district",
  "products",
  "notes",
]
export const TRAILING_PUNCTUATION = / ?[,.;]$/

function getValueStart(token: Token, field: OrderField): number {
  const { run, start } = token
  if (!PREFIXED_FIELDS.includes(field) || !isNumeric(token)) return start
  const prefix = NUMBER_PREFIX.exec(
    run.line.text.slice(Math.max(0, start - MAX_PREFIX_LENGTH), start),
  )
  return start - (prefix?.[0].length ?? 0)
}

function getValueEnd({ run, end }: Token, start: number, field: OrderField): number {
  const { text } = run.line
  const symbol = text.charAt(end)
  const isPartOfValue =
    symbol === "%" || symbol === '"' || (symbol === ")" && text.slice(start, end).includes("("))
  return isPartOfValue || (PUNCTUATED_FIELDS.includes(field) && TRAILING_PUNCTUATION.test(symbol))
    ? end + 1
    : end
}

/** Slices the text of `tokens` from their lines, with the symbols that belong to the value. */
export function getSpans(tokens: readonly Token[], field: OrderField): TextLine[] {
  const groups = splitBefore(tokens, (token, previous) => token.run !== previous.run)
  return groups.map((group, index) => {
    const start = index === 0 ? getValueStart(group[0], field) : 0
    const end =
      index === groups.length - 1 ? getValueEnd(group[group.length - 1], start, field) : undefined
    return sliceLine(group[0].run.line, start, end)
  })
}
