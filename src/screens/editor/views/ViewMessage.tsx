import type { ComponentProps } from "react"
import { EmptyState } from "@/components/EmptyState"
import { ScreenScrollView } from "@/components/ScreenScrollView"

/** Takes the place of a view that has nothing to show. */
export function ViewMessage(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScreenScrollView contentContainerStyle={{ paddingTop: 4 }}>
      <EmptyState {...props} />
    </ScreenScrollView>
  )
}
