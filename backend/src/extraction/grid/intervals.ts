import type { Interval } from "./types.ts"

export function getLength({ left, right }: Interval): number {
  return right - left
}

export function containsPosition({ left, right }: Interval, x: number): boolean {
  return left < x && x < right
}

/** Sorts `intervals` and joins those that are less than `minGap` apart. */
export function mergeIntervals(intervals: readonly Interval[], minGap: number): Interval[] {
  const merged: Interval[] = []
  for (const { left, right } of intervals.toSorted((first, second) => first.left - second.left)) {
    const last = merged.at(-1)
    if (last && left - last.right < minGap) last.right = Math.max(last.right, right)
    else merged.push({ left, right })
  }
  return merged
}

/** The gaps between sorted, disjoint `intervals`. */
export function getGaps(intervals: readonly Interval[]): Interval[] {
  return intervals
    .slice(1)
    .map(({ left }, index) => ({ left: intervals[index].right, right: left }))
}
