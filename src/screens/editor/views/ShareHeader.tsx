import { View } from "react-native"
import { Button } from "@/components/Button"
import { Text } from "@/components/Text"
import { shareText } from "@/services/contactActions"

interface ShareHeaderProps {
  title: string
  subtitle: string
  shareLabel: string
  getSharedText: () => string
}

/** The summary above a list, with a button that shares the list as plain text. */
export function ShareHeader({ title, subtitle, shareLabel, getSharedText }: ShareHeaderProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 pb-3 pt-1">
      <View>
        <Text variant="section">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <Button
        isCompact
        variant="tonal"
        icon="share-2"
        label={shareLabel}
        onPress={() => shareText(getSharedText())}
      />
    </View>
  )
}
