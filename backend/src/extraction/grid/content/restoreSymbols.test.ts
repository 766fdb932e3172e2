import { describe, expect, it } from "vitest"
import { createLineFromText } from "../../textLine.ts"
import type { GridCell } from "../types.ts"
import { restoreSymbols, suggestSymbols } from "./restoreSymbols.ts"

const ALPHABET = ["", ..."0123456789.$ "]
const TEXTS = ["824.650", "87.950", "813.210"]

/** A cell with one frame per character, whose first character may be "$". */
function createPriceCell(text: string, symbolProbability: number): GridCell {
  const rows = [...text].map((character) => ALPHABET.map((symbol) => Number(symbol === character)))
  rows[0][ALPHABET.indexOf(text[0])] = 1 - symbolProbability
  rows[0][ALPHABET.indexOf("$")] = symbolProbability
  const probabilities = Float32Array.from(rows.flat())
  const frames = {
    probabilities,
    alphabet: ALPHABET,
    frameCount: text.length,
  }
  return { spans: [{ ...createLineFromText(text), frames }], isUncertain: false }
}

describe("restoreSymbols", () => {
  it("restores a currency sign that is the second choice in every cell", () => {
    expect(restoreSymbols(TEXTS.map((text) => createPriceCell(text, 0.2)))).toEqual([
      "$24.650",
      "$7.950",
      "$13.210",
    ])
  })

  it("leaves clear leading digits alone", () => {
    expect(restoreSymbols(TEXTS.map((text) => createPriceCell(text, 0.001)))).toEqual(TEXTS)
  })
})

describe("suggestSymbols", () => {
  it("suggests a currency sign that is too unlikely to restore", () => {
    const cells = TEXTS.map((text) => createPriceCell(text, 0.02))
    expect([restoreSymbols(cells)[0], suggestSymbols(cells)[0]]).toEqual(["824.650", "$24.650"])
  })
})
