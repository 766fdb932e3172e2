import { sliceLine } from "../../textLine.ts"
import type { TextLine } from "../../types.ts"

/** A time at the end of a line, with what the delivery ticks after it are misread as. */
const TRAILING_TIME =
  /(?:(?:editado|edited) )?(?:[01]?\d|2[0-3]) ?: ?[0-5]\d(?: ?[ap]\.? ?m\.?)?[ /\\vV✓]{0,4}$/i
const TIME_LINE = /^(?:[01]?\d|2[0-3])[.;][0-5]\d(?: ?[ap]\.? ?m\.?)?$/
/** A time after one of these words is part of the message. */
const TIME_PREPOSITION = /\b(?:las?|de|desde|hasta|entre|tipo|y|a|at|after|before) ?$/i

export function removeTimestamp(line: TextLine): TextLine {
  const match = TIME_LINE.exec(line.text) ?? TRAILING_TIME.exec(line.text)
  if (!match || TIME_PREPOSITION.test(line.text.slice(0, match.index))) return line
  return sliceLine(line, 0, match.index)
}

export function hasTimestamp(line: TextLine): boolean {
  return removeTimestamp(line) !== line
}
