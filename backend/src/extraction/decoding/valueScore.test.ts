import { describe, expect, it } from "vitest"
import { getValueScore } from "./valueScore.ts"

describe("getValueScore", () => {
  it.each(["av. matta #120 depto 4", "5 norte 310, casa b", "los olmos 12 torre a-3"])(
    "accepts the address %s",
    (text) => {
      expect(getValueScore(text, "address")).toBe(0)
    },
  )

  it.each(["av. matta tes", "5 norte", "los olmos 12 depto sur", "a matta 120"])(
    "disfavours the address %s",
    (text) => {
      expect(getValueScore(text, "address")).toBeLessThan(0)
    },
  )
})
