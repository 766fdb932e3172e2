import { getEditDistance } from "../../../domain/text.ts"

interface FuzzyMatch {
  key: string
  distance: number
}

/** Returns the closest key within `maxDistance` edits of `query`. */
type FuzzyLookup = (query: string, maxDistance: number) => FuzzyMatch | undefined

const CHARACTERS_PER_EDIT = 4
const MAX_EDIT_COUNT = 3

/** The number of recognition errors after which a word of this length is still identifiable. */
export function getEditTolerance(text: string): number {
  return Math.min(MAX_EDIT_COUNT, Math.floor(text.length / CHARACTERS_PER_EDIT))
}

function getCharacterMask(text: string): number {
  let mask = 0
  for (let index = 0; index < text.length; index++) mask |= 1 << (text.charCodeAt(index) % 32)
  return mask
}

function hasMoreBitsThan(mask: number, limit: number): boolean {
  let remaining = mask
  for (let count = 0; count < limit; count++) remaining &= remaining - 1
  return remaining !== 0
}

/** Indexes `keys` by length and character set, so that few edit distances are computed. */
export function createFuzzyLookup(keys: Iterable<string>): FuzzyLookup {
  const exactKeys = new Set(keys)
  const entriesByLength: { key: string; mask: number }[][] = []
  for (const key of exactKeys) {
    entriesByLength[key.length] ??= []
    entriesByLength[key.length].push({ key, mask: getCharacterMask(key) })
  }
  return (query, maxDistance) => {
    if (exactKeys.has(query)) return { key: query, distance: 0 }
    const queryMask = getCharacterMask(query)
    let best: FuzzyMatch | undefined
    let limit = maxDistance
    for (let length = query.length + limit; limit > 0 && length >= query.length - limit; length--) {
      for (const { key, mask } of entriesByLength[length] ?? []) {
        if (hasMoreBitsThan(mask & ~queryMask, limit) || hasMoreBitsThan(queryMask & ~mask, limit))
          continue
        const distance = getEditDistance(query, key)
        if (distance > limit) continue
        best = { key, distance }
        limit = distance - 1
      }
    }
    return best
  }
}
