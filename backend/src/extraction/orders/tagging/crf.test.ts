import { range, sum, sumBy } from "es-toolkit"
import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { getPosterior } from "./crf.ts"
import { TAG_COUNT } from "./tags.ts"

function createPotentials(length: number) {
  return fc
    .array(fc.integer({ min: 1, max: 50 }), { minLength: length, maxLength: length })
    .map((values) => Float64Array.from(values))
}

describe("getPosterior", () => {
  it("equals the marginals from enumerating every tag sequence", () => {
    const node = fc.record({
      emissions: createPotentials(TAG_COUNT),
      transitions: createPotentials(TAG_COUNT ** 2),
    })
    const property = fc.property(node, node, (first, second) => {
      const weights = range(TAG_COUNT).map(
        (tag) =>
          first.transitions[tag] *
          first.emissions[tag] *
          sumBy(
            range(TAG_COUNT),
            (next) => second.transitions[tag * TAG_COUNT + next] * second.emissions[next],
          ),
      )
      const expected = weights.map((weight) => expect.closeTo(weight / sum(weights), 10))
      expect([...getPosterior([first, second]).marginals[0]]).toEqual(expected)
    })
    fc.assert(property, { seed: 1, numRuns: 10 })
  })
})
