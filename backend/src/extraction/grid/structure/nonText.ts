import { difference } from "es-toolkit"
import { getCenterX, getCenterY, getHeight, getVerticalOverlap, getWidth } from "../../geometry.ts"
import { getMedian, getQuantile } from "../../statistics.ts"
import type { Box } from "../../types.ts"
import { containsPosition } from "../intervals.ts"
import type { Fragment, Layout } from "../types.ts"
import { isWord } from "./fragments.ts"

// Lengths are in text heights.
const MAX_HOLE_WIDTH = 2.2
const MAX_RULE_HEIGHT = 0.9
const MAX_RULE_OFFSET = 0.3
const MAX_CORNER_WIDTH = 0.7
const MAX_CORNER_OFFSET = 0.12

const MIN_RULE_ASPECT_RATIO = 5

const MIN_FRAME_RULING_COUNT = 3
/** A few lines reach into the margin, because the detector joins them to a hole. */
const MAX_STRAY_WORD_SHARE = 0.1
const MIN_HOLE_COUNT = 6
const MIN_HOLE_SHARE = 0.7
/** Unlike a column of lone characters, a binding goes on where there is no row of text. */
const MIN_LONE_HOLE_COUNT = 3
const MAX_UNCLEAR_PROBABILITY = 0.7

function isUnclear({ line }: Fragment): boolean {
  return line.characters.some(({ probability }) => probability < MAX_UNCLEAR_PROBABILITY)
}

function isBinding(marks: Fragment[], words: Fragment[], rowRulings: Box[]): boolean {
  if (marks.length < MIN_HOLE_COUNT) return false
  const readMarks = marks.filter(({ line }) => line.text !== "")
  const holes = readMarks.filter((mark) => isUnclear(mark) || /^[0oOD°]+$/.test(mark.line.text))
  const isBesideWord = (y: number) => words.some(({ box }) => box.top < y && y < box.bottom)
  const loneMarks = marks.filter(({ box }) => !isBesideWord(getCenterY(box)))
  const x = getMedian(marks.map(({ box }) => getCenterX(box)))
  const isOutsideRulings =
    rowRulings.length >= MIN_FRAME_RULING_COUNT &&
    !rowRulings.some((ruling) => containsPosition(ruling, x))
  return (
    holes.length > MIN_HOLE_SHARE * readMarks.length &&
    (isOutsideRulings || loneMarks.length >= MIN_LONE_HOLE_COUNT)
  )
}

/** The holes of a spiral binding: round or unclear marks to one side of the words. */
function findBinding({ fragments, rulings, textHeight }: Layout): Fragment[] {
  const words = fragments.filter(isWord)
  if (words.length === 0) return []
  const left = getQuantile(
    words.map(({ box }) => box.left),
    MAX_STRAY_WORD_SHARE,
  )
  const right = getQuantile(
    words.map(({ box }) => box.right),
    1 - MAX_STRAY_WORD_SHARE,
  )
  const narrow = fragments.filter(({ box }) => getWidth(box) < MAX_HOLE_WIDTH * textHeight)
  const margins = [
    narrow.filter(({ box }) => box.right < left),
    narrow.filter(({ box }) => box.left > right),
  ]
  return margins.filter((marks) => isBinding(marks, words, rulings.horizontal)).flat()
}

/** Whether the detector took a printed rule, such as a row of "=", for text. */
function isPrintedRule({ box, line }: Fragment, { rulings, textHeight }: Layout): boolean {
  return (
    getHeight(box) <
      Math.min(MAX_RULE_HEIGHT * textHeight, getWidth(box) / MIN_RULE_ASPECT_RATIO) &&
    getMedian(line.characters.map(({ probability }) => probability)) < MAX_UNCLEAR_PROBABILITY &&
    rulings.horizontal.some(
      ({ top }) => Math.abs(top - getCenterY(box)) < MAX_RULE_OFFSET * textHeight,
    )
  )
}

/** Whether a mark is only a piece or a corner of a vertical ruling. */
function isPartOfRuling({ box }: Fragment, { rulings, textHeight }: Layout): boolean {
  const runsThrough = (ruling: Box) =>
    getVerticalOverlap(ruling, box) > 0 &&
    Math.abs(ruling.left - getCenterX(box)) < MAX_CORNER_OFFSET * textHeight
  return getWidth(box) < MAX_CORNER_WIDTH * textHeight && rulings.vertical.some(runsThrough)
}

/** The fragments of `layout` without those that only resemble text. */
export function removeNonText(layout: Layout): Fragment[] {
  return difference(layout.fragments, findBinding(layout)).filter(
    (fragment) => !isPrintedRule(fragment, layout) && !isPartOfRuling(fragment, layout),
  )
}
