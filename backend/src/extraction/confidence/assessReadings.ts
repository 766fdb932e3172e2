import { sumBy } from "es-toolkit"
import { isListedWord } from "../decoding/language/textModel.ts"
import { getWords } from "../decoding/normalization.ts"
import type { Reading } from "../decoding/readings.ts"
import type { FieldKind, FlagReason } from "../types.ts"

/** Above 1, because the recognizer is overconfident. */
const TEMPERATURE = 1.5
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

/** The best reading of each value with the value's posterior probability, most probable first. */
function rankValues(readings: readonly Reading[]) {
  const getWeight = (reading: Reading) =>
    Math.exp((reading.score - readings[0].score) / TEMPERATURE)
  const totalWeight = sumBy(readings, getWeight)
  const values = new Map<string, { reading: Reading; probability: number }>()
  for (const reading of readings) {
    const value = values.get(reading.key) ?? { reading, probability: 0 }
    value.probability += getWeight(reading) / totalWeight
    values.set(reading.key, value)
  }
  return [...values.values()].sort((first, second) => second.probability - first.probability)
}

function getDigits({ key }: Reading): string {
  return key.replace(/\D/g, "")
}

/** Chooses among `readings`, which are sorted by score, and decides whether to flag the choice. */
export function assessReadings(readings: readonly Reading[], kind: FieldKind): Assessment {
  const [{ reading: best, probability }, ...others] = rankValues(readings)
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
