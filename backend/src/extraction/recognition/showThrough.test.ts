import { describe, expect, it } from "vitest"
import { createDrawnPage } from "../../../test/drawnPage.ts"
import { removeShowThrough } from "./showThrough.ts"

function readLastLine({ inkLevel, probability }: { inkLevel: number; probability: number }) {
  const page = createDrawnPage(["miel", "queso", "pan"])
  const { box, characters } = page.lines[2]
  const offset = 3 * box.top * page.width
  page.raster.data.set(
    page.raster.data.subarray(offset).map((level) => Math.max(level, inkLevel)),
    offset,
  )
  for (const character of characters) character.probability = probability
  return removeShowThrough(page).at(-1)?.text
}

describe("removeShowThrough", () => {
  it("removes a line that is faint and illegible", () => {
    expect(readLastLine({ inkLevel: 220, probability: 0.5 })).toBe("queso")
  })

  it("keeps a faint line that is legible", () => {
    expect(readLastLine({ inkLevel: 220, probability: 1 })).toBe("pan")
  })

  it("keeps an illegible line that is dark", () => {
    expect(readLastLine({ inkLevel: 30, probability: 0.5 })).toBe("pan")
  })
})
