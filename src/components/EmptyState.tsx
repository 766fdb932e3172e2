import { View } from "react-native"
import type { Tone } from "@/theme/tokens"
import { Button, type ButtonProps } from "./Button"
import { Card } from "./Card"
import type { IconName } from "./Icon"
import { IconTile } from "./IconTile"
import { Text } from "./Text"

interface StatusMessageProps {
  icon: IconName
  tone?: Tone
  title: string
  message?: string
}

/** A centred icon, title and explanation, for a sheet or a card. */
export function StatusMessage({ icon, tone, title, message }: StatusMessageProps) {
  return (
    <View className="items-center gap-2 py-2">
      <IconTile icon={icon} tone={tone} isLarge />
      <Text variant="section" className="mt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  )
}

export function EmptyState({ action, ...props }: StatusMessageProps & { action?: ButtonProps }) {
  return (
    <Card className="gap-3 p-6">
      <StatusMessage {...props} />
      {action && <Button {...action} />}
    </Card>
  )
}
