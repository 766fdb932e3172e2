import type { Row } from "@domain/tables"
import { useDeferredValue, useEffect, useMemo } from "react"
import { indexRows, searchRows } from "@/lib/search"

/** Filters `allRows` at a lower priority than typing. `query` is undefined while search is closed. */
export function useRowSearch(allRows: Row[], query: string | undefined) {
  const deferredQuery = useDeferredValue(query)
  const isOpen = deferredQuery !== undefined
  // Runs while the keyboard opens.
  useEffect(() => {
    if (isOpen) indexRows(allRows)
  }, [isOpen, allRows])
  const appliedQuery = deferredQuery ?? ""
  const rows = useMemo(() => searchRows(allRows, appliedQuery), [allRows, appliedQuery])
  return { rows, appliedQuery }
}
