/** A probability distribution over phrases. Sorted, so that a prefix selects a range. */
interface PhraseModel {
  phrases: readonly string[]
  cumulativeProbabilities: Float64Array
}

/** A trie node, built on first use: the phrases [start, end), which share `depth` characters. */
interface PhraseNode {
  model: PhraseModel
  start: number
  end: number
  depth: number
  probability: number
  children: Map<string, PhraseNode> | null
}

/** A position in one phrase model of a weighted mixture. */
export interface PhraseCursor {
  node: PhraseNode
  weight: number
}

function createNode(model: PhraseModel, start: number, end: number, depth: number): PhraseNode {
  const probability = model.cumulativeProbabilities[end] - model.cumulativeProbabilities[start]
  return { model, start, end, depth, probability, children: null }
}

/** Every word ends with a space, including the last of its phrase. */
function createChildren({ model, start, end, depth }: PhraseNode): Map<string, PhraseNode> {
  const { phrases } = model
  const getSymbol = (index: number) => phrases[index].charAt(depth) || " "
  const children = new Map<string, PhraseNode>()
  let childStart = start < end && phrases[start].length < depth ? start + 1 : start
  for (let index = childStart + 1; index <= end; index++) {
    if (index < end && getSymbol(index) === getSymbol(childStart)) continue
    children.set(getSymbol(childStart), createNode(model, childStart, index, depth + 1))
    childStart = index
  }
  return children
}

/** A cursor over all of `phrases`, which are folded, distinct and sorted. */
export function createPhraseCursor(
  phrases: readonly string[],
  probabilities: readonly number[],
): PhraseCursor {
  const cumulativeProbabilities = new Float64Array(phrases.length + 1)
  probabilities.forEach((probability, index) => {
    cumulativeProbabilities[index + 1] = cumulativeProbabilities[index] + probability
  })
  return { node: createNode({ phrases, cumulativeProbabilities }, 0, phrases.length, 0), weight: 1 }
}

/** Narrows each cursor to the phrases that continue with `symbol`, and drops the empty ones. */
export function advanceCursors(cursors: readonly PhraseCursor[], symbol: string): PhraseCursor[] {
  const advanced: PhraseCursor[] = []
  for (const { node, weight } of cursors) {
    node.children ??= createChildren(node)
    const child = node.children.get(symbol)
    if (child) advanced.push({ node: child, weight })
  }
  return advanced
}

export function scaleCursors(cursors: readonly PhraseCursor[], factor: number): PhraseCursor[] {
  return cursors.map(({ node, weight }) => ({ node, weight: weight * factor }))
}

/** The weighted probability of all the phrases under `cursors`. */
export function getCursorProbability(cursors: readonly PhraseCursor[]): number {
  let total = 0
  for (const { node, weight } of cursors) total += weight * node.probability
  return total
}

/** The same for the phrases that have not ended yet. */
export function getContinuationProbability(cursors: readonly PhraseCursor[]): number {
  let total = 0
  for (const { node, weight } of cursors) {
    node.children ??= createChildren(node)
    for (const child of node.children.values()) total += weight * child.probability
  }
  return total
}
