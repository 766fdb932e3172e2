import { BOUNDARIES, type Boundary } from "./types.ts"

export function isAtLeast(boundary: Boundary, minimum: Boundary): boolean {
  return BOUNDARIES.indexOf(boundary) >= BOUNDARIES.indexOf(minimum)
}

export function getStrongerBoundary(first: Boundary, second: Boundary): Boundary {
  return isAtLeast(first, second) ? first : second
}

/** Splits `items` into consecutive groups, starting one at each item that satisfies `isStart`. */
export function splitBefore<Item>(
  items: readonly Item[],
  isStart: (item: Item, previous: Item) => boolean,
): Item[][] {
  const groups: Item[][] = []
  items.forEach((item, index) => {
    if (index === 0 || isStart(item, items[index - 1])) groups.push([item])
    else groups[groups.length - 1].push(item)
  })
  return groups
}

export function splitAtBoundary<Item extends { boundary: Boundary }>(
  items: readonly Item[],
  minimum: Boundary,
): Item[][] {
  return splitBefore(items, (item) => isAtLeast(item.boundary, minimum))
}
