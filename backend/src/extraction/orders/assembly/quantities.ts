import { maxBy, range } from "es-toolkit"
import { matchLeadingQuantity, matchTrailingQuantity } from "../../../domain/products.ts"
import { foldText } from "../../../domain/text.ts"
import { createCell, flagCell } from "../../cell.ts"
import { getReadingScore } from "../../decoding/decodeLine.ts"
import type { ExtractedCell, TextLine } from "../../types.ts"
import type { Entry } from "../types.ts"

/** Letters that a lone handwritten digit is misread as. */
const DIGIT_LOOKALIKES = new Map(
  Object.entries({ i: 1, l: 1, z: 2, a: 4, y: 4, s: 5, b: 6, g: 6, t: 7, q: 9 }),
)

const COMMON_QUANTITIES = range(1, 13).map(String)
/** How much less likely, as a logarithm, a reading with a quantity may be than the one without. */
const MAX_FAINT_QUANTITY_LOSS = 5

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

/** The quantity that the recognizer saw, but did not emit, before the `description` in `span`. */
function findFaintQuantity(span: TextLine, description: string): string | undefined {
  const getScore = (prefix: string) =>
    Math.max(...[span.text, description].map((text) => getReadingScore(span, `${prefix} ${text}`)))
  const quantity = maxBy(COMMON_QUANTITIES, getScore) ?? ""
  return getScore("") - getScore(quantity) <= MAX_FAINT_QUANTITY_LOSS ? quantity : undefined
}

/** Items nearly always have a quantity, so the ink of one without is read again for it, flagged. */
export function recoverQuantity(
  cell: ExtractedCell,
  firstSpan: TextLine,
): Pick<Entry, "cell" | "quantity"> {
  if (!firstSpan.frames || /^\d/.test(firstSpan.text)) return { cell }
  const [, decodedQuantity, description = cell.text] =
    /^([1-9]\d?)[ .]+(\p{L}.*)/u.exec(cell.text) ?? []
  const quantity = decodedQuantity ?? findFaintQuantity(firstSpan, description)
  if (!quantity) return { cell }
  return {
    cell: { ...cell, text: description },
    quantity: flagCell({ ...createCell(quantity), source: cell.source }, "unclearDigit"),
  }
}
