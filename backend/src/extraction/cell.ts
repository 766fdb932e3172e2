import type { ExtractedCell, FlagReason } from "./types.ts"

const MAX_FLAGGED_CONFIDENCE = 0.5

/** A certain cell without a source box: an empty cell, a column name or a derived value. */
export function createCell(text = ""): ExtractedCell {
  return { text, confidence: 1, isFlagged: false, alternatives: [] }
}

/** Marks `cell` for review. A cell that is already flagged keeps its first reason. */
export function flagCell(cell: ExtractedCell, reason: FlagReason): ExtractedCell {
  return {
    ...cell,
    confidence: Math.min(cell.confidence, MAX_FLAGGED_CONFIDENCE),
    isFlagged: true,
    flagReason: cell.flagReason ?? reason,
  }
}
