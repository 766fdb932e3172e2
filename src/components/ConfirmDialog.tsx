import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, ScrollView, useWindowDimensions, View } from "react-native"
import { Dialog, Portal } from "react-native-paper"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Button, type ButtonProps } from "./Button"
import { Text } from "./Text"

const MAX_HEIGHT_FRACTION = 0.9

interface ConfirmDialogProps {
  title: string
  message: string
  /** Stacked above the cancel button, recommended action first. */
  actions: ButtonProps[]
  cancelLabel?: string
  onCancel: () => void
}

/** Render it while it should be open. */
export function ConfirmDialog({
  title,
  message,
  actions,
  cancelLabel,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom
  // Not a percentage: on iOS, Paper applies `maxHeight` inside a wrapper that fits the content.
  const maxHeight = safeHeight * MAX_HEIGHT_FRACTION
  // The keyboard would cover the dialog on edge-to-edge Android.
  useEffect(() => Keyboard.dismiss(), [])
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={{ borderRadius: 20, maxHeight }}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          alwaysBounceVertical={false}
          style={{ flexGrow: 0 }}
        >
          <View className="gap-2 px-5 pb-3">
            <Text variant="section">{title}</Text>
            <Text color="textMuted" className="mb-3">
              {message}
            </Text>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button variant="text" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  )
}
