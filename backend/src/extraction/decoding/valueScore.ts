import { sumBy } from "es-toolkit"
import type { FieldKind } from "../types.ts"
import { formatValue } from "./formatValue.ts"

const INVALID_VALUE_SCORE = -4
const ODDITY_SCORE = -3
/** The detector has seen text, so an empty reading is unlikely. */
const EMPTY_VALUE_SCORE = -2

/** Patterns in folded text that a value of each kind seldom has. */
const ODDITIES: Partial<Record<FieldKind, RegExp[]>> = {
  address: [
    // No number after the street, or no number before the unit.
    /^\d*\D*$/,
    /^\d*\D*(?:$|\b(?:de?pto|casa)\b)/,
    // A word where a number belongs.
    /(?:#|\b(?:de?pto|casa|block|torre)\b)(?![ .#]*[a-h]?[ -]?\d|[ .]+[a-h]\b)/,
    // A lone letter in place of "Av.".
    /^[a-z]\b/,
  ],
}

/** A log-prior for the structure of a whole value, which a word-by-word model cannot see. */
export function getValueScore(foldedText: string, kind: FieldKind): number {
  if (foldedText === "") return EMPTY_VALUE_SCORE
  if (formatValue(foldedText, kind).flagReason) return INVALID_VALUE_SCORE
  return sumBy(ODDITIES[kind] ?? [], (pattern) => (pattern.test(foldedText) ? ODDITY_SCORE : 0))
}
