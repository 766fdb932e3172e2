import type { Row } from "@domain/tables"
import { useEffect, useMemo } from "react"
import { indexRows, searchRows } from "@/lib/search"
import { useDebouncedValue } from "./useDebouncedValue"

const DEBOUNCE_DELAY_MS = 80

/** Filters `allRows` after each keystroke has rendered. `query` is undefined while search is closed. */
export function useRowSearch(allRows: Row[], query: string | undefined) {
  // Not `useDeferredValue`: FlashList mutates its layouts during a render, even a discarded one.
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS)
  const isOpen = debouncedQuery !== undefined
  // Runs while the keyboard opens.
  useEffect(() => {
    if (isOpen) indexRows(allRows)
  }, [isOpen, allRows])
  // Clearing applies at once, so that a row added during a search can be scrolled to.
  const appliedQuery = (query && debouncedQuery) ?? ""
  const rows = useMemo(() => searchRows(allRows, appliedQuery), [allRows, appliedQuery])
  return { rows, appliedQuery }
}
