import { maxBy, sumBy } from "es-toolkit"
import { cleanPhone } from "../../../domain/phone.ts"
import { cleanRut } from "../../../domain/rut.ts"
import { getFieldScore } from "../../decoding/scoreLine.ts"
import { createLineFromText } from "../../textLine.ts"
import type { FieldKind } from "../../types.ts"
import { getMatchShare, isNumericText } from "./valueTypes.ts"

const MIN_MATCH_SHARE = 0.5
const MAX_SAMPLE_COUNT = 12

/** Letters joined to digits, as in "TX-492" or "30ml". */
function isCode(text: string): boolean {
  return /^\p{L}+-?\d+\p{L}*$|^\d+\p{L}+$/u.test(text)
}

/** The first kind that enough values match applies. */
const PATTERN_KINDS: [FieldKind, (text: string) => boolean][] = [
  ["rut", (text) => /-\s*[\dk]$/i.test(text) && cleanRut(text).isValid],
  ["phone", (text) => !/[.,$]/.test(text) && cleanPhone(text).isValid],
  ["email", (text) => text.includes("@")],
  ["text", isCode],
  ["number", isNumericText],
]
const LANGUAGE_KINDS = ["text", "name", "district", "address", "products"] as const

/** The kind of value, and so the grammar or language model, that best explains a column. */
export function inferColumnKind(texts: readonly string[]): FieldKind {
  const match = PATTERN_KINDS.find(([, isMatch]) => getMatchShare(texts, isMatch) > MIN_MATCH_SHARE)
  if (match) return match[0]
  const samples = texts
    .filter(Boolean)
    .slice(0, MAX_SAMPLE_COUNT)
    .map((text) => createLineFromText(text))
  return maxBy(LANGUAGE_KINDS, (kind) => sumBy(samples, (line) => getFieldScore(line, kind)))
}
