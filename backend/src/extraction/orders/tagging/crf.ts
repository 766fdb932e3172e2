import { TAG_COUNT } from "./tags.ts"

/** One position of a linear-chain conditional random field. Both values are exponentiated. */
export interface ChainNode {
  /** One potential for each tag. */
  emissions: Float64Array
  /** Row-major [previous tag, tag] potentials. The first node follows tag 0. */
  transitions: Float64Array
}

interface ChainPosterior {
  /** P(tag | nodes up to this one), for each node. */
  forward: Float64Array[]
  /** P(tag | all nodes), for each node. */
  marginals: Float64Array[]
}

export const INITIAL_STATE = Float64Array.from({ length: TAG_COUNT }, (_, tag) =>
  tag === 0 ? 1 : 0,
)

function normalizeInPlace(values: Float64Array): Float64Array {
  let sum = 0
  for (let tag = 0; tag < TAG_COUNT; tag++) sum += values[tag]
  for (let tag = 0; tag < TAG_COUNT; tag++) values[tag] /= sum
  return values
}

/** Sums the per-tag weights of a token's features and exponentiates them. */
export function getEmissions(featureWeights: readonly Float32Array[]): Float64Array {
  const scores = new Float64Array(TAG_COUNT)
  for (const weights of featureWeights) {
    for (let tag = 0; tag < TAG_COUNT; tag++) scores[tag] += weights[tag]
  }
  for (let tag = 0; tag < TAG_COUNT; tag++) scores[tag] = Math.exp(scores[tag])
  return scores
}

function stepForward(previous: Float64Array, { emissions, transitions }: ChainNode): Float64Array {
  const next = new Float64Array(TAG_COUNT)
  for (let from = 0; from < TAG_COUNT; from++) {
    const probability = previous[from]
    for (let to = 0; to < TAG_COUNT; to++)
      next[to] += probability * transitions[from * TAG_COUNT + to]
  }
  for (let to = 0; to < TAG_COUNT; to++) next[to] *= emissions[to]
  return normalizeInPlace(next)
}

function stepBackward(next: Float64Array, { emissions, transitions }: ChainNode): Float64Array {
  const previous = new Float64Array(TAG_COUNT)
  for (let to = 0; to < TAG_COUNT; to++) {
    const likelihood = next[to] * emissions[to]
    for (let from = 0; from < TAG_COUNT; from++)
      previous[from] += likelihood * transitions[from * TAG_COUNT + to]
  }
  return normalizeInPlace(previous)
}

/** Runs the forward-backward algorithm, in time linear in `nodes.length`. */
export function getPosterior(nodes: readonly ChainNode[]): ChainPosterior {
  const forward: Float64Array[] = []
  for (const node of nodes) forward.push(stepForward(forward.at(-1) ?? INITIAL_STATE, node))
  const marginals: Float64Array[] = []
  let backward: Float64Array = new Float64Array(TAG_COUNT).fill(1)
  for (let index = nodes.length - 1; index >= 0; index--) {
    const marginal = backward
    backward = stepBackward(backward, nodes[index])
    for (let tag = 0; tag < TAG_COUNT; tag++) marginal[tag] *= forward[index][tag]
    marginals.push(normalizeInPlace(marginal))
  }
  return { forward, marginals: marginals.reverse() }
}
