import { isListedWord } from "../decoding/language/textModel.ts"
import { getWords } from "../decoding/normalization.ts"
import { poolReadings } from "../decoding/poolReadings.ts"
import type { Reading } from "../decoding/readings.ts"
import type { FieldKind, FlagReason } from "../types.ts"

const FLAG_THRESHOLD = 0.85
/** A reading that the recognizer finds this much less likely than its own overrides clear ink. */
const CLEAR_INK_CORRECTION = 7
const MIN_ALTERNATIVE_PROBABILITY = 0.01

export interface Assessment {
  best: Reading
  alternatives: Reading[]
  confidence: number
  flagReason?: FlagReason
}

function getDigits({ key }: Reading): string {
  return key.replace(/\D/g, "")
}

/** Chooses among `readings`, which are sorted by score, and decides whether to flag the choice. */
export function assessReadings(readings: readonly Reading[][], kind: FieldKind): Assessment {
  const [{ reading: best, probability }, ...others] = poolReadings(readings)
  const alternatives = others
    .filter((value) => value.probability >= MIN_ALTERNATIVE_PROBABILITY)
    .map((value) => value.reading)
  const hasUnlistedWord = getWords(best.key).some((word) => !isListedWord(word, kind))
  const confidence = hasUnlistedWord ? probability ** 3 : probability
  const assessment = { best, alternatives, confidence }
  if (best.correction > CLEAR_INK_CORRECTION) return { ...assessment, flagReason: "corrected" }
  if (confidence >= FLAG_THRESHOLD) return assessment
  const isDigitUnclear = others.length > 0 && getDigits(others[0].reading) !== getDigits(best)
  return { ...assessment, flagReason: isDigitUnclear ? "unclearDigit" : "unclearText" }
}
