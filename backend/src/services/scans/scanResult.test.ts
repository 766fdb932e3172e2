import { describe, expect, it } from "vitest"
import { createExtractedTable } from "../../../test/factories.ts"
import { MAX_CELL_LENGTH } from "../../domain/limits.ts"
import { toScanResult } from "./scanResult.ts"

const createResult = (notes: string) =>
  toScanResult(createExtractedTable([["Ana Rojas", notes]], ["Name", "Notes"]))

describe("a text over the cell limit", () => {
  const longWord = "a".repeat(MAX_CELL_LENGTH - 1)

  it("continues in the next row after a whole word", () => {
    expect(createResult(`${longWord.slice(3)} conserjería`).rows).toEqual([
      ["Ana Rojas", longWord.slice(3)],
      ["", "conserjería"],
    ])
  })

  it("keeps an emoji at the limit whole", () => {
    expect(createResult(`${longWord}🧶`).rows.map(([, notes]) => notes)).toEqual([longWord, "🧶"])
  })

  it("is flagged in each of its rows", () => {
    expect(createResult(`${longWord} conserjería`).cellDetails).toMatchObject(
      Array(2).fill([{ isFlagged: false }, { isFlagged: true }]),
    )
  })
})
