import { useIsFocused } from "@react-navigation/native"
import { useEffect } from "react"
import { refreshTableIndex, useTableIndexStore } from "@/store/tableIndexStore"
import { useTableSummaries } from "@/store/tableStore"

/** Keeps the index current only while its screen is in front, so it never slows the editor's saves. */
export function useTableIndex(isNeeded = true) {
  const summaries = useTableSummaries()
  const isFocused = useIsFocused()
  useEffect(() => {
    if (isNeeded && isFocused) void refreshTableIndex()
  }, [isNeeded, isFocused, summaries])
  return useTableIndexStore()
}
