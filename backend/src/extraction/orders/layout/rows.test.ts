import { describe, expect, it } from "vitest"
import { createOrderPage } from "../../../../test/extraction/orderPages.ts"
import { createLineFromText } from "../../textLine.ts"
import { getRowText, getRuns, groupRows } from "./rows.ts"

describe("groupRows", () => {
  it("follows a row that slopes", () => {
    const lines = ["uno", "dos", "tres"].map((text, index) =>
      createLineFromText(text, { left: 60 * index, top: 8 * index }),
    )
    expect(groupRows(lines).map(getRowText)).toEqual(["uno dos tres"])
  })
})

describe("getRuns", () => {
  it("marks gaps, line breaks, possible wraps and blank lines", () => {
    const { lines } = createOrderPage([
      "Ana    912",
      "una torta grande de",
      "chocolate",
      "",
      "Luis",
    ])
    expect(getRuns(groupRows(lines)).map(({ boundary }) => boundary)).toEqual([
      "block",
      "gap",
      "line",
      "wrap",
      "block",
    ])
  })
})
