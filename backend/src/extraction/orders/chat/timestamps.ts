import { getQuantile } from "../../statistics.ts"
import { sliceLine } from "../../textLine.ts"
import type { PageRaster, TextLine } from "../../types.ts"
import { getChroma, measureInk } from "./colors.ts"

/** A time at the end of a line, with what the delivery ticks after it are misread as. */
const TRAILING_TIME =
  /(?:(?:editado|edited) )?(?:[01]?\d|2[0-3]) ?: ?[0-5]\d(?: ?[ap]\.? ?m\.?)?[ /\\vV✓]{0,4}$/i
const TIME_LINE = /^(?:[01]?\d|2[0-3])[.;][0-5]\d(?: ?[ap]\.? ?m\.?)?$/
/** A time after one of these words is part of the message. */
const TIME_PREPOSITION = /\b(?:las?|de|desde|hasta|entre|tipo|y|a|at|after|before) ?$/i
/** What may be left of a misread time. It counts as one only where its ink is faint and grey. */
const TIME_REMNANT = /(?<!\d)[\dOIl:.]{2,5}(?: ?[ap]\.? ?m\.?)?$/
const MAX_FAINT_CONTRAST_RATIO = 0.75
/** A linked phone number is faint too, but blue or green. */
const MAX_GREY_CHROMA = 50
const MESSAGE_CONTRAST_QUANTILE = 0.75

function findClearTimestamp({ text }: TextLine): number | undefined {
  const match = TIME_LINE.exec(text) ?? TRAILING_TIME.exec(text)
  return match && !TIME_PREPOSITION.test(text.slice(0, match.index)) ? match.index : undefined
}

function findFaintTimestamp(
  line: TextLine,
  raster: PageRaster,
  messageContrast: number,
): number | undefined {
  const match = TIME_REMNANT.exec(line.text)
  if (!match || !/\d/.test(match[0])) return undefined
  const { color, contrast } = measureInk(raster, sliceLine(line, match.index).box)
  return contrast < MAX_FAINT_CONTRAST_RATIO * messageContrast && getChroma(color) < MAX_GREY_CHROMA
    ? match.index
    : undefined
}

export function hasTimestamp(line: TextLine): boolean {
  return findClearTimestamp(line) !== undefined
}

/** Cuts the time of sending from the end of each line, and drops the lines that were only that. */
export function removeTimestamps(lines: readonly TextLine[], raster: PageRaster): TextLine[] {
  const messageContrast = getQuantile(
    lines.map(({ box }) => measureInk(raster, box).contrast),
    MESSAGE_CONTRAST_QUANTILE,
  )
  return lines
    .map((line) => {
      const index = findClearTimestamp(line) ?? findFaintTimestamp(line, raster, messageContrast)
      return index === undefined ? line : sliceLine(line, 0, index)
    })
    .filter(({ text }) => text !== "")
}
