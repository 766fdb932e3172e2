import { partition } from "es-toolkit"
import { getTextHeight } from "../../geometry.ts"
import { foldText } from "../../../domain/text.ts"
import { getMedian } from "../../statistics.ts"
import type { Page, TextLine } from "../../types.ts"
import { getRowText, getRuns, groupRows, type TextRow } from "../layout/rows.ts"
import type { TextRun } from "../types.ts"
import { removeBankDetails } from "./bankDetails.ts"
import { getBackgroundColor, getColorDistance, hasColoredBackground } from "./colors.ts"
import { hasTimestamp, removeTimestamps } from "./timestamps.ts"
import { splitTitleBar } from "./titleBar.ts"

export interface ChatLayout {
  /** The contact's name or phone in the title bar. */
  title?: TextLine
  incoming: TextRun[]
  outgoing: TextRun[]
}

const COMPOSER_TEXT =
  /^\W{0,3}(?:(?:escribe|escribir|envia|enviar|type)(?: un| a)? )?(?:mensaje|message)\W{0,6}$|^q ?w ?e ?r ?t ?y/
const QUOTE_AUTHOR_TEXT = /^(?:tu|you)$/

const MIN_SIGNAL_COUNT = 2
const MAX_FLAT_COLOR_DISTANCE = 4
// In screen widths.
const MIN_INDENT = 0.12
const MAX_INCOMING_LEFT = 0.22
const MIN_WRAP_LIMIT = 0.68
const MARGIN_WIDTH = 0.015
// In text heights.
const MAX_INCOMING_INDENT = 2.2
const MAX_QUOTE_MISALIGNMENT = 0.3
const MIN_BUBBLE_PITCH = 1.8

function isOutgoingBubble(row: TextRow, page: Page): boolean {
  return row.box.left > MIN_INDENT * page.width && hasColoredBackground(page.raster, row.box)
}

/** True when `rows` share one flat background that differs from the screen's right margin. */
function areInBubbles(rows: readonly TextRow[], { raster, width }: Page): boolean {
  const colors = rows.map(({ box }) => getBackgroundColor(raster, box))
  return (
    rows.length > 1 &&
    rows.every(({ box }, index) => {
      const margin = getBackgroundColor(raster, {
        ...box,
        left: (1 - MARGIN_WIDTH) * width,
        right: width,
      })
      return (
        getColorDistance(colors[index], colors[0]) <= MAX_FLAT_COLOR_DISTANCE &&
        getColorDistance(colors[index], margin) > MAX_FLAT_COLOR_DISTANCE
      )
    })
  )
}

function getLeftMargin(rows: readonly TextRow[]): number {
  return getMedian(rows.map(({ box }) => box.left))
}

/** Incoming messages are aligned at the left margin. */
function splitSides(rows: readonly TextRow[], page: Page): TextRow[][] {
  const candidates = rows.filter(
    (row) => row.box.left < MAX_INCOMING_LEFT * page.width && !isOutgoingBubble(row, page),
  )
  const maxLeft = getLeftMargin(candidates) + MAX_INCOMING_INDENT * getTextHeight(rows)
  return partition(rows, (row) => row.box.left < maxLeft && !isOutgoingBubble(row, page))
}

/** A reply repeats the seller's message under "Tú", indented from the bubble's own text. */
function removeQuotes(rows: readonly TextRow[]): TextRow[] {
  const tolerance = MAX_QUOTE_MISALIGNMENT * getTextHeight(rows)
  const margin = getLeftMargin(rows)
  let quoteLeft = Infinity
  return rows.filter((row) => {
    const isAuthor = QUOTE_AUTHOR_TEXT.test(foldText(getRowText(row)))
    if (isAuthor && row.box.left > margin + tolerance) quoteLeft = row.box.left
    else if (row.box.left < quoteLeft - tolerance) quoteLeft = Infinity
    return quoteLeft === Infinity
  })
}

function getMessageRuns(rows: readonly TextRow[], page: Page): TextRun[] {
  const rightLimit = Math.max(MIN_WRAP_LIMIT * page.width, ...rows.map(({ box }) => box.right))
  return removeBankDetails(
    getRuns(rows, { rightLimit, blockPitch: MIN_BUBBLE_PITCH * getTextHeight(rows) }),
  )
}

/** Returns the two sides of a WhatsApp or Instagram screenshot, or undefined for any other page. */
export function detectChat(page: Page): ChatLayout | undefined {
  const { title, hasPresence, body } = splitTitleBar(page)
  const composer = groupRows(body).find((row) => COMPOSER_TEXT.test(foldText(getRowText(row))))
  const lines = body.filter(({ box }) => box.bottom < (composer?.box.top ?? Infinity))
  const hasTimestamps = lines.filter(hasTimestamp).length > (hasPresence || composer ? 0 : 1)
  const messageLines = hasTimestamps ? removeTimestamps(lines, page.raster) : lines
  const [incomingRows, otherRows] = splitSides(groupRows(messageLines), page)
  const outgoingRows = otherRows.filter((row) => isOutgoingBubble(row, page))
  const hasOutgoingBubbles =
    outgoingRows.length > 0 &&
    incomingRows.length > 0 &&
    !incomingRows.some((row) => hasColoredBackground(page.raster, row.box))
  const signals = [
    hasPresence,
    composer,
    hasTimestamps,
    hasOutgoingBubbles,
    areInBubbles(incomingRows, page),
  ]
  if (signals.filter(Boolean).length < MIN_SIGNAL_COUNT) return undefined
  return {
    title,
    incoming: getMessageRuns(removeQuotes(incomingRows), page),
    outgoing: getMessageRuns(outgoingRows, page),
  }
}
