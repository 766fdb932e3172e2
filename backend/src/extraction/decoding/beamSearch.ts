import type { LanguageState } from "./language/languageState.ts"
import type { Lattice } from "./lattice.ts"

const BEAM_WIDTH = 48
/** A less probable symbol is never read, so no language model can override clear print. */
const MIN_SYMBOL_PROBABILITY = 0.0002
/** Relative to the best prefix. */
const MIN_PREFIX_PROBABILITY = 0.0002

interface Hypothesis {
  text: string
  logLikelihood: number
  /** `logLikelihood` plus the language model's score. */
  score: number
}

interface PrefixNode {
  text: string
  symbolIndex: number
  state: LanguageState
  /** The language model's factor for the last symbol. */
  factor: number
  children: Map<number, PrefixNode>
}

/** The probabilities of the paths of a prefix that end in a blank and in its last symbol. */
interface BeamEntry {
  node: PrefixNode
  blank: number
  symbol: number
}

function getTotal(entry: BeamEntry): number {
  return entry.blank + entry.symbol
}

function getChild(node: PrefixNode, symbolIndex: number, symbol: string): PrefixNode {
  const known = node.children.get(symbolIndex)
  if (known) return known
  const state = node.state.advance(symbol)
  const factor = Math.exp(state.score - node.state.score)
  const child = { text: node.text + symbol, symbolIndex, state, factor, children: new Map() }
  node.children.set(symbolIndex, child)
  return child
}

function extendBeam(beam: readonly BeamEntry[], row: Float32Array, symbols: readonly string[]) {
  const entries = new Map<PrefixNode, BeamEntry>()
  const getEntry = (node: PrefixNode) => {
    const entry = entries.get(node) ?? { node, blank: 0, symbol: 0 }
    entries.set(node, entry)
    return entry
  }
  for (const { node, blank, symbol } of beam) {
    entries.set(node, {
      node,
      blank: (blank + symbol) * row[0],
      symbol: symbol * row[node.symbolIndex],
    })
  }
  for (let index = 1; index < row.length; index++) {
    if (row[index] < MIN_SYMBOL_PROBABILITY) continue
    for (const { node, blank, symbol } of beam) {
      const probability = (index === node.symbolIndex ? blank : blank + symbol) * row[index]
      if (probability < MIN_PREFIX_PROBABILITY) continue
      const isRedundantSpace =
        symbols[index] === " " && (node.text === "" || index === node.symbolIndex)
      if (isRedundantSpace) getEntry(node).blank += probability
      else {
        const child = getChild(node, index, symbols[index])
        getEntry(child).symbol += probability * child.factor
      }
    }
  }
  return [...entries.values()]
}

/** CTC prefix beam search. Returns at least one hypothesis, best first. */
export function searchBeam({ rows, symbols }: Lattice, state: LanguageState): Hypothesis[] {
  const root = { text: "", symbolIndex: 0, state, factor: 1, children: new Map() }
  let beam: BeamEntry[] = [{ node: root, blank: 1, symbol: 0 }]
  let logScale = 0
  for (const row of rows) {
    const entries = extendBeam(beam, row, symbols)
    entries.sort((first, second) => getTotal(second) - getTotal(first))
    const scale = getTotal(entries[0])
    if (scale === 0) continue
    logScale += Math.log(scale)
    beam = entries
      .slice(0, BEAM_WIDTH)
      .map(({ node, blank, symbol }) => ({ node, blank: blank / scale, symbol: symbol / scale }))
      .filter((entry) => getTotal(entry) >= MIN_PREFIX_PROBABILITY)
  }
  return beam
    .map((entry) => {
      const { text, state } = entry.node
      const logLikelihood = logScale + Math.log(getTotal(entry)) - state.score
      return { text, logLikelihood, score: logLikelihood + state.getFinalScore() }
    })
    .sort((first, second) => second.score - first.score)
}
