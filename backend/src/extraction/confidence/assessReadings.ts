import { meanBy, sumBy, uniqBy } from "es-toolkit"
import { isListedWord } from "../decoding/language/textModel.ts"
import { getWords } from "../decoding/normalization.ts"
import type { Reading } from "../decoding/readings.ts"
import type { FieldKind, FlagReason } from "../types.ts"

/** Above 1, because the recognizer is overconfident. */
const TEMPERATURE = 1.5
const FLAG_THRESHOLD = 0.85
/** A reading that the recognizer finds this much less likely than its own overrides clear ink. */
const CLEAR_INK_CORRECTION = 7
const MIN_VIEW_PROBABILITY = 0.001
const MIN_ALTERNATIVE_PROBABILITY = 0.01

export interface Assessment {
  best: Reading
  alternatives: Reading[]
  confidence: number
  flagReason?: FlagReason
}

interface Value {
  /** The best of the readings that give this value. */
  reading: Reading
  probability: number
}

function normalizeValues(values: readonly Value[]): Value[] {
  const total = sumBy(values, (value) => value.probability)
  return values.map((value) => ({ ...value, probability: value.probability / total }))
}

function getPosterior(readings: readonly Reading[]): Map<string, Value> {
  const values = new Map<string, Value>()
  for (const reading of readings) {
    const value = values.get(reading.key) ?? { reading, probability: 0 }
    value.probability += Math.exp((reading.score - readings[0].score) / TEMPERATURE)
    values.set(reading.key, value)
  }
  return values
}

/** Pools the views by the geometric mean of their posteriors. The most probable value is first. */
function rankValues(readingsByView: readonly Reading[][]): Value[] {
  const posteriors = readingsByView.map(getPosterior)
  const candidates = posteriors
    .flatMap((posterior) => [...posterior.values()])
    .filter((value) => value.probability > MIN_VIEW_PROBABILITY)
    .sort((first, second) => first.reading.correction - second.reading.correction)
  const pooled = uniqBy(candidates, (value) => value.reading.key).map(({ reading }) => {
    const getLogProbability = (posterior: Map<string, Value>) =>
      Math.log(MIN_VIEW_PROBABILITY + (posterior.get(reading.key)?.probability ?? 0))
    return { reading, probability: Math.exp(meanBy(posteriors, getLogProbability)) }
  })
  return normalizeValues(pooled).sort((first, second) => second.probability - first.probability)
}

function getDigits({ key }: Reading): string {
  return key.replace(/\D/g, "")
}

/** Chooses among `readings`, which are sorted by score, and decides whether to flag the choice. */
export function assessReadings(readings: readonly Reading[][], kind: FieldKind): Assessment {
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
