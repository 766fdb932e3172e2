import { useEffect, useMemo, useState } from "react"
import { findDuplicateGroups } from "@/lib/duplicates"
import type { TableContent } from "@/lib/tableContent"

const DEBOUNCE_DELAY_MS = 250

/** Detection reads every row, so it runs after an edit has rendered, and not while `isPaused`. */
export function useDuplicateCount(content: TableContent, isPaused: boolean): number {
  const [{ columns, rows }, setSettledContent] = useState(content)
  useEffect(() => {
    if (isPaused) return
    const timer = setTimeout(() => setSettledContent(content), DEBOUNCE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [content, isPaused])
  return useMemo(() => findDuplicateGroups(columns, rows).length, [columns, rows])
}
