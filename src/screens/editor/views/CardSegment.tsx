import type { ReactNode } from "react"
import { View } from "react-native"
import { Divider } from "@/components/Card"

interface CardSegmentProps {
  isFirst?: boolean
  isLast?: boolean
  children: ReactNode
}

/** One item of a virtualised list whose consecutive items look like a single card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const topClasses = isFirst ? "rounded-t-card" : ""
  const bottomClasses = isLast ? "mb-3 rounded-b-card" : ""
  return (
    <View className={`bg-surface ${topClasses} ${bottomClasses}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  )
}
