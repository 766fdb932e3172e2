import { range } from "es-toolkit"
import { describe, expect, it } from "vitest"
import { fitLineFamily } from "./fitLineFamily.ts"

const OPTIONS = { initialSlope: 0.01, slopeRange: 0.08, tolerance: 1 }
const INTERCEPTS = range(-150, 150, 37)

function sampleLines(intercepts: number[], slope: number, divergence: number) {
  return intercepts.flatMap((intercept) =>
    range(-200, 200, 8).map((x) => ({ x, y: slope * x + intercept * (1 + divergence * x) })),
  )
}

describe("fitLineFamily", () => {
  it("recovers the slope and divergence of lines in perspective", () => {
    expect(fitLineFamily(sampleLines(INTERCEPTS, 0.05, 0.0004), OPTIONS)).toMatchObject({
      slope: expect.closeTo(0.05),
      divergence: expect.closeTo(0.0004, 4),
    })
  })

  it("leaves level lines exactly level", () => {
    expect(fitLineFamily(sampleLines(INTERCEPTS, 0, 0), OPTIONS)).toMatchObject({
      slope: 0,
      divergence: 0,
    })
  })

  it("infers no perspective from a single line", () => {
    expect(fitLineFamily(sampleLines([120], 0.05, 0), OPTIONS).divergence).toBe(0)
  })
})
