import { getCenterX } from "./geometry.ts"
import type { Box, LineCharacter, TextLine } from "./types.ts"

const PLAIN_CHARACTER_WIDTH = 10
const PLAIN_LINE_HEIGHT = 20

/** A copy of `line` with other characters, trimmed of spaces, and a box that fits them. */
function replaceCharacters(line: TextLine, characters: readonly LineCharacter[]): TextLine {
  const isVisible = (character: LineCharacter) => character.text.trim() !== ""
  const firstIndex = characters.findIndex(isVisible)
  if (firstIndex === -1) return { ...line, text: "", characters: [] }
  const lastIndex = characters.findLastIndex(isVisible)
  const trimmed = characters.slice(firstIndex, lastIndex + 1)
  const extent = { left: characters[firstIndex].left, right: characters[lastIndex].right }
  const offsetY = (line.slope ?? 0) * (getCenterX(extent) - getCenterX(line.box))
  return {
    ...line,
    box: { ...extent, top: line.box.top + offsetY, bottom: line.box.bottom + offsetY },
    text: trimmed.map((character) => character.text).join(""),
    characters: trimmed,
  }
}

/** The part of `line` that holds `line.text.slice(start, end).trim()`. */
export function sliceLine(line: TextLine, start: number, end?: number): TextLine {
  return replaceCharacters(line, line.characters.slice(start, end))
}

/** The part of `line` whose character centres lie in [left, right). */
export function sliceLineByX(line: TextLine, left: number, right: number): TextLine {
  const isInside = (character: LineCharacter) =>
    getCenterX(character) >= left && getCenterX(character) < right
  return replaceCharacters(line, line.characters.filter(isInside))
}

/** A line of certain text, spread evenly over `box`. Omitted edges give 10 by 20 characters. */
export function createLineFromText(text: string, box: Partial<Box> = {}): TextLine {
  const { left = 0, top = 0 } = box
  const { right = left + text.length * PLAIN_CHARACTER_WIDTH, bottom = top + PLAIN_LINE_HEIGHT } =
    box
  const characterWidth = (right - left) / text.length
  const characters = text.split("").map((character, index) => ({
    text: character,
    left: left + index * characterWidth,
    right: left + (index + 1) * characterWidth,
    frameStart: index,
    frameEnd: index + 1,
    probability: 1,
  }))
  const line = { box: { left, top, right, bottom }, text, characters, frames: null }
  return replaceCharacters(line, characters)
}
