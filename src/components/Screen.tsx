import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { IconButton } from "./IconButton"
import { OfflineBanner } from "./OfflineBanner"
import { Text } from "./Text"
import { Wordmark } from "./Wordmark"

function ScreenFrame({ header, children }: { header: ReactNode; children: ReactNode }) {
  const insets = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-background">
      <View className="bg-header" style={{ paddingTop: insets.top }}>
        <View className="min-h-[58px] flex-row items-center justify-center px-1.5">{header}</View>
      </View>
      <OfflineBanner />
      {children}
    </View>
  )
}

export function TabScreen({ children }: { children: ReactNode }) {
  return <ScreenFrame header={<Wordmark size={38} />}>{children}</ScreenFrame>
}

interface StackScreenProps {
  title: string
  subtitle?: string
  /** Makes the title a button. `hint` tells screen readers what it does. */
  titleAction?: { hint: string; onPress: () => void }
  /** Icon buttons at the end of the header. */
  actions?: ReactNode
  children: ReactNode
}

export function StackScreen({ title, subtitle, titleAction, actions, children }: StackScreenProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const heading = (
    <>
      <Text variant="section" numberOfLines={1}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </>
  )
  const header = (
    <>
      <IconButton icon="arrow-left" label={t("common.back")} onPress={navigation.goBack} />
      {titleAction ? (
        <Pressable
          role="button"
          accessibilityHint={titleAction.hint}
          onPress={titleAction.onPress}
          className="min-h-11 flex-1 justify-center px-1 active:opacity-60"
        >
          {heading}
        </Pressable>
      ) : (
        <View className="flex-1 px-1">{heading}</View>
      )}
      {actions}
    </>
  )
  return <ScreenFrame header={header}>{children}</ScreenFrame>
}
