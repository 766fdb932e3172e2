import { View } from "react-native"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import type { Customer } from "@/lib/customers/customerIndex"

const WORDS = /[a-zà-öø-ÿ]+/gi

function getInitials(name: string): string {
  const words = name.normalize("NFC").match(WORDS) ?? []
  return words
    .slice(0, 2)
    .map((word) => word[0].toUpperCase())
    .join("")
}

export function CustomerAvatar({
  customer: { key, name },
  isLarge = false,
}: {
  customer: Customer
  isLarge?: boolean
}) {
  const initials = getInitials(name)
  // The tone follows the key, so a customer keeps it in every list.
  const tone = key.charCodeAt(key.length - 1) % 2 === 0 ? "primary" : "info"
  const colorClass = tone === "primary" ? "bg-primaryContainer" : "bg-infoContainer"
  const sizeClasses = isLarge ? "h-16 w-16 rounded-card" : "h-11 w-11 rounded-control"
  return (
    <View aria-hidden className={`items-center justify-center ${sizeClasses} ${colorClass}`}>
      {initials ? (
        <Text variant={isLarge ? "title" : "label"} color={tone} maxFontSizeMultiplier={1}>
          {initials}
        </Text>
      ) : (
        <Icon name="user" color={tone} />
      )}
    </View>
  )
}
