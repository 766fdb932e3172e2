import { maxBy, range, uniq } from "es-toolkit"
import { matchLeadingQuantity, matchTrailingQuantity } from "../../../domain/products.ts"
import { foldText } from "../../../domain/text.ts"
import { createCell, flagCell } from "../../cell.ts"
import { getReadingScore } from "../../decoding/scoreLine.ts"
import type { ExtractedCell, TextLine } from "../../types.ts"
import type { Entry } from "../types.ts"

const COMMON_QUANTITIES = range(1, 13).map(String)
/** How much less likely, as a logarithm, a reading with a quantity may be than the one without. */
const MAX_QUANTITY_LOSS = 5
const LEADING_NUMBER = /^([1-9]\d?)[ .]+(\p{L}.*)/u
/** One or two letters before the description may be a misread number. */
const LEADING_LETTERS = /^\S{1,2} (?=\S{3})/

function parseQuantity(text: string): number | undefined {
  if (/^\d{1,6}$|^\d \d$/.test(text)) return Number(text.replace(" ", ""))
  const words = foldText(text).split(" ")
  return (matchLeadingQuantity(words) ?? matchTrailingQuantity(words))?.quantity
}

/** The common quantity for which `format` best matches the ink of `span`, with its score. */
function findLikeliestQuantity(span: TextLine, format: (quantity: string) => string) {
  const scores = COMMON_QUANTITIES.map((quantity) => getReadingScore(span, format(quantity)))
  const score = Math.max(...scores)
  return { quantity: COMMON_QUANTITIES[scores.indexOf(score)], score }
}

/** Rewrites "2x", "dos" or "media docena" in digits. Anything else is flagged. */
export function normalizeQuantity(cell: ExtractedCell, span: TextLine): ExtractedCell {
  const quantity = parseQuantity(cell.text)
  if (quantity) {
    const alternatives = uniq(cell.alternatives.map(parseQuantity)).filter(
      (other) => other && other !== quantity,
    )
    return { ...cell, text: String(quantity), alternatives: alternatives.map(String) }
  }
  const [prefix, suffix] = [/^x/i, /x$/i].map((pattern) => (pattern.test(cell.text) ? "x" : ""))
  const likeliest = findLikeliestQuantity(span, (digits) => prefix + digits + suffix)
  return flagCell(
    likeliest.score > -2 * MAX_QUANTITY_LOSS
      ? { ...cell, text: likeliest.quantity, alternatives: [] }
      : cell,
    "unclearDigit",
  )
}

/** Looks for a quantity that the recognizer saw before the description `text`, but did not emit. */
function findFaintQuantity(span: TextLine, text: string) {
  const candidates = uniq([text, text.replace(LEADING_LETTERS, "")]).map((description) => ({
    ...findLikeliestQuantity(span, (quantity) => `${quantity} ${description}`),
    description,
  }))
  const best = maxBy(candidates, ({ score }) => score)
  return best && getReadingScore(span, text) - best.score <= MAX_QUANTITY_LOSS ? best : undefined
}

/** Items nearly always have a quantity, so the ink of one without is read again for it, flagged. */
export function recoverQuantity(
  cell: ExtractedCell,
  firstSpan: TextLine,
): Pick<Entry, "cell" | "quantity"> {
  if (!firstSpan.frames || /^\d/.test(firstSpan.text)) return { cell }
  const decoded = LEADING_NUMBER.exec(cell.text)
  const item = decoded
    ? { quantity: decoded[1], description: decoded[2] }
    : findFaintQuantity(firstSpan, cell.text)
  if (!item) return { cell }
  const quantity = flagCell({ ...createCell(item.quantity), source: cell.source }, "unclearDigit")
  if (item.description === cell.text) return { cell, quantity }
  return {
    cell: flagCell({ ...cell, text: item.description, alternatives: [cell.text] }, "corrected"),
    quantity,
  }
}
