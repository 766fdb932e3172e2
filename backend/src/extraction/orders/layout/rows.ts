import { minBy } from "es-toolkit"
import {
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  getUnionBox,
  getVerticalOverlap,
  getTextHeight,
} from "../../geometry.ts"
import { getQuantile } from "../../statistics.ts"
import type { Box, TextLine } from "../../types.ts"
import type { Boundary, TextRun } from "../types.ts"

/** The lines on one baseline, left to right. */
export interface TextRow {
  lines: TextLine[]
  box: Box
}

/** A share of the smaller line's height. */
const MIN_ROW_OVERLAP = 0.5
// In text heights.
const MAX_NEIGHBOUR_OVERLAP = 1
const MIN_FIELD_GAP = 1.3
const MAX_ROW_PITCH = 3.5
/** A row pitch this many times the usual one is a blank line. */
const MIN_BLOCK_PITCH_RATIO = 1.45
/** Below the median, because up to half of the pitches can be blank lines. */
const USUAL_PITCH_QUANTILE = 0.4

export function createRow(lines: readonly TextLine[]): TextRow {
  return {
    lines: lines.toSorted((first, second) => first.box.left - second.box.left),
    box: getUnionBox(lines.map(({ box }) => box)),
  }
}

export function getRowText({ lines }: TextRow): string {
  return lines.map(({ text }) => text).join(" ")
}

/** Compares with the nearest member only, so that a row may slope or curl. */
function isOnRow({ box }: TextLine, row: readonly TextLine[]): boolean {
  const nearest =
    minBy(row, (member) => Math.abs(getCenterX(member.box) - getCenterX(box))) ?? row[0]
  const height = Math.min(getHeight(box), getHeight(nearest.box))
  return (
    getVerticalOverlap(box, nearest.box) > MIN_ROW_OVERLAP * height &&
    row.every((member) => getHorizontalOverlap(box, member.box) < MAX_NEIGHBOUR_OVERLAP * height)
  )
}

/** Groups `lines`, which are sorted by vertical centre, into rows. */
export function groupRows(lines: readonly TextLine[]): TextRow[] {
  const rows: TextLine[][] = []
  for (const line of lines) {
    const row = rows.slice(-2).findLast((members) => isOnRow(line, members))
    if (row) row.push(line)
    else rows.push([line])
  }
  return rows.map(createRow)
}

function getPitch(previous: TextRow, row: TextRow): number {
  return getCenterY(row.lines[0].box) - getCenterY(previous.lines[0].box)
}

/** The row pitch above which a page has a blank line. */
function getBlockPitch(rows: readonly TextRow[]): number {
  const pitches = rows.slice(1).map((row, index) => getPitch(rows[index], row))
  const usualPitch = Math.min(
    getQuantile(pitches, USUAL_PITCH_QUANTILE),
    MAX_ROW_PITCH * getTextHeight(rows),
  )
  return MIN_BLOCK_PITCH_RATIO * usualPitch
}

function couldHaveWrapped(
  previous: TextRow,
  { lines: [line] }: TextRow,
  rightLimit: number,
): boolean {
  const characterWidth = (line.box.right - line.box.left) / line.text.length
  const firstWordLength = line.text.split(" ", 1)[0].length
  return previous.box.right + (firstWordLength + 2) * characterWidth > rightLimit
}

interface FlowLimits {
  /** A larger distance between two rows starts a block. */
  blockPitch?: number
  /** The x at which text wraps. */
  rightLimit?: number
}

/** Lists the lines of `rows` in reading order, each with the boundary before it. */
export function getRuns(rows: readonly TextRow[], limits: FlowLimits = {}): TextRun[] {
  const {
    blockPitch = getBlockPitch(rows),
    rightLimit = getQuantile(
      rows.map(({ box }) => box.right),
      1,
    ),
  } = limits
  const minGap = MIN_FIELD_GAP * getTextHeight(rows)

  function getRowBoundary(previous: TextRow | undefined, row: TextRow): Boundary {
    if (!previous || getPitch(previous, row) > blockPitch) return "block"
    return couldHaveWrapped(previous, row, rightLimit) ? "wrap" : "line"
  }

  return rows.flatMap((row, rowIndex) =>
    row.lines.map((line, index): TextRun => {
      if (index === 0) return { line, boundary: getRowBoundary(rows[rowIndex - 1], row) }
      return {
        line,
        boundary: line.box.left - row.lines[index - 1].box.right > minGap ? "gap" : "space",
      }
    }),
  )
}
