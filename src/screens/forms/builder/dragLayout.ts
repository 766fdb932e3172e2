export interface Drag {
  fromIndex: number
  toIndex: number
  /** How far the dragged item is from its resting position. */
  offset: number
  itemHeight: number
}

/** Keeps the item inside the list, and targets each neighbour whose midpoint it has passed. */
export function resolveDrag(heights: number[], fromIndex: number, translation: number): Drag {
  "worklet"
  const direction = translation < 0 ? -1 : 1
  const distance = Math.abs(translation)
  let toIndex = fromIndex
  let maxDistance = 0
  for (
    let index = fromIndex + direction;
    index >= 0 && index < heights.length;
    index += direction
  ) {
    if (distance > maxDistance + heights[index] / 2) toIndex = index
    maxDistance += heights[index]
  }
  const offset = direction * Math.min(distance, maxDistance)
  return { fromIndex, toIndex, offset, itemHeight: heights[fromIndex] }
}

/** Returns how far the item at `index` moves to make room for the dragged one. */
export function getDisplacement({ fromIndex, toIndex, itemHeight }: Drag, index: number): number {
  "worklet"
  if (fromIndex < index && index <= toIndex) return -itemHeight
  return toIndex <= index && index < fromIndex ? itemHeight : 0
}
