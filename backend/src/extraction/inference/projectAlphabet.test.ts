import { describe, expect, it } from "vitest"
import { createAlphabetProjection } from "./projectAlphabet.ts"

const project = createAlphabetProjection(["", "n", "(", "（", "中"], ["", "(", "n", "ñ"])

describe("createAlphabetProjection", () => {
  it("merges full-width forms and leaves out foreign characters", () => {
    expect([...project(Float32Array.of(0.25, 0, 0.125, 0.125, 0.5)).probabilities]).toEqual([
      0.5, 0.5, 0, 0,
    ])
  })

  it("lets n stand for the ñ that the source lacks", () => {
    const [, , plain, accented] = project(Float32Array.of(0, 1, 0, 0, 0)).probabilities
    expect(accented).toBeGreaterThan(0)
    expect(accented).toBeLessThan(plain)
  })
})
