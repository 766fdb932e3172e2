import { getUnionBox } from "../../geometry.ts"
import type { Fragment, PendingRegion } from "../types.ts"
import { groupTextRows } from "./textRows.ts"

/** Closer fragments, in text heights, may be parts of one word or number. */
const MAX_GAP = 0.7

/** The parts of one cell to read again: each run of close fragments, and each unread fragment. */
export function findPendingRegions(cell: Fragment[], textHeight: number): PendingRegion[] {
  const runs: Fragment[][] = []
  for (const row of groupTextRows(cell, textHeight)) {
    row.forEach((fragment, index) => {
      const isClose =
        index > 0 && fragment.box.left - row[index - 1].box.right < MAX_GAP * textHeight
      if (isClose) runs[runs.length - 1].push(fragment)
      else runs.push([fragment])
    })
  }
  return runs
    .filter((run) => run.length > 1 || run[0].needsReading)
    .map((run) => run.map(({ line }) => line))
    .map((spans) => ({ spans, box: getUnionBox(spans.map(({ box }) => box)) }))
}
