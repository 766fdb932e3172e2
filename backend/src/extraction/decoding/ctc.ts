import type { LineCharacter } from "../types.ts"
import type { Lattice } from "./lattice.ts"

/** A character and the run of frames [frameStart, frameEnd) that emits it. */
export type Emission = Omit<LineCharacter, "left" | "right">

/** Collapses a path, one symbol index per frame, by merging repeats and removing blanks. */
function collapsePath({ symbols, rows }: Lattice, path: readonly number[]): Emission[] {
  const emissions: Emission[] = []
  path.forEach((symbolIndex, frame) => {
    if (symbolIndex === 0) return
    const [text, probability, last] = [
      symbols[symbolIndex],
      rows[frame][symbolIndex],
      emissions.at(-1),
    ]
    if (last?.text === text && (path[frame - 1] === symbolIndex || text === " ")) {
      last.frameEnd = frame + 1
      last.probability = Math.max(last.probability, probability)
    } else {
      emissions.push({ text, frameStart: frame, frameEnd: frame + 1, probability })
    }
  })
  return emissions
}

function getBestIndex(row: Float32Array): number {
  let bestIndex = 0
  for (let index = 1; index < row.length; index++) {
    if (row[index] > row[bestIndex]) bestIndex = index
  }
  return bestIndex
}

/** Best-path decoding: the most probable symbol of each frame. */
export function decodeGreedily(lattice: Lattice): Emission[] {
  return collapsePath(lattice, lattice.rows.map(getBestIndex))
}

export function getEmittedText(emissions: readonly Emission[]): string {
  return emissions.map((emission) => emission.text).join("")
}

/** The symbol index of each CTC state of `text`: a blank before, between and after its symbols. */
function getStateSymbols({ symbols }: Lattice, text: string): number[] {
  const states = [0]
  for (const symbol of text) states.push(symbols.indexOf(symbol), 0)
  return states
}

function canSkipBlank(states: readonly number[], state: number): boolean {
  return state >= 2 && states[state] !== states[state - 2]
}

/** One step of the forward algorithm, in place. */
function advanceForward(forward: number[], states: readonly number[], row: Float32Array): void {
  for (let state = states.length - 1; state > 0; state--) {
    const skipped = canSkipBlank(states, state) ? forward[state - 2] : 0
    forward[state] = (forward[state] + forward[state - 1] + skipped) * row[states[state]]
  }
  forward[0] *= row[0]
}

function startForward(states: readonly number[]): number[] {
  return states.map((_, state) => (state === 0 ? 1 : 0))
}

/** The log-probability that `lattice` spells `text`, summed over all alignments. */
export function getLogLikelihood(lattice: Lattice, text: string): number {
  const states = getStateSymbols(lattice, text)
  if (states.includes(-1) || text.length > lattice.rows.length) return -Infinity
  const forward = startForward(states)
  for (const row of lattice.rows) advanceForward(forward, states, row)
  return Math.log(forward[states.length - 1] + (forward.at(-2) ?? 0))
}

export function getGreedyLogLikelihood(lattice: Lattice): number {
  return getLogLikelihood(lattice, getEmittedText(decodeGreedily(lattice)))
}

/** Locates each symbol of `text`, which `lattice` must be able to spell. */
export function alignText(lattice: Lattice, text: string): Emission[] {
  const states = getStateSymbols(lattice, text)
  const forward = startForward(states)
  const history = lattice.rows.map((row) => {
    advanceForward(forward, states, row)
    return forward.slice()
  })
  let state = states.length - 1
  const reversedPath = history.reverse().map((probabilities) => {
    const earliest = Math.max(0, state - (canSkipBlank(states, state) ? 2 : 1))
    for (let candidate = state - 1; candidate >= earliest; candidate--) {
      if (probabilities[candidate] > probabilities[state]) state = candidate
    }
    return states[state]
  })
  return collapsePath(lattice, reversedPath.reverse())
}
