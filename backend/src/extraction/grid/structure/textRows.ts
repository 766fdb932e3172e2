import { meanBy } from "es-toolkit"
import { getCenterY, getHorizontalOverlap, getWidth } from "../../geometry.ts"
import type { Box } from "../../types.ts"

/** Distances between centres, in text heights. The closest rows are joined first. */
const JOIN_DISTANCES = [0.15, 0.3, 0.45, 0.6]

export function getRowCenter(row: readonly { box: Box }[]): number {
  return meanBy(row, ({ box }) => getCenterY(box))
}

/** Whether `lower` is another line below `upper`, and not a second box around the same ink. */
function areStacked(upper: Box, lower: Box): boolean {
  return (
    getCenterY(lower) > upper.bottom &&
    2 * getHorizontalOverlap(upper, lower) > Math.min(getWidth(upper), getWidth(lower))
  )
}

/** Groups items that share a baseline, from top to bottom and from left to right. */
export function groupTextRows<Item extends { box: Box }>(
  items: readonly Item[],
  textHeight: number,
): Item[][] {
  let rows = items
    .toSorted((first, second) => getCenterY(first.box) - getCenterY(second.box))
    .map((item) => [item])
  for (const distance of JOIN_DISTANCES) {
    const joinedRows: Item[][] = []
    for (const row of rows) {
      const previous = joinedRows.at(-1)
      const isSameRow =
        previous &&
        getRowCenter(row) - getRowCenter(previous) < distance * textHeight &&
        !row.some((lower) => previous.some((upper) => areStacked(upper.box, lower.box)))
      if (isSameRow) previous.push(...row)
      else joinedRows.push(row)
    }
    rows = joinedRows
  }
  return rows.map((row) => row.sort((first, second) => first.box.left - second.box.left))
}
