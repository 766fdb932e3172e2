import { describe, expect, it } from "vitest"
import { createLineFromText } from "../../textLine.ts"
import { tokenizeRuns } from "./tokens.ts"

function tokenizeText(text: string) {
  return tokenizeRuns([{ line: createLineFromText(text), boundary: "block" }])
}

describe("tokenizeRuns", () => {
  it("splits words, digits and words whose space was lost", () => {
    expect(tokenizeText("SoyAna, Lira250").map(({ text }) => text)).toEqual([
      "Soy",
      "Ana",
      "Lira",
      "250",
    ])
  })

  it("tells an abbreviation's period from the end of a sentence", () => {
    expect(tokenizeText("Av. Matta. Gracias").map(({ boundary }) => boundary)).toEqual([
      "block",
      "space",
      "punctuation",
    ])
  })
})
