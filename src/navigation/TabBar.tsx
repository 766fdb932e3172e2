import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { Icon, type IconName } from "@/components/Icon"
import { Text } from "@/components/Text"
import { shadows } from "@/theme/tokens"
import type { TabParams } from "./routes"

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Scan: "camera",
  Forms: "clipboard",
  History: "clock",
  Account: "user",
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row bg-surface"
      style={[shadows.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as keyof TabParams}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  )
}

interface TabProps {
  name: keyof TabParams
  isSelected: boolean
  onPress: () => void
}

function Tab({ name, isSelected, onPress }: TabProps) {
  const { t } = useTranslation()
  const color = isSelected ? "primary" : "textMuted"
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
    >
      <View
        className={`h-8 w-[52px] items-center justify-center rounded-full ${isSelected ? "bg-primaryContainer" : "bg-surface"}`}
      >
        <Icon name={TAB_ICONS[name]} size={22} color={color} />
      </View>
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t(`common.tabs.${name}`)}
      </Text>
    </Pressable>
  )
}
