import type { ReactNode } from "react"
import { Animated } from "react-native"

interface PinnedViewProps {
  scrollX: Animated.Value
  width: number
  children?: ReactNode
}

/** Stays at the grid's left edge, above its siblings, while the grid scrolls horizontally. */
export function PinnedView({ scrollX, width, children }: PinnedViewProps) {
  return (
    <Animated.View style={{ width, zIndex: 1, transform: [{ translateX: scrollX }] }}>
      {children}
    </Animated.View>
  )
}
