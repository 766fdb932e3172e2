import { FlashList } from "@shopify/flash-list"
import { useLayoutEffect, useRef, type ComponentProps } from "react"
import { View, type ViewProps } from "react-native"

/**
 * Sends a layout event to the cell's current handler, and to none once it is unmounted. FlashList
 * throws on an event that arrives after its data shrank: https://github.com/Shopify/flash-list/issues/2291
 */
function ListCell({ onLayout, ...props }: ViewProps) {
  const currentHandler = useRef(onLayout)
  useLayoutEffect(() => {
    currentHandler.current = onLayout
    return () => {
      currentHandler.current = undefined
    }
  }, [onLayout])
  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />
}

/** Use in place of `FlashList`. It updates its layouts while rendering, so `data` must not be deferred. */
export function RecyclingList<Item>(props: ComponentProps<typeof FlashList<Item>>) {
  return <FlashList CellRendererComponent={ListCell} {...props} />
}
