import { foldText, getEditDistance } from "../../../domain/text.ts"
import { createCell, flagCell } from "../../cell.ts"
import type { ExtractedCell, SourceBox } from "../../types.ts"

const MAX_ALTERNATIVE_COUNT = 3
/** Two readings of the same text differ by at most one character in this many. */
const CHARACTERS_PER_MISREADING = 10
const MAX_FUZZY_LENGTH = 100

function getUnionSource(cells: readonly ExtractedCell[]): SourceBox | undefined {
  const sources = cells.flatMap(({ source }) => source ?? [])
  if (sources.length === 0) return undefined
  return sources.reduce((union, source) => {
    if (source.imageIndex !== union.imageIndex) return union
    const [x, y] = [Math.min(union.x, source.x), Math.min(union.y, source.y)]
    const width = Math.max(union.x + union.width, source.x + source.width) - x
    const height = Math.max(union.y + union.height, source.y + source.height) - y
    return { ...union, x, y, width, height }
  })
}

/** One cell whose text is `format` of the parts' texts. It is flagged when any part is. */
export function combineCells(
  cells: readonly ExtractedCell[],
  format: (texts: string[]) => string,
): ExtractedCell {
  if (cells.length === 0) return createCell()
  const texts = cells.map(({ text }) => text)
  const source = getUnionSource(cells)
  const combined = {
    ...createCell(format(texts)),
    confidence: cells.reduce((product, { confidence }) => product * confidence, 1),
    alternatives: cells
      .flatMap(({ alternatives, confidence }, index) =>
        alternatives.map((text) => ({ text, confidence, index })),
      )
      .sort((first, second) => first.confidence - second.confidence)
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .map(({ text, index }) => format(texts.with(index, text))),
    ...(source && { source }),
  }
  const reason = cells.find(({ isFlagged }) => isFlagged)?.flagReason
  return reason ? flagCell(combined, reason) : combined
}

export function joinCells(cells: readonly ExtractedCell[], separator: string): ExtractedCell {
  return combineCells(cells, (texts) => texts.join(separator))
}

/** Ignores case, accents, spacing and punctuation. */
export function getValueKey({ text }: ExtractedCell): string {
  return foldText(text).replace(/[^\p{L}\d]/gu, "")
}

/** True when the cells differ at most by a misread letter. Digits must agree. */
export function isSameValue(first: ExtractedCell, second: ExtractedCell): boolean {
  const [firstKey, secondKey] = [first, second].map(getValueKey)
  if (firstKey.length > MAX_FUZZY_LENGTH) return firstKey === secondKey
  return (
    firstKey.replace(/\D/g, "") === secondKey.replace(/\D/g, "") &&
    getEditDistance(firstKey, secondKey) <= firstKey.length / CHARACTERS_PER_MISREADING
  )
}
