import { useState } from "react"
import { findCell, getAdjacentAddress, isSameAddress } from "@/lib/cellNavigation"
import { listFlaggedCells } from "@/lib/flags"
import type { CellAddress, TableContent } from "@/lib/tableContent"

/** Returns every flagged cell, starting at `address` and wrapping around; none if it is not flagged. */
function createReviewQueue(content: TableContent, address: CellAddress): CellAddress[] {
  const flaggedCells = listFlaggedCells(content)
  const index = flaggedCells.findIndex((other) => isSameAddress(other, address))
  return index < 0 ? [] : [...flaggedCells.slice(index), ...flaggedCells.slice(0, index)]
}

/** Opened on a flagged cell, the cursor steps through the flagged cells; otherwise through all. */
export function useCellCursor(content: TableContent, initialAddress: CellAddress) {
  const [address, setAddress] = useState(initialAddress)
  const [reviewQueue] = useState(() => createReviewQueue(content, initialAddress))
  const cell = findCell(content, address)
  const reviewIndex = reviewQueue.findIndex((other) => isSameAddress(other, address))

  function getNeighbor(offset: number): CellAddress | undefined {
    if (reviewIndex >= 0) return reviewQueue[reviewIndex + offset]
    return cell && getAdjacentAddress(content, cell, offset)
  }

  return {
    cell,
    setAddress,
    previousAddress: getNeighbor(-1),
    nextAddress: getNeighbor(1),
    reviewPosition:
      reviewIndex < 0 ? undefined : { number: reviewIndex + 1, total: reviewQueue.length },
  }
}
