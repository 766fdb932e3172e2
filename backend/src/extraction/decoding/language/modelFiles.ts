import { readFileSync } from "node:fs"
import { join } from "node:path"
import { memoize, once } from "es-toolkit"
import { MODEL_DIRECTORY } from "../../modelDirectory.ts"
import { createPhraseCursor } from "./phraseModel.ts"
import { COST_SCALE } from "./spellingModel.ts"

export const LANGUAGE_MODEL_DIRECTORY = join(MODEL_DIRECTORY, "language")

export const PHRASE_SOURCES = [
  "spanish",
  "english",
  "givenNames",
  "surnames",
  "streets",
  "districts",
  "products",
  "remarks",
  "addressTerms",
  "tableTerms",
  "emailDomains",
] as const

export type PhraseSource = (typeof PHRASE_SOURCES)[number]

/** Each line of a model file holds a phrase, a tab and the phrase's cost. The lines are sorted. */
export const loadPhraseCursor = memoize((source: PhraseSource) => {
  const text = readFileSync(join(LANGUAGE_MODEL_DIRECTORY, `${source}.tsv`), "utf8")
  const costs = text.match(/\d+/g) ?? []
  const probabilities = costs.map((cost) => Math.exp(-Number(cost) / COST_SCALE))
  return createPhraseCursor(text.match(/[a-zñ ]+/g) ?? [], probabilities)
})

export const loadSpellingCosts = once(() =>
  readFileSync(join(LANGUAGE_MODEL_DIRECTORY, "spelling.bin")),
)
