import { sumBy } from "es-toolkit"
import { foldLetters } from "../../decoding/normalization.ts"

/** A format is the column's rule when at least this many and this share of the others have it. */
const MIN_RULE_COUNT = 3
const MIN_RULE_SHARE = 0.6
/** A decimal mark is small and often missed, so "19" is doubtful beside even a few like "6,2". */
const MIN_DECIMAL_SHARE = 0.15

/** "$12.500" gives "$99.999". */
function getExactFormat(text: string): string {
  return text.replace(/\d/g, "9").replace(/\p{L}+( \p{L}+)*/gu, "a")
}

/** "$12.500" and "$800" give "$9"; "12,5 kg" gives "9.9 a". */
function getLooseFormat(text: string): string {
  return getExactFormat(text)
    .replace(/(?<!9)9{1,3}([.,]999)+(?!9)|9+/g, "9")
    .replaceAll(",", ".")
}

/** A reading scores log(1 + weight * count) for the `count` other cells that share a feature. */
const FEATURES = [
  { getKey: getLooseFormat, weight: 4 },
  { getKey: getExactFormat, weight: 1 },
  { getKey: foldLetters, weight: 1 },
]

/** What the other cells of a column suggest about the cell whose first reading is `ownText`. */
export interface ColumnProfile {
  getScore(text: string, ownText: string): number
  /** Whether `text` departs from a numeric format that most other cells have. */
  breaksFormat(text: string): boolean
}

function countKeys(texts: string[], getKey: (text: string) => string): Map<string, number> {
  const counts = new Map<string, number>()
  for (const key of texts.map(getKey)) counts.set(key, (counts.get(key) ?? 0) + 1)
  return counts
}

/** The numeric format that most of `values` have, if any. */
function findRule(values: string[], getFormat: (text: string) => string): string | undefined {
  const minCount = Math.max(MIN_RULE_COUNT, MIN_RULE_SHARE * (values.length - 1))
  const counts = [...countKeys(values, getFormat)]
  return counts.find(([format, count]) => count >= minCount && /^[^a]*9[^a]*$/.test(format))?.[0]
}

function createFormatCheck(values: string[]): (text: string) => boolean {
  // Leading zeros show that the values have a fixed width, as in "05/11" or "00442".
  const getFormat = values.some((text) => /(^|[/-])0\d/.test(text))
    ? getExactFormat
    : getLooseFormat
  const rule = findRule(values, getFormat)
  const decimals = values.filter((text) => /^\d+[.,]\d\d?$/.test(text))
  const mayLackDecimalMark = (text: string) =>
    /^\d+$/.test(text) &&
    decimals.filter(({ length }) => length === text.length + 1).length >=
      MIN_DECIMAL_SHARE * values.length
  return (text) =>
    text !== "" && ((rule !== undefined && getFormat(text) !== rule) || mayLackDecimalMark(text))
}

export function createColumnProfile(texts: readonly string[]): ColumnProfile {
  const values = texts.filter(Boolean)
  const features = FEATURES.map((feature) => ({
    ...feature,
    counts: countKeys(values, feature.getKey),
  }))
  return {
    getScore: (text, ownText) =>
      sumBy(features, ({ getKey, weight, counts }) => {
        const key = getKey(text)
        return Math.log1p(weight * ((counts.get(key) ?? 0) - Number(key === getKey(ownText))))
      }),
    breaksFormat: createFormatCheck(values),
  }
}
