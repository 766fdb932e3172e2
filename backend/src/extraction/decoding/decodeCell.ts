import { createCell } from "../cell.ts"
import { getUnionBox } from "../geometry.ts"
import type { ExtractedCell, FieldKind, Page, TextLine } from "../types.ts"

const FLAG_THRESHOLD = 0.7

/** Reads `spans`, joined by spaces, as one value of `kind`. `page` is null for pasted text. */
export function decodeCell(
  spans: readonly TextLine[],
  kind: FieldKind,
  page: Pick<Page, "getSourceBox"> | null,
): ExtractedCell {
  const visibleSpans = spans.filter((span) => span.text !== "")
  if (visibleSpans.length === 0) return createCell()
  const characters = visibleSpans.flatMap((span) => span.characters)
  const confidence = Math.min(...characters.map((character) => character.probability))
  const isFlagged = confidence < FLAG_THRESHOLD
  return {
    text: visibleSpans.map((span) => span.text).join(" "),
    confidence,
    isFlagged,
    ...(isFlagged && { flagReason: kind === "phone" ? "unclearDigit" : "unclearText" }),
    alternatives: [],
    ...(page && { source: page.getSourceBox(getUnionBox(visibleSpans.map((span) => span.box))) }),
  }
}
