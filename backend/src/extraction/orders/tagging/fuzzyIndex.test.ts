import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { getEditDistance } from "../../../domain/text.ts"
import { createFuzzyLookup } from "./fuzzyIndex.ts"

describe("createFuzzyLookup", () => {
  it("finds the distance that an exhaustive search finds", () => {
    const word = fc.stringMatching(/^[a-e1]{1,7}$/)
    const property = fc.property(fc.array(word), word, fc.nat(3), (keys, query, maxDistance) => {
      const distance = Math.min(...keys.map((key) => getEditDistance(query, key)))
      expect(createFuzzyLookup(keys)(query, maxDistance)?.distance).toBe(
        distance <= maxDistance ? distance : undefined,
      )
    })
    fc.assert(property, { seed: 1, numRuns: 1000 })
  })
})
