import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { ListCard } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Wordmark } from "@/components/Wordmark"
import { shadows } from "@/theme/tokens"

/** Below this window height the illustration would push the buttons off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 720

const ILLUSTRATED_FIELDS = [
  { icon: "user", handwritten: "Ana Soto", typed: "Ana Soto" },
  { icon: "phone", handwritten: "9 6118 7131", typed: "+56961187131" },
  { icon: "map-pin", handwritten: "Ñuñoa", typed: "Ñuñoa" },
] as const

function Illustration() {
  return (
    <View aria-hidden className="mb-2 flex-row items-center gap-3">
      <View
        className="rounded-md bg-paper py-3 pl-3"
        style={[shadows.card, { transform: [{ rotate: "-4deg" }] }]}
      >
        {ILLUSTRATED_FIELDS.map(({ handwritten }) => (
          <Text
            key={handwritten}
            weight="handwriting"
            color="ink"
            allowFontScaling={false}
            className="pr-3"
            style={{ fontSize: 21, lineHeight: 25 }}
          >
            {handwritten}
          </Text>
        ))}
      </View>
      <Icon name="arrow-right" color="primary" />
      <ListCard>
        {ILLUSTRATED_FIELDS.map(({ icon, typed }) => (
          <View key={icon} className="h-8 flex-row items-center gap-2.5 px-3">
            <Icon name={icon} size={14} />
            <Text variant="caption" allowFontScaling={false}>
              {typed}
            </Text>
          </View>
        ))}
      </ListCard>
    </View>
  )
}

export function WelcomeHero() {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isIllustrated = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT
  return (
    <View
      className="items-center gap-2 rounded-b-[28px] bg-header px-4 pb-6"
      style={{ paddingTop: insets.top + 12 }}
    >
      <Wordmark size={isIllustrated ? 56 : 44} />
      {isIllustrated && <Illustration />}
      <Text variant={isIllustrated ? "title" : "section"} className="text-center">
        {t("auth.headline")}
      </Text>
    </View>
  )
}
