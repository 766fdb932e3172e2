import { describe, expect, it } from "vitest"
import { createColumnProfile } from "./columnProfile.ts"

describe("createColumnProfile", () => {
  const prices = createColumnProfile(["$12.500", "$3.990", "$48.000", "$7.200", "524.600"])

  it("favours the format of the other cells", () => {
    expect(prices.getScore("$24.600", "524.600")).toBeGreaterThan(
      prices.getScore("524.600", "524.600"),
    )
  })

  it("does not let a cell support its own first reading", () => {
    expect(prices.getScore("524.600", "524.600")).toBe(0)
  })

  it("favours a value that other cells have", () => {
    const states = createColumnProfile(["Debe", "Debe", "Bebe"])
    expect(states.getScore("debe", "Bebe")).toBeGreaterThan(states.getScore("bebe", "Bebe"))
  })

  it("reports a number that breaks the column's format", () => {
    expect(prices.breaksFormat("524.600")).toBe(true)
  })

  it("reports a date that is shorter than its zero-padded neighbours", () => {
    expect(createColumnProfile(["05/11", "12/03", "28/02", "4/11"]).breaksFormat("4/11")).toBe(true)
  })

  it("reports an integer that may have lost its decimal mark", () => {
    expect(createColumnProfile(["19", "62", "3,8", "60"]).breaksFormat("19")).toBe(true)
  })

  it("accepts an amount too small for a thousands separator", () => {
    expect(prices.breaksFormat("$800")).toBe(false)
  })
})
