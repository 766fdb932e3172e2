export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0)
}

/** Returns 0 for an empty list. */
export function getMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : getSum(values) / values.length
}

/** The element at `fraction` (0 to 1) of the sorted values. Returns 0 for an empty list. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  if (values.length === 0) return 0
  const sorted = Float64Array.from(values).sort()
  return sorted[Math.min(sorted.length - 1, Math.floor(fraction * sorted.length))]
}

export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5)
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value))
}
