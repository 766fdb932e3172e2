import { useMemo } from "react"
import { findDuplicateGroups } from "@/lib/duplicates"
import type { TableContent } from "@/lib/tableContent"
import { useDebouncedValue } from "./useDebouncedValue"

const DEBOUNCE_DELAY_MS = 250

/** Detection reads every row, so it runs after an edit has rendered, and not while `isPaused`. */
export function useDuplicateCount(content: TableContent, isPaused: boolean): number {
  const { columns, rows } = useDebouncedValue(content, DEBOUNCE_DELAY_MS, isPaused)
  return useMemo(() => findDuplicateGroups(columns, rows).length, [columns, rows])
}
