import { createCell, flagCell } from "../../cell.ts"
import { decodeCell } from "../../decoding/decodeCell.ts"
import { formatValue } from "../../decoding/formatValue.ts"
import type { DecodeOptions } from "../../decoding/readings.ts"
import { getUnionBox } from "../../geometry.ts"
import type { ExtractedCell, FieldKind, Page } from "../../types.ts"
import type { GridCell } from "../types.ts"
import { inferColumnKind } from "./columnKind.ts"
import { createColumnProfile } from "./columnProfile.ts"
import { restoreSymbols, suggestSymbols } from "./restoreSymbols.ts"

/** Only a cell whose characters are all this probable may suggest its text to other cells. */
const MIN_CLEAR_PROBABILITY = 0.8
/** Cells within this many rows suggest their text, which keeps the time linear in the row count. */
const SUGGESTION_RADIUS = 15

/** A phone or RUT that fails its check has a wrong digit, however clear the ink is. */
function flagInvalidNumber(cell: ExtractedCell, kind: FieldKind): ExtractedCell {
  if ((kind !== "phone" && kind !== "rut") || !/\d/.test(cell.text)) return cell
  const { flagReason } = formatValue(cell.text, kind)
  return flagReason ? flagCell(cell, flagReason) : cell
}

function decodeGridCell(
  { spans, isUncertain }: GridCell,
  kind: FieldKind,
  page: Page,
  options: DecodeOptions,
): ExtractedCell {
  const cell = decodeCell(spans, kind, page, { ...options, keepsWrittenForm: true })
  if (cell.text === "" && spans.length > 0) {
    const source = page.getSourceBox(getUnionBox(spans.map(({ box }) => box)))
    return flagCell({ ...createCell(), source }, "unclearText")
  }
  return isUncertain ? flagCell(cell, "uncertainLayout") : flagInvalidNumber(cell, kind)
}

function isClear({ spans }: GridCell): boolean {
  return spans.every((span) =>
    span.characters.every(({ probability }) => probability >= MIN_CLEAR_PROBABILITY),
  )
}

/** Decodes the cells below a header as one kind of value, each supported by the others. */
export function decodeColumn(cells: GridCell[], page: Page): ExtractedCell[] {
  const texts = restoreSymbols(cells)
  const clearTexts = cells.map((cell, index) => (isClear(cell) ? texts[index] : ""))
  const kind = inferColumnKind(texts)
  const suggestions = suggestSymbols(cells)
  const profile = createColumnProfile(texts)
  return cells.map((gridCell, index) => {
    const expectedTexts = [
      ...clearTexts.slice(Math.max(0, index - SUGGESTION_RADIUS), index),
      ...clearTexts.slice(index + 1, index + 1 + SUGGESTION_RADIUS),
    ].filter(Boolean)
    const getColumnScore = (text: string) => profile.getScore(text, texts[index])
    const cell = decodeGridCell(gridCell, kind, page, { expectedTexts, getColumnScore })
    const suggestion = suggestions[index]
    if (suggestion !== texts[index] && suggestion !== cell.text) {
      return flagCell({ ...cell, alternatives: [suggestion] }, "unclearDigit")
    }
    return profile.breaksFormat(cell.text) ? flagCell(cell, "unclearDigit") : cell
  })
}
