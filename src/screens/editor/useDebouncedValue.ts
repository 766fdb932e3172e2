import { useEffect, useState } from "react"

/** Returns `value` once it has been unchanged, and not paused, for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number, isPaused = false): Value {
  const [debouncedValue, setDebouncedValue] = useState(value)
  useEffect(() => {
    if (isPaused) return
    const timer = setTimeout(() => setDebouncedValue(value), delayMs)
    return () => clearTimeout(timer)
  }, [value, delayMs, isPaused])
  return debouncedValue
}
