import {
  getEmissions,
  getPosterior,
  INITIAL_STATE,
  type ChainNode,
} from "../../src/extraction/orders/tagging/crf.ts"
import { TAG_COUNT } from "../../src/extraction/orders/tagging/tags.ts"
import { BOUNDARIES, type Boundary } from "../../src/extraction/orders/types.ts"

export interface Parameter {
  weights: Float32Array
  squaredGradients: Float32Array
  useCount: number
}

export interface Parameters {
  features: Map<string, Parameter>
  /** Indexed like `BOUNDARIES`. */
  transitions: Parameter[]
}

interface TrainingToken {
  features: string[]
  boundary: Boundary
  tagIndex: number
}

/** A large start value keeps AdaGrad's first steps on a rare feature small. */
const INITIAL_SQUARED_GRADIENT = 1
const MIN_GRADIENT = 1e-3

function createParameter(size: number): Parameter {
  return {
    weights: new Float32Array(size),
    squaredGradients: new Float32Array(size).fill(INITIAL_SQUARED_GRADIENT),
    useCount: 0,
  }
}

export function createParameters(): Parameters {
  return {
    features: new Map(),
    transitions: BOUNDARIES.map(() => createParameter(TAG_COUNT * TAG_COUNT)),
  }
}

function useFeature({ features }: Parameters, name: string): Parameter {
  let parameter = features.get(name)
  if (!parameter) features.set(name, (parameter = createParameter(TAG_COUNT)))
  parameter.useCount++
  return parameter
}

function applyGradient(
  { weights, squaredGradients }: Parameter,
  index: number,
  gradient: number,
  learningRate: number,
): void {
  squaredGradients[index] += gradient * gradient
  weights[index] += (learningRate * gradient) / Math.sqrt(squaredGradients[index])
}

function exponentiateWeights({ weights }: Parameter): Float64Array {
  const potentials = new Float64Array(weights.length)
  for (let index = 0; index < weights.length; index++) potentials[index] = Math.exp(weights[index])
  return potentials
}

/** Subtracts the expected counts of the transitions into `tag`, whose marginal is `probability`. */
function subtractExpectedTransitions(
  gradients: Float64Array,
  forward: Float64Array,
  { transitions }: ChainNode,
  tag: number,
  probability: number,
): void {
  let total = 0
  for (let from = 0; from < TAG_COUNT; from++)
    total += forward[from] * transitions[from * TAG_COUNT + tag]
  for (let from = 0; from < TAG_COUNT; from++) {
    const index = from * TAG_COUNT + tag
    gradients[index] -= (probability * forward[from] * transitions[index]) / total
  }
}

/** Takes one AdaGrad step on the log-likelihood of `tokens`. Returns how many were mistagged. */
export function trainOnSequence(
  parameters: Parameters,
  tokens: readonly TrainingToken[],
  learningRate: number,
): number {
  const potentials = parameters.transitions.map(exponentiateWeights)
  const transitionGradients = potentials.map(({ length }) => new Float64Array(length))
  const features = tokens.map((token) => token.features.map((name) => useFeature(parameters, name)))
  const nodes = tokens.map(({ boundary }, index) => ({
    emissions: getEmissions(features[index].map(({ weights }) => weights)),
    transitions: potentials[BOUNDARIES.indexOf(boundary)],
  }))
  const { forward, marginals } = getPosterior(nodes)
  tokens.forEach(({ tagIndex, boundary }, index) => {
    const gradients = transitionGradients[BOUNDARIES.indexOf(boundary)]
    gradients[(tokens[index - 1]?.tagIndex ?? 0) * TAG_COUNT + tagIndex]++
    for (let tag = 0; tag < TAG_COUNT; tag++) {
      const probability = marginals[index][tag]
      if (probability > MIN_GRADIENT)
        subtractExpectedTransitions(
          gradients,
          forward[index - 1] ?? INITIAL_STATE,
          nodes[index],
          tag,
          probability,
        )
      const gradient = Number(tag === tagIndex) - probability
      if (Math.abs(gradient) < MIN_GRADIENT) continue
      for (const feature of features[index]) applyGradient(feature, tag, gradient, learningRate)
    }
  })
  transitionGradients.forEach((gradients, boundaryIndex) => {
    for (let index = 0; index < gradients.length; index++) {
      if (gradients[index] !== 0)
        applyGradient(parameters.transitions[boundaryIndex], index, gradients[index], learningRate)
    }
  })
  return tokens.filter(({ tagIndex }, index) => marginals[index][tagIndex] < 0.5).length
}
