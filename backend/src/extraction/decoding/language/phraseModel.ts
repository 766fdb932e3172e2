/** A probability distribution over phrases. Sorted, so that a prefix selects a range. */
interface PhraseModel {
  /** Folded words, each followed by a space. */
  phrases: string[]
  cumulativeProbabilities: Float64Array
}

/** The phrases [start, end) of `model`, which share their first `depth` characters. */
export interface PhraseCursor {
  model: PhraseModel
  start: number
  end: number
  depth: number
  weight: number
}

/** A cursor over all of `entries`: pairs of folded phrase and probability. */
export function createPhraseCursor(entries: readonly (readonly [string, number])[]): PhraseCursor {
  const sorted = entries.toSorted(([first], [second]) => (first < second ? -1 : 1))
  const cumulativeProbabilities = new Float64Array(sorted.length + 1)
  sorted.forEach(([, probability], index) => {
    cumulativeProbabilities[index + 1] = cumulativeProbabilities[index] + probability
  })
  const model = { phrases: sorted.map(([phrase]) => `${phrase} `), cumulativeProbabilities }
  return { model, start: 0, end: sorted.length, depth: 0, weight: 1 }
}

function findLowerBound({ model, start, end, depth }: PhraseCursor, characterCode: number): number {
  let low = start
  let high = end
  while (low < high) {
    const middle = (low + high) >> 1
    if (model.phrases[middle].charCodeAt(depth) >= characterCode) high = middle
    else low = middle + 1
  }
  return low
}

/** Narrows each cursor to the phrases that continue with `symbol`, and drops the empty ones. */
export function advanceCursors(cursors: readonly PhraseCursor[], symbol: string): PhraseCursor[] {
  const characterCode = symbol.charCodeAt(0)
  const advanced: PhraseCursor[] = []
  for (const cursor of cursors) {
    const { model, depth, weight } = cursor
    const start = findLowerBound(cursor, characterCode)
    const end = findLowerBound(cursor, characterCode + 1)
    if (start < end) advanced.push({ model, start, end, depth: depth + 1, weight })
  }
  return advanced
}

export function scaleCursors(cursors: readonly PhraseCursor[], factor: number): PhraseCursor[] {
  return cursors.map((cursor) => ({ ...cursor, weight: cursor.weight * factor }))
}

/** The weighted probability of all the phrases under `cursors`. */
export function getCursorProbability(cursors: readonly PhraseCursor[]): number {
  let total = 0
  for (const { model, start, end, weight } of cursors) {
    total += weight * (model.cumulativeProbabilities[end] - model.cumulativeProbabilities[start])
  }
  return total
}
