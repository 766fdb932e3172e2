import { getCenterX, getUnionBox } from "../../geometry.ts"
import { sliceLineByX } from "../../textLine.ts"
import type { Box, LineCharacter } from "../../types.ts"
import { containsPosition, getLength, mergeIntervals } from "../intervals.ts"
import type { Fragment, FragmentRow, Interval } from "../types.ts"

const MIN_CLEAR_PROBABILITY = 0.9

const MIN_WORD_PROBABILITY = 0.7
const MIN_WORD_LENGTH = 3

export function getFragmentText(fragments: Fragment[]): string {
  return fragments
    .map(({ line }) => line.text)
    .join(" ")
    .trim()
}

/** Whether a text row holds only unread ink and doubtful lone characters, as specks of dirt do. */
export function isNoiseRow(row: Fragment[]): boolean {
  const characters = row
    .flatMap(({ line }) => line.characters)
    .filter(({ text }) => /[\p{L}\d]/u.test(text))
  return (
    characters.length <= 1 &&
    characters.every(({ probability }) => probability < MIN_CLEAR_PROBABILITY)
  )
}

/** Whether `fragment` is more than a mark that happens to read as a character or two. */
export function isWord({ line }: Fragment): boolean {
  return (
    line.characters.filter(({ probability }) => probability >= MIN_WORD_PROBABILITY).length >=
    MIN_WORD_LENGTH
  )
}

export function countFilledCells(row: FragmentRow): number {
  return row.filter((cell) => cell.length > 0).length
}

export function hasSpanningText(row: FragmentRow): boolean {
  return row.flat().some((fragment) => fragment.isSpanning)
}

/** Appends each cell of `lower` to the cell above it. */
export function joinRows(upper: FragmentRow, lower: FragmentRow): FragmentRow {
  return upper.map((cell, index) => [...cell, ...lower[index]])
}

export function getFragmentBox(fragments: Fragment[]): Box {
  return getUnionBox(fragments.map(({ box }) => box))
}

/** The part of `fragment` between the flattened x positions `start` and `end`, if it has ink. */
export function sliceFragment(fragment: Fragment, start: number, end: number): Fragment[] {
  const words = fragment.words
    .map(({ left, right }) => ({ left: Math.max(left, start), right: Math.min(right, end) }))
    .filter((word) => getLength(word) > 0)
  if (words.length === 0) return []
  const { line, xShift } = fragment
  const box = { ...fragment.box, left: words[0].left, right: words[words.length - 1].right }
  const drop = (line.slope ?? 0) * (getCenterX(box) - getCenterX(fragment.box))
  const pageBox = {
    left: box.left - xShift,
    top: line.box.top + drop,
    right: box.right - xShift,
    bottom: line.box.bottom + drop,
  }
  const slice = sliceLineByX(line, start - xShift, end - xShift)
  const isClearAndOnInk = (character: LineCharacter) =>
    character.probability >= MIN_CLEAR_PROBABILITY &&
    containsPosition(pageBox, getCenterX(character))
  const needsReading =
    fragment.needsReading ||
    slice.text === "" ||
    !slice.characters.every((character) => character.text === " " || isClearAndOnInk(character))
  return [{ ...fragment, line: { ...slice, box: pageBox }, words, box, needsReading }]
}

export function getRowWords(row: Fragment[]): Interval[] {
  return mergeIntervals(
    row.flatMap((fragment) => fragment.words),
    0,
  )
}
