import { sumBy, uniqBy } from "es-toolkit"
import { clamp } from "../statistics.ts"
import type { Reading } from "./readings.ts"

/** One recognizer cannot rule a value out by more than this factor. */
const MIN_VIEW_PROBABILITY = 0.0005
const ADVANTAGE_GAIN = 0.8
const MAX_LOG_WEIGHT = 2
const MIN_CANDIDATE_PROBABILITY = 0.001

export interface PooledValue<Candidate extends Reading = Reading> {
  reading: Candidate
  probability: number
}

/** The best reading of each value, with the value's probability relative to the best reading. */
function groupReadings<Candidate extends Reading>(readings: readonly Candidate[]) {
  const values = new Map<string, PooledValue<Candidate>>()
  for (const reading of readings) {
    const value = values.get(reading.key) ?? { reading, probability: 0 }
    value.probability += Math.exp(reading.score - readings[0].score)
    values.set(reading.key, value)
  }
  return values
}

/** A view counts for more when its best reading is clearer and more plausible than the first's. */
function getViewWeight(best: Reading, firstBest: Reading): number {
  const advantage = (best.score - firstBest.score) / Math.sqrt(1 + firstBest.key.length)
  return Math.exp(clamp(ADVANTAGE_GAIN * advantage, -MAX_LOG_WEIGHT, MAX_LOG_WEIGHT))
}

/**
 * The posterior over values: the weighted geometric mean of the posteriors of the views, whose
 * readings are sorted by score. The most probable value is first.
 */
export function poolReadings<Candidate extends Reading>(
  readingsByView: readonly Candidate[][],
): PooledValue<Candidate>[] {
  const views = readingsByView.map((readings, index) => ({
    values: groupReadings(readings),
    weight: index === 0 ? 1 : getViewWeight(readings[0], readingsByView[0][0]),
  }))
  const exponent = 1 / sumBy(views, (view) => view.weight)
  const getProbability = ({ key }: Reading) =>
    Math.exp(
      exponent *
        sumBy(
          views,
          ({ values, weight }) =>
            weight * Math.log(Math.max(MIN_VIEW_PROBABILITY, values.get(key)?.probability ?? 0)),
        ),
    )
  // A value takes its spelling from the view that supports it best; in a near tie, from the first.
  const candidates = views
    .flatMap(({ values }) => [...values.values()])
    .filter((value) => value.probability >= MIN_CANDIDATE_PROBABILITY)
    .map((value) => value.reading)
    .sort((first, second) => Math.floor(first.correction) - Math.floor(second.correction))
  const readings = uniqBy(candidates, (reading) => reading.key)
  const total = sumBy(readings, getProbability)
  return readings
    .map((reading) => ({ reading, probability: getProbability(reading) / total }))
    .sort((first, second) => second.probability - first.probability)
}
