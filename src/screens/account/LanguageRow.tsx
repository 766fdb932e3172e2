import { LANGUAGES } from "@domain/languages"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ActionSheet } from "@/components/ActionSheet"
import { Icon } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import { Text } from "@/components/Text"
import { getLanguage } from "@/locales/i18n"
import { selectLanguage } from "@/services/language"
import { showErrorToast } from "@/services/toast"

const LANGUAGE_NAMES = { en: "English", es: "Español" }

export function LanguageRow() {
  const { t } = useTranslation()
  const [isChoosing, setIsChoosing] = useState(false)
  return (
    <>
      <ListRow
        leading={<Icon name="globe" color="textMuted" />}
        title={t("account.language")}
        trailing={
          <>
            <Text color="textMuted">{LANGUAGE_NAMES[getLanguage()]}</Text>
            <Icon name="chevron-right" color="textMuted" />
          </>
        }
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title={t("account.language")}
          subtitle={t("account.languageHint")}
          actions={LANGUAGES.map((language) => ({
            icon: language === getLanguage() ? "check-circle" : "circle",
            label: LANGUAGE_NAMES[language],
            onPress: () => selectLanguage(language).catch(showErrorToast),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}
