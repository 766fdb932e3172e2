import { partition } from "es-toolkit"
import { getUnionBox } from "../../geometry.ts"
import { getMedian } from "../../statistics.ts"
import { containsPosition, mergeIntervals } from "../intervals.ts"
import type { Fragment, Layout, Separator } from "../types.ts"
import { getRowWords } from "./fragments.ts"
import { getRowCenter } from "./textRows.ts"

// Lengths are in text heights.
const RULING_TOLERANCE = 0.3
const END_TOLERANCE = 0.5

const MIN_RULED_ROW_SHARE = 0.5
const MAX_CROSSED_ROW_SHARE = 0.5

export function isRuledAt({ rulings }: Separator, y: number): boolean {
  return rulings.some((ruling) => ruling.top <= y && y <= ruling.bottom)
}

function groupRulings({ rulings: { vertical }, textHeight }: Layout): Separator[] {
  return mergeIntervals(vertical, RULING_TOLERANCE * textHeight)
    .map(({ left, right }) =>
      vertical.filter((ruling) => ruling.left >= left && ruling.left <= right),
    )
    .map((pieces) => ({ x: getMedian(pieces.map((piece) => piece.left)), rulings: pieces }))
}

function haveSameEnds(first: Separator, second: Separator, textHeight: number): boolean {
  const [firstBox, secondBox] = [first, second].map(({ rulings }) => getUnionBox(rulings))
  const offsets = [firstBox.top - secondBox.top, firstBox.bottom - secondBox.bottom]
  return offsets.every((offset) => Math.abs(offset) < END_TOLERANCE * textHeight)
}

/** The vertical rulings that run between the texts of most rows. */
export function findRuledSeparators(rows: Fragment[][], layout: Layout): Separator[] {
  const profiles = rows.map((row) => ({ y: getRowCenter(row), words: getRowWords(row) }))
  const minRowCount = Math.max(2, MIN_RULED_ROW_SHARE * rows.filter((row) => row.length > 1).length)
  const getRuledRows = (separator: Separator) =>
    profiles.filter(({ y }) => isRuledAt(separator, y)).map(({ words }) => words)
  const dividesText = (separator: Separator) => {
    const ruledRows = getRuledRows(separator)
    const { x } = separator
    return (
      ruledRows.length >= minRowCount &&
      ruledRows.some((words) => words[0].left < x && x < words[words.length - 1].left)
    )
  }
  const crossesWords = (separator: Separator) => {
    const ruledRows = getRuledRows(separator)
    const crossedWords = ruledRows.flat().filter((word) => containsPosition(word, separator.x))
    return crossedWords.length > MAX_CROSSED_ROW_SHARE * ruledRows.length
  }
  // A line through words is a margin or a crease, unless it starts and ends with the other rulings.
  const [crossing, clear] = partition(groupRulings(layout).filter(dividesText), crossesWords)
  return [
    ...clear,
    ...crossing.filter((separator) =>
      clear.some((other) => haveSameEnds(separator, other, layout.textHeight)),
    ),
  ]
}
