import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { searchBeam } from "./beamSearch.ts"
import { alignText, decodeGreedily, getEmittedText, getLogLikelihood } from "./ctc.ts"
import type { LanguageState } from "./language/languageState.ts"

const UNIFORM_STATE: LanguageState = {
  score: 0,
  advance: () => UNIFORM_STATE,
  getFinalScore: () => 0,
}

/** Each row holds the weights of the blank, "a" and "b". */
function createLattice(rows: number[][]) {
  const normalize = (row: number[]) =>
    Float32Array.from(row, (weight) => weight / (row[0] + row[1] + row[2]))
  return { symbols: ["", "a", "b"], rows: rows.map(normalize) }
}

const weight = fc.integer({ min: 1, max: 5 })
const lattices = fc
  .array(fc.tuple(weight, weight, weight), { minLength: 1, maxLength: 4 })
  .map(createLattice)

describe("CTC decoding", () => {
  it("merges repeats unless a blank separates them", () => {
    const [blank, letter] = [
      [1, 0, 0],
      [0, 1, 0],
    ]
    expect(getEmittedText(decodeGreedily(createLattice([letter, letter, blank, letter])))).toBe(
      "aa",
    )
  })

  it("sums the likelihood of a text over its alignments", () => {
    const row = [1, 1, 0]
    expect(Math.exp(getLogLikelihood(createLattice([row, row]), "a"))).toBeCloseTo(0.75)
  })

  it("finds a text with an unknown symbol impossible", () => {
    expect(getLogLikelihood(createLattice([[1, 1, 1]]), "z")).toBe(-Infinity)
  })

  it("scores each hypothesis of the beam as the forward algorithm does", () => {
    const property = fc.property(lattices, (lattice) => {
      for (const { text, score } of searchBeam(lattice, UNIFORM_STATE)) {
        expect(score).toBeCloseTo(getLogLikelihood(lattice, text))
      }
    })
    fc.assert(property, { seed: 1 })
  })

  it("aligns each hypothesis of the beam", () => {
    const property = fc.property(lattices, (lattice) => {
      for (const { text } of searchBeam(lattice, UNIFORM_STATE)) {
        expect(getEmittedText(alignText(lattice, text))).toBe(text)
      }
    })
    fc.assert(property, { seed: 1 })
  })
})
