import { minBy, uniq } from "es-toolkit"
import { createCell, flagCell } from "../cell.ts"
import { assessReadings } from "../confidence/assessReadings.ts"
import { getUnionBox } from "../geometry.ts"
import type { ExtractedCell, FieldKind, Page, TextLine } from "../types.ts"
import { formatValue } from "./formatValue.ts"
import { createViewLattices, isRecognizedLine, type RecognizedLine } from "./lattice.ts"
import { poolReadings } from "./poolReadings.ts"
import { type DecodeOptions, findReadings } from "./readings.ts"

const MAX_ALTERNATIVE_COUNT = 3
/** Alignment takes quadratic time, so a cell with more lines than this is decoded line by line. */
const MAX_JOINT_SPAN_COUNT = 6

function joinTexts(parts: readonly { text: string }[]): string {
  return parts.map((part) => part.text).join(" ")
}

function readCell(spans: RecognizedLine[], kind: FieldKind, options: DecodeOptions): ExtractedCell {
  const readings = createViewLattices(spans).map((frames) => findReadings(frames, kind, options))
  const { best, alternatives, confidence, flagReason } = assessReadings(
    poolReadings(readings),
    kind,
  )
  return {
    text: best.getText() || joinTexts(spans),
    confidence,
    isFlagged: flagReason !== undefined,
    ...(flagReason && { flagReason }),
    alternatives: alternatives.slice(0, MAX_ALTERNATIVE_COUNT).map((reading) => reading.getText()),
  }
}

function readSpans(
  spans: RecognizedLine[],
  kind: FieldKind,
  options: DecodeOptions,
): ExtractedCell {
  if (spans.length <= MAX_JOINT_SPAN_COUNT) return readCell(spans, kind, options)
  const cells = spans.map((span) => readCell([span], kind, options))
  const weakest = minBy(cells, (cell) => cell.confidence - Number(cell.isFlagged)) ?? cells[0]
  return { ...weakest, text: joinTexts(cells), alternatives: [] }
}

function formatCell(cell: ExtractedCell, kind: FieldKind): ExtractedCell {
  const { text, flagReason } = formatValue(cell.text, kind)
  const alternatives = cell.alternatives
    .map((alternative) => formatValue(alternative, kind))
    .filter((value) => !value.flagReason && value.text !== "" && value.text !== text)
  const formatted = { ...cell, text, alternatives: uniq(alternatives.map((value) => value.text)) }
  return flagReason ? flagCell({ ...formatted, flagReason }, flagReason) : formatted
}

/**
 * Reads `spans`, joined by spaces, as one value of `kind`. A valid phone, RUT or district is given
 * in its canonical form; anything else as written. `page` is null for pasted text.
 */
export function decodeCell(
  spans: readonly TextLine[],
  kind: FieldKind,
  page: Pick<Page, "getSourceBox"> | null,
  options: DecodeOptions = {},
): ExtractedCell {
  const visibleSpans = spans.filter((span) => span.text !== "")
  if (visibleSpans.length === 0) return createCell()
  const source = page?.getSourceBox(getUnionBox(visibleSpans.map((span) => span.box)))
  const cell = visibleSpans.every(isRecognizedLine)
    ? readSpans(visibleSpans, kind, options)
    : createCell(joinTexts(visibleSpans))
  return {
    ...(options.keepsWrittenForm ? cell : formatCell(cell, kind)),
    ...(source && { source }),
  }
}
