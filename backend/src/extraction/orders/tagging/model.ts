import { readFileSync } from "node:fs"
import { join } from "node:path"
import { gunzipSync } from "node:zlib"
import { MODEL_DIRECTORY } from "../../modelDirectory.ts"
import type { Boundary } from "../types.ts"
import { createLexicon, type Lexicon, type WordLists } from "./lexicon.ts"
import { TAG_COUNT } from "./tags.ts"

/** The gzipped JSON that scripts/trainOrderTagger.ts writes. Weights are times `WEIGHT_SCALE`. */
export interface StoredTagger {
  wordLists: WordLists
  transitions: [boundary: Boundary, weights: number[]][]
  /** Each feature's name, followed by pairs of a tag index and its weight. */
  features: [name: string, ...pairs: number[]][]
}

interface Tagger {
  lexicon: Lexicon
  /** Exponentiated, as `ChainNode` takes them. */
  transitions: Record<Boundary, Float64Array>
  featureWeights: Map<string, Float32Array>
}

export const TAGGER_PATH = join(MODEL_DIRECTORY, "orderTagger.json.gz")
export const WEIGHT_SCALE = 50

let cachedTagger: Tagger | undefined

function loadTagger(): Tagger {
  const stored = JSON.parse(gunzipSync(readFileSync(TAGGER_PATH)).toString()) as StoredTagger
  const matrix = new Float32Array(stored.features.length * TAG_COUNT)
  const featureWeights = new Map<string, Float32Array>()
  stored.features.forEach(([name, ...pairs], featureIndex) => {
    const weights = matrix.subarray(featureIndex * TAG_COUNT, (featureIndex + 1) * TAG_COUNT)
    for (let index = 0; index < pairs.length; index += 2)
      weights[pairs[index]] = pairs[index + 1] / WEIGHT_SCALE
    featureWeights.set(name, weights)
  })
  const transitions = Object.fromEntries(
    stored.transitions.map(([boundary, weights]) => [
      boundary,
      Float64Array.from(weights, (weight) => Math.exp(weight / WEIGHT_SCALE)),
    ]),
  ) as Tagger["transitions"]
  return { lexicon: createLexicon(stored.wordLists), transitions, featureWeights }
}

/** Returns the trained tagger, loading it on first use. */
export function getTagger(): Tagger {
  cachedTagger ??= loadTagger()
  return cachedTagger
}
