import { isListedWord } from "../decoding/language/textModel.ts"
import { getWords } from "../decoding/normalization.ts"
import type { PooledValue } from "../decoding/poolReadings.ts"
import type { Reading } from "../decoding/readings.ts"
import type { FieldKind, FlagReason } from "../types.ts"

const FLAG_THRESHOLD = 0.85
/** A logistic regression from the evidence for a reading to the odds that it is correct. */
const WEIGHTS = { bias: -0.1, logOdds: 0.83, correction: -0.02, unlistedWord: -0.59 }
/** Keeps the log-odds finite. */
const PROBABILITY_MARGIN = 0.001
/** A reading that the recognizer finds this much less likely than its own overrides clear ink. */
const CLEAR_INK_CORRECTION = 7
const MIN_ALTERNATIVE_PROBABILITY = 0.01

interface Assessment {
  best: Reading
  alternatives: Reading[]
  confidence: number
  flagReason?: FlagReason
}

function getDigits({ key }: Reading): string {
  return key.replace(/\D/g, "")
}

function getConfidence({ key, correction }: Reading, posterior: number, kind: FieldKind): number {
  const hasUnlistedWord = getWords(key).some((word) => !isListedWord(word, kind))
  const logOdds =
    WEIGHTS.bias +
    WEIGHTS.logOdds *
      Math.log((posterior + PROBABILITY_MARGIN) / (1 - posterior + PROBABILITY_MARGIN)) +
    WEIGHTS.correction * correction +
    (hasUnlistedWord ? WEIGHTS.unlistedWord : 0)
  return 1 / (1 + Math.exp(-logOdds))
}

/** Takes the first of the ranked `values` and decides whether to flag it. */
export function assessReadings(values: readonly PooledValue[], kind: FieldKind): Assessment {
  const [{ reading: best, probability }, ...others] = values
  const alternatives = others
    .filter((value) => value.probability >= MIN_ALTERNATIVE_PROBABILITY)
    .map((value) => value.reading)
  const confidence = getConfidence(best, probability, kind)
  const assessment = { best, alternatives, confidence }
  if (best.correction > CLEAR_INK_CORRECTION) return { ...assessment, flagReason: "corrected" }
  if (confidence >= FLAG_THRESHOLD) return assessment
  const isDigitUnclear = others.length > 0 && getDigits(others[0].reading) !== getDigits(best)
  return { ...assessment, flagReason: isDigitUnclear ? "unclearDigit" : "unclearText" }
}
