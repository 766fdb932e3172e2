import type { Row } from "@domain/tables"
import type { FlashListRef } from "@shopify/flash-list"
import { useEffect, useEffectEvent, useRef, useState } from "react"

/** Each new object scrolls once, even when it names the same row as the previous one. */
export interface RowFocus {
  rowId: string
}

/** Returns the props that make a `FlashList` of `rows` scroll to the focused row. */
export function useScrollToRow(rows: Row[], focus: RowFocus | undefined) {
  const ref = useRef<FlashListRef<Row>>(null)
  const [isLoaded, setIsLoaded] = useState(false)

  const scrollToRow = useEffectEvent((rowId: string) => {
    const index = rows.findIndex((row) => row.id === rowId)
    if (index >= 0) void ref.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false })
  })
  useEffect(() => {
    if (isLoaded && focus) scrollToRow(focus.rowId)
  }, [isLoaded, focus])

  return {
    ref,
    onLoad: () => setIsLoaded(true),
    // By default the list follows its first visible row to wherever a sort or a search moves it.
    maintainVisibleContentPosition: { disabled: true },
  }
}
