import { Children, Fragment, isValidElement, type ReactNode } from "react"
import { View, type ViewProps } from "react-native"
import { shadows } from "@/theme/tokens"

export function Card({ className = "", ...props }: Omit<ViewProps, "style">) {
  return <View className={`rounded-card bg-surface ${className}`} style={shadows.card} {...props} />
}

function Divider() {
  return <View className="mx-4 h-px bg-divider" />
}

/** A card that puts a divider between its children. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  )
}

interface CardSliceProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** One row of a `ListCard`, for a recycling list. It applies the gutter itself. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps) {
  const topClasses = isFirst ? "rounded-t-card border-t" : ""
  const bottomClasses = isLast ? "rounded-b-card border-b" : ""
  return (
    <View
      className={`mx-4 overflow-hidden border-x border-divider bg-surface ${topClasses} ${bottomClasses}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  )
}
