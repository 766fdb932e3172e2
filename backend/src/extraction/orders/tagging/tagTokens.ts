import { getSum } from "../../statistics.ts"
import { ORDER_FIELDS, type OrderField, type TextRun, type TextSource } from "../types.ts"
import { annotateTokens, type AnnotatedToken } from "./annotations.ts"
import { getEmissions, getPosterior } from "./crf.ts"
import { getFeatures } from "./features.ts"
import { getTagger } from "./model.ts"
import { TAG_INDEXES, TAGS } from "./tags.ts"
import { tokenizeRuns } from "./tokens.ts"

export interface TaggedToken extends AnnotatedToken {
  /** Undefined for a word that is no part of any value. */
  field?: OrderField
  role: "filler" | "marker" | "cue" | "start" | "inside"
  /** The probability of each tag, indexed like `TAGS`. */
  marginals: Float64Array
}

/** A word is dropped only when it is this many times likelier to be filler than its best field. */
const DROP_ODDS = 1.5

export function getFieldProbability(marginals: Float64Array, field: OrderField): number {
  return marginals[TAG_INDEXES[`start:${field}`]] + marginals[TAG_INDEXES[`inside:${field}`]]
}

function selectTag(marginals: Float64Array): Pick<TaggedToken, "field" | "role"> {
  const probabilities = ORDER_FIELDS.map((field) => getFieldProbability(marginals, field))
  const bestProbability = Math.max(...probabilities)
  const dropProbability = 1 - getSum(probabilities)
  if (dropProbability > DROP_ODDS * bestProbability) {
    if (marginals[TAG_INDEXES.marker] > dropProbability / 2) return { role: "marker" }
    return { role: marginals[TAG_INDEXES.filler] > dropProbability / 2 ? "filler" : "cue" }
  }
  const field = ORDER_FIELDS[probabilities.indexOf(bestProbability)]
  return {
    field,
    role: marginals[TAG_INDEXES[`start:${field}`]] > bestProbability / 2 ? "start" : "inside",
  }
}

function restrictEmissions(
  emissions: Float64Array,
  fields: TextRun["allowedFields"],
): Float64Array {
  if (!fields) return emissions
  const allowedTags = new Set(fields.flatMap((field) => [`start:${field}`, `inside:${field}`]))
  return emissions.map((potential, index) => (allowedTags.has(TAGS[index]) ? potential : 0))
}

/** Assigns each word of `runs` to a field, scoring labels, content and position together. */
export function tagTokens(runs: readonly TextRun[], source: TextSource): TaggedToken[] {
  const { lexicon, transitions, featureWeights } = getTagger()
  const tokens = annotateTokens(tokenizeRuns(runs), lexicon)
  const nodes = getFeatures(tokens, source).map((names, index) => {
    const weights = names.map((name) => featureWeights.get(name)).filter((row) => row !== undefined)
    const { run, boundary } = tokens[index]
    return {
      emissions: restrictEmissions(getEmissions(weights), run.allowedFields),
      transitions: transitions[boundary],
    }
  })
  return getPosterior(nodes).marginals.map((marginals, index) =>
    Object.assign(tokens[index], { marginals }, selectTag(marginals)),
  )
}
