import { matchLeadingQuantity, matchTrailingQuantity } from "../../../domain/products.ts"
import { foldText } from "../../../domain/text.ts"
import { flagCell } from "../../cell.ts"
import type { ExtractedCell } from "../../types.ts"

/** Letters that a lone handwritten digit is misread as. */
const DIGIT_LOOKALIKES = new Map(
  Object.entries({ i: 1, l: 1, z: 2, a: 4, y: 4, s: 5, b: 6, g: 6, t: 7, q: 9 }),
)

function parseQuantity(text: string): number | undefined {
  if (/^\d{1,6}$/.test(text)) return Number(text)
  const words = foldText(text).split(" ")
  return (matchLeadingQuantity(words) ?? matchTrailingQuantity(words))?.quantity
}

/** Rewrites "2x", "dos" or "media docena" in digits. Anything else is kept as written, flagged. */
export function normalizeQuantity(cell: ExtractedCell): ExtractedCell {
  const quantity = parseQuantity(cell.text.replace(/(?<=^\d) (?=\d$)/, ""))
  if (quantity !== undefined) {
    const alternatives = new Set(
      cell.alternatives.map(parseQuantity).filter((other) => other && other !== quantity),
    )
    return { ...cell, text: String(quantity), alternatives: [...alternatives].map(String) }
  }
  const digit = DIGIT_LOOKALIKES.get(foldText(cell.text))
  return flagCell(digit ? { ...cell, text: String(digit) } : cell, "unclearDigit")
}
